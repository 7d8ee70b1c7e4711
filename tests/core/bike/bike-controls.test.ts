import { createBikeControls, INITIAL_BIKE_CONTROLS_STATE, SIGNAL_TIMEOUT_MS } from '@seamlight/core';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function setUpControls() {
  let state = INITIAL_BIKE_CONTROLS_STATE;
  const onSignalTimeout = vi.fn();
  const controls = createBikeControls({ onChange: (nextState) => (state = nextState), onSignalTimeout });
  return { controls, onSignalTimeout, getState: () => state };
}

describe('turn signals', () => {
  it('turns a signal on with a deadline 30 s ahead', () => {
    const { controls, getState } = setUpControls();
    controls.toggleSignal('left');
    expect(getState()).toMatchObject({ turnSignal: 'left', signalDeadlineMs: performance.now() + 30_000 });
  });

  it('cancels the active signal on a second press, without a timeout', () => {
    const { controls, getState, onSignalTimeout } = setUpControls();
    controls.toggleSignal('right');
    controls.toggleSignal('right');
    expect(getState()).toEqual(INITIAL_BIKE_CONTROLS_STATE);
    vi.runAllTimers();
    expect(onSignalTimeout).not.toHaveBeenCalled();
  });

  it.each(['left', 'right', 'hazard'] as const)('cancels %s at its deadline', (signal) => {
    const { controls, getState, onSignalTimeout } = setUpControls();
    controls.toggleSignal(signal);
    vi.advanceTimersByTime(SIGNAL_TIMEOUT_MS);
    expect(getState()).toEqual(INITIAL_BIKE_CONTROLS_STATE);
    expect(onSignalTimeout).toHaveBeenCalledOnce();
  });

  it('restarts the timeout for another signal', () => {
    const { controls, getState } = setUpControls();
    controls.toggleSignal('left');
    vi.advanceTimersByTime(20_000);
    controls.toggleSignal('hazard');
    vi.advanceTimersByTime(SIGNAL_TIMEOUT_MS - 1);
    expect(getState().turnSignal).toBe('hazard');
  });
});

describe('brake', () => {
  it('releases 300 ms after the finger lifts', () => {
    const { controls, getState } = setUpControls();
    controls.pressBrake();
    controls.releaseBrake();
    vi.advanceTimersByTime(299);
    expect(getState().isBrakeHeld).toBe(true);
    vi.advanceTimersByTime(1);
    expect(getState().isBrakeHeld).toBe(false);
  });

  it('cancels the release on a new press', () => {
    const { controls, getState } = setUpControls();
    controls.pressBrake();
    controls.releaseBrake();
    controls.pressBrake();
    vi.runAllTimers();
    expect(getState().isBrakeHeld).toBe(true);
  });

  it('keeps the signal', () => {
    const { controls, getState } = setUpControls();
    controls.toggleSignal('left');
    controls.pressBrake();
    expect(getState()).toMatchObject({ turnSignal: 'left', isBrakeHeld: true });
  });
});

describe('releaseAll', () => {
  it('releases the brake and the signal synchronously and leaves no timer', () => {
    const { controls, getState } = setUpControls();
    controls.toggleSignal('left');
    controls.pressBrake();
    controls.releaseBrake();
    controls.releaseAll();
    expect(getState()).toEqual(INITIAL_BIKE_CONTROLS_STATE);
    expect(vi.getTimerCount()).toBe(0);
  });

  it('starts no timer when the finger lifts afterwards', () => {
    const { controls } = setUpControls();
    controls.pressBrake();
    controls.releaseAll();
    controls.releaseBrake();
    expect(vi.getTimerCount()).toBe(0);
  });
});
