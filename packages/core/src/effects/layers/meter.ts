import { BLACK, createRamp, parseColor, RAMP_SIZE, type HexColor } from '../color';
import type { LiveSource } from '../live-input';
import type { Painter } from '../span';

/** As a fraction of the span. */
const PEAK_MARKER_LENGTH = 0.05;

/** A bar with a peak marker: bass on the left and mids elsewhere. It draws nothing without audio. */
export type MeterLayer = { type: 'meter'; colors: readonly HexColor[]; peakColor: HexColor };

export function createMeterPainter(layer: MeterLayer, live: LiveSource): Painter {
  const ramp = createRamp(layer.colors);
  const peakColor = parseColor(layer.peakColor);
  return ({ pixels, side }, timeMs) => {
    const music = live.getMusicState(timeMs);
    if (music === null) return;
    const [level, peak] = side === 'left' ? [music.bass, music.bassPeak] : [music.mid, music.midPeak];
    for (let index = 0; index < pixels.length; index++) {
      const height = (index + 0.5) / pixels.length;
      if (height < level) pixels[index] = ramp[(height * RAMP_SIZE) | 0];
      else pixels[index] = height < peak && height >= peak - PEAK_MARKER_LENGTH ? peakColor : BLACK;
    }
  };
}
