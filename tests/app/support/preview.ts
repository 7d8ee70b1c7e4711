import { glRecording, type DrawnFrame } from './recording-gl';
import { advanceTime } from './time';

const VALUES_PER_LED = 4;
const MAX_FRAME_AGE_MS = 50;

const AMBER = '#FF8C00';
export const BLACK = '#000000';
export const RED = '#FF0000';

type Dot = { isLit: boolean; colorHex: string; red: number; green: number };

function decodeDots({ pointCount, leds, colors }: DrawnFrame): Dot[] {
  return Array.from({ length: pointCount }, (_, index) => index * VALUES_PER_LED).flatMap((offset) => {
    const [red, green, blue] = [colors[offset], colors[offset + 1], colors[offset + 2]];
    const digits = [red, green, blue].map((channel) => channel.toString(16).padStart(2, '0')).join('');
    const dot = { isLit: leds[offset + 3] === 1, colorHex: `#${digits.toUpperCase()}`, red, green };
    const hasRadius = leds[offset + 2] > 0;
    return hasRadius ? [dot] : [];
  });
}

/** Returns the dots of the latest frame in wiring order. Throws unless the preview is drawing. */
export function getDots(): Dot[] {
  const frame = glRecording.frames.at(-1);
  if (!frame || performance.now() - frame.timeMs > MAX_FRAME_AGE_MS) {
    throw new Error(`No frame was drawn in the last ${MAX_FRAME_AGE_MS} ms`);
  }
  return decodeDots(frame);
}

export function getDistinctColors(): string[] {
  return [...new Set(getDots().map(({ colorHex }) => colorHex))];
}

export function findDotIndices(predicate: (dot: Dot) => boolean, dots = getDots()): number[] {
  return dots.flatMap((dot, index) => (predicate(dot) ? [index] : []));
}

/** Advances the time and returns the frames that the preview draws meanwhile. */
export async function recordFrames(durationMs: number) {
  const firstIndex = glRecording.frames.length;
  await advanceTime(durationMs);
  return glRecording.frames
    .slice(firstIndex)
    .map((frame) => ({ timeMs: frame.timeMs, dots: decodeDots(frame) }));
}

/** Returns the first and the last dot that turn amber during one signal sweep, or null if none does. */
export async function recordSweptRange() {
  const frames = await recordFrames(700);
  const indices = frames.flatMap(({ dots }) => findDotIndices(({ colorHex }) => colorHex === AMBER, dots));
  return indices.length > 0 ? { first: Math.min(...indices), last: Math.max(...indices) } : null;
}
