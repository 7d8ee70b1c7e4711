import { createHeartRateMonitor, createScanner, type HeartRateState } from '@seamlight/core';
import { onTestFinished, vi } from 'vitest';
import { createFakeBluetooth, type FakePeripheral } from '../../../dev/fakes/bluetooth';

/** Long enough to connect and receive the first measurement. */
export const FIRST_READING_MS = 1500;

export const advanceTime = (durationMs: number) => vi.advanceTimersByTimeAsync(durationMs);

/** Starts a monitor on fake timers. `getState` returns what `onStateChange` received last. */
export function startMonitor(peripherals: FakePeripheral[], lastSensorId: string | null = null) {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const bluetooth = createFakeBluetooth();
  peripherals.forEach(bluetooth.addPeripheral);
  const states: HeartRateState[] = [];
  const monitor = createHeartRateMonitor({
    transport: bluetooth,
    scanner: createScanner(bluetooth),
    lastSensorId,
    onStateChange: (state) => states.push(state),
  });
  monitor.start();
  return { bluetooth, monitor, states, getState: () => states[states.length - 1] };
}

/** Chooses each peripheral in turn and waits for its first measurement. */
export async function connectSensors(...peripherals: FakePeripheral[]) {
  const context = startMonitor(peripherals);
  for (const { id } of peripherals) {
    context.monitor.chooseSensor(id);
    await advanceTime(FIRST_READING_MS);
  }
  return context;
}
