import {
  createEffectRenderer,
  type EffectSelection,
  type Part,
  type Wiring,
  type Zone,
} from '@seamlight/core';

export const OFF = '#000000';

export function createZone(part: Part, start: number, count: number, overrides: Partial<Zone> = {}): Zone {
  return { id: `${part}-${start}`, name: part, part, start, count, reversed: false, lit: true, ...overrides };
}

export function createWiring(...zones: Zone[]): Wiring {
  return { totalLeds: Math.max(...zones.map(({ start, count }) => start + count)), zones };
}

export function createSelection(effectId: string, overrides: Partial<EffectSelection> = {}): EffectSelection {
  return { effectId, colorHex: '#00FF88', brightness: 100, speed: 40, ...overrides };
}

/** One side whose LED indices ascend from the hem (0) over the shoulder (29 and 30) to the cuff (59). */
export const RUN_WIRING = createWiring(
  createZone('leftFront', 0, 30, { reversed: true }),
  createZone('leftSleeve', 30, 30),
);

/** Returns one `#RRGGBB` per LED. */
export function getColors(frame: Uint8Array): string[] {
  return Array.from({ length: frame.length / 4 }, (_, ledIndex) => {
    const rgb = (frame[ledIndex * 4] << 16) | (frame[ledIndex * 4 + 1] << 8) | frame[ledIndex * 4 + 2];
    return `#${rgb.toString(16).padStart(6, '0').toUpperCase()}`;
  });
}

export function renderColors(effectId: string, timeMs: number, wiring = RUN_WIRING): string[] {
  return getColors(createEffectRenderer(wiring, createSelection(effectId)).renderFrame(timeMs));
}

export function getChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => Number.parseInt(color.slice(offset, offset + 2), 16));
}

/** Returns the largest channel value, 0-255. */
export function getLevel(color: string): number {
  return Math.max(...getChannels(color));
}

export function findIndices(colors: readonly string[], expectedColor: string): number[] {
  return colors.flatMap((color, index) => (color === expectedColor ? [index] : []));
}

export function findBrightestIndex(colors: readonly string[]): number {
  const levels = colors.map(getLevel);
  return levels.indexOf(Math.max(...levels));
}

export function listTimes(count: number, intervalMs: number): number[] {
  return Array.from({ length: count }, (_, index) => index * intervalMs);
}
