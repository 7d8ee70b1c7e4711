import type { FakePeripheral } from './peripheral';

const BRAKE_TIMEOUT_MS = 1500;
const TURN_TIMEOUT_MS = 30_000;
const MUSIC_TIMEOUT_MS = 2000;
const HEART_RATE_TIMEOUT_MS = 6000;
const MAX_LOGGED_WRITES = 500;

export const TURNS = ['off', 'left', 'right', 'hazard'] as const;
type Turn = (typeof TURNS)[number];

export type FakeTest =
  { pattern: 'white' | 'zones' | 'chase' } | { pattern: 'range'; first: number; last: number };

/** `level` and `bands` (bass, mid, treble) are 0-1. */
type FakeAudio = { level: number; bands: number[] | null; isBeat: boolean };

/** What a controller saves. The values are in the protocol's own units. */
export type FakeSettings<Effect> = {
  effect: Effect;
  colorHex: string | null;
  brightness: number;
  speed: number;
  isPowerOn: boolean;
};

type VolatileState = {
  turn: Turn;
  isBraking: boolean;
  test: FakeTest | null;
  audio: FakeAudio | null;
  bpm: number | null;
};

type FakeControllerState<Effect, Layout> = FakeSettings<Effect> &
  VolatileState & {
    /** What an onlooker sees. `dark` means switched off, by command or at the supply. */
    shown: 'brake' | 'turn' | 'test' | 'effect' | 'dark';
    layout: Layout;
  };

type ReceivedWrite = { timeMs: number; bytes: Uint8Array; text: string };

export type FakeController<Effect = string | number | null, Layout = unknown> = FakePeripheral & {
  protocol: 'json' | 'ledlink';
  getState(): FakeControllerState<Effect, Layout>;
  /** The last 500 writes, oldest first. `timeMs` is from `performance.now()`. */
  getWrites(): ReceivedWrite[];
  clearWrites(): void;
  /** Notifies `bytes` on the JSON reply or the LEDLINK status characteristic. */
  sendRawReply(bytes: Uint8Array): void;
};

/** Expiry is computed on read, so an idle controller holds no timer. */
function createExpiringValue<Value>(expiredValue: Value, timeoutMs: number) {
  let value = expiredValue;
  let expiresAtMs = 0;
  return {
    get: () => (performance.now() < expiresAtMs ? value : expiredValue),
    set(nextValue: Value) {
      value = nextValue;
      expiresAtMs = performance.now() + timeoutMs;
    },
  };
}

/** The state that a controller loses with its power. */
export function createVolatileMemory() {
  return {
    turn: createExpiringValue<Turn>('off', TURN_TIMEOUT_MS),
    isBraking: createExpiringValue(false, BRAKE_TIMEOUT_MS),
    audio: createExpiringValue<FakeAudio | null>(null, MUSIC_TIMEOUT_MS),
    bpm: createExpiringValue<number | null>(null, HEART_RATE_TIMEOUT_MS),
    test: null as FakeTest | null,
  };
}

export function readVolatileMemory(memory: ReturnType<typeof createVolatileMemory>): VolatileState {
  return {
    turn: memory.turn.get(),
    isBraking: memory.isBraking.get(),
    audio: memory.audio.get(),
    bpm: memory.bpm.get(),
    test: memory.test,
  };
}

export function resolveShown({ isBraking, turn, test }: VolatileState, isPowerOn: boolean) {
  if (isBraking) return 'brake';
  if (turn !== 'off') return 'turn';
  if (test) return 'test';
  return isPowerOn ? 'effect' : 'dark';
}

export function createWriteLog() {
  let writes: ReceivedWrite[] = [];
  return {
    addWrite(bytes: Uint8Array, text: string) {
      writes.push({ timeMs: performance.now(), bytes, text });
      if (writes.length > MAX_LOGGED_WRITES) writes.shift();
    },
    getWrites: () => [...writes],
    clearWrites() {
      writes = [];
    },
  };
}
