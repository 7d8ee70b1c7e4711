import { HEARTBEAT_EFFECT_ID, resolveOutput, resolveSelection, type OutputInputs } from '@seamlight/core';
import { describe, expect, it } from 'vitest';

const INPUTS: OutputInputs = {
  effectId: 'basic.comet',
  liveEffectId: null,
  colorHex: '#00FF88',
  brightness: 60,
  speed: 40,
  isPowerOn: true,
  heartRateBpm: null,
  test: null,
  turnSignal: 'off',
  isBrakeHeld: false,
  isAutoBraking: false,
};
const WHITE_TEST = { pattern: 'white' } as const;

function resolveWith(changes: Partial<OutputInputs>) {
  return resolveOutput({ ...INPUTS, ...changes });
}

describe('priority', () => {
  it('shows the effect when nothing overrides it', () => {
    expect(resolveWith({})).toEqual({
      selection: { effectId: 'basic.comet', colorHex: '#00FF88', brightness: 60, speed: 40 },
      isPowerOn: true,
      turnSignal: 'off',
      isBraking: false,
      test: null,
      heartRateBpm: null,
    });
  });

  it('drops the colour for an effect that takes none', () => {
    expect(resolveWith({ effectId: 'theme.aurora' }).selection.colorHex).toBeNull();
  });

  it('shows a Live mode over the effect', () => {
    expect(resolveWith({ liveEffectId: 'live.music' }).selection.effectId).toBe('live.music');
  });

  it('shows a test over a Live mode', () => {
    expect(resolveWith({ liveEffectId: 'live.music', test: WHITE_TEST }).test).toEqual(WHITE_TEST);
  });

  it('shows a signal over a test', () => {
    expect(resolveWith({ test: WHITE_TEST, turnSignal: 'hazard' })).toMatchObject({
      turnSignal: 'hazard',
      test: null,
    });
  });

  it.each(['isBrakeHeld', 'isAutoBraking'])('shows the brake over a test when %s', (field) => {
    expect(resolveWith({ test: WHITE_TEST, [field]: true })).toMatchObject({ isBraking: true, test: null });
  });

  it('keeps the signal beneath the brake, so that it can resume', () => {
    expect(resolveWith({ turnSignal: 'left', isBrakeHeld: true })).toMatchObject({
      isBraking: true,
      turnSignal: 'left',
    });
  });

  it('brakes and signals with the power off', () => {
    expect(resolveWith({ isPowerOn: false, turnSignal: 'right', isBrakeHeld: true })).toMatchObject({
      isPowerOn: false,
      turnSignal: 'right',
      isBraking: true,
    });
  });
});

describe('heart rate', () => {
  const heartbeat = { liveEffectId: HEARTBEAT_EFFECT_ID };

  it('passes a fresh reading to the Heartbeat effect', () => {
    expect(resolveWith({ ...heartbeat, heartRateBpm: 72 })).toMatchObject({
      selection: { effectId: HEARTBEAT_EFFECT_ID },
      heartRateBpm: 72,
    });
  });

  it('withholds the reading from any other effect', () => {
    expect(resolveWith({ heartRateBpm: 72 }).heartRateBpm).toBeNull();
  });

  it('shows Breathe in red at 30% of the brightness without a reading', () => {
    expect(resolveWith(heartbeat).selection).toEqual({
      effectId: 'basic.breathe',
      colorHex: '#FF0000',
      brightness: 18,
      speed: 40,
    });
  });

  it('never dims below a brightness of 1', () => {
    expect(resolveWith({ ...heartbeat, brightness: 1 }).selection.brightness).toBe(1);
  });

  it('keeps Heartbeat as the user’s selection without a reading', () => {
    expect(resolveSelection({ ...INPUTS, ...heartbeat })).toMatchObject({
      effectId: HEARTBEAT_EFFECT_ID,
      brightness: 60,
    });
  });
});
