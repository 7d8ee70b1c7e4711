import type { AudioFrame } from '../audio/audio-frame';
import type { Layout, Side } from '../layout/layout';
import type { Output } from '../output/output';

export type ProtocolName = 'json' | 'ledlink';

export type NearbyController = { id: string; name: string; rssi: number | null };

export type ControllerInfo = {
  id: string;
  name: string;
  protocol: ProtocolName;
  firmwareVersion: string | null;
  /** An older LEDLINK build: no arcade effects, no layouts and no test patterns. */
  isLegacyBuild: boolean;
  /** The LED count of the layout in the controller's flash, if it reports one. Tests are clipped to it. */
  storedLedCount: number | null;
  currentLimitMa: number | null;
  /** The sides with no lit zone in the controller's layout; null if it reports no layout. */
  unlitSides: Side[] | null;
};

/**
 * After a scan that missed the remembered controller, attempts to connect to it by id continue in `notFound`,
 * `incompatible` and a `choosing` that is not manual. Any of these can therefore turn into `connected`.
 */
export type ConnectionState =
  /** Disconnected by the user. */
  | { status: 'idle' }
  | { status: 'scanning' }
  /**
   * The user must pick. `controllers` updates while `isScanning`: it opens sorted by signal strength, and later
   * arrivals are appended. `isManual` is true after `listControllers`.
   */
  | { status: 'choosing'; controllers: NearbyController[]; isScanning: boolean; isManual: boolean }
  | { status: 'connecting'; name: string }
  | { status: 'reconnecting'; name: string }
  /**
   * `isResponding` is false while a bike command is undelivered or any setting is unanswered, in both cases after
   * its retry. A reconnect keeps it false until the first acknowledgement.
   */
  | { status: 'connected'; controller: ControllerInfo; isResponding: boolean }
  | { status: 'notFound' }
  | { status: 'incompatible'; name: string }
  | { status: 'btOff' }
  | { status: 'permissionDenied' }
  | { status: 'locationOff' }
  | { status: 'unsupported' };

/** Why a command was not delivered. */
export type DeliveryFailure = 'noReply' | 'rejected' | 'mtuTooSmall';

export type LayoutFailure =
  DeliveryFailure | 'disconnected' | 'unsupported' | 'readBackMismatch' | 'invalidReply';

export type SendLayoutResult = { isSent: true } | { isSent: false; failure: LayoutFailure };

export type ImportedLayout = Pick<Layout, 'stripType' | 'colorOrder' | 'totalLeds' | 'zones'>;

export type ImportLayoutResult = { layout: ImportedLayout } | { layout: null; failure: LayoutFailure };

export type ControllerLink = {
  /** States what the jacket must show. It is sent now, or on the next connect. */
  setOutput(output: Output): void;
  sendAudioFrame(frame: AudioFrame): void;
  /** While enabled, a harmless setting is repeated every 2 s to detect a silent controller. Outlasts reconnects. */
  setLivenessProbeEnabled(isEnabled: boolean): void;
  /** `onProgress` receives 0-1. Never rejects. */
  sendLayout(layout: Layout, onProgress: (fraction: number) => void): Promise<SendLayoutResult>;
  /** Never rejects. */
  importLayout(): Promise<ImportLayoutResult>;
  /** Returns dBm, or null if there is no connection or the read fails. */
  readRssi(): Promise<number | null>;
  /** Scans again, as at launch. Also ends the `idle` state. */
  reconnect(): void;
  /** Enters `idle` and stops automatic reconnection. A brake, a signal or a test is ended first, within 1 s. */
  disconnect(): void;
  /** Drops the current controller as `disconnect` does, and enters `choosing` however many are found. */
  listControllers(): void;
  chooseController(id: string): void;
  /** Skips the remaining backoff delay. Does nothing when connected or `idle`. */
  handleForeground(): void;
  /** Drops the current controller as `disconnect` does. No timer remains after 1 s. */
  dispose(): void;
};
