/** `#RRGGBB` */
export type HexColor = string;

/** `0xRRGGBB` */
export type Color = number;

/** A lookup table of `RAMP_SIZE` colors. */
type Ramp = Int32Array;

export const RAMP_SIZE = 256;
export const BLACK: Color = 0x000000;
export const WHITE: Color = 0xffffff;

/** Stands for `null` in a parsed list of colors: the LED keeps the color of the layers beneath. */
export const TRANSPARENT = -1;

export function parseColor(hex: HexColor): Color {
  return Number.parseInt(hex.slice(1), 16);
}

export function parseColors(hexColors: readonly (HexColor | null)[]): Color[] {
  return hexColors.map((hex) => (hex === null ? TRANSPARENT : parseColor(hex)));
}

/** `level` is 0-1. */
export function scaleColor(color: Color, level: number): Color {
  return (((color >> 16) * level) << 16) | ((((color >> 8) & 255) * level) << 8) | ((color & 255) * level);
}

/** Returns `from` at `amount` 0 and `to` at `amount` 1. */
export function mixColors(from: Color, to: Color, amount: number): Color {
  const red = (from >> 16) + ((to >> 16) - (from >> 16)) * amount;
  const green = ((from >> 8) & 255) + (((to >> 8) & 255) - ((from >> 8) & 255)) * amount;
  const blue = (from & 255) + ((to & 255) - (from & 255)) * amount;
  return (red << 16) | (green << 8) | blue;
}

/** Adds `added` at `level` (0-1) to `base`. Each channel saturates at 255. */
export function addColors(base: Color, added: Color, level: number): Color {
  const red = (base >> 16) + (added >> 16) * level;
  const green = ((base >> 8) & 255) + ((added >> 8) & 255) * level;
  const blue = (base & 255) + (added & 255) * level;
  return ((red > 255 ? 255 : red) << 16) | ((green > 255 ? 255 : green) << 8) | (blue > 255 ? 255 : blue);
}

export function multiplyColors(first: Color, second: Color): Color {
  const red = ((first >> 16) * (second >> 16)) / 255;
  const green = (((first >> 8) & 255) * ((second >> 8) & 255)) / 255;
  const blue = ((first & 255) * (second & 255)) / 255;
  return (red << 16) | (green << 8) | blue;
}

export type Easing = 'linear' | 'sine';

/** Spaces `stops` evenly from the first entry of the ramp to the last. */
export function createRamp(stops: readonly HexColor[], easing: Easing = 'linear'): Ramp {
  const colors = parseColors(stops);
  const lastStopIndex = colors.length - 1;
  const ramp = new Int32Array(RAMP_SIZE);
  for (let index = 0; index < RAMP_SIZE; index++) {
    const position = (index / (RAMP_SIZE - 1)) * lastStopIndex;
    const stopIndex = Math.floor(position);
    const fraction = position - stopIndex;
    const amount = easing === 'sine' ? (1 - Math.cos(Math.PI * fraction)) / 2 : fraction;
    ramp[index] = mixColors(colors[stopIndex], colors[Math.min(stopIndex + 1, lastStopIndex)], amount);
  }
  return ramp;
}

/** A ramp that returns to its first stop. Index it with `& (RAMP_SIZE - 1)`. */
export function createCyclicRamp(stops: readonly HexColor[], easing?: Easing): Ramp {
  return createRamp([...stops, stops[0]], easing);
}

export const HUE_STOPS = ['#FF0000', '#FFFF00', '#00FF00', '#00FFFF', '#0000FF', '#FF00FF'];
