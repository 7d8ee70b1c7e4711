import type { EffectSelection } from '../effects/effect';
import type { LedRange } from '../layout/layout';

export type TurnSignal = 'off' | 'left' | 'right' | 'hazard';

export const ZONE_TEST_STEP_MS = 1500;
export const CHASE_TEST_STEP_MS = 250;

/** For `zones` and `chase`, `range` is the current step; it advances every `*_TEST_STEP_MS`. */
export type TestOutput = { pattern: 'white' } | { pattern: 'zones' | 'chase' | 'range'; range: LedRange };

/** What the jacket shows. The preview and the controller both follow this value. */
export type Output = {
  /** The effect or Live mode. It continues beneath a test, a signal and the brake. */
  selection: EffectSelection;
  isPowerOn: boolean;
  /** Keeps its value while `isBraking`, which is drawn over it. */
  turnSignal: TurnSignal;
  isBraking: boolean;
  /** Always null while `isBraking` or while a signal is on. */
  test: TestOutput | null;
  /** Non-null only while the Heartbeat effect is selected and the reading is fresh. */
  heartRateBpm: number | null;
};
