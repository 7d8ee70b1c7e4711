import { createCyclicRamp, HUE_STOPS, RAMP_SIZE, scaleColor, type Color } from '../color';
import type { LiveSource, MusicState } from '../live-input';
import { getAxis, type Painter } from '../span';

const HUE_RAMP = createCyclicRamp(HUE_STOPS);
const FLASH_HALF_LIFE_MS = 120;

/** A hue that advances on each beat, at a level that follows the music. It draws nothing without audio. */
export type BeatHueLayer = {
  type: 'beatHue';
  degreesPerBeat: number;
  degreesPerPart: number;
  /** The magnitude that moves the level through `levelRange`. */
  input: 'level' | 'bass';
  levelRange: readonly [min: number, max: number];
  /** The level that each beat adds. */
  flashLevel: number;
};

export function getHueColor(degrees: number): Color {
  return HUE_RAMP[((degrees / 360) * RAMP_SIZE) & (RAMP_SIZE - 1)];
}

function getLevel({ input, levelRange: [min, max], flashLevel }: BeatHueLayer, music: MusicState): number {
  const flash = flashLevel * 0.5 ** (music.msSinceBeat / FLASH_HALF_LIFE_MS);
  return Math.min(min + (max - min) * music[input] + flash, 1);
}

export function createBeatHuePainter(layer: BeatHueLayer, live: LiveSource): Painter {
  const { degreesPerBeat, degreesPerPart } = layer;
  return (span, timeMs) => {
    const music = live.getMusicState(timeMs);
    if (music === null) return;
    const { pixels } = span;
    const { origin, step } = getAxis(span, 'part');
    const level = getLevel(layer, music);
    const hemDegrees = music.beatCount * degreesPerBeat;
    for (let index = 0; index < pixels.length; index++) {
      pixels[index] = scaleColor(getHueColor(hemDegrees + (origin + index * step) * degreesPerPart), level);
    }
  };
}
