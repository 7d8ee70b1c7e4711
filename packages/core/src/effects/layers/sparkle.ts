import { addColors, mixColors, parseColor, type HexColor } from '../color';
import { wrapValue } from '../math';
import { getNoiseOffset, NOISE, NOISE_MASK } from '../noise';
import { getAxis, type Painter } from '../span';

/** A random `fraction` of the LEDs, chosen again every `cycleMs`. */
export type SparkleLayer = {
  type: 'sparkle';
  color: HexColor;
  fraction: number;
  /** `Infinity` keeps the same LEDs. */
  cycleMs: number;
  /** The number of adjacent LEDs that are chosen together. Defaults to 1. */
  groupSize?: number;
  /** The chosen LEDs rise and fall within each cycle. */
  isSoft?: boolean;
  /** Defaults to `mix`. */
  blend?: 'mix' | 'add';
  /** Confines the sparkle to moving bands, the first centered on the hem at time 0. In parts. */
  bands?: { width: number; wavelength: number; velocity: number };
};

export function createSparklePainter(layer: SparkleLayer, salt: number): Painter {
  const { fraction, cycleMs, groupSize = 1, isSoft, blend, bands } = layer;
  const color = parseColor(layer.color);
  const blendColors = blend === 'add' ? addColors : mixColors;

  function isInBand(position: number, timeMs: number): boolean {
    if (!bands) return true;
    const { width, wavelength, velocity } = bands;
    return wrapValue(position + width / 2 - (velocity * timeMs) / 1000, wavelength) < width;
  }

  return (span, timeMs) => {
    const { pixels } = span;
    const { origin, step } = getAxis(span, 'part');
    const level = isSoft ? Math.sin(Math.PI * wrapValue(timeMs / cycleMs, 1)) ** 4 : 1;
    const noiseOffset = span.noiseSeed + getNoiseOffset(timeMs, cycleMs, salt);
    const noise = NOISE;
    const noiseMask = NOISE_MASK;
    for (let index = 0; index < pixels.length; index++) {
      const isChosen = noise[(noiseOffset + index / groupSize) & noiseMask] < fraction;
      if (isChosen && isInBand(origin + index * step, timeMs))
        pixels[index] = blendColors(pixels[index], color, level);
    }
  };
}
