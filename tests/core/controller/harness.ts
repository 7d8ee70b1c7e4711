import {
  createControllerLink,
  createScanner,
  getLedlinkEffectNumber,
  type AudioFrame,
  type BleConnection,
  type BluetoothAvailability,
  type ConnectionState,
  type DeliveryFailure,
  type EffectSelection,
  type Output,
} from '@seamlight/core';
import { afterEach, beforeEach, expect, vi } from 'vitest';
import {
  createFakeBluetooth,
  createFakeJsonController,
  createFakeLedlinkController,
  type FakeController,
  type FakePeripheral,
} from '../../../dev/fakes/bluetooth';

export const PROTOCOL_CASES = [
  { protocol: 'json', createController: createFakeJsonController },
  { protocol: 'ledlink', createController: createFakeLedlinkController },
];

export const STOP_TIMEOUT_MS = 1000;

const INITIAL_OUTPUT: Output = {
  selection: { effectId: 'theme.aurora', colorHex: null, brightness: 60, speed: 40 },
  isPowerOn: true,
  turnSignal: 'off',
  isBraking: false,
  test: null,
  heartRateBpm: null,
};

export function createAudioFrame(changes: Partial<AudioFrame> = {}): AudioFrame {
  return { level: 0.6, bass: 0.8, mid: 0.4, treble: 0.2, bands: [], isBeat: false, ...changes };
}

export function installFakeTimers() {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());
}

export async function advanceTime(durationMs: number) {
  await vi.advanceTimersByTimeAsync(durationMs);
}

/** Advances the clock until `promise` settles. */
export async function waitForResult<Result>(promise: Promise<Result>): Promise<Result> {
  let isSettled = false;
  void promise.finally(() => (isSettled = true));
  for (let elapsedMs = 0; !isSettled && elapsedMs < 20_000; elapsedMs += 50) await advanceTime(50);
  expect(isSettled).toBe(true);
  return promise;
}

type HarnessOptions = {
  lastControllerId?: string;
  canConnectUnasked?: boolean;
  availability?: BluetoothAvailability;
};

export type Harness = ReturnType<typeof startLink>;

export function startLink(peripherals: FakePeripheral[], options: HarnessOptions = {}) {
  const bluetooth = createFakeBluetooth(options.availability);
  peripherals.forEach(bluetooth.addPeripheral);
  const states: ConnectionState[] = [{ status: 'scanning' }];
  const failures: DeliveryFailure[] = [];
  const connectTimesMs: number[] = [];
  /** Logged when the link starts them, so it includes writes that never arrive. */
  const startedWrites: Uint8Array[] = [];
  /** The index in `connectTimesMs` of the connection that carried each started write. */
  const connectionIndexes = new WeakMap<Uint8Array, number>();
  let output = INITIAL_OUTPUT;

  function logWrites(write: BleConnection['write'], connectionIndex: number): BleConnection['write'] {
    return (characteristic, bytes) => {
      startedWrites.push(bytes);
      connectionIndexes.set(bytes, connectionIndex);
      return write(characteristic, bytes);
    };
  }

  const link = createControllerLink({
    transport: {
      ...bluetooth,
      async connect(id, connectOptions) {
        const connectionIndex = connectTimesMs.length;
        connectTimesMs.push(performance.now());
        const connection = await bluetooth.connect(id, connectOptions);
        const { write, writeWithoutResponse } = connection;
        return {
          ...connection,
          write: logWrites(write, connectionIndex),
          writeWithoutResponse: logWrites(writeWithoutResponse, connectionIndex),
        };
      },
    },
    scanner: createScanner(bluetooth),
    lastControllerId: options.lastControllerId ?? null,
    canConnectUnasked: options.canConnectUnasked ?? true,
    onStateChange: (state) => states.push(state),
    onDeliveryFailure: (failure) => failures.push(failure),
  });
  link.setOutput(output);

  function changeOutput(changes: Partial<Output>) {
    output = { ...output, ...changes };
    link.setOutput(output);
  }

  return {
    bluetooth,
    link,
    states,
    failures,
    connectTimesMs,
    startedWrites,
    connectionIndexes,
    changeOutput,
    changeSelection: (changes: Partial<EffectSelection>) =>
      changeOutput({ selection: { ...output.selection, ...changes } }),
    getOutput: () => output,
    getState: () => states[states.length - 1],
  };
}

/** Connects, lets the initial state arrive, and clears the write logs. */
export async function connectLink<Controller extends FakeController>(controller: Controller) {
  const harness = startLink([controller], { lastControllerId: controller.id });
  await advanceTime(1000);
  expect(harness.getState().status).toBe('connected');
  controller.clearWrites();
  harness.startedWrites.length = 0;
  return { ...harness, controller, getWriteTexts: () => controller.getWrites().map(({ text }) => text) };
}

function getExpectedTest({ test }: Output, isLedlink: boolean) {
  if (test === null || test.pattern === 'white') return test;
  return isLedlink || test.pattern === 'range'
    ? { pattern: 'range', ...test.range }
    : { pattern: test.pattern };
}

export function expectControllerToShow(controller: FakeController, output: Output) {
  const { effectId, colorHex, brightness, speed } = output.selection;
  const isLedlink = controller.protocol === 'ledlink';
  expect(controller.getState()).toMatchObject({
    effect: isLedlink ? getLedlinkEffectNumber(effectId) : effectId,
    brightness: isLedlink ? Math.max(10, brightness) : brightness,
    speed: isLedlink ? Math.max(10, Math.round(speed * 2.5)) : speed,
    isPowerOn: output.isPowerOn,
    isBraking: output.isBraking,
    // JSON has one bike mode, which the brake replaces.
    turn: output.isBraking && !isLedlink ? 'off' : output.turnSignal,
    test: getExpectedTest(output, isLedlink),
    ...(colorHex !== null && { colorHex }),
    ...(output.heartRateBpm !== null && { bpm: output.heartRateBpm }),
  });
}

export async function expectDisposeToReleaseEverything({ link, bluetooth }: Harness) {
  link.dispose();
  await advanceTime(STOP_TIMEOUT_MS);
  expect(vi.getTimerCount()).toBe(0);
  expect(Object.entries(bluetooth.getResourceCounts()).filter(([, count]) => count > 0)).toEqual([]);
}
