/** The part of the MTU that a write or a notification cannot use for its payload. */
export const ATT_HEADER_BYTES = 3;

export type Unsubscribe = () => void;

/** `pending` covers start-up, an adapter reset and an open permission dialog; it does not mean off. */
export type BluetoothAvailability =
  'pending' | 'on' | 'off' | 'permissionDenied' | 'locationOff' | 'unsupported';

/** One advertising packet. The name and the service UUIDs of a device can arrive in different packets. */
export type Advertisement = {
  id: string;
  name: string | null;
  /** Lowercase 128-bit UUIDs. */
  serviceUuids: readonly string[];
  rssi: number | null;
};

/** Lowercase 128-bit UUIDs. */
export type Characteristic = { serviceUuid: string; uuid: string };

export type ConnectOptions = {
  timeoutMs: number;
  /** The ATT MTU to request. Omitted, the platform's default applies. */
  mtu?: number;
  /** Aborting cancels a pending attempt, which then rejects. It has no effect on an open connection. */
  signal: AbortSignal;
  /** Called at most once. A failed attempt and `disconnect()` can trigger it too. */
  onDisconnect(): void;
};

/** An open connection whose services are discovered. Every promise rejects once the link is lost. */
export type BleConnection = {
  name: string | null;
  /** The negotiated ATT MTU. A write or a notification carries at most `mtu - 3` bytes. */
  mtu: number;
  hasCharacteristic(characteristic: Characteristic): boolean;
  read(characteristic: Characteristic): Promise<Uint8Array>;
  /** Resolves on the GATT write response. */
  write(characteristic: Characteristic, bytes: Uint8Array): Promise<void>;
  /** Resolves once the platform has accepted `bytes`. On iOS it can stay pending forever. */
  writeWithoutResponse(characteristic: Characteristic, bytes: Uint8Array): Promise<void>;
  subscribe(characteristic: Characteristic, onValue: (bytes: Uint8Array) => void): Unsubscribe;
  readRssi(): Promise<number>;
  /** Never rejects. */
  disconnect(): Promise<void>;
};

export type BleTransport = {
  /** Calls `listener` with the current availability, then on each change. Asks for permission on first use. */
  watchAvailability(listener: (availability: BluetoothAvailability) => void): Unsubscribe;
  /** Starts an unfiltered scan. Only one may run at a time; it has ended when `onError` is called. */
  scan(onAdvertisement: (advertisement: Advertisement) => void, onError: (error: Error) => void): Unsubscribe;
  /** Lists devices with `serviceUuid` that the system already holds a link to; they do not advertise. */
  listConnectedDevices(serviceUuid: string): Promise<Advertisement[]>;
  connect(deviceId: string, options: ConnectOptions): Promise<BleConnection>;
};
