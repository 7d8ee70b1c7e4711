export type TimerGroup = {
  startTimeout(callback: () => void, delayMs: number): void;
  startInterval(callback: () => void, intervalMs: number): void;
  clear(): void;
};

/** Timers that share a lifetime, such as that of one scan or one connection. */
export function createTimerGroup(): TimerGroup {
  const timers = new Set<ReturnType<typeof setTimeout>>();

  function startTimeout(callback: () => void, delayMs: number) {
    const timer = setTimeout(() => {
      timers.delete(timer);
      callback();
    }, delayMs);
    timers.add(timer);
  }

  function startInterval(callback: () => void, intervalMs: number) {
    startTimeout(() => {
      // Rescheduled first, so that `callback` can clear the group.
      startInterval(callback, intervalMs);
      callback();
    }, intervalMs);
  }

  function clear() {
    timers.forEach((timer) => clearTimeout(timer));
    timers.clear();
  }

  return { startTimeout, startInterval, clear };
}
