import type { Color } from './color';

export const BYTES_PER_LED = 4;

/** Returns an RGBA frame in which every LED is opaque black. */
export function createFrame(ledCount: number): Uint8Array {
  const frame = new Uint8Array(ledCount * BYTES_PER_LED);
  for (let offset = 3; offset < frame.length; offset += BYTES_PER_LED) frame[offset] = 255;
  return frame;
}

/** Sets `count` LEDs from index `start`. LEDs outside the frame are ignored. */
export function fillLeds(frame: Uint8Array, start: number, count: number, color: Color): void {
  const endOffset = Math.min((start + count) * BYTES_PER_LED, frame.length);
  for (let offset = Math.max(start, 0) * BYTES_PER_LED; offset < endOffset; offset += BYTES_PER_LED) {
    frame[offset] = color >> 16;
    frame[offset + 1] = (color >> 8) & 255;
    frame[offset + 2] = color & 255;
  }
}

export function getLedColor(frame: Uint8Array, ledIndex: number): Color {
  const offset = ledIndex * BYTES_PER_LED;
  return (frame[offset] << 16) | (frame[offset + 1] << 8) | frame[offset + 2];
}
