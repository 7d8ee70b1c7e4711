import type { TurnSignal } from '../output/output';

export const SIGNAL_TIMEOUT_MS = 30_000;
const BRAKE_RELEASE_DELAY_MS = 300;

export type BikeControlsState = {
  turnSignal: TurnSignal;
  /** When the signal cancels itself, on the `performance.now()` clock. Null while it is off. */
  signalDeadlineMs: number | null;
  isBrakeHeld: boolean;
};

export const INITIAL_BIKE_CONTROLS_STATE: BikeControlsState = {
  turnSignal: 'off',
  signalDeadlineMs: null,
  isBrakeHeld: false,
};

export type BikeControls = {
  /** Turns `signal` on in place of any other, or off if it is the active one. */
  toggleSignal(signal: Exclude<TurnSignal, 'off'>): void;
  pressBrake(): void;
  /** Releases the brake after `BRAKE_RELEASE_DELAY_MS`, unless it is pressed again. */
  releaseBrake(): void;
  /** Releases the brake and cancels the signal synchronously, and clears every timer. */
  releaseAll(): void;
};

type BikeControlsOptions = {
  onChange(state: BikeControlsState): void;
  /** Called after the `onChange` that reports the cancelled signal. */
  onSignalTimeout(): void;
};

export function createBikeControls({ onChange, onSignalTimeout }: BikeControlsOptions): BikeControls {
  let state = INITIAL_BIKE_CONTROLS_STATE;
  let signalTimer: ReturnType<typeof setTimeout> | undefined;
  let brakeTimer: ReturnType<typeof setTimeout> | undefined;

  function updateState(changes: Partial<BikeControlsState>) {
    state = { ...state, ...changes };
    onChange(state);
  }

  function cancelSignal() {
    updateState({ turnSignal: 'off', signalDeadlineMs: null });
  }

  return {
    toggleSignal(signal) {
      clearTimeout(signalTimer);
      if (signal === state.turnSignal) {
        cancelSignal();
        return;
      }
      signalTimer = setTimeout(() => {
        cancelSignal();
        onSignalTimeout();
      }, SIGNAL_TIMEOUT_MS);
      updateState({ turnSignal: signal, signalDeadlineMs: performance.now() + SIGNAL_TIMEOUT_MS });
    },
    pressBrake() {
      clearTimeout(brakeTimer);
      if (!state.isBrakeHeld) updateState({ isBrakeHeld: true });
    },
    releaseBrake() {
      if (!state.isBrakeHeld) return;
      clearTimeout(brakeTimer);
      brakeTimer = setTimeout(() => updateState({ isBrakeHeld: false }), BRAKE_RELEASE_DELAY_MS);
    },
    releaseAll() {
      clearTimeout(signalTimer);
      clearTimeout(brakeTimer);
      if (state.isBrakeHeld || state.turnSignal !== 'off') updateState(INITIAL_BIKE_CONTROLS_STATE);
    },
  };
}
