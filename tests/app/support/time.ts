import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';

/** React commits only at the end of an `act`, so a long advance is split into steps. */
const MAX_STEP_MS = 100;
/** Long enough for the writes of one action to reach a fake controller, and for the preview to draw. */
export const SETTLE_DURATION_MS = 300;

export async function advanceTime(durationMs: number): Promise<void> {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= MAX_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, MAX_STEP_MS)));
  }
}

/** Runs `action` inside `act`, then advances the time by `SETTLE_DURATION_MS`. */
export async function actAndSettle(action: () => unknown): Promise<void> {
  await act(async () => void action());
  await advanceTime(SETTLE_DURATION_MS);
}

/** Returns the result of `readValue` after each of `count` intervals. */
export async function collectSamples<Value>(count: number, intervalMs: number, readValue: () => Value) {
  const samples: Value[] = [];
  while (samples.length < count) {
    await advanceTime(intervalMs);
    samples.push(readValue());
  }
  return samples;
}
