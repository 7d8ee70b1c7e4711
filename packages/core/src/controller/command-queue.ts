import { areBytesEqual } from './bytes';
import type { DeliveryStatus } from './delivery-status';
import type { WriteResult } from './gatt-client';
import {
  createOperationScheduler,
  createSingleAttempt,
  type Operation,
  type Transmission,
} from './operation-scheduler';
import type { Command, RunJobStep } from './protocol';
import type { Timers } from './timers';

/** The first attempt and one retry. */
const MAX_ATTEMPT_COUNT = 2;
const RESEND_DELAY_MS = 2000;
const MAX_LIVE_AGE_MS = 250;

type CommandQueueOptions = {
  timers: Timers;
  deliveryStatus: DeliveryStatus;
  transmit(command: Command): Transmission<WriteResult>;
};

export type CommandQueue = {
  /** Each command replaces a pending or retrying one with the same key. */
  enqueue(commands: Command[]): void;
  /** Sends the newest command for `key` again, unless it is unanswered. */
  resendSetting(key: string): void;
  cancel(key: string): void;
  isPending(key: string): boolean;
  runJobStep: RunJobStep;
  /** Sends every setting each `RESEND_DELAY_MS`, until that long has passed without another request. */
  requestResync(): void;
  /**
   * Drops what is pending and accepts nothing more. Each of `finalCommands` is sent once, unless the controller
   * has acknowledged that value. Resolves when they are answered or have timed out.
   */
  close(finalCommands: Command[]): Promise<unknown>;
};

/** Delivers the newest command of each setting, however long the controller takes to answer again. */
export function createCommandQueue(options: CommandQueueOptions): CommandQueue {
  const { timers, deliveryStatus, transmit } = options;
  const scheduler = createOperationScheduler();
  const newestCommands = new Map<string, Command>();
  const acknowledgedCommands = new WeakSet<Command>();
  /** Consecutive failures by key, not by command, so that repeats cannot hide a silent controller. */
  const failureCounts = new Map<string, number>();
  /** null while no resync is due. */
  let lastResyncRequestMs: number | null = null;
  let isResendScheduled = false;
  let isClosed = false;

  function createOperation(command: Command): Operation {
    const { key, priority } = command;
    if (priority === 'live') {
      const deadlineMs = performance.now() + MAX_LIVE_AGE_MS;
      return { key, priority, deadlineMs, start: () => transmit(command) };
    }
    const start = () => {
      const transmission = transmit(command);
      void transmission.result.then((failure) => handleResult(command, failure));
      return transmission;
    };
    return { key, priority, start };
  }

  function handleResult(command: Command, failure: WriteResult) {
    if (isClosed) return;
    const { key, followUpKey } = command;
    const isNewest = newestCommands.get(key) === command;
    const failureCount = failure ? (failureCounts.get(key) ?? 0) + 1 : 0;
    const isFinalFailure = failureCount >= MAX_ATTEMPT_COUNT;
    failureCounts.set(key, failureCount);

    const nextKeys = failure && isNewest && !isFinalFailure ? [key] : [];
    if (followUpKey) nextKeys.push(followUpKey);
    scheduler.prepend(nextKeys.flatMap((nextKey) => newestCommands.get(nextKey) ?? []).map(createOperation));

    if (!failure && isNewest) {
      acknowledgedCommands.add(command);
      deliveryStatus.recordDelivery(key);
    } else if (failure && isFinalFailure) {
      scheduleResend();
      deliveryStatus.recordFailure(command, failure);
    }
  }

  function resendCommands(isDue: (command: Command) => boolean) {
    const commands = [...newestCommands.values()].filter(
      (command) => isDue(command) && !scheduler.isUnanswered(command.key),
    );
    scheduler.append(commands.map(createOperation));
  }

  function resendDueSettings() {
    isResendScheduled = false;
    const isResync = lastResyncRequestMs !== null;
    // Soon after a request, a late reply can still stand in for a lost write, so another resync must follow.
    if (performance.now() - (lastResyncRequestMs ?? -Infinity) < RESEND_DELAY_MS) scheduleResend();
    else lastResyncRequestMs = null;
    resendCommands(({ key, isSentOnce }) => deliveryStatus.isUndelivered(key) || (isResync && !isSentOnce));
  }

  function scheduleResend() {
    if (isResendScheduled) return;
    isResendScheduled = true;
    timers.setTimeout(resendDueSettings, RESEND_DELAY_MS);
  }

  function isValueAcknowledged({ key, bytes }: Command): boolean {
    const newest = newestCommands.get(key);
    return newest !== undefined && acknowledgedCommands.has(newest) && areBytesEqual(newest.bytes, bytes);
  }

  return {
    enqueue(commands) {
      for (const command of commands) {
        if (command.priority !== 'live') newestCommands.set(command.key, command);
      }
      scheduler.append(commands.map(createOperation));
    },
    resendSetting: (key) => resendCommands((command) => command.key === key),
    cancel: scheduler.cancel,
    isPending: scheduler.isPending,
    runJobStep(startStep) {
      const { operation, result } = createSingleAttempt('job', 'normal', startStep);
      scheduler.append([operation]);
      return result;
    },
    requestResync() {
      lastResyncRequestMs = performance.now();
      scheduleResend();
    },
    close(finalCommands) {
      isClosed = true;
      // The `brake` priority keeps them in order, and waits for no earlier reply.
      const attempts = finalCommands
        .filter((command) => !isValueAcknowledged(command))
        .map((command) => createSingleAttempt(command.key, 'brake', () => transmit(command)));
      scheduler.close(attempts.map(({ operation }) => operation));
      return Promise.all(attempts.map(({ result }) => result));
    },
  };
}
