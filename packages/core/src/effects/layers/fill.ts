import { createRamp, parseColor, RAMP_SIZE, type HexColor } from '../color';
import { getAxis, getPixelBounds, WHOLE_RUN, type Painter, type RunRange } from '../span';

/** A static color, or a static gradient from `color` at the hem to `cuffColor` at the cuff. */
export type FillLayer = { type: 'fill'; color: HexColor; cuffColor?: HexColor; range?: RunRange };

export function createFillPainter({ color, cuffColor, range = WHOLE_RUN }: FillLayer): Painter {
  const plainColor = parseColor(color);
  const ramp = cuffColor === undefined ? null : createRamp([color, cuffColor]);
  return (span) => {
    const { pixels } = span;
    const { start, end } = getPixelBounds(span, range);
    if (ramp === null) {
      pixels.fill(plainColor, start, end);
      return;
    }
    const { origin, step } = getAxis(span, 'run');
    for (let index = start; index < end; index++)
      pixels[index] = ramp[((origin + index * step) * RAMP_SIZE) | 0];
  };
}
