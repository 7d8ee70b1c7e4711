export { parseHeartRateMeasurement } from './measurement';
export { createHeartRateMonitor } from './monitor';
export type * from './monitor-types';
