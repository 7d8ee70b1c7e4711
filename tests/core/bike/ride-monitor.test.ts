import { createRideMonitor, INITIAL_RIDE_STATE, type RideState } from '@seamlight/core';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createFakeLocation } from '../../../dev/fakes/location';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function setUpMonitor() {
  const location = createFakeLocation();
  location.setPermission('granted');
  const states: RideState[] = [];
  const monitor = createRideMonitor({ location, brakeDecel: 1.5, onChange: (state) => states.push(state) });

  /** Replays `speeds` and advances the clock to the last one. */
  function replaySpeeds(speeds: number[], skewMs = 0) {
    location.replay(
      speeds.map((speedMps, index) => ({ speedMps, timestampMs: Date.now() + skewMs + index * 1000 })),
    );
    vi.advanceTimersByTime((speeds.length - 1) * 1000);
  }

  return { location, monitor, states, replaySpeeds, getState: () => states.at(-1) ?? INITIAL_RIDE_STATE };
}

describe('reading', () => {
  it('reports the speed of an accurate fix', () => {
    const { location, getState } = setUpMonitor();
    location.emitSample({ speedMps: 6 });
    expect(getState()).toEqual({ speedMps: 6, gps: 'good', isAutoBraking: false });
  });

  it('reports nothing while the state is unchanged', () => {
    const { location, states } = setUpMonitor();
    location.replay([{ speedMps: 6 }], { isLooping: true });
    vi.advanceTimersByTime(10_000);
    expect(states).toHaveLength(1);
  });

  it('reports a weak fix without a speed until a better one arrives', () => {
    const { location, states } = setUpMonitor();
    location.emitSample({ speedMps: 6, accuracyM: 35 });
    vi.advanceTimersByTime(10_000);
    expect(states).toEqual([{ speedMps: null, gps: 'weak', isAutoBraking: false }]);
  });

  it('drops the reading and the brake 2.5 s after the last fix', () => {
    const { replaySpeeds, getState } = setUpMonitor();
    replaySpeeds([8, 5]);
    vi.advanceTimersByTime(2499);
    expect(getState()).toEqual({ speedMps: 5, gps: 'good', isAutoBraking: true });
    vi.advanceTimersByTime(1);
    expect(getState()).toEqual(INITIAL_RIDE_STATE);
  });

  it('neither shows a cached first fix nor brakes from it', () => {
    const { location, states } = setUpMonitor();
    location.emitSample({ speedMps: 12, timestampMs: Date.now() - 60_000 });
    vi.advanceTimersByTime(1000);
    location.emitSample({ speedMps: 0 });
    expect(states).toEqual([{ speedMps: 0, gps: 'good', isAutoBraking: false }]);
  });

  it('reports location services off, and recovers', () => {
    const { location, states } = setUpMonitor();
    location.setServicesEnabled(false);
    location.setServicesEnabled(true);
    location.emitSample({ speedMps: 4 });
    expect(states.map(({ gps }) => gps)).toEqual(['off', 'good']);
  });
});

describe('auto-brake', () => {
  it.each([0, -3_600_000, 3_600_000])('brakes for at least 1 s with a clock skew of %i ms', (skewMs) => {
    const { replaySpeeds, getState } = setUpMonitor();
    replaySpeeds([8, 5], skewMs);
    vi.advanceTimersByTime(1000);
    expect(getState().isAutoBraking).toBe(true);
  });

  it('releases between samples when the 1 s minimum ends', () => {
    const { location, replaySpeeds, getState } = setUpMonitor();
    replaySpeeds([8, 5]);
    vi.advanceTimersByTime(600);
    location.emitSample({ speedMps: 0 });
    vi.advanceTimersByTime(399);
    expect(getState().isAutoBraking).toBe(true);
    vi.advanceTimersByTime(1);
    expect(getState().isAutoBraking).toBe(false);
  });

  it('applies a new brakeDecel', () => {
    const { monitor, replaySpeeds, getState } = setUpMonitor();
    monitor.setBrakeDecel(1);
    replaySpeeds([8, 6.4]);
    expect(getState().isAutoBraking).toBe(true);
  });
});

describe('lifecycle', () => {
  it('releases synchronously on reset', () => {
    const { monitor, replaySpeeds, getState } = setUpMonitor();
    replaySpeeds([8, 5]);
    monitor.reset();
    expect(getState()).toEqual(INITIAL_RIDE_STATE);
  });

  it('keeps watching after a reset, with an empty history', () => {
    const { location, monitor, getState } = setUpMonitor();
    location.emitSample({ speedMps: 8 });
    monitor.reset();
    vi.advanceTimersByTime(1000);
    location.emitSample({ speedMps: 3 });
    expect(getState()).toEqual({ speedMps: 3, gps: 'good', isAutoBraking: false });
  });

  it('leaves no brake, watch or timer after stop', () => {
    const { location, monitor, replaySpeeds, getState } = setUpMonitor();
    replaySpeeds([8, 5]);
    monitor.stop();
    expect(getState().isAutoBraking).toBe(false);
    expect(location.isWatching()).toBe(false);
    expect(vi.getTimerCount()).toBe(0);
  });
});
