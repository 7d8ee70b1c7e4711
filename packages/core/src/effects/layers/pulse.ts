import { mixColors, parseColor, type Color, type HexColor } from '../color';
import { wrapValue } from '../math';
import { getAxis, type Painter, type Span } from '../span';

const PULSE_MS = 180;
const SECOND_PULSE_DELAY_MS = 220;
const SECOND_PULSE_LEVEL = 0.6;

/** A double flash every `periodMs`, which reaches the cuff `travelMs` after the hem. */
export type PulseLayer = { type: 'pulse'; color: HexColor; periodMs: number; travelMs: number };

export function drawDoublePulse(span: Span, color: Color, msSinceBeat: number, travelMs: number): void {
  const { pixels } = span;
  const { origin, step } = getAxis(span, 'part');
  const msPerPart = travelMs / 2;
  for (let index = 0; index < pixels.length; index++) {
    const localMs = msSinceBeat - (origin + index * step) * msPerPart;
    const isSecondPulse = localMs >= SECOND_PULSE_DELAY_MS;
    const progress = (isSecondPulse ? localMs - SECOND_PULSE_DELAY_MS : localMs) / PULSE_MS;
    if (progress <= 0 || progress >= 1) continue;
    const level = Math.sin(Math.PI * progress) * (isSecondPulse ? SECOND_PULSE_LEVEL : 1);
    pixels[index] = mixColors(pixels[index], color, level);
  }
}

export function createPulsePainter({ color: hexColor, periodMs, travelMs }: PulseLayer): Painter {
  const color = parseColor(hexColor);
  return (span, timeMs) => drawDoublePulse(span, color, wrapValue(timeMs, periodMs), travelMs);
}
