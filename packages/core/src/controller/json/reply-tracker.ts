import { REPLY_TIMEOUT_MS, type WriteResult } from '../gatt-client';
import type { DeliveryFailure } from '../link-types';
import type { Timers } from '../timers';

/**
 * After one lost reply, each brake repeat would be answered by the reply to the next, and none would time out.
 * This many consecutive replies that leave a write unanswered are taken as that case.
 */
const MAX_LAGGING_REPLY_COUNT = 4;

type UnansweredWrite = { isLive: boolean; settle(result: WriteResult): void };

type ReplyTracker = {
  /** Call it before the write: a reply can precede the GATT response. Call `withdraw` if the write fails. */
  expectReply(isLive: boolean): { result: Promise<WriteResult>; withdraw(failure: DeliveryFailure): void };
  handleReply(isOk: boolean): void;
  waitUntilAnswered(): Promise<void>;
};

/**
 * Assigns each reply to the oldest unanswered write. `onMismatch` reports that replies and writes did not pair
 * up, so an earlier acknowledgement may have been assigned to a write that never arrived.
 */
export function createReplyTracker(timers: Timers, onMismatch: () => void): ReplyTracker {
  const unanswered = new Set<UnansweredWrite>();
  const answerListeners: (() => void)[] = [];
  let laggingReplyCount = 0;

  function removeWrite(write: UnansweredWrite) {
    unanswered.delete(write);
    if (unanswered.size > 0) return;
    laggingReplyCount = 0;
    for (const listener of answerListeners.splice(0)) listener();
  }

  return {
    expectReply(isLive) {
      let resolveResult: (result: WriteResult) => void;
      const result = new Promise<WriteResult>((resolve) => (resolveResult = resolve));
      const cancelTimeout = timers.setTimeout(() => {
        onMismatch();
        settle('noReply');
      }, REPLY_TIMEOUT_MS);
      const write = { isLive, settle };

      function settle(writeResult: WriteResult) {
        cancelTimeout();
        removeWrite(write);
        resolveResult(writeResult);
      }

      function withdraw(failure: DeliveryFailure) {
        if (unanswered.has(write)) settle(failure);
        else onMismatch();
      }

      unanswered.add(write);
      return { result, withdraw };
    },
    handleReply(isOk) {
      const [oldest, ...newer] = unanswered;
      if (!oldest) return onMismatch();
      const result = isOk ? null : 'rejected';
      oldest.settle(result);
      if (oldest.isLive || newer.length === 0) return;
      laggingReplyCount += 1;
      if (laggingReplyCount < MAX_LAGGING_REPLY_COUNT) return;
      onMismatch();
      for (const write of newer) write.settle(result);
    },
    waitUntilAnswered: () =>
      new Promise((resolve) => {
        if (unanswered.size === 0) resolve();
        else answerListeners.push(resolve);
      }),
  };
}
