export * from './color-hex';
export * from './name';
export * from './whole-number';
