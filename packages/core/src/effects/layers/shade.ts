import { scaleColor } from '../color';
import { getAxis, type Painter } from '../span';

/** Dims the layers beneath: linearly from `centerLevel` in the middle of the run to `endLevel` at both ends. */
export type ShadeLayer = { type: 'shade'; centerLevel: number; endLevel: number };

export function createShadePainter({ centerLevel, endLevel }: ShadeLayer): Painter {
  return (span) => {
    const { pixels } = span;
    const { origin, step } = getAxis(span, 'run');
    for (let index = 0; index < pixels.length; index++) {
      const distanceFromCenter = Math.abs(2 * (origin + index * step) - 1);
      pixels[index] = scaleColor(pixels[index], centerLevel + (endLevel - centerLevel) * distanceFromCenter);
    }
  };
}
