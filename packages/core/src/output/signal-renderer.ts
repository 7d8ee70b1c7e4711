import { BLACK } from '../effects/color';
import type { FrameRenderer } from '../effects/effect';
import { createFrame, fillLeds } from '../effects/frame';
import { wrapValue } from '../effects/math';
import { getPartSide, type Wiring } from '../layout/layout';
import type { TurnSignal } from './output';

const SIGNAL_COLOR = 0xff8c00;
const SWEEPS_PER_SECOND = 1.5;
/** The sweep reaches the cuff after this fraction of its period and stays fully lit for the rest. */
const SWEEP_FRACTION = 0.75;

/** Draws the sweep over `background`. The first frame starts it at the shoulder. */
export function createSignalRenderer(
  { totalLeds, zones }: Wiring,
  turnSignal: Exclude<TurnSignal, 'off'>,
  background: FrameRenderer,
): FrameRenderer {
  const signalZones = zones.filter(
    ({ part, lit }) => lit && (turnSignal === 'hazard' || getPartSide(part) === turnSignal),
  );
  const frame = createFrame(totalLeds);
  let startMs: number | null = null;
  return {
    renderFrame(timeMs) {
      startMs ??= timeMs;
      const progress = wrapValue(((timeMs - startMs) * SWEEPS_PER_SECOND) / 1000, 1) / SWEEP_FRACTION;
      frame.set(background.renderFrame(timeMs));
      for (const { start, count, reversed } of signalZones) {
        const sweptCount = Math.min(Math.floor(progress * count) + 1, count);
        fillLeds(frame, start, count, BLACK);
        fillLeds(frame, reversed ? start + count - sweptCount : start, sweptCount, SIGNAL_COLOR);
      }
      return frame;
    },
  };
}
