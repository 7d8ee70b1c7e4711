import { createFakeBluetooth, type FakeController, type FakeHeartRateSensor } from './bluetooth';
import { createFakeHaptics } from './haptics';
import { createFakeLocation } from './location';
import { createFakeMicrophone } from './microphone';
import { createFakeStorage } from './storage';
import { createFakeSystem } from './system';

export type FakeDevices = ReturnType<typeof createFakeDevices>;

/** A phone with Bluetooth on, nothing nearby, nothing stored and no permission asked for. */
export function createFakeDevices() {
  const bluetooth = createFakeBluetooth();
  return {
    bluetooth,
    location: createFakeLocation(),
    microphone: createFakeMicrophone(),
    storage: createFakeStorage(),
    haptics: createFakeHaptics(),
    system: createFakeSystem(),

    /** The connected controller or, with none connected, the first one nearby. */
    getController(): FakeController | undefined {
      const controllers = bluetooth
        .getPeripherals()
        .filter((other): other is FakeController => 'protocol' in other);
      return controllers.find((controller) => controller.isConnected()) ?? controllers.at(0);
    },
    getHeartRateSensors: () =>
      bluetooth.getPeripherals().filter((other): other is FakeHeartRateSensor => 'setBpm' in other),
  };
}
