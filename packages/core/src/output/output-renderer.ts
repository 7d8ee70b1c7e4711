import type { FrameRenderer } from '../effects/effect';
import { createEffectRenderer } from '../effects/effect-renderer';
import { createFrame } from '../effects/frame';
import type { LiveInput } from '../effects/live-input';
import type { Wiring } from '../layout/layout';
import type { Output } from './output';
import { createSignalRenderer } from './signal-renderer';
import { createBrakeFrame, createTestFrame } from './still-frames';

/** The fraction of the selected brightness at which the effect continues beside a turn signal. */
const SIGNAL_BACKGROUND_LEVEL = 0.2;

function createStillRenderer(frame: Uint8Array): FrameRenderer {
  return { renderFrame: () => frame };
}

/** Draws the first that applies: brake, turn signal, test pattern, power off, effect. */
export function createOutputRenderer(wiring: Wiring, output: Output, liveInput?: LiveInput): FrameRenderer {
  const { selection, isPowerOn, turnSignal, isBraking, test } = output;

  function createSelectionRenderer(level: number): FrameRenderer {
    if (!isPowerOn) return createStillRenderer(createFrame(wiring.totalLeds));
    return createEffectRenderer(
      wiring,
      { ...selection, brightness: selection.brightness * level },
      liveInput,
    );
  }

  if (isBraking) return createStillRenderer(createBrakeFrame(wiring));
  if (turnSignal !== 'off') {
    return createSignalRenderer(wiring, turnSignal, createSelectionRenderer(SIGNAL_BACKGROUND_LEVEL));
  }
  if (test !== null) return createStillRenderer(createTestFrame(wiring, test));
  return createSelectionRenderer(1);
}
