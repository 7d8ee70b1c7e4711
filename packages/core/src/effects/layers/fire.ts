import { createRamp, RAMP_SIZE, type HexColor } from '../color';
import { getNoiseOffset, NOISE, NOISE_MASK } from '../noise';
import { getAxis, type Painter } from '../span';

const SHOULDER_HEAT = 0.04;
const LED_VARIATION = 0.2;
const LED_CYCLE_MS = 71;
const GROUP_VARIATION = 0.15;
const GROUP_CYCLE_MS = 200;
const GROUP_SIZE = 4;

/** Flames that are hottest at the hem and the cuff. `colors` are ordered from cold to hot. */
export type FireLayer = { type: 'fire'; colors: readonly HexColor[] };

export function createFirePainter({ colors }: FireLayer): Painter {
  const ramp = createRamp(colors);
  const hottestIndex = RAMP_SIZE - 1;
  return (span, timeMs) => {
    const { pixels, noiseSeed } = span;
    const { origin, step } = getAxis(span, 'part');
    const ledOffset = noiseSeed + getNoiseOffset(timeMs, LED_CYCLE_MS, 0);
    const groupOffset = noiseSeed + getNoiseOffset(timeMs, GROUP_CYCLE_MS, 1);
    for (let index = 0; index < pixels.length; index++) {
      const meanHeat = SHOULDER_HEAT + (1 - SHOULDER_HEAT) * Math.abs(origin + index * step - 1);
      const variation =
        LED_VARIATION * (2 * NOISE[(ledOffset + index) & NOISE_MASK] - 1) +
        GROUP_VARIATION * (2 * NOISE[(groupOffset + index / GROUP_SIZE) & NOISE_MASK] - 1);
      const heat = meanHeat * (1 + variation);
      pixels[index] = ramp[heat < 1 ? (heat * hottestIndex) | 0 : hottestIndex];
    }
  };
}
