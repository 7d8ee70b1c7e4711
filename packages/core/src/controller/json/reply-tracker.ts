import { REPLY_TIMEOUT_MS, type WriteResult } from '../gatt-client';
import type { DeliveryFailure } from '../link-types';
import type { Timers } from '../timers';

/**
 * After one lost reply, each brake repeat is answered by the reply to the next, so none times out and one write
 * is always unanswered. This many replies without a moment in which every write is answered indicate that case.
 */
const MAX_LAGGING_REPLY_COUNT = 4;

type UnansweredWrite = { isLive: boolean; completeWrite(result: WriteResult): void };

type ReplyTracker = {
  /** Call it before the write: a reply can precede the GATT response. */
  expectReply(isLive: boolean): {
    result: Promise<WriteResult>;
    reportWriteFailure(failure: DeliveryFailure): void;
  };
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

  function expireWrite(write: UnansweredWrite) {
    onMismatch();
    write.completeWrite('noReply');
  }

  return {
    expectReply(isLive) {
      let resolveResult: (result: WriteResult) => void;
      const result = new Promise<WriteResult>((resolve) => (resolveResult = resolve));
      const cancelTimeout = timers.setTimeout(() => expireWrite(write), REPLY_TIMEOUT_MS);
      const write: UnansweredWrite = { isLive, completeWrite };

      function completeWrite(writeResult: WriteResult) {
        cancelTimeout();
        removeWrite(write);
        resolveResult(writeResult);
      }

      function reportWriteFailure(failure: DeliveryFailure) {
        if (unanswered.has(write)) completeWrite(failure);
        else onMismatch();
      }

      unanswered.add(write);
      return { result, reportWriteFailure };
    },
    handleReply(isOk) {
      const [oldest, next] = unanswered;
      if (!oldest) return onMismatch();
      oldest.completeWrite(isOk ? null : 'rejected');
      if (oldest.isLive || !next) return;
      laggingReplyCount += 1;
      if (laggingReplyCount < MAX_LAGGING_REPLY_COUNT) return;
      // Expiring one write, as its timeout would, realigns the later writes with their own replies.
      laggingReplyCount = 0;
      expireWrite(next);
    },
    waitUntilAnswered: () =>
      new Promise((resolve) => {
        if (unanswered.size === 0) resolve();
        else answerListeners.push(resolve);
      }),
  };
}
