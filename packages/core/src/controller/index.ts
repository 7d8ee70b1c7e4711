export * from './link-types';
