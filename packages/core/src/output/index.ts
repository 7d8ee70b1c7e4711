export * from './output';
export * from './current-estimate';
export * from './output-renderer';
export * from './zone-renderer';
export * from './resolve-output';
export * from './test-steps';
