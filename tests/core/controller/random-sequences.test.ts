import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import type { FakeController } from '../../../dev/fakes/bluetooth';
import {
  advanceTime,
  connectLink,
  expectControllerToShow,
  expectDisposeToReleaseEverything,
  installFakeTimers,
  PROTOCOL_CASES,
  type Harness,
} from './harness';
import { applyEvent, stepsArbitrary } from './random-steps';

installFakeTimers();

const MAX_MESSAGE_BYTES = 180;
/** Too small for a JSON brake command. */
const DEFAULT_MTU = 23;
const SIGNAL_AUTO_CANCEL_MS = 30_000;
const SETTLING_TIME_MS = 12_000;

const isJsonBrake = (bytes: Uint8Array) => new TextDecoder().decode(bytes) === '{"t":"bike","m":"brake"}';
const isLedlinkBrake = (bytes: Uint8Array) => bytes[0] === 6 && bytes[1] === 1;
const isLedlinkTestEnd = (bytes: Uint8Array) => bytes[0] === 0x54 && bytes[1] === 0;

/** Changes the output as the app does: a signal cancels itself after 30 s. */
function addSignalAutoCancel({ changeOutput, getOutput }: Harness) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    stopAutoCancel: () => clearTimeout(timer),
    changeOutput(changes: Parameters<typeof changeOutput>[0]) {
      const previousSignal = getOutput().turnSignal;
      changeOutput(changes);
      if (getOutput().turnSignal === previousSignal) return;
      clearTimeout(timer);
      timer = setTimeout(() => changeOutput({ turnSignal: 'off' }), SIGNAL_AUTO_CANCEL_MS);
    },
  };
}

/** Apart from the write in progress, only the end of a LEDLINK test may precede the brake. */
function expectBrakeFirst(writesSincePress: Uint8Array[]) {
  const firstWrite = writesSincePress.find((bytes) => !isLedlinkTestEnd(bytes));
  if (firstWrite) expect(isJsonBrake(firstWrite) || isLedlinkBrake(firstWrite)).toBe(true);
}

/** Ends every fault, and undoes the user actions that stop reconnection on purpose. */
async function endFaults({ bluetooth, link, getState }: Harness, controller: FakeController) {
  controller.resetConditions();
  controller.powerOn();
  bluetooth.setAvailability('on');
  if (getState().status === 'idle' || getState().status === 'choosing') link.reconnect();
  for (let elapsedS = 0; elapsedS < 60 && getState().status !== 'connected'; elapsedS++)
    await advanceTime(1000);
  await advanceTime(SETTLING_TIME_MS);
}

test.each(PROTOCOL_CASES)(
  '$protocol: the controller converges to the output after any sequence of actions and faults',
  async ({ createController }) => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      vi.clearAllTimers();
      const harness = await connectLink<FakeController>(createController());
      const { controller, startedWrites, getOutput, getState } = harness;
      const { changeOutput, stopAutoCancel } = addSignalAutoCancel(harness);
      const jobs: Promise<unknown>[] = [];
      let pressWriteIndex: number | null = null;
      let mayHaveTooSmallMtu = false;
      // A connection that the user has dropped carries only the commands that end the brake, a signal or a test.
      let droppedConnectionCount = 0;
      const isOnActiveConnection = (bytes: Uint8Array) =>
        (harness.connectionIndexes.get(bytes) ?? 0) >= droppedConnectionCount;

      for (const { event, delayMs } of steps) {
        const writeCount = startedWrites.length;
        applyEvent({ ...harness, changeOutput, jobs }, event);
        if ('action' in event && ['disconnect', 'listControllers'].includes(event.action)) {
          droppedConnectionCount = harness.connectTimesMs.length;
        }
        mayHaveTooSmallMtu ||=
          controller.protocol === 'json' && controller.getConditions().maxMtu === DEFAULT_MTU;
        const canSendBrake = getOutput().isBraking && !mayHaveTooSmallMtu;
        pressWriteIndex = canSendBrake ? (pressWriteIndex ?? writeCount) : null;
        await advanceTime(delayMs);
        if (pressWriteIndex === null) continue;
        expectBrakeFirst(startedWrites.slice(pressWriteIndex).filter(isOnActiveConnection));
      }

      // A small MTU lasts as long as the connection that negotiated it.
      if (mayHaveTooSmallMtu) controller.dropLink();
      await endFaults(harness, controller);
      // The cancellation may have been due in the last moments of the settling time.
      stopAutoCancel();
      await advanceTime(100);

      expect(getState()).toMatchObject({ status: 'connected', isResponding: true });
      expectControllerToShow(controller, getOutput());
      expect(Math.max(0, ...startedWrites.map(({ length }) => length))).toBeLessThanOrEqual(
        MAX_MESSAGE_BYTES,
      );
      await expectDisposeToReleaseEverything(harness);
      await Promise.all(jobs);
    });
    await fc.assert(property, { numRuns: 1000 });
  },
);
