import type { WriteResult } from './gatt-client';
import type { DeliveryFailure } from './link-types';
import { createOperationScheduler, type Operation, type Transmission } from './operation-scheduler';
import type { Command, RunJobStep } from './protocol';
import type { Timers } from './timers';

/** The first attempt and one retry. */
const MAX_ATTEMPT_COUNT = 2;
const RESEND_DELAY_MS = 2000;
const MAX_LIVE_AGE_MS = 250;

type CommandQueueOptions = {
  timers: Timers;
  transmit(command: Command): Transmission<WriteResult>;
  onRespondingChange(isResponding: boolean): void;
  /** Called once, and again only after every setting has been delivered. */
  onDeliveryFailure(failure: DeliveryFailure): void;
};

export type CommandQueue = {
  /** Each command replaces a pending or retrying one with the same key. */
  enqueue(commands: Command[]): void;
  cancel(key: string): void;
  isPending(key: string): boolean;
  runJobStep: RunJobStep;
  /** Sends every setting again within `RESEND_DELAY_MS`. */
  requestResync(): void;
  dispose(): void;
};

/** Delivers the newest command of each setting, however long the controller takes to answer again. */
export function createCommandQueue(options: CommandQueueOptions): CommandQueue {
  const scheduler = createOperationScheduler();
  const newestCommands = new Map<string, Command>();
  /** Consecutive failures by key, not by command, so that repeats cannot hide a silent controller. */
  const failureCounts = new Map<string, number>();
  const undeliveredKeys = new Set<string>();
  let remainingResyncCount = 0;
  let isResendScheduled = false;
  let isDisposed = false;

  function createOperation(command: Command): Operation {
    const { key, priority } = command;
    if (priority === 'live') {
      const deadlineMs = performance.now() + MAX_LIVE_AGE_MS;
      return { key, priority, deadlineMs, start: () => options.transmit(command) };
    }
    const start = () => {
      const transmission = options.transmit(command);
      void transmission.result.then((failure) => handleResult(command, failure));
      return transmission;
    };
    return { key, priority, start };
  }

  function handleResult(command: Command, failure: WriteResult) {
    if (isDisposed) return;
    const { key, followUpKey } = command;
    const isNewest = newestCommands.get(key) === command;
    const failureCount = failure ? (failureCounts.get(key) ?? 0) + 1 : 0;
    const isFinalFailure = failureCount >= MAX_ATTEMPT_COUNT;
    failureCounts.set(key, failureCount);

    const nextKeys = failure && isNewest && !isFinalFailure ? [key] : [];
    if (followUpKey) nextKeys.push(followUpKey);
    scheduler.prepend(nextKeys.flatMap((nextKey) => newestCommands.get(nextKey) ?? []).map(createOperation));

    if (!failure) {
      if (isNewest) undeliveredKeys.delete(key);
      options.onRespondingChange(true);
    } else if (isFinalFailure) {
      handleFinalFailure(key, failure);
    }
  }

  function handleFinalFailure(key: string, failure: DeliveryFailure) {
    const isFirstOfBurst = undeliveredKeys.size === 0;
    undeliveredKeys.add(key);
    scheduleResend();
    options.onRespondingChange(false);
    if (isFirstOfBurst) options.onDeliveryFailure(failure);
  }

  function resendSettings() {
    const isDue = ({ key, isSentOnce }: Command) =>
      undeliveredKeys.has(key) || (remainingResyncCount > 0 && !isSentOnce);
    const commands = [...newestCommands.values()].filter(
      (command) => isDue(command) && !scheduler.isUnanswered(command.key),
    );
    isResendScheduled = false;
    remainingResyncCount = Math.max(0, remainingResyncCount - 1);
    if (remainingResyncCount > 0) scheduleResend();
    scheduler.append(commands.map(createOperation));
  }

  function scheduleResend() {
    if (isResendScheduled) return;
    isResendScheduled = true;
    options.timers.setTimeout(resendSettings, RESEND_DELAY_MS);
  }

  return {
    enqueue(commands) {
      for (const command of commands) {
        if (command.priority !== 'live') newestCommands.set(command.key, command);
      }
      scheduler.append(commands.map(createOperation));
    },
    cancel: scheduler.cancel,
    isPending: scheduler.isPending,
    runJobStep: (startStep) =>
      new Promise((resolve) => {
        const start = () => {
          const transmission = startStep();
          resolve(transmission.result);
          return transmission;
        };
        scheduler.append([{ key: 'job', priority: 'normal', start }]);
      }),
    requestResync() {
      // A resync that is already scheduled may start while late replies still arrive, so another follows it.
      remainingResyncCount = isResendScheduled ? 2 : 1;
      scheduleResend();
    },
    dispose() {
      isDisposed = true;
      scheduler.dispose();
    },
  };
}
