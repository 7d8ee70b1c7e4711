import { createPeripheral, expandUuid, type FakePeripheral, type PeripheralOptions } from './peripheral';

const SERVICE_UUID = expandUuid('180d');
const MEASUREMENT = { serviceUuid: SERVICE_UUID, uuid: expandUuid('2a37') };
const BODY_SENSOR_LOCATION = { serviceUuid: SERVICE_UUID, uuid: expandUuid('2a38') };

const MEASUREMENT_INTERVAL_MS = 1000;
const FLAG = { uint16: 1, contactDetected: 2, contactSupported: 4 };

const KINDS = {
  chestStrap: { id: 'chest-strap', name: 'Polar H10 8C4F2A1B', location: 1 },
  watch: { id: 'watch', name: 'Forerunner 265', location: 2 },
};

type HeartRateSensorOptions = PeripheralOptions & {
  kind?: keyof typeof KINDS;
  bpm?: number;
  /** Body Sensor Location is an optional characteristic. */
  hasBodySensorLocation?: boolean;
};

export type FakeHeartRateSensor = FakePeripheral & {
  getState(): { bpm: number; hasContact: boolean; isSending: boolean };
  /** Applies from the next measurement. There is one a second. */
  setBpm(bpm: number): void;
  setContact(hasContact: boolean): void;
  /** The link stays open. */
  stopSending(): void;
  resumeSending(): void;
  sendRawPacket(bytes: Uint8Array): void;
};

export function createFakeHeartRateSensor({
  kind = 'chestStrap',
  bpm = 72,
  hasBodySensorLocation = true,
  ...options
}: HeartRateSensorOptions = {}): FakeHeartRateSensor {
  const { id, name, location } = KINDS[kind];
  let state = { bpm, hasContact: true, isSending: true };

  function updateState(changes: Partial<typeof state>) {
    state = { ...state, ...changes };
  }

  function sendRawPacket(bytes: Uint8Array) {
    peripheral.radio.getLink()?.notify(MEASUREMENT, bytes);
  }

  function sendMeasurement() {
    if (!state.isSending) return;
    const flags = FLAG.contactSupported | (state.hasContact ? FLAG.contactDetected : 0);
    if (state.bpm > 0xff) sendRawPacket(Uint8Array.of(flags | FLAG.uint16, state.bpm & 0xff, state.bpm >> 8));
    else sendRawPacket(Uint8Array.of(flags, state.bpm));
  }

  const locationCharacteristic = { ...BODY_SENSOR_LOCATION, read: () => Uint8Array.of(location) };
  const peripheral = createPeripheral(
    { id, name, ...options },
    {
      advertisedServiceUuid: SERVICE_UUID,
      characteristics: hasBodySensorLocation ? [MEASUREMENT, locationCharacteristic] : [MEASUREMENT],
      onConnect: (link) => link.timers.startInterval(sendMeasurement, MEASUREMENT_INTERVAL_MS),
    },
  );

  return {
    ...peripheral,
    getState: () => state,
    setBpm: (nextBpm) => updateState({ bpm: nextBpm }),
    setContact: (hasContact) => updateState({ hasContact }),
    stopSending: () => updateState({ isSending: false }),
    resumeSending: () => updateState({ isSending: true }),
    sendRawPacket,
  };
}
