import type { BleConnection, BleTransport, BluetoothAvailability, ConnectOptions } from '@seamlight/core';
import { openConnection, type OpenConnection } from './connection';
import type { FakePeripheral } from './peripheral';
import { createScanning, describePeripheral } from './scanning';
import { createTimerGroup } from './timer-group';

/** A connection attempt succeeds at the first multiple of this interval at which the device is reachable. */
const CONNECT_INTERVAL_MS = 100;

/** All zero once the app has released everything. */
type ResourceCounts = {
  availabilityListeners: number;
  scans: number;
  connectAttempts: number;
  connections: number;
  subscriptions: number;
  pendingWrites: number;
};

type FakeBluetooth = BleTransport & {
  getAvailability(): BluetoothAvailability;
  /** Anything but `on` ends the scan, the connection attempts and the links. */
  setAvailability(availability: BluetoothAvailability): void;
  getPeripherals(): FakePeripheral[];
  /** Returns `peripheral`. */
  addPeripheral<Peripheral extends FakePeripheral>(peripheral: Peripheral): Peripheral;
  /** Takes the peripheral out of range, which drops its link. It keeps its state. */
  removePeripheral(id: string): void;
  getResourceCounts(): ResourceCounts;
};

export function createFakeBluetooth(initialAvailability: BluetoothAvailability = 'on'): FakeBluetooth {
  let availability = initialAvailability;
  const availabilityListeners = new Set<(availability: BluetoothAvailability) => void>();
  const peripherals = new Map<string, FakePeripheral>();
  const connections = new Set<OpenConnection>();
  const connectAttempts = new Set<{ rejectAttempt(error: Error): void }>();

  const getPeripherals = () => [...peripherals.values()];
  const scanning = createScanning(getPeripherals, () => availability === 'on');

  function openLink(peripheral: FakePeripheral, options: ConnectOptions): BleConnection {
    // Android disconnects a device that is already connected.
    peripheral.dropLink();
    const opened = openConnection(peripheral, options, () => connections.delete(opened));
    connections.add(opened);
    return opened.connection;
  }

  function connect(deviceId: string, options: ConnectOptions): Promise<BleConnection> {
    if (availability !== 'on') return Promise.reject(new Error('Bluetooth is unavailable'));
    if (options.signal.aborted) return Promise.reject(new Error(`Connection to ${deviceId} was cancelled`));

    return new Promise((resolve, reject) => {
      const timers = createTimerGroup();
      const attempt = { rejectAttempt };

      function releaseAttempt() {
        timers.clear();
        connectAttempts.delete(attempt);
        options.signal.removeEventListener('abort', cancelAttempt);
      }

      function rejectAttempt(error: Error) {
        releaseAttempt();
        void Promise.resolve().then(() => options.onDisconnect());
        reject(error);
      }

      function cancelAttempt() {
        rejectAttempt(new Error(`Connection to ${deviceId} was cancelled`));
      }

      connectAttempts.add(attempt);
      options.signal.addEventListener('abort', cancelAttempt);
      timers.startTimeout(
        () => rejectAttempt(new Error(`Connection to ${deviceId} timed out`)),
        options.timeoutMs,
      );
      timers.startInterval(() => {
        const peripheral = peripherals.get(deviceId);
        if (!peripheral?.radio.isReachable()) return;
        releaseAttempt();
        resolve(openLink(peripheral, options));
      }, CONNECT_INTERVAL_MS);
    });
  }

  function setAvailability(nextAvailability: BluetoothAvailability) {
    if (nextAvailability === availability) return;
    availability = nextAvailability;
    if (availability !== 'on') {
      // The platforms can report lost links before the state change, which is the harder order for the app.
      const error = new Error('Bluetooth is unavailable');
      scanning.failScan(error);
      [...connectAttempts].forEach((attempt) => attempt.rejectAttempt(error));
      [...connections].forEach((connection) => connection.close());
    }
    [...availabilityListeners].forEach((listener) => listener(availability));
  }

  function sumOverConnections(getCount: (connection: OpenConnection) => number) {
    return [...connections].reduce((sum, connection) => sum + getCount(connection), 0);
  }

  return {
    watchAvailability(listener) {
      availabilityListeners.add(listener);
      listener(availability);
      return () => void availabilityListeners.delete(listener);
    },
    scan: scanning.scan,
    async listConnectedDevices(serviceUuid) {
      if (availability !== 'on') throw new Error('Bluetooth is unavailable');
      return getPeripherals()
        .filter(({ radio }) => radio.isReachable() && radio.profile.advertisedServiceUuid === serviceUuid)
        .filter((peripheral) => peripheral.getConditions().isHeldBySystem || peripheral.isConnected())
        .map((peripheral) => ({ ...describePeripheral(peripheral), rssi: null }));
    },
    connect,
    getAvailability: () => availability,
    setAvailability,
    getPeripherals,
    addPeripheral(peripheral) {
      peripherals.set(peripheral.id, peripheral);
      return peripheral;
    },
    removePeripheral(id) {
      const peripheral = peripherals.get(id);
      peripherals.delete(id);
      peripheral?.dropLink();
    },
    getResourceCounts: () => ({
      availabilityListeners: availabilityListeners.size,
      scans: scanning.isScanning() ? 1 : 0,
      connectAttempts: connectAttempts.size,
      connections: connections.size,
      subscriptions: sumOverConnections((connection) => connection.getSubscriptionCount()),
      pendingWrites: sumOverConnections((connection) => connection.getPendingWriteCount()),
    }),
  };
}
