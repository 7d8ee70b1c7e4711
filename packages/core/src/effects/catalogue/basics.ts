import type { EffectDefinition } from './effect-definition';
import { dimColor } from './sprite-colors';

export const BASICS: readonly EffectDefinition[] = [
  {
    id: 'basic.solid',
    ledlinkNumber: 10,
    name: 'Solid',
    pattern: 'fill',
    paletteHex: [],
    layers: (color) => [{ type: 'fill', color }],
  },
  {
    id: 'basic.breathe',
    ledlinkNumber: 11,
    name: 'Breathe',
    pattern: 'colorCycle',
    motionLabel: 'Slow fade',
    paletteHex: [],
    layers: (color) => [
      { type: 'fill', color },
      { type: 'swell', minLevel: 0.12, periodMs: 3930 },
    ],
  },
  {
    id: 'basic.sparkle',
    ledlinkNumber: 12,
    name: 'Sparkle',
    pattern: 'sparkle',
    paletteHex: [],
    layers: (color) => [
      { type: 'fill', color: dimColor(color, 0.3) },
      { type: 'sparkle', color: '#A3A3A3', fraction: 0.12, cycleMs: 714, isSoft: true, blend: 'add' },
    ],
  },
  {
    id: 'basic.comet',
    ledlinkNumber: 13,
    name: 'Comet',
    pattern: 'sprite',
    motionLabel: 'Shooting star',
    paletteHex: [],
    layers: (color) => [
      { type: 'comet', tail: { color, length: 0.7, falloff: 2.5 }, velocity: 1.56, periodMs: 1667 },
    ],
  },
];
