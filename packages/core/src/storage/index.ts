export * from './key-value-storage';
export * from './records';
export * from './write-queue';
