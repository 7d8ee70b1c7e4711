import type { BleConnection, ConnectOptions } from '@seamlight/core';
import { vi } from 'vitest';
import { createFakeBluetooth, type FakePeripheral } from '../../../dev/fakes/bluetooth';

export function createConnectOptions(overrides: Partial<ConnectOptions> = {}): ConnectOptions {
  return { timeoutMs: 8000, mtu: 185, signal: new AbortController().signal, onDisconnect() {}, ...overrides };
}

/** Runs the fake timers for 200 ms, which covers the default latency of any one operation. */
export async function settleOperation<Result>(operation: Promise<Result>): Promise<Result> {
  const [result] = await Promise.all([operation, vi.advanceTimersByTimeAsync(200)]);
  return result;
}

export function connectFake(peripheral: FakePeripheral): Promise<BleConnection> {
  const bluetooth = createFakeBluetooth();
  bluetooth.addPeripheral(peripheral);
  return settleOperation(bluetooth.connect(peripheral.id, createConnectOptions()));
}
