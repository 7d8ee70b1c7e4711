import { z } from 'zod';
import type { AudioFrame } from '../../audio/audio-frame';
import { sortZonesByStart, type Layout } from '../../layout/layout';
import type { Output, TestOutput } from '../../output/output';
import type { Priority } from '../operation-scheduler';
import { BRAKE_REPEAT_INTERVAL_MS, HEART_RATE_REPEAT_INTERVAL_MS, type Command } from '../protocol';
import { COMMAND } from './characteristics';

const MAX_MESSAGE_BYTES = 180;
const MAX_VERSION_LENGTH = 32;

const replySchema = z.object({ ok: z.boolean() });

type Message = { t: string; [field: string]: unknown };

function encodeMessage(message: Message): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(message));
}

function createCommand(priority: Priority, message: Message, repeatIntervalMs?: number): Command {
  return {
    key: message.t,
    priority,
    characteristic: COMMAND,
    bytes: encodeMessage(message),
    repeatIntervalMs,
  };
}

function createTestMessage(test: TestOutput | null): Message {
  if (test?.pattern === 'range') {
    return { t: 'test', p: 'range', first: test.range.first, last: test.range.last };
  }
  return { t: 'test', p: test?.pattern ?? 'off' };
}

export function encodeOutput(output: Output): Command[] {
  const { effectId, colorHex, brightness, speed } = output.selection;
  const commands = [
    output.isBraking
      ? createCommand('brake', { t: 'bike', m: 'brake' }, BRAKE_REPEAT_INTERVAL_MS)
      : createCommand('turn', { t: 'bike', m: output.turnSignal }),
    createCommand('normal', { t: 'fx', id: effectId, c: colorHex ?? undefined, b: brightness, s: speed }),
    createCommand('normal', { t: 'power', on: output.isPowerOn }),
    createCommand('normal', createTestMessage(output.test)),
  ];
  if (output.heartRateBpm !== null) {
    const message = { t: 'hr', bpm: Math.round(output.heartRateBpm) };
    commands.push(createCommand('live', message, HEART_RATE_REPEAT_INTERVAL_MS));
  }
  return commands;
}

export function encodeStopCommands(): Command[] {
  return [createCommand('turn', { t: 'bike', m: 'off' }), createCommand('normal', createTestMessage(null))];
}

function roundMagnitude(magnitude: number): number {
  return Math.round(magnitude * 100) / 100;
}

export function encodeAudioFrame({ level, bass, mid, treble, isBeat }: AudioFrame): Command {
  const bands = [bass, mid, treble].map(roundMagnitude);
  return createCommand('live', { t: 'audio', lv: roundMagnitude(level), bands, beat: isBeat || undefined });
}

/** Returns the header, then chunks of as many zones as fit in `maxWriteBytes` (at least one). */
export function encodeLayoutChunks(layout: Layout, maxWriteBytes: number): Uint8Array[] {
  const maxBytes = Math.min(maxWriteBytes, MAX_MESSAGE_BYTES);
  // The chunk count is unknown while packing, so sizes are measured with its upper bound.
  const maxChunkCount = layout.zones.length + 1;
  const fitsInChunk = (rows: unknown[]) =>
    encodeMessage({ t: 'layout', i: maxChunkCount, n: maxChunkCount, z: rows }).length <= maxBytes;

  const rowGroups: unknown[][] = [];
  for (const { part, start, count, reversed, lit } of sortZonesByStart(layout.zones)) {
    const row = [part, start, count, Number(reversed), Number(lit)];
    const lastGroup = rowGroups.at(-1);
    if (lastGroup && fitsInChunk([...lastGroup, row])) lastGroup.push(row);
    else rowGroups.push([row]);
  }

  const header = { leds: layout.totalLeds, strip: layout.stripType, order: layout.colorOrder };
  const bodies = [header, ...rowGroups.map((rows) => ({ z: rows }))];
  return bodies.map((body, index) => encodeMessage({ t: 'layout', i: index, n: bodies.length, ...body }));
}

/** Returns the value of `ok`, or null if `bytes` is not a reply. */
export function decodeReply(bytes: Uint8Array): boolean | null {
  if (bytes.length > MAX_MESSAGE_BYTES) return null;
  try {
    return replySchema.parse(JSON.parse(new TextDecoder().decode(bytes))).ok;
  } catch {
    return null;
  }
}

/** Keeps printable ASCII only: firmware often pads the string with NUL bytes. */
export function decodeFirmwareVersion(bytes: Uint8Array): string | null {
  const text = new TextDecoder().decode(bytes).replace(/[^ -~]/g, '');
  return text.trim().slice(0, MAX_VERSION_LENGTH) || null;
}
