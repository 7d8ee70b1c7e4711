import { estimateCurrent, estimateRuntimeHours } from '@seamlight/core';
import { describe, expect, it } from 'vitest';
import { createSelection, createWiring, createZone } from '../effects/frames';

const WIRING = createWiring(createZone('leftFront', 0, 100));
const WHITE = createSelection('basic.solid', { colorHex: '#FFFFFF' });

describe('estimateCurrent', () => {
  it('counts 1 mA per LED and 12 mA per full channel', () => {
    expect(estimateCurrent(WIRING, WHITE, null)).toEqual({ averageMa: 3700, peakMa: 3700, isLimited: false });
  });

  it('scales the channel current by the square of the brightness', () => {
    expect(estimateCurrent(WIRING, { ...WHITE, brightness: 50 }, null).averageMa).toBe(1000);
  });

  it('counts only the idle current of a Dark zone', () => {
    const wiring = createWiring(...WIRING.zones, createZone('back', 100, 50, { lit: false }));
    expect(estimateCurrent(wiring, WHITE, null).averageMa).toBe(3750);
  });

  it('limits the average and reports the unlimited peak', () => {
    expect(estimateCurrent(WIRING, WHITE, 2000)).toEqual({ averageMa: 2000, peakMa: 3700, isLimited: true });
  });

  it('is not limited by a limit above the peak', () => {
    expect(estimateCurrent(WIRING, WHITE, 4000).isLimited).toBe(false);
  });

  it('averages Breathe to 45% of its peak', () => {
    const { averageMa } = estimateCurrent(WIRING, { ...WHITE, effectId: 'basic.breathe' }, null);
    expect((averageMa - 100) / 3600).toBeCloseTo(0.45, 1);
  });

  it('finds the peak of a short flash', () => {
    expect(estimateCurrent(WIRING, createSelection('bike.flash'), null).peakMa).toBe(3700);
  });

  it('estimates a live effect with music playing', () => {
    expect(estimateCurrent(WIRING, createSelection('live.music-beat'), null).peakMa).toBeGreaterThan(1200);
  });
});

describe('estimateRuntimeHours', () => {
  it('converts the capacity from 3.7 V to 5 V at 85% efficiency', () => {
    expect(estimateRuntimeHours(1000, 10_000)).toBeCloseTo(6.29);
  });
});
