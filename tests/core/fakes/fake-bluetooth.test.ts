import type { Advertisement } from '@seamlight/core';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createFakeBluetooth,
  createFakeHeartRateSensor,
  createFakeJsonController,
} from '../../../dev/fakes/bluetooth';
import { createConnectOptions, settleOperation } from './connect-fake';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('scanning', () => {
  it('fails the sixth start in 30 s', async () => {
    const bluetooth = createFakeBluetooth();
    const onError = vi.fn();
    for (let index = 0; index < 5; index++) bluetooth.scan(vi.fn(), onError)();
    bluetooth.scan(vi.fn(), onError);
    await vi.advanceTimersByTimeAsync(30_000);
    bluetooth.scan(vi.fn(), onError);
    await vi.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledExactlyOnceWith(new Error('Scanning too frequently'));
  });

  it('fails a second concurrent scan', async () => {
    const bluetooth = createFakeBluetooth();
    const onError = vi.fn();
    bluetooth.scan(vi.fn(), vi.fn());
    bluetooth.scan(vi.fn(), onError);
    await vi.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledExactlyOnceWith(new Error('A scan is already running'));
  });

  it('omits the service UUID until serviceUuidDelayMs has passed', async () => {
    const bluetooth = createFakeBluetooth();
    bluetooth.addPeripheral(createFakeJsonController({ serviceUuidDelayMs: 250 }));
    const packets: Advertisement[] = [];
    bluetooth.scan((packet) => packets.push(packet), vi.fn());
    await vi.advanceTimersByTimeAsync(300);
    expect(packets.map(({ serviceUuids }) => serviceUuids.length)).toEqual([0, 0, 1]);
  });

  it('lists a sensor that the system holds instead of advertising it', async () => {
    const bluetooth = createFakeBluetooth();
    const { id } = bluetooth.addPeripheral(createFakeHeartRateSensor({ isHeldBySystem: true }));
    const onAdvertisement = vi.fn();
    bluetooth.scan(onAdvertisement, vi.fn());
    await vi.advanceTimersByTimeAsync(1000);
    expect(onAdvertisement).not.toHaveBeenCalled();
    expect(await bluetooth.listConnectedDevices('0000180d-0000-1000-8000-00805f9b34fb')).toMatchObject([
      { id },
    ]);
  });
});

describe('connecting', () => {
  it('times out with a disconnect event when the device is absent', async () => {
    const onDisconnect = vi.fn();
    const attempt = createFakeBluetooth().connect('absent', createConnectOptions({ onDisconnect }));
    await Promise.all([expect(attempt).rejects.toThrow('timed out'), vi.advanceTimersByTimeAsync(8000)]);
    expect(onDisconnect).toHaveBeenCalledOnce();
    expect(vi.getTimerCount()).toBe(0);
  });

  it('succeeds when the device appears before the timeout', async () => {
    const bluetooth = createFakeBluetooth();
    const controller = createFakeJsonController();
    const attempt = bluetooth.connect(controller.id, createConnectOptions());
    await vi.advanceTimersByTimeAsync(7000);
    bluetooth.addPeripheral(controller);
    expect(await settleOperation(attempt)).toMatchObject({ name: 'Night Rider', mtu: 185 });
  });

  it('drops the link and its pending operations when Bluetooth goes off', async () => {
    const bluetooth = createFakeBluetooth();
    const { id } = bluetooth.addPeripheral(createFakeJsonController());
    const onDisconnect = vi.fn();
    const connection = await settleOperation(bluetooth.connect(id, createConnectOptions({ onDisconnect })));
    const pendingRead = connection.readRssi();
    bluetooth.setAvailability('off');
    await expect(pendingRead).rejects.toThrow('disconnected');
    expect(onDisconnect).toHaveBeenCalledOnce();
    expect(bluetooth.getResourceCounts().connections).toBe(0);
  });
});
