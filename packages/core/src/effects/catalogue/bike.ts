import type { EffectDefinition } from './effect-definition';

export const BIKE_EFFECTS: readonly EffectDefinition[] = [
  {
    id: 'bike.steady',
    ledlinkNumber: 26,
    name: 'Steady',
    pattern: 'gradientScroll',
    motionLabel: 'Steady and bright',
    paletteHex: ['#FF8000', '#FFFFFF', '#723900'],
    layers: [
      { type: 'fill', color: '#FFFFFF', parts: ['front'] },
      {
        type: 'gradient',
        stops: ['#FF8000', '#BE5F00', '#884400', '#723900', '#884400', '#BE5F00'],
        wavelength: 0.67,
        velocity: 0.53,
        unit: 'part',
        parts: ['sleeve', 'back'],
      },
    ],
  },
  {
    id: 'bike.flash',
    ledlinkNumber: 27,
    name: 'Day Flash',
    pattern: 'blink',
    motionLabel: 'Double flash',
    paletteHex: ['#FFA000', '#303030', '#301800', '#FFFFFF'],
    ignoresSpeed: true,
    layers: [
      { type: 'fill', color: '#303030', parts: ['front'] },
      { type: 'fill', color: '#301800', parts: ['sleeve', 'back'] },
      { type: 'fill', color: '#FFFFFF', parts: ['front'], blink: { onMs: 80, periodMs: 1000 } },
      { type: 'fill', color: '#FFA000', parts: ['sleeve', 'back'], blink: { onMs: 80, periodMs: 1000 } },
      { type: 'fill', color: '#FFFFFF', parts: ['front'], blink: { onMs: 80, periodMs: 1000, delayMs: 160 } },
      {
        type: 'fill',
        color: '#FFA000',
        parts: ['sleeve', 'back'],
        blink: { onMs: 80, periodMs: 1000, delayMs: 160 },
      },
    ],
  },
];
