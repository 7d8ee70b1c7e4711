export * from './layout-limitations';
export * from './link';
export * from './link-types';
