export * from './audio';
export * from './bike';
export * from './bluetooth';
export * from './controller';
export * from './effects';
export * from './heart-rate';
export * from './layout';
export * from './output';
