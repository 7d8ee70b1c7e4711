export * from './backoff';
export * from './scanner';
export * from './sig-uuid';
export * from './transport';
