export * from './auto-brake';
export * from './bike-controls';
export type { LocationPermission, LocationProvider, LocationSample } from './location';
export * from './ride-monitor';
export * from './units';
