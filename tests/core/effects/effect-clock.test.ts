import { createEffectClock, type EffectSelection } from '@seamlight/core';
import { describe, expect, it } from 'vitest';

function createSelection(speed: number, effectId = 'theme.aurora'): EffectSelection {
  return { effectId, colorHex: null, brightness: 60, speed };
}

describe('createEffectClock', () => {
  it('follows the real time while the speed is constant', () => {
    const getEffectTime = createEffectClock();
    expect([1000, 5000].map((nowMs) => getEffectTime(nowMs, createSelection(70)))).toEqual([1000, 5000]);
  });

  it('keeps the phase across changes of speed', () => {
    const getEffectTime = createEffectClock();
    const phases = [40, 100, 1, 37].map((speed) => getEffectTime(5000, createSelection(speed)) * speed);
    expect(phases).toEqual(Array(4).fill(expect.closeTo(5000 * 40)));
  });

  it('advances in real time after a change of speed', () => {
    const getEffectTime = createEffectClock();
    getEffectTime(5000, createSelection(40));
    const changeTimeMs = getEffectTime(5000, createSelection(80));
    expect(getEffectTime(6000, createSelection(80)) - changeTimeMs).toBeCloseTo(1000);
  });

  it.each(['bike.flash', 'live.music', 'live.music-beat', 'live.heartbeat'])(
    'gives the real time to %s, which ignores the speed',
    (effectId) => {
      const getEffectTime = createEffectClock();
      getEffectTime(5000, createSelection(40, effectId));
      expect(getEffectTime(6000, createSelection(80, effectId))).toBe(6000);
    },
  );
});
