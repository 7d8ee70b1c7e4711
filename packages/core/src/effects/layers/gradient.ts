import { createCyclicRamp, RAMP_SIZE, type Easing, type HexColor } from '../color';
import { wrapValue } from '../math';
import { getAxis, type Painter } from '../span';
import { getScrollDisplacement, type Scroll } from './scroll';

/** A repeating smooth pattern. */
export type GradientLayer = Scroll & {
  type: 'gradient';
  /** Evenly spaced over `wavelength`, from the hem to the cuff. The last stop blends into the first. */
  stops: readonly HexColor[];
  wavelength: number;
  easing?: Easing;
};

export function createGradientPainter(layer: GradientLayer): Painter {
  const { stops, wavelength, easing, unit = 'led' } = layer;
  const ramp = createCyclicRamp(stops, easing);
  return (span, timeMs) => {
    const { pixels } = span;
    const { origin, step } = getAxis(span, unit);
    const rampStep = (step / wavelength) * RAMP_SIZE;
    const rampMask = RAMP_SIZE - 1;
    let rampPosition = wrapValue((origin - getScrollDisplacement(layer, timeMs)) / wavelength, 1) * RAMP_SIZE;
    for (let index = 0; index < pixels.length; index++, rampPosition += rampStep) {
      pixels[index] = ramp[rampPosition & rampMask];
    }
  };
}
