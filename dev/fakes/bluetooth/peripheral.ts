import type { Characteristic } from '@seamlight/core';
import type { TimerGroup } from './timer-group';

export type FakeConditions = {
  rssi: number;
  /** The largest ATT MTU that the peripheral accepts. */
  maxMtu: number;
  /** The time from a write call until the peripheral receives the bytes. */
  writeLatencyMs: number;
  /** Writes never reach the peripheral, and stay pending until the link is lost. */
  areWritesStalled: boolean;
  /** Advertisements omit the service UUID for this long after a scan starts. */
  serviceUuidDelayMs: number;
  /** Another app holds a link: the peripheral does not advertise, and `listConnectedDevices` lists it. */
  isHeldBySystem: boolean;
  /** Controllers only. Delays the JSON reply, or the GATT write response on LEDLINK. */
  acknowledgementDelayMs: number;
  /** Controllers only. Writes are logged, but neither applied nor acknowledged. */
  isSilent: boolean;
  /** Controllers only. Writes are logged and refused: `{"ok":false}`, or a GATT error on LEDLINK. */
  isRejecting: boolean;
};

const DEFAULT_CONDITIONS: FakeConditions = {
  rssi: -55,
  maxMtu: 247,
  writeLatencyMs: 15,
  areWritesStalled: false,
  serviceUuidDelayMs: 0,
  isHeldBySystem: false,
  acknowledgementDelayMs: 0,
  isSilent: false,
  isRejecting: false,
};

const BOOT_DURATION_MS = 1500;

export type PeripheralOptions = { id?: string; name?: string } & Partial<FakeConditions>;

/** The peripheral's end of an open connection. */
export type PeripheralLink = {
  /** Cleared when the link closes. */
  timers: TimerGroup;
  notify(characteristic: Characteristic, bytes: Uint8Array): void;
  close(): void;
};

export type WriteResponse = { type: 'success' | 'error'; delayMs: number } | { type: 'none' };

type GattCharacteristic = Characteristic & {
  read?(): Uint8Array;
  write?(bytes: Uint8Array): WriteResponse;
  requiresWriteResponse?: boolean;
};

type GattProfile = {
  advertisedServiceUuid: string | null;
  /** The name and the service UUID follow an anonymous packet. */
  usesScanResponse?: boolean;
  advertisesWhileConnected?: boolean;
  characteristics: GattCharacteristic[];
  onConnect?(link: PeripheralLink): void;
  onDisconnect?(): void;
  onPowerLoss?(): void;
};

export type FakePeripheral = {
  id: string;
  name: string;
  getConditions(): FakeConditions;
  setConditions(changes: Partial<FakeConditions>): void;
  /** Restores the conditions that the peripheral was created with. */
  resetConditions(): void;
  isPowered(): boolean;
  isConnected(): boolean;
  dropLink(): void;
  powerOff(): void;
  powerOn(): void;
  /** Loses the link and all volatile state, and is unreachable for 1.5 s. */
  reboot(): void;
  /** Used by the fake transport. */
  radio: {
    profile: GattProfile;
    isReachable(): boolean;
    getLink(): PeripheralLink | null;
    setLink(link: PeripheralLink | null): void;
  };
};

export function createPeripheral(
  { id, name, ...initialConditions }: PeripheralOptions & { id: string; name: string },
  profile: GattProfile,
): FakePeripheral {
  let conditions = { ...DEFAULT_CONDITIONS, ...initialConditions };
  let link: PeripheralLink | null = null;
  let isPowered = true;
  let bootedAtMs = -Infinity;

  function setLink(nextLink: PeripheralLink | null) {
    link = nextLink;
    if (link) profile.onConnect?.(link);
    else profile.onDisconnect?.();
  }

  function powerOff() {
    isPowered = false;
    link?.close();
    profile.onPowerLoss?.();
  }

  function powerOn() {
    isPowered = true;
  }

  return {
    id,
    name,
    getConditions: () => conditions,
    setConditions(changes) {
      conditions = { ...conditions, ...changes };
    },
    resetConditions() {
      conditions = { ...DEFAULT_CONDITIONS, ...initialConditions };
    },
    isPowered: () => isPowered,
    isConnected: () => link !== null,
    dropLink: () => link?.close(),
    powerOff,
    powerOn,
    reboot() {
      powerOff();
      bootedAtMs = performance.now() + BOOT_DURATION_MS;
      powerOn();
    },
    radio: {
      profile,
      isReachable: () => isPowered && performance.now() >= bootedAtMs,
      getLink: () => link,
      setLink,
    },
  };
}

/** Expands a 16-bit Bluetooth SIG identifier, given as four hex digits. */
export function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}
