import { parseColors, TRANSPARENT, type HexColor } from '../color';
import { wrapValue } from '../math';
import { getAxis, getPixelBounds, WHOLE_RUN, type Painter, type RunRange } from '../span';
import { getScrollDisplacement, type Scroll } from './scroll';

/** A repeating pattern with hard edges. It is static without a `velocity`. */
export type BlocksLayer = Scroll & {
  type: 'blocks';
  /** Ordered from the hem to the cuff. `null` is transparent. */
  colors: readonly (HexColor | null)[];
  /** One length for all blocks, or one per color. Defaults to 1. */
  length?: number | readonly number[];
  range?: RunRange;
};

export function createBlocksPainter(layer: BlocksLayer): Painter {
  const { unit = 'led', length = 1, range = WHOLE_RUN } = layer;
  const colors = parseColors(layer.colors);
  const lengths = typeof length === 'number' ? colors.map(() => length) : length;
  const period = lengths.reduce((sum, blockLength) => sum + blockLength, 0);
  return (span, timeMs) => {
    const { pixels } = span;
    const { origin, step } = getAxis(span, unit);
    const { start, end } = getPixelBounds(span, range);
    let blockIndex = 0;
    let distanceIntoBlock = wrapValue(origin + start * step - getScrollDisplacement(layer, timeMs), period);
    for (let index = start; index < end; index++, distanceIntoBlock += step) {
      while (distanceIntoBlock >= lengths[blockIndex]) {
        distanceIntoBlock -= lengths[blockIndex];
        blockIndex = (blockIndex + 1) % lengths.length;
      }
      const color = colors[blockIndex];
      if (color !== TRANSPARENT) pixels[index] = color;
    }
  };
}
