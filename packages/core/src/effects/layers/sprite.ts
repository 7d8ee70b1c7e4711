import { parseColors, TRANSPARENT, type Color, type HexColor } from '../color';
import { wrapValue } from '../math';
import type { Painter, Span } from '../span';
import { getLapDistance, getTrack, type Path, type Track } from './path';

/** One color per LED, ordered from the hem to the cuff. `null` is transparent. */
export type SpriteColors = readonly (HexColor | null)[];

type Appearance =
  | { colors: SpriteColors }
  /** Without `frameMs`, the frame changes once per lap. */
  | { frames: readonly SpriteColors[]; frameMs?: number };

/** A short row of colors that moves in whole-LED steps. It is static without `velocity` or `lapMs`. */
export type SpriteLayer = Path &
  Appearance & {
    type: 'sprite';
    /** LEDs per second. Positive is toward the cuff. */
    velocity?: number;
    /** Replaces `velocity` for a sprite whose lap takes the same time on a run of any length. */
    lapMs?: number;
    /** The distance in LEDs from one color to the next. Defaults to 1. */
    spacing?: number;
    /** The number of evenly spaced copies on the path. Defaults to 1. */
    copyCount?: number;
  };

export function drawSprite(
  { pixels }: Span,
  track: Track,
  distance: number,
  colors: readonly Color[],
  spacing = 1,
): void {
  const { firstPixelIndex, length, lapLength, bounces } = track;
  const lapDistance = getLapDistance(track, distance);
  // A bouncing sprite turns when its center reaches an end, so that it never leaves the range.
  const centerOffset = Math.floor(((colors.length - 1) * spacing) / 2);
  const firstPosition = bounces ? Math.min(lapDistance, lapLength - lapDistance) - centerOffset : lapDistance;
  for (let colorIndex = 0; colorIndex < colors.length; colorIndex++) {
    const position = (firstPosition + colorIndex * spacing) % lapLength;
    const index = firstPixelIndex + position;
    const isVisible = position >= 0 && position < length && index >= 0 && index < pixels.length;
    if (isVisible && colors[colorIndex] !== TRANSPARENT) pixels[index] = colors[colorIndex];
  }
}

export function createSpritePainter(layer: SpriteLayer): Painter {
  const { velocity = 0, lapMs, spacing, copyCount = 1 } = layer;
  const frames = ('frames' in layer ? layer.frames : [layer.colors]).map(parseColors);
  const frameMs = 'frames' in layer ? layer.frameMs : undefined;
  return (span, timeMs) => {
    const track = getTrack(layer, span);
    const distance = lapMs === undefined ? (velocity * timeMs) / 1000 : (track.lapLength * timeMs) / lapMs;
    const frameNumber = Math.floor(frameMs === undefined ? distance / track.lapLength : timeMs / frameMs);
    const colors = frames[wrapValue(frameNumber, frames.length)];
    for (let copyIndex = 0; copyIndex < copyCount; copyIndex++) {
      drawSprite(
        span,
        track,
        distance + Math.floor((copyIndex * track.lapLength) / copyCount),
        colors,
        spacing,
      );
    }
  };
}
