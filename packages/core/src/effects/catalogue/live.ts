import type { Layer } from '../layers';
import type { EffectDefinition } from './effect-definition';

const MUSIC_IDLE_GLOW: Layer = {
  type: 'cycle',
  colors: ['#0C0019', '#2C0059'],
  periodMs: 3100,
  easing: 'sine',
};

export const LIVE_EFFECTS: readonly EffectDefinition[] = [
  {
    id: 'live.music',
    ledlinkNumber: 28,
    name: 'Music',
    pattern: 'meter',
    paletteHex: ['#00FF40', '#FFE000', '#FF0000', '#FFFFFF', '#A0A0A0', '#0C0019', '#2C0059'],
    ignoresSpeed: true,
    layers: [
      MUSIC_IDLE_GLOW,
      { type: 'meter', colors: ['#00FF40', '#FFE000', '#FF0000'], peakColor: '#FFFFFF', parts: ['sleeve'] },
      {
        type: 'beatHue',
        degreesPerBeat: 47,
        degreesPerPart: 72,
        input: 'level',
        levelRange: [0.1, 0.4],
        flashLevel: 0,
        parts: ['front', 'back'],
      },
      { type: 'beatSpot', degreesPerBeat: 47, radius: 0.18, velocity: 2.2, parts: ['front', 'back'] },
      { type: 'trebleSparkle', color: '#A0A0A0', maxFraction: 0.35, cycleMs: 40, parts: ['front', 'back'] },
    ],
  },
  {
    id: 'live.music-beat',
    ledlinkNumber: 29,
    name: 'Music Beat',
    pattern: 'colorCycle',
    motionLabel: 'Flashes on beats',
    paletteHex: ['#FF00FF', '#FF0000', '#FFFF00', '#00FF00', '#00FFFF', '#0000FF'],
    ignoresSpeed: true,
    layers: [
      MUSIC_IDLE_GLOW,
      {
        type: 'beatHue',
        degreesPerBeat: 61,
        degreesPerPart: 36,
        input: 'bass',
        levelRange: [0.12, 0.37],
        flashLevel: 0.75,
      },
    ],
  },
  {
    id: 'live.heartbeat',
    ledlinkNumber: 30,
    name: 'Heartbeat',
    pattern: 'pulse',
    motionLabel: 'Follows your pulse',
    paletteHex: ['#FF0000', '#00A0FF', '#00FF40', '#FFE000', '#FF7000', '#0C0000', '#320000'],
    ignoresSpeed: true,
    layers: [
      { type: 'cycle', colors: ['#0C0000', '#320000'], periodMs: 4200, easing: 'sine' },
      {
        type: 'heartbeat',
        colorsByRate: [
          { minBpm: 0, color: '#00A0FF' },
          { minBpm: 100, color: '#00FF40' },
          { minBpm: 125, color: '#FFE000' },
          { minBpm: 145, color: '#FF7000' },
          { minBpm: 165, color: '#FF0000' },
        ],
        restLevel: 0.12,
        travelMs: 240,
      },
    ],
  },
];
