export type TimerGroup = {
  schedule(callback: () => void, delayMs: number): void;
  repeat(callback: () => void, intervalMs: number): void;
  clear(): void;
};

/** Timers that share a lifetime, such as that of one scan or one connection. */
export function createTimerGroup(): TimerGroup {
  const timers = new Set<ReturnType<typeof setTimeout>>();

  function schedule(callback: () => void, delayMs: number) {
    const timer = setTimeout(() => {
      timers.delete(timer);
      callback();
    }, delayMs);
    timers.add(timer);
  }

  function repeat(callback: () => void, intervalMs: number) {
    schedule(() => {
      // Rescheduled first, so that `callback` can clear the group.
      repeat(callback, intervalMs);
      callback();
    }, intervalMs);
  }

  function clear() {
    timers.forEach((timer) => clearTimeout(timer));
    timers.clear();
  }

  return { schedule, repeat, clear };
}
