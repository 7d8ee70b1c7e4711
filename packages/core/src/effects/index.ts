export * from './effect';
