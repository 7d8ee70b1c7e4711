export * from './favourite';
export * from './playlist';
