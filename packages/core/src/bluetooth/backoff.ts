const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 8000;

/** Returns 1, 2, 4, 8, 8, ... seconds for `attemptIndex` 0, 1, 2, 3, 4, ... */
export function getReconnectDelayMs(attemptIndex: number): number {
  return Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** attemptIndex, MAX_RECONNECT_DELAY_MS);
}
