import { wrapValue } from '../math';
import { WHOLE_RUN, type RunRange, type Span } from '../span';

/** Where on the run a sprite or a wipe travels. Distances are in LEDs. */
export type Path = {
  range?: RunRange;
  /** The position at time 0, as a fraction of the run. Defaults to the start of `range`. */
  start?: number;
  /** Added to `start`. */
  offset?: number;
  /** The distance traveled past the end of `range` before wrapping. A negative value wraps early. */
  overrun?: number;
  /** Reverses at the ends of `range` instead of wrapping. */
  bounces?: boolean;
};

/** A `Path` on the run of one span. */
export type Track = {
  /** The index in `span.pixels` of position 0. It may be outside the span. */
  firstPixelIndex: number;
  length: number;
  /** The distance after which the motion repeats. */
  lapLength: number;
  startDistance: number;
  bounces: boolean;
};

export function getTrack(path: Path, { runLedCount, runOffset }: Span): Track {
  const { range = WHOLE_RUN, start = range[0], offset = 0, overrun = 0, bounces = false } = path;
  const first = Math.round(range[0] * runLedCount);
  const length = Math.round(range[1] * runLedCount) - first;
  return {
    firstPixelIndex: first - runOffset,
    length,
    lapLength: Math.max(bounces ? 2 * (length - 1) : length + overrun, 1),
    startDistance: Math.round(start * runLedCount) - first + offset,
    bounces,
  };
}

/** Returns the whole number of LEDs traveled in the current lap, after `distance` in total. */
export function getLapDistance({ startDistance, lapLength }: Track, distance: number): number {
  return wrapValue(Math.floor(startDistance + distance), lapLength);
}
