export { createAudioAnalyzer } from './audio-analyzer';
export * from './audio-frame';
export * from './microphone';
export * from './music-listener';
