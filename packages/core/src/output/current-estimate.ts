import { NORMAL_SPEED, type EffectSelection } from '../effects/effect';
import { createEffectRenderer } from '../effects/effect-renderer';
import { BYTES_PER_LED } from '../effects/frame';
import { TYPICAL_LIVE_SOURCE } from '../effects/typical-live-source';
import type { Wiring } from '../layout/layout';

const IDLE_MA_PER_LED = 1;
const FULL_MA_PER_CHANNEL = 12;
const SAMPLE_COUNT = 32;
/** No simple fraction of a second, so that the samples do not lock onto one phase of an effect. */
const SAMPLE_INTERVAL_MS = 382;

const CELL_VOLTS = 3.7;
const STRIP_VOLTS = 5;
/** Assumed for the boost converter of a power bank. */
const CONVERSION_EFFICIENCY = 0.85;

type CurrentEstimate = {
  /** After the controller has dimmed each frame to its limit. */
  averageMa: number;
  /** The demand of the brightest frame, before the limit. */
  peakMa: number;
  isLimited: boolean;
};

function sumChannels(frame: Uint8Array): number {
  let sum = 0;
  for (let offset = 0; offset < frame.length; offset += BYTES_PER_LED) {
    sum += frame[offset] + frame[offset + 1] + frame[offset + 2];
  }
  return sum;
}

export function estimateCurrent(
  wiring: Wiring,
  selection: EffectSelection,
  currentLimitMa: number | null,
): CurrentEstimate {
  // Frames are rendered unscaled, because the controller applies the square of the brightness.
  const unscaledSelection = { ...selection, brightness: 100, speed: NORMAL_SPEED };
  const renderer = createEffectRenderer(wiring, unscaledSelection, TYPICAL_LIVE_SOURCE);
  const maPerChannelStep = (FULL_MA_PER_CHANNEL / 255) * (selection.brightness / 100) ** 2;
  const idleMa = wiring.totalLeds * IDLE_MA_PER_LED;
  const demandsMa = Array.from(
    { length: SAMPLE_COUNT },
    (_, index) => idleMa + maPerChannelStep * sumChannels(renderer.renderFrame(index * SAMPLE_INTERVAL_MS)),
  );
  // Dimming cannot reduce the idle current.
  const maxMa = Math.max(currentLimitMa ?? Infinity, idleMa);
  const totalMa = demandsMa.reduce((sum, demandMa) => sum + Math.min(demandMa, maxMa), 0);
  const peakMa = Math.max(...demandsMa);
  return {
    averageMa: Math.round(totalMa / SAMPLE_COUNT),
    peakMa: Math.round(peakMa),
    isLimited: peakMa > maxMa,
  };
}

/** `capacityMah` is the rating printed on a power bank, which refers to its cell voltage. */
export function estimateRuntimeHours(averageMa: number, capacityMah: number): number {
  return (capacityMah * (CELL_VOLTS / STRIP_VOLTS) * CONVERSION_EFFICIENCY) / averageMa;
}
