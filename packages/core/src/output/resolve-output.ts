import { getEffect, type EffectSelection } from '../effects';
import type { Output, TestOutput, TurnSignal } from './output';

export const HEARTBEAT_EFFECT_ID = 'live.heartbeat';

const STALE_HEARTBEAT_BRIGHTNESS_FACTOR = 0.3;

export type SelectionInputs = {
  effectId: string;
  liveEffectId: string | null;
  colorHex: string;
  brightness: number;
  speed: number;
};

export type OutputInputs = SelectionInputs & {
  isPowerOn: boolean;
  /** Null while there is no fresh reading. */
  heartRateBpm: number | null;
  test: TestOutput | null;
  turnSignal: TurnSignal;
  isBrakeHeld: boolean;
  isAutoBraking: boolean;
};

/** Returns what the user has picked: the Live mode if one runs, else the effect. */
export function resolveSelection(inputs: SelectionInputs): EffectSelection {
  const effectId = inputs.liveEffectId ?? inputs.effectId;
  const colorHex = getEffect(effectId).takesColor ? inputs.colorHex : null;
  return { effectId, colorHex, brightness: inputs.brightness, speed: inputs.speed };
}

function getStaleHeartbeatSelection({ brightness, speed }: SelectionInputs): EffectSelection {
  const dimmedBrightness = Math.max(1, Math.round(brightness * STALE_HEARTBEAT_BRIGHTNESS_FACTOR));
  return { effectId: 'basic.breathe', colorHex: '#FF0000', brightness: dimmedBrightness, speed };
}

/** The priority rule: brake, turn signal, test pattern, Live mode, effect. */
export function resolveOutput(inputs: OutputInputs): Output {
  const isBraking = inputs.isBrakeHeld || inputs.isAutoBraking;
  const isHeartbeat = inputs.liveEffectId === HEARTBEAT_EFFECT_ID;
  const isHeartbeatStale = isHeartbeat && inputs.heartRateBpm === null;
  return {
    selection: isHeartbeatStale ? getStaleHeartbeatSelection(inputs) : resolveSelection(inputs),
    isPowerOn: inputs.isPowerOn,
    turnSignal: inputs.turnSignal,
    isBraking,
    test: isBraking || inputs.turnSignal !== 'off' ? null : inputs.test,
    heartRateBpm: isHeartbeat ? inputs.heartRateBpm : null,
  };
}
