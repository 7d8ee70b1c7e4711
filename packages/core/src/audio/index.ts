export * from './audio-frame';
