import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createLocationProvider } from '~/devices/location';

const expoLocation = vi.hoisted(() => ({
  Accuracy: { BestForNavigation: 6 },
  getForegroundPermissionsAsync: vi.fn(),
  requestForegroundPermissionsAsync: vi.fn(),
  hasServicesEnabledAsync: vi.fn(),
  watchPositionAsync: vi.fn(),
}));
vi.mock('expo-location', () => expoLocation);

const removeSubscription = vi.fn();

beforeEach(() => {
  vi.useFakeTimers();
  vi.resetAllMocks();
  expoLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  expoLocation.watchPositionAsync.mockResolvedValue({ remove: removeSubscription });
});
afterEach(() => void vi.useRealTimers());

async function startWatch(provider = createLocationProvider()) {
  const onSample = vi.fn();
  const onUnavailable = vi.fn();
  const stopWatching = provider.watchLocation(onSample, onUnavailable);
  await vi.advanceTimersByTimeAsync(0);
  return { onSample, onUnavailable, stopWatching };
}

function emitFix(speed: number | null, accuracy: number | null) {
  expoLocation.watchPositionAsync.mock.lastCall![1]({ timestamp: 1234, coords: { speed, accuracy } });
}

/** Makes the next native start wait until the returned function is called. */
function deferStart() {
  let resolveStart: (subscription: unknown) => void;
  expoLocation.watchPositionAsync.mockReturnValueOnce(new Promise((resolve) => (resolveStart = resolve)));
  return () => resolveStart({ remove: removeSubscription });
}

describe('permission', () => {
  it.each([
    [{ granted: true, ios: { accuracy: 'full' } }, 'granted'],
    [{ granted: true, android: { accuracy: 'fine' } }, 'granted'],
    [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, expected) => {
    expoLocation.getForegroundPermissionsAsync.mockResolvedValue(response);
    expect(await createLocationProvider().getPermission()).toBe(expected);
  });

  it.each([
    [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
    [{ granted: false, canAskAgain: true }, 'denied'],
  ])('reads the answer %j as %s', async (response, expected) => {
    expoLocation.requestForegroundPermissionsAsync.mockResolvedValue(response);
    expect(await createLocationProvider().requestPermission()).toBe(expected);
  });
});

describe('samples', () => {
  it('requests one navigation-grade fix a second at any distance', async () => {
    await startWatch();
    const [options] = expoLocation.watchPositionAsync.mock.lastCall!;
    expect(options).toMatchObject({ accuracy: 6, timeInterval: 1000, distanceInterval: 0 });
  });

  it.each([
    [7.5, 4, { speedMps: 7.5, accuracyM: 4 }],
    [-1, -1, { speedMps: null, accuracyM: null }],
    [0, 0, { speedMps: 0, accuracyM: null }],
  ])('converts speed %d and accuracy %d', async (speed, accuracy, expected) => {
    const { onSample } = await startWatch();
    emitFix(speed, accuracy);
    expect(onSample).toHaveBeenCalledExactlyOnceWith({ timestampMs: 1234, ...expected });
  });
});

describe('availability', () => {
  it('starts the watch once location services are on', async () => {
    expoLocation.hasServicesEnabledAsync.mockResolvedValueOnce(false);
    const { onUnavailable } = await startWatch();
    expect(onUnavailable).toHaveBeenCalledOnce();
    await vi.advanceTimersByTimeAsync(10_000);
    expect(expoLocation.watchPositionAsync).toHaveBeenCalledOnce();
  });

  it('detects services turned off without an error, as on Android', async () => {
    const { onUnavailable } = await startWatch();
    expoLocation.hasServicesEnabledAsync.mockResolvedValue(false);
    await vi.advanceTimersByTimeAsync(2000);
    expect(onUnavailable).toHaveBeenCalledOnce();
  });

  it('replaces a stream that ended with an error, as on iOS', async () => {
    await startWatch();
    expoLocation.watchPositionAsync.mock.lastCall![2]('Location is unavailable');
    await vi.advanceTimersByTimeAsync(10_000);
    expect(removeSubscription).toHaveBeenCalledOnce();
    expect(expoLocation.watchPositionAsync).toHaveBeenCalledTimes(2);
  });

  it('reports a rejected start and retries it', async () => {
    expoLocation.watchPositionAsync.mockRejectedValueOnce(new Error('Not authorized'));
    const { onUnavailable } = await startWatch();
    await vi.advanceTimersByTimeAsync(10_000);
    expect(onUnavailable).toHaveBeenCalledOnce();
    expect(expoLocation.watchPositionAsync).toHaveBeenCalledTimes(2);
  });
});

describe('unsubscribe', () => {
  it('delivers no further sample and leaves no timer', async () => {
    const { onSample, stopWatching } = await startWatch();
    stopWatching();
    emitFix(5, 5);
    await vi.advanceTimersByTimeAsync(0);
    expect(onSample).not.toHaveBeenCalled();
    expect(vi.getTimerCount()).toBe(0);
  });

  it('removes a subscription whose start was pending, before the next watch starts', async () => {
    const provider = createLocationProvider();
    const resolveStart = deferStart();
    const { stopWatching } = await startWatch(provider);
    stopWatching();
    await startWatch(provider);
    expect(expoLocation.watchPositionAsync).toHaveBeenCalledOnce();
    resolveStart();
    await vi.advanceTimersByTimeAsync(0);
    expect(removeSubscription).toHaveBeenCalledOnce();
    expect(expoLocation.watchPositionAsync).toHaveBeenCalledTimes(2);
  });
});
