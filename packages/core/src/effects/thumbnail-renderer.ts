import { PART_NAMES, type Wiring } from '../layout/layout';
import { getEffect, getEffectLayers } from './catalogue';
import type { Color } from './color';
import { NORMAL_SPEED, type EffectSelection, type FrameRenderer } from './effect';
import { createEffectRenderer } from './effect-renderer';
import { createFrame, fillLeds, getLedColor } from './frame';
import type { Layer } from './layers';
import type { BlocksLayer } from './layers/blocks';
import type { GradientLayer } from './layers/gradient';
import { TYPICAL_LIVE_SOURCE } from './typical-live-source';

/** Long enough that the narrowest block of any effect is two LEDs wide. */
const CLOSE_UP_RUN_LED_COUNT = 56;
/** Long enough that the sprites of a game do not cover each other. */
const OVERVIEW_RUN_LED_COUNT = 28;
/** Well under half a dot per frame at 15 frames per second, so that the direction of motion is unambiguous. */
const MAX_DOTS_PER_SECOND = 4;
const BACKGROUND_SAMPLE_COUNT = 7;
const BACKGROUND_SAMPLE_INTERVAL_MS = 770;

/** One side of a jacket, wired from the hem to the cuff. */
function createRunWiring(ledCount: number): Wiring {
  const frontCount = Math.floor(ledCount / 2);
  const zones = [
    { part: 'leftFront', start: 0, count: frontCount, reversed: true },
    { part: 'leftSleeve', start: frontCount, count: ledCount - frontCount, reversed: false },
  ] as const;
  return {
    totalLeds: ledCount,
    zones: zones.map((zone) => ({ ...zone, id: zone.part, name: PART_NAMES[zone.part], lit: true })),
  };
}

/** Returns 0 for a layer that is static, or that is measured in parts and so is slow at any scale. */
function getLedsPerSecond(layer: Layer, runLedCount: number): number {
  if (layer.type === 'sprite') {
    return layer.lapMs === undefined ? Math.abs(layer.velocity ?? 0) : (1000 * runLedCount) / layer.lapMs;
  }
  return isScrollingInLeds(layer) ? Math.abs(layer.velocity ?? 0) : 0;
}

function isScrollingInLeds(layer: Layer): layer is BlocksLayer | GradientLayer {
  if (layer.type !== 'blocks' && layer.type !== 'gradient') return false;
  return (layer.unit ?? 'led') === 'led' && (layer.velocity !== undefined || layer.sway !== undefined);
}

/** Returns the median color of each LED over time, which is its color when no sprite covers it. */
function getBackgroundColors(renderer: FrameRenderer, ledCount: number): Color[] {
  const frames = Array.from({ length: BACKGROUND_SAMPLE_COUNT }, (_, index) =>
    renderer.renderFrame(index * BACKGROUND_SAMPLE_INTERVAL_MS).slice(),
  );
  return Array.from({ length: ledCount }, (_, ledIndex) => {
    const colors = frames
      .map((frame) => getLedColor(frame, ledIndex))
      .sort((first, second) => first - second);
    return colors[colors.length >> 1];
  });
}

function getColorDistance(first: Color, second: Color): number {
  return (
    Math.abs((first >> 16) - (second >> 16)) +
    Math.abs(((first >> 8) & 255) - ((second >> 8) & 255)) +
    Math.abs((first & 255) - (second & 255))
  );
}

/** Returns the color of the LED that differs most from its background, of `count` LEDs from `start`. */
function getSalientColor(
  frame: Uint8Array,
  backgroundColors: readonly Color[],
  start: number,
  count: number,
): Color {
  let salientColor = 0;
  let maxDistance = -1;
  for (let ledIndex = start; ledIndex < start + count; ledIndex++) {
    const color = getLedColor(frame, ledIndex);
    const distance = getColorDistance(color, backgroundColors[ledIndex]);
    if (distance <= maxDistance) continue;
    maxDistance = distance;
    salientColor = color;
  }
  return salientColor;
}

/**
 * Renders the effect on one side of a small jacket, slowed to `MAX_DOTS_PER_SECOND`, as `dotCount` LEDs.
 * A fine scrolling pattern is shown in close-up, one LED per dot, because downsampling would alias it.
 * Any other effect is shown from hem to cuff, and each dot takes the most salient of its LEDs.
 */
export function createThumbnailRenderer(selection: EffectSelection, dotCount: number): FrameRenderer {
  const layers = getEffectLayers(selection);
  const isCloseUp = getEffect(selection.effectId).pattern === 'blockScroll' || layers.some(isScrollingInLeds);
  const ledsPerDot = isCloseUp ? 1 : Math.ceil(OVERVIEW_RUN_LED_COUNT / dotCount);
  const visibleLedCount = dotCount * ledsPerDot;
  const wiring = createRunWiring(isCloseUp ? Math.max(CLOSE_UP_RUN_LED_COUNT, dotCount) : visibleLedCount);
  const dotsPerSecond =
    Math.max(...layers.map((layer) => getLedsPerSecond(layer, wiring.totalLeds))) / ledsPerDot;
  const speed = Math.min(selection.speed, NORMAL_SPEED * Math.min(MAX_DOTS_PER_SECOND / dotsPerSecond, 1));
  const renderer = createEffectRenderer(wiring, { ...selection, speed }, TYPICAL_LIVE_SOURCE);
  const backgroundColors = getBackgroundColors(renderer, visibleLedCount);
  const thumbnail = createFrame(dotCount);
  return {
    renderFrame(timeMs) {
      const frame = renderer.renderFrame(timeMs);
      for (let dotIndex = 0; dotIndex < dotCount; dotIndex++) {
        fillLeds(
          thumbnail,
          dotIndex,
          1,
          getSalientColor(frame, backgroundColors, dotIndex * ledsPerDot, ledsPerDot),
        );
      }
      return thumbnail;
    },
  };
}
