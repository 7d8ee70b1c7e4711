import type { FakeDevices } from '../fakes/fake-devices';

/** Buttons by group and label. */
export function getPanelActions(fakes: FakeDevices): Record<string, Record<string, () => void>> {
  const { bluetooth, location, microphone, storage } = fakes;
  const controller = fakes.getController();
  const sensors = fakes.getHeartRateSensors();
  const replaySpeeds = (speeds: number[], accuracyM = 5) =>
    location.replay(
      speeds.map((speedMps) => ({ speedMps, accuracyM })),
      { isLooping: true },
    );

  return {
    Bluetooth: { On: () => bluetooth.setAvailability('on'), Off: () => bluetooth.setAvailability('off') },
    Controller: {
      Healthy() {
        controller?.resetConditions();
        controller?.powerOn();
      },
      Slow: () => controller?.setConditions({ acknowledgementDelayMs: 600 }),
      Silent: () => controller?.setConditions({ isSilent: true }),
      Rejecting: () => controller?.setConditions({ isRejecting: true }),
      'Drop link': () => controller?.dropLink(),
      Reboot: () => controller?.reboot(),
      'Power off': () => controller?.powerOff(),
    },
    Location: {
      Steady: () => replaySpeeds([8]),
      Braking: () => replaySpeeds([8, 8, 8, 5, 3, 1, 3, 6]),
      Weak: () => replaySpeeds([8], 50),
      'No fixes': location.stopReplay,
    },
    Microphone: {
      Music() {
        microphone.setInterrupted(false);
        microphone.setVolume(0.5);
      },
      Silence: () => microphone.setVolume(0),
      Interrupted: () => microphone.setInterrupted(true),
    },
    'Heart rate': {
      Sending: () => sensors.forEach((sensor) => sensor.resumeSending()),
      Stopped: () => sensors.forEach((sensor) => sensor.stopSending()),
    },
    'Scenario storage': {
      Working: () => Object.assign(storage.faults, { isReadFailing: false, isWriteFailing: false }),
      Full: () => Object.assign(storage.faults, { isWriteFailing: true }),
    },
  };
}
