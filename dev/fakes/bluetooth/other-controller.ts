import { createPeripheral, type FakePeripheral, type PeripheralOptions } from './peripheral';

/** A generic LED controller: it advertises a name and none of the app's services. */
export function createFakeOtherController(options: PeripheralOptions = {}): FakePeripheral {
  return createPeripheral(
    { id: 'other-controller', name: 'ELK-BLEDOM', ...options },
    { advertisedServiceUuid: null, characteristics: [] },
  );
}
