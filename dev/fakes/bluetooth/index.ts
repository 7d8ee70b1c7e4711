export type { FakeController } from './controller';
export { createFakeBluetooth } from './fake-bluetooth';
export { createFakeHeartRateSensor, type FakeHeartRateSensor } from './heart-rate-sensor';
export { createFakeJsonController } from './json-controller';
export { createFakeLedlinkController } from './ledlink-controller';
export { createFakeOtherController } from './other-controller';
export type { FakeConditions, FakePeripheral } from './peripheral';
