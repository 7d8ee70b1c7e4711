import type { LiveSource } from '../live-input';
import type { Painter } from '../span';
import { getHueColor } from './beat-hue';
import { addGlow } from './glow';

/** A spot that leaves the hem on each beat and fades out at the shoulder. Distances are in parts. */
export type BeatSpotLayer = { type: 'beatSpot'; degreesPerBeat: number; radius: number; velocity: number };

export function createBeatSpotPainter(
  { degreesPerBeat, radius, velocity }: BeatSpotLayer,
  live: LiveSource,
): Painter {
  return (span, timeMs) => {
    const music = live.getMusicState(timeMs);
    if (music === null) return;
    const center = (velocity * music.msSinceBeat) / 1000;
    if (center >= 1) return;
    const color = getHueColor(music.beatCount * degreesPerBeat);
    addGlow(span, {
      color,
      center,
      hemwardLength: radius,
      cuffwardLength: radius,
      falloff: 1,
      level: 1 - center,
    });
  };
}
