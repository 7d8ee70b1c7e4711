import { parseColor, scaleColor, type HexColor } from '../color';

export function repeatColor(color: HexColor, count: number): HexColor[] {
  return Array.from({ length: count }, () => color);
}

/** Returns `count` (at least 2) copies of `color` at evenly spaced levels. */
export function fadeColor(color: HexColor, count: number, firstLevel: number, lastLevel: number): HexColor[] {
  return Array.from({ length: count }, (_, index) =>
    dimColor(color, firstLevel + ((lastLevel - firstLevel) * index) / (count - 1)),
  );
}

export function dimColor(color: HexColor, level: number): HexColor {
  return `#${scaleColor(parseColor(color), level).toString(16).padStart(6, '0')}`;
}

/** Returns a symmetric spot whose `colors` are ordered from its center outward. */
export function mirrorColors(colors: readonly HexColor[]): HexColor[] {
  return [...colors.slice(1).reverse(), ...colors];
}

/** Returns the frames of a sprite of `length` LEDs through which `colors` shift toward the hem. */
export function rotateColors(colors: readonly HexColor[], length: number): HexColor[][] {
  return colors.map((_, shift) =>
    Array.from({ length }, (_, index) => colors[(index + shift) % colors.length]),
  );
}
