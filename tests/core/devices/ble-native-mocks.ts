import { vi } from 'vitest';

type Listener = (...args: unknown[]) => void;

function createEventSource() {
  const listeners = new Set<Listener>();
  return {
    addListener(listener: Listener) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
    emit: (...args: unknown[]) => [...listeners].forEach((listener) => listener(...args)),
    clear: () => listeners.clear(),
    getListenerCount: () => listeners.size,
  };
}

export const events = {
  adapterState: createEventSource(),
  scanResult: createEventSource(),
  disconnect: createEventSource(),
  notification: createEventSource(),
  appStateChange: createEventSource(),
  appFocus: createEventSource(),
};

const ERROR_CODES = { OperationCancelled: 2, DeviceConnectionFailed: 200, ScanStartFailed: 600 };
const ADAPTER_STATES = ['Unknown', 'Resetting', 'Unsupported', 'Unauthorized', 'PoweredOff', 'PoweredOn'];
const PERMISSIONS = ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'ACCESS_FINE_LOCATION'];

const createStringEnum = (names: string[]) => Object.fromEntries(names.map((name) => [name, name]));

export class BleError extends Error {
  errorCode: number;
  attErrorCode = null;
  iosErrorCode = null;

  constructor(
    codeName: keyof typeof ERROR_CODES,
    readonly androidErrorCode: number | null = null,
  ) {
    super('Native failure');
    this.errorCode = ERROR_CODES[codeName];
  }
}

export const CHARACTERISTIC = { serviceUuid: 'service-uuid', uuid: 'characteristic-uuid' };

export const manager = {
  state: vi.fn(async () => 'PoweredOn'),
  onStateChange: events.adapterState.addListener,
  startDeviceScan: vi.fn(async (_uuids: null, _options: object, listener: Listener) => {
    events.scanResult.addListener(listener);
  }),
  stopDeviceScan: vi.fn(async () => events.scanResult.clear()),
  connectedDevices: vi.fn(async (): Promise<object[]> => []),
  connectToDevice: vi.fn(async (): Promise<object> => ({ mtu: 23 })),
  cancelDeviceConnection: vi.fn(async () => events.disconnect.emit(null)),
  onDeviceDisconnected: (_id: string, listener: Listener) => events.disconnect.addListener(listener),
  requestMTUForDevice: vi.fn(async () => ({})),
  discoverAllServicesAndCharacteristicsForDevice: vi.fn(async () => ({ name: 'Night Rider', mtu: 185 })),
  servicesForDevice: async () => [
    { characteristics: async () => [{ serviceUUID: CHARACTERISTIC.serviceUuid, uuid: CHARACTERISTIC.uuid }] },
  ],
  readCharacteristicForDevice: vi.fn(async () => ({ value: 'AQL/' })),
  writeCharacteristicWithResponseForDevice: vi.fn(async () => ({})),
  writeCharacteristicWithoutResponseForDevice: vi.fn(async () => ({})),
  monitorCharacteristicForDevice(_id: string, _serviceUuid: string, _uuid: string, listener: Listener) {
    const subscription = events.notification.addListener(listener);
    return {
      remove() {
        subscription.remove();
        listener(new BleError('OperationCancelled'), null);
      },
    };
  },
  readRSSIForDevice: async () => ({ rssi: -61 }),
};

export const blePlx = {
  BleManager: vi.fn(function BleManager() {
    return manager;
  }),
  BleError,
  BleErrorCode: ERROR_CODES,
  ScanMode: { LowLatency: 2 },
  State: createStringEnum(ADAPTER_STATES),
};

export const reactNative = {
  Platform: { OS: 'ios', Version: 0 },
  AppState: {
    addEventListener: (type: string, listener: Listener) =>
      (type === 'focus' ? events.appFocus : events.appStateChange).addListener(listener),
  },
  PermissionsAndroid: {
    PERMISSIONS: createStringEnum(PERMISSIONS),
    requestMultiple: vi.fn(async () => ({})),
    check: vi.fn(async (_permission: string) => true),
  },
};

export const expoLocation = { hasServicesEnabledAsync: vi.fn(async () => true) };

export function setAndroidPlatform(apiLevel: number) {
  Object.assign(reactNative.Platform, { OS: 'android', Version: apiLevel });
}

/** Restores an iPhone with Bluetooth on, on which every native call succeeds. */
export function resetNativeMocks() {
  vi.resetAllMocks();
  Object.values(events).forEach((source) => source.clear());
  Object.assign(reactNative.Platform, { OS: 'ios', Version: 0 });
}

export function createDeferred<Value>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

/** Needs fake timers. */
export const flushPromises = () => vi.advanceTimersByTimeAsync(0);
