import { createVolatileMemory, readVolatileMemory, TURNS, type FakeSettings } from './controller';
import { decodeLayoutWrite, FACTORY_LAYOUT } from './ledlink-layout';

/** Settings reach flash this long after the last change. */
const SAVE_DELAY_MS = 3000;
const MIN_BPM = 30;
const TEST_KIND = { off: 0, range: 2, white: 3 };
const STATUS_FLAG = { powerOn: 1, music: 4, heartRate: 8, braking: 16, appConnected: 32 };

const FACTORY_SETTINGS: FakeSettings<number> = {
  effect: 0,
  colorHex: '#00DCFF',
  brightness: 60,
  speed: 100,
  isPowerOn: true,
};

/** A write after decoding: its text for the log, and its effect on the firmware. */
export type DecodedWrite = { text: string; apply(): void };

const IGNORED_WRITE: DecodedWrite = { text: 'ignored', apply() {} };

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));
const formatHexByte = (value: number) => value.toString(16).padStart(2, '0').toUpperCase();

export function createLedlinkFirmware(lastEffectNumber: number) {
  let settings = FACTORY_SETTINGS;
  let savedSettings = FACTORY_SETTINGS;
  let changedAtMs = -Infinity;
  let layout = FACTORY_LAYOUT;
  let memory = createVolatileMemory();

  function saveSettingsIfDue() {
    if (performance.now() - changedAtMs > SAVE_DELAY_MS) savedSettings = settings;
  }

  function createSettingsWrite(text: string, changes: Partial<FakeSettings<number>>): DecodedWrite {
    return {
      text,
      apply() {
        saveSettingsIfDue();
        settings = { ...settings, ...changes };
        changedAtMs = performance.now();
      },
    };
  }

  function decodeCommand([command, a = 0, b = 0, c = 0]: Uint8Array): DecodedWrite {
    switch (command) {
      case 1:
        if (a > lastEffectNumber) return IGNORED_WRITE;
        return createSettingsWrite(`effect ${a}`, { effect: a, isPowerOn: true });
      case 2:
        return createSettingsWrite(`brightness ${a}`, { brightness: clamp(a, 10, 100) });
      case 3:
        return createSettingsWrite(`speed ${a}`, { speed: clamp(a, 10, 250) });
      case 4: {
        const colorHex = `#${[a, b, c].map(formatHexByte).join('')}`;
        return createSettingsWrite(`color ${colorHex}`, { colorHex });
      }
      case 5: {
        const turn = TURNS[a] ?? 'off';
        return { text: `turn ${turn}`, apply: () => memory.turn.set(turn) };
      }
      case 6:
        return { text: `brake ${a ? 'on' : 'off'}`, apply: () => memory.isBraking.set(a !== 0) };
      case 7:
        return createSettingsWrite(`power ${a ? 'on' : 'off'}`, { isPowerOn: a !== 0 });
      default:
        return IGNORED_WRITE;
    }
  }

  function decodeLiveData(bytes: Uint8Array): DecodedWrite {
    const [tag = 0, ...values] = bytes;
    if (String.fromCharCode(tag) === 'M' && values.length >= 5) {
      const [bass = 0, mid = 0, treble = 0, level = 0, beat = 0] = values.map((value) => value / 255);
      const audio = { level, bands: [bass, mid, treble], isBeat: beat !== 0 };
      return { text: `music ${values.join(' ')}`, apply: () => memory.audio.set(audio) };
    }
    const [bpm = 0] = values;
    if (String.fromCharCode(tag) === 'H' && bpm >= MIN_BPM) {
      return { text: `heart rate ${bpm}`, apply: () => memory.bpm.set(bpm) };
    }
    return IGNORED_WRITE;
  }

  function setTest(test: typeof memory.test) {
    memory.test = test;
  }

  function decodeTest(bytes: Uint8Array): DecodedWrite {
    const view = new DataView(bytes.buffer, bytes.byteOffset);
    const first = view.getUint16(2, true);
    const last = view.getUint16(4, true);
    switch (bytes[1]) {
      case TEST_KIND.off:
        return { text: 'test off', apply: () => setTest(null) };
      case TEST_KIND.range:
        return {
          text: `test range ${first}-${last}`,
          apply: () => setTest({ pattern: 'range', first, last }),
        };
      case TEST_KIND.white:
        return { text: 'test white', apply: () => setTest({ pattern: 'white' }) };
      default:
        return IGNORED_WRITE;
    }
  }

  function decodeLayoutOrTest(bytes: Uint8Array): DecodedWrite {
    const tag = String.fromCharCode(bytes[0] ?? 0);
    if (tag === 'T' && bytes.length >= 6) return decodeTest(bytes);
    const segments = tag === 'L' ? decodeLayoutWrite(bytes) : null;
    if (!segments) return IGNORED_WRITE;
    return {
      text: `layout of ${segments.length} segments`,
      apply() {
        layout = segments;
      },
    };
  }

  function encodeStatus(): Uint8Array {
    const { turn, isBraking, audio, bpm } = readVolatileMemory(memory);
    const flags =
      STATUS_FLAG.appConnected |
      (settings.isPowerOn ? STATUS_FLAG.powerOn : 0) |
      (audio ? STATUS_FLAG.music : 0) |
      (bpm ? STATUS_FLAG.heartRate : 0) |
      (isBraking ? STATUS_FLAG.braking : 0);
    const color = (settings.colorHex?.match(/\w\w/g) ?? []).map((digits) => parseInt(digits, 16));
    const { effect, brightness, speed } = settings;
    // Only the firmware's other remote, which advertises its commands, advances the sequence number.
    const sequence = 0;
    return Uint8Array.of(effect, brightness, speed, flags, sequence, ...color, TURNS.indexOf(turn), bpm ?? 0);
  }

  return {
    decodeCommand,
    decodeLiveData,
    decodeLayoutOrTest,
    encodeStatus,
    getState: () => ({ ...settings, ...readVolatileMemory(memory), layout }),
    endTest: () => setTest(null),
    losePower() {
      saveSettingsIfDue();
      settings = savedSettings;
      memory = createVolatileMemory();
    },
  };
}
