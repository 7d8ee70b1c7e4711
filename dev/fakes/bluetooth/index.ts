export type { FakeController } from './controller';
export { createFakeBluetooth, type FakeBluetooth } from './fake-bluetooth';
export { createFakeHeartRateSensor, type FakeHeartRateSensor } from './heart-rate-sensor';
export { createFakeJsonController, type FakeJsonController } from './json-controller';
export { createFakeLedlinkController, type FakeLedlinkController } from './ledlink-controller';
export { createFakeOtherController } from './other-controller';
export type { FakeConditions, FakePeripheral } from './peripheral';
