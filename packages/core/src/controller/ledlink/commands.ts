import type { AudioFrame } from '../../audio/audio-frame';
import { getLedlinkEffectNumber } from '../../effects';
import { parseColor } from '../../effects/color';
import type { Output, TestOutput, TurnSignal } from '../../output/output';
import { encodeUint16 } from '../bytes';
import { BRAKE_REPEAT_INTERVAL_MS, HEART_RATE_REPEAT_INTERVAL_MS, type Command } from '../protocol';
import { COMMAND, LAYOUT, LIVE } from './characteristics';

const OPCODES = { effect: 1, brightness: 2, speed: 3, color: 4, turn: 5, brake: 6, power: 7 };
const TURN_VALUES: Record<TurnSignal, number> = { off: 0, left: 1, right: 2, hazard: 3 };
const TEST_KINDS = { off: 0, range: 2, white: 3 };
const TEST_TAG = 'T'.charCodeAt(0);
const MUSIC_TAG = 'M'.charCodeAt(0);
const HEART_RATE_TAG = 'H'.charCodeAt(0);

const MIN_PERCENT = 10;
const SPEED_PERCENT_PER_STEP = 2.5;
const FIRST_ARCADE_EFFECT_NUMBER = 31;

function createCommand(key: keyof typeof OPCODES, [a = 0, b = 0, c = 0]: number[]): Command {
  return { key, priority: 'normal', characteristic: COMMAND, bytes: Uint8Array.of(OPCODES[key], a, b, c) };
}

function createLiveCommand(key: string, values: number[]): Command {
  return { key, priority: 'live', characteristic: LIVE, bytes: Uint8Array.from(values) };
}

function encodeColor(colorHex: string): number[] {
  const color = parseColor(colorHex);
  return [color >> 16, (color >> 8) & 0xff, color & 0xff];
}

export function encodeBikeCommands({
  isBraking,
  turnSignal,
}: Pick<Output, 'isBraking' | 'turnSignal'>): Command[] {
  return [
    {
      ...createCommand('brake', [Number(isBraking)]),
      priority: 'brake',
      repeatIntervalMs: isBraking ? BRAKE_REPEAT_INTERVAL_MS : undefined,
    },
    // A repeated turn restarts the sweep and its 30 s timeout.
    { ...createCommand('turn', [TURN_VALUES[turnSignal]]), priority: 'turn', isSentOnce: true },
  ];
}

/** Returns every setting of `output` except the test. */
export function encodeSettings(output: Output, { isLegacyBuild }: { isLegacyBuild: boolean }): Command[] {
  const { effectId, colorHex, brightness, speed } = output.selection;
  const commands = [
    ...encodeBikeCommands(output),
    createCommand('brightness', [Math.max(MIN_PERCENT, brightness)]),
    createCommand('speed', [Math.max(MIN_PERCENT, Math.round(speed * SPEED_PERCENT_PER_STEP))]),
  ];
  if (colorHex !== null) commands.push(createCommand('color', encodeColor(colorHex)));

  const effectNumber = getLedlinkEffectNumber(effectId);
  if (!isLegacyBuild || effectNumber < FIRST_ARCADE_EFFECT_NUMBER) {
    // Selecting an effect also switches the power on.
    commands.push({ ...createCommand('effect', [effectNumber]), followUpKey: 'power' });
  }
  commands.push(createCommand('power', [Number(output.isPowerOn)]));

  if (output.heartRateBpm !== null) {
    const command = createLiveCommand('heartRate', [HEART_RATE_TAG, Math.round(output.heartRateBpm)]);
    commands.push({ ...command, repeatIntervalMs: HEART_RATE_REPEAT_INTERVAL_MS });
  }
  return commands;
}

function createTestCommand(kind: number, { first, last } = { first: 0, last: 0 }): Command {
  const bytes = Uint8Array.of(TEST_TAG, kind, ...encodeUint16(first), ...encodeUint16(last));
  return { key: 'test', priority: 'normal', characteristic: LAYOUT, bytes };
}

export function encodeTest(test: TestOutput | null): Command {
  if (test === null) return { ...createTestCommand(TEST_KINDS.off), priority: 'testEnd', isSentOnce: true };
  if (test.pattern === 'white') return createTestCommand(TEST_KINDS.white);
  return createTestCommand(TEST_KINDS.range, test.range);
}

export function encodeAudioFrame({ bass, mid, treble, level, isBeat }: AudioFrame): Command {
  const magnitudes = [bass, mid, treble, level].map((magnitude) => Math.round(magnitude * 255));
  return createLiveCommand('audio', [MUSIC_TAG, ...magnitudes, Number(isBeat)]);
}
