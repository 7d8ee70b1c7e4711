import { parseColors, type HexColor } from '../color';
import { getRandom } from '../noise';
import type { Painter } from '../span';
import { addGlow } from './glow';

const MEAN_INTERVAL_MS = 1200;
const MAX_DELAY_MS = 600;
const LIFETIME_MS = 1600;
/** In parts. */
const MIN_CENTER = 0.3;
const MAX_CENTER = 1.7;
const FRONT_RADIUS = 0.12;
const FRONT_PARTS_PER_SECOND = 0.55;
const INNER_GLOW_LEVEL = 0.15;

/** Bursts at random times and positions, each on one side: two fronts move apart and fade. */
export type FireworksLayer = { type: 'fireworks'; colors: readonly HexColor[] };

function getBurst(burstIndex: number) {
  return {
    startMs: burstIndex * MEAN_INTERVAL_MS + getRandom(burstIndex, 0) * MAX_DELAY_MS,
    side: getRandom(burstIndex, 1) < 0.5 ? 'left' : 'right',
    center: MIN_CENTER + getRandom(burstIndex, 2) * (MAX_CENTER - MIN_CENTER),
    colorFraction: getRandom(burstIndex, 3),
  };
}

export function createFireworksPainter(layer: FireworksLayer): Painter {
  const colors = parseColors(layer.colors);
  return (span, timeMs) => {
    const oldestIndex = Math.ceil((timeMs - LIFETIME_MS - MAX_DELAY_MS) / MEAN_INTERVAL_MS);
    for (let burstIndex = oldestIndex; burstIndex * MEAN_INTERVAL_MS <= timeMs; burstIndex++) {
      const { startMs, side, center, colorFraction } = getBurst(burstIndex);
      const ageMs = timeMs - startMs;
      if (ageMs < 0 || ageMs >= LIFETIME_MS || (span.side !== null && span.side !== side)) continue;
      const color = colors[Math.floor(colorFraction * colors.length)];
      const fade = 1 - ageMs / LIFETIME_MS;
      const spread = (FRONT_PARTS_PER_SECOND * ageMs) / 1000;
      const addSpot = (position: number, radius: number, level: number) =>
        addGlow(span, {
          color,
          center: position,
          hemwardLength: radius,
          cuffwardLength: radius,
          falloff: 1,
          level,
        });
      addSpot(center, spread, INNER_GLOW_LEVEL * fade);
      addSpot(center - spread, FRONT_RADIUS, fade);
      addSpot(center + spread, FRONT_RADIUS, fade);
    }
  };
}
