/** Most urgent first. `testEnd` precedes `brake` because a LEDLINK test hides the brake. */
const PRIORITIES = ['testEnd', 'brake', 'turn', 'normal', 'live'] as const;
export type Priority = (typeof PRIORITIES)[number];

/** Neither promise rejects. They are the same promise where the GATT response is the acknowledgement. */
export type Transmission<Result> = {
  /** Resolves when the next GATT operation may start. */
  gattCompletion: Promise<unknown>;
  result: Promise<Result>;
};

export type Operation = {
  /** A pending operation is replaced by a newer one with the same key. */
  key: string;
  priority: Priority;
  /** The `performance.now()` value after which the operation is dropped instead of started. */
  deadlineMs?: number;
  start(): Transmission<unknown>;
};

type OperationScheduler = {
  /** An operation that replaces a pending one takes its position. */
  append(operations: Operation[]): void;
  /** Places `operations` ahead of the others of their priority. */
  prepend(operations: Operation[]): void;
  cancel(key: string): void;
  isPending(key: string): boolean;
  isUnanswered(key: string): boolean;
  /** Replaces every pending operation with `finalOperations`, and ignores later additions. */
  close(finalOperations: Operation[]): void;
};

/** `result` is that of the operation's transmission. It stays pending if the operation never starts. */
export function createSingleAttempt<Result>(
  key: string,
  priority: Priority,
  startTransmission: () => Transmission<Result>,
): { operation: Operation; result: Promise<Result> } {
  let resolveResult: (result: Promise<Result>) => void;
  const result = new Promise<Result>((resolve) => (resolveResult = resolve));
  const start = () => {
    const transmission = startTransmission();
    resolveResult(transmission.result);
    return transmission;
  };
  return { operation: { key, priority, start }, result };
}

function getRank({ priority }: Operation): number {
  return PRIORITIES.indexOf(priority);
}

/** Decides which GATT operation starts next, and runs one at a time. */
export function createOperationScheduler(): OperationScheduler {
  const unanswered = new Set<Operation>();
  let pending: Operation[] = [];
  let isGattBusy = false;
  let isClosed = false;

  /** JSON replies carry no id, so only urgent writes overlap freely, and live data only other live data. */
  function isBlockedBy(operation: Operation, earlier: Operation): boolean {
    if (operation.priority === 'live') return earlier.priority !== 'live';
    if (operation.priority === 'normal') return earlier.priority === 'normal' || earlier.priority === 'live';
    return false;
  }

  function startNextOperation() {
    if (isGattBusy) return;
    const nowMs = performance.now();
    pending = pending.filter(({ deadlineMs = Infinity }) => nowMs <= deadlineMs);
    if (pending.length === 0) return;
    const next = pending.reduce((best, other) => (getRank(other) < getRank(best) ? other : best));
    if ([...unanswered].some((earlier) => isBlockedBy(next, earlier))) return;

    pending = pending.filter((operation) => operation !== next);
    unanswered.add(next);
    isGattBusy = true;
    const { gattCompletion, result } = next.start();
    void result.then(() => {
      unanswered.delete(next);
      startNextOperation();
    });
    void gattCompletion.then(() => {
      isGattBusy = false;
      startNextOperation();
    });
  }

  function cancel(key: string) {
    pending = pending.filter((operation) => operation.key !== key);
  }

  return {
    append(operations) {
      if (isClosed) return;
      for (const operation of operations) {
        const index = pending.findIndex(({ key }) => key === operation.key);
        if (index === -1) pending.push(operation);
        else pending[index] = operation;
      }
      startNextOperation();
    },
    prepend(operations) {
      if (isClosed) return;
      for (const { key } of operations) cancel(key);
      pending.unshift(...operations);
      startNextOperation();
    },
    cancel,
    isPending: (key) => pending.some((operation) => operation.key === key),
    isUnanswered: (key) => [...unanswered].some((operation) => operation.key === key),
    close(finalOperations) {
      isClosed = true;
      pending = finalOperations;
      startNextOperation();
    },
  };
}
