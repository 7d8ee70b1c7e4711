import type { AudioFrame } from '../audio/audio-frame';
import type { BleConnection, Characteristic } from '../bluetooth/transport';
import type { Layout } from '../layout/layout';
import type { Output } from '../output/output';
import type { GattClient, WriteResult } from './gatt-client';
import type { ControllerInfo, ImportLayoutResult, LayoutFailure, ProtocolName } from './link-types';
import type { Priority, Transmission } from './operation-scheduler';
import type { Timers } from './timers';

export const BRAKE_REPEAT_INTERVAL_MS = 500;
export const HEART_RATE_REPEAT_INTERVAL_MS = 1000;

/** One write that sets one setting of the controller. A `live` command is never retried. */
export type Command = {
  /** Names the setting. */
  key: string;
  priority: Priority;
  characteristic: Characteristic;
  bytes: Uint8Array;
  /** For a value that expires on the controller unless it is repeated. */
  repeatIntervalMs?: number;
  /** The key of a setting that this command overwrites as a side effect, and that must be sent after it. */
  followUpKey?: string;
  /** Excludes the command from a resync once it is acknowledged. */
  isSentOnce?: boolean;
};

export type ControllerDetails = Omit<ControllerInfo, 'id' | 'name' | 'protocol'>;

/** Queues one GATT operation of a layout job, behind every bike command. It is not retried. */
export type RunJobStep = <Result>(start: () => Transmission<Result>) => Promise<Result>;

export type DriverContext = {
  connection: BleConnection;
  gatt: GattClient;
  timers: Timers;
  runJobStep: RunJobStep;
  /** Reports that the controller's state may differ from the acknowledged commands. */
  requestResync(): void;
  onDetailsChange(details: ControllerDetails): void;
};

/** One protocol on one open connection. */
export type Driver = {
  /** Subscribes and reads what the controller reports. Rejects if the connection is unusable. */
  open(): Promise<ControllerDetails>;
  /** Returns the whole of `output`, one command per setting. */
  encodeOutput(output: Output): Command[];
  /** Returns the commands that end the test, the brake and the signal, in the order of sending. */
  encodeStopCommands(): Command[];
  encodeAudioFrame(frame: AudioFrame): Command;
  transmit(command: Command): Transmission<WriteResult>;
  /** Makes one attempt. Resolves to null on success. */
  sendLayout(layout: Layout, onProgress: (fraction: number) => void): Promise<LayoutFailure | null>;
  /** Makes one attempt. */
  importLayout(): Promise<ImportLayoutResult>;
  close(): void;
};

export type Protocol = {
  name: ProtocolName;
  /** Its service UUID identifies the protocol in an advertisement. */
  commandCharacteristic: Characteristic;
  /** The key of the setting that the liveness probe repeats. A repeat must change nothing that is shown. */
  probeKey: string;
  createDriver(context: DriverContext): Driver;
};
