export const LIST_SIZE = { width: 390, height: 400 };
export const LIST_ROW_HEIGHT = 64;

const DEFAULT_DISPLAY = { refreshRateHz: 60, isMotionReduced: false };

/** The phone's display settings. A test may change them before it launches the app. */
export const display = { ...DEFAULT_DISPLAY };

/** Call after `jest.useFakeTimers`, whose own `requestAnimationFrame` has a fixed rate. */
export function resetDisplay(): void {
  Object.assign(display, DEFAULT_DISPLAY);
  globalThis.requestAnimationFrame = (callback) => {
    const intervalMs = 1000 / display.refreshRateHz;
    const delayMs = Math.ceil(intervalMs - (performance.now() % intervalMs));
    return Number(setTimeout(() => callback(performance.now()), delayMs));
  };
  globalThis.cancelAnimationFrame = (requestId) => clearTimeout(requestId ?? undefined);
}
