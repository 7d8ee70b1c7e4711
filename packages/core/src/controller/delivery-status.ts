import type { DeliveryFailure } from './link-types';
import type { Command } from './protocol';

type DeliveryStatusOptions = {
  /** False if the previous connection ended while not responding, which was reported then. */
  wasResponding: boolean;
  onRespondingChange(isResponding: boolean): void;
  /** Called once, and again only after every setting has been delivered. */
  onDeliveryFailure(failure: DeliveryFailure): void;
};

export type DeliveryStatus = {
  isUndelivered(key: string): boolean;
  /** The newest command for `key` was acknowledged. */
  recordDelivery(key: string): void;
  /** `command` failed, and so did its retry. */
  recordFailure(command: Command, failure: DeliveryFailure): void;
  recordStall(): void;
};

/** Every other priority belongs to the brake, a signal, or the end of a test that hides both. */
function isBikeCommand({ priority }: Command): boolean {
  return priority !== 'normal' && priority !== 'live';
}

/** Decides from the undelivered settings whether the controller counts as responding. */
export function createDeliveryStatus(options: DeliveryStatusOptions): DeliveryStatus {
  const undeliveredSettings = new Map<string, { meansNotResponding: boolean }>();
  /** A connection that opens proves nothing about writes, so a stall lasts until the controller answers one. */
  let isAwaitingAnswer = !options.wasResponding;
  let isResponding = options.wasResponding;

  const isFailureReported = () => isAwaitingAnswer || undeliveredSettings.size > 0;

  function updateResponding() {
    const isNowResponding =
      !isAwaitingAnswer && ![...undeliveredSettings.values()].some((setting) => setting.meansNotResponding);
    if (isNowResponding === isResponding) return;
    isResponding = isNowResponding;
    options.onRespondingChange(isResponding);
  }

  return {
    isUndelivered: (key) => undeliveredSettings.has(key),
    recordDelivery(key) {
      undeliveredSettings.delete(key);
      isAwaitingAnswer = false;
      updateResponding();
    },
    recordFailure(command, failure) {
      const wasReported = isFailureReported();
      const meansNotResponding = failure === 'noReply' || isBikeCommand(command);
      undeliveredSettings.set(command.key, { meansNotResponding });
      updateResponding();
      if (!wasReported) options.onDeliveryFailure(failure);
    },
    recordStall() {
      const wasReported = isFailureReported();
      isAwaitingAnswer = true;
      updateResponding();
      if (!wasReported) options.onDeliveryFailure('noReply');
    },
  };
}
