export * from './layout';
export * from './sample-layout';
