export type CancelTimer = () => void;

/** A group of timers with one lifetime. After `dispose`, none fires and none starts. */
export type Timers = {
  setTimeout(callback: () => void, delayMs: number): CancelTimer;
  setInterval(callback: () => void, intervalMs: number): CancelTimer;
  dispose(): void;
};

export function createTimers(): Timers {
  const cancelFunctions = new Set<CancelTimer>();
  let isDisposed = false;

  function registerTimer(clearTimer: () => void): CancelTimer {
    const cancelTimer = () => {
      clearTimer();
      cancelFunctions.delete(cancelTimer);
    };
    cancelFunctions.add(cancelTimer);
    if (isDisposed) cancelTimer();
    return cancelTimer;
  }

  return {
    setTimeout(callback, delayMs) {
      const handle = setTimeout(() => {
        cancelTimer();
        callback();
      }, delayMs);
      const cancelTimer = registerTimer(() => clearTimeout(handle));
      return cancelTimer;
    },
    setInterval(callback, intervalMs) {
      const handle = setInterval(callback, intervalMs);
      return registerTimer(() => clearInterval(handle));
    },
    dispose() {
      isDisposed = true;
      for (const cancelTimer of cancelFunctions) cancelTimer();
    },
  };
}
