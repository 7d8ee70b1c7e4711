import { addColors, type Color } from '../color';
import { getAxis, type Span } from '../span';

/** A light that fades with the distance from `center`. Distances are in parts. */
type Glow = {
  color: Color;
  center: number;
  hemwardLength: number;
  cuffwardLength: number;
  /** The exponent of the fade: 1 is linear, and more is more pointed. */
  falloff: number;
  /** The level at `center`. Defaults to 1. */
  level?: number;
};

export function addGlow(
  span: Span,
  { color, center, hemwardLength, cuffwardLength, falloff, level = 1 }: Glow,
): void {
  const { pixels } = span;
  const { origin, step } = getAxis(span, 'part');
  const first = Math.max(Math.ceil((center - hemwardLength - origin) / step), 0);
  const last = Math.min(Math.floor((center + cuffwardLength - origin) / step), pixels.length - 1);
  for (let index = first; index <= last; index++) {
    const distance = origin + index * step - center;
    const length = distance < 0 ? -hemwardLength : cuffwardLength;
    const closeness = distance === 0 ? 1 : 1 - distance / length;
    if (closeness > 0) pixels[index] = addColors(pixels[index], color, level * closeness ** falloff);
  }
}
