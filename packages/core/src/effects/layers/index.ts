import { BLACK } from '../color';
import type { LiveSource } from '../live-input';
import type { Painter } from '../span';
import { createBeatHuePainter, type BeatHueLayer } from './beat-hue';
import { createBeatSpotPainter, type BeatSpotLayer } from './beat-spot';
import { createBlocksPainter, type BlocksLayer } from './blocks';
import { createCometPainter, type CometLayer } from './comet';
import { createCyclePainter, type CycleLayer } from './cycle';
import { createFillPainter, type FillLayer } from './fill';
import { createFirePainter, type FireLayer } from './fire';
import { createFireworksPainter, type FireworksLayer } from './fireworks';
import { createFlickerPainter, type FlickerLayer } from './flicker';
import { createGradientPainter, type GradientLayer } from './gradient';
import { createHeartbeatPainter, type HeartbeatLayer } from './heartbeat';
import { createHopPainter, type HopLayer } from './hop';
import { createMeterPainter, type MeterLayer } from './meter';
import { createPulsePainter, type PulseLayer } from './pulse';
import { createRainPainter, type RainLayer } from './rain';
import { createShadePainter, type ShadeLayer } from './shade';
import { createSparklePainter, type SparkleLayer } from './sparkle';
import { createSpritePainter, type SpriteLayer } from './sprite';
import { createSwellPainter, type SwellLayer } from './swell';
import { createSwingPainter, type SwingLayer } from './swing';
import { createTrebleSparklePainter, type TrebleSparkleLayer } from './treble-sparkle';
import { isLayerVisible, type Visibility } from './visibility';
import { createWipePainter, type WipeLayer } from './wipe';

export type Layer = Visibility &
  (
    | BeatHueLayer
    | BeatSpotLayer
    | BlocksLayer
    | CometLayer
    | CycleLayer
    | FillLayer
    | FireLayer
    | FireworksLayer
    | FlickerLayer
    | GradientLayer
    | HeartbeatLayer
    | HopLayer
    | MeterLayer
    | PulseLayer
    | RainLayer
    | ShadeLayer
    | SparkleLayer
    | SpriteLayer
    | SwellLayer
    | SwingLayer
    | TrebleSparkleLayer
    | WipeLayer
  );

/** `salt` gives each layer of a stack its own random values. */
function createPainter(layer: Layer, salt: number, live: LiveSource): Painter {
  switch (layer.type) {
    case 'beatHue':
      return createBeatHuePainter(layer, live);
    case 'beatSpot':
      return createBeatSpotPainter(layer, live);
    case 'blocks':
      return createBlocksPainter(layer);
    case 'comet':
      return createCometPainter(layer);
    case 'cycle':
      return createCyclePainter(layer);
    case 'fill':
      return createFillPainter(layer);
    case 'fire':
      return createFirePainter(layer);
    case 'fireworks':
      return createFireworksPainter(layer);
    case 'flicker':
      return createFlickerPainter(layer, salt);
    case 'gradient':
      return createGradientPainter(layer);
    case 'heartbeat':
      return createHeartbeatPainter(layer, live);
    case 'hop':
      return createHopPainter(layer, salt);
    case 'meter':
      return createMeterPainter(layer, live);
    case 'pulse':
      return createPulsePainter(layer);
    case 'rain':
      return createRainPainter(layer, salt);
    case 'shade':
      return createShadePainter(layer);
    case 'sparkle':
      return createSparklePainter(layer, salt);
    case 'sprite':
      return createSpritePainter(layer);
    case 'swell':
      return createSwellPainter(layer);
    case 'swing':
      return createSwingPainter(layer);
    case 'trebleSparkle':
      return createTrebleSparklePainter(layer, salt, live);
    case 'wipe':
      return createWipePainter(layer);
  }
}

/** Draws `layers` in order over black. */
export function createStackPainter(layers: readonly Layer[], live: LiveSource): Painter {
  const painters = layers.map((layer, index) => createPainter(layer, index, live));
  return (span, timeMs) => {
    span.pixels.fill(BLACK);
    for (let index = 0; index < layers.length; index++) {
      if (isLayerVisible(layers[index], span, timeMs)) painters[index](span, timeMs);
    }
  };
}
