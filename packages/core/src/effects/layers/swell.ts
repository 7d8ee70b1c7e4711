import { scaleColor } from '../color';
import { getAxis, type Painter } from '../span';

/** Dims the layers beneath with a sine wave, squared so that the level stays longer near `minLevel`. */
export type SwellLayer = {
  type: 'swell';
  minLevel: number;
  periodMs: number;
  /** In parts; the wave moves toward the hem. Without it, all LEDs rise and fall together. */
  wavelength?: number;
};

export function createSwellPainter({ minLevel, periodMs, wavelength = Infinity }: SwellLayer): Painter {
  return (span, timeMs) => {
    const { pixels } = span;
    const { origin, step } = getAxis(span, 'part');
    const angleStep = (2 * Math.PI * step) / wavelength;
    let angle = 2 * Math.PI * (timeMs / periodMs + origin / wavelength);
    for (let index = 0; index < pixels.length; index++, angle += angleStep) {
      const wave = (1 + Math.sin(angle)) / 2;
      pixels[index] = scaleColor(pixels[index], minLevel + (1 - minLevel) * wave * wave);
    }
  };
}
