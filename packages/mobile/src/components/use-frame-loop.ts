import { useEffect, useEffectEvent } from 'react';

/** Display refreshes jitter; without this tolerance a frame that is just early would wait for the next one. */
const DEADLINE_TOLERANCE_MS = 4;

/** Calls `onFrame` at `frameRateHz`, whatever the display's refresh rate, with no React render. */
export function useFrameLoop(
  frameRateHz: number,
  isRunning: boolean,
  onFrame: (timeMs: number) => void,
): void {
  const handleFrame = useEffectEvent(onFrame);

  useEffect(() => {
    if (!isRunning) return;
    const intervalMs = 1000 / frameRateHz;
    let deadlineMs = 0;
    let requestId = requestAnimationFrame(function handleRefresh() {
      requestId = requestAnimationFrame(handleRefresh);
      const timeMs = performance.now();
      if (timeMs < deadlineMs - DEADLINE_TOLERANCE_MS) return;
      // Deadlines are multiples of the interval, so that all loops update in the same refresh.
      deadlineMs = (Math.floor((timeMs + DEADLINE_TOLERANCE_MS) / intervalMs) + 1) * intervalMs;
      handleFrame(timeMs);
    });
    return () => cancelAnimationFrame(requestId);
  }, [frameRateHz, isRunning]);
}
