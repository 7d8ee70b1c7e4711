import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createMicrophone } from '~/devices/microphone';

const expoAudio = vi.hoisted(() => ({
  AudioModule: { AudioStream: vi.fn() },
  getRecordingPermissionsAsync: vi.fn(),
  requestRecordingPermissionsAsync: vi.fn(),
}));
vi.mock('expo-audio', () => expoAudio);

const { AudioStream } = expoAudio.AudioModule;
const stream = {
  addListener: vi.fn(),
  removeAllListeners: vi.fn(),
  start: vi.fn(),
  stop: vi.fn(),
  release: vi.fn(),
};

beforeEach(() => {
  vi.resetAllMocks();
  AudioStream.mockImplementation(function () {
    return stream;
  });
});

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

async function startListening(microphone = createMicrophone()) {
  const onBuffer = vi.fn();
  const onError = vi.fn();
  const stopListening = microphone.listen(onBuffer, onError);
  await flushPromises();
  return { onBuffer, onError, stopListening };
}

function emitBuffer(samples: number[], channels = 1) {
  const [, listener] = stream.addListener.mock.calls.find(
    ([eventName]) => eventName === 'audioStreamBuffer',
  )!;
  listener({ data: Float32Array.from(samples).buffer, sampleRate: 44_100, channels, timestamp: 0 });
}

/** Makes the next native start wait until the returned function is called. */
function deferStart() {
  let resolveStart: () => void;
  stream.start.mockReturnValueOnce(new Promise<void>((resolve) => (resolveStart = resolve)));
  return () => {
    resolveStart();
    return flushPromises();
  };
}

describe('permission', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, expected) => {
    expoAudio.getRecordingPermissionsAsync.mockResolvedValue(response);
    expect(await createMicrophone().getPermission()).toBe(expected);
  });

  it.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('reads the answer granted=%s as %s', async (granted, expected) => {
    expoAudio.requestRecordingPermissionsAsync.mockResolvedValue({ granted, canAskAgain: true });
    expect(await createMicrophone().requestPermission()).toBe(expected);
  });
});

describe('stream', () => {
  it("delivers samples at the buffer's own sample rate", async () => {
    const { onBuffer } = await startListening();
    emitBuffer([0.5, -0.25]);
    expect(onBuffer).toHaveBeenCalledExactlyOnceWith(Float32Array.of(0.5, -0.25), 44_100);
  });

  it('delivers the first channel of a planar stereo buffer', async () => {
    const { onBuffer } = await startListening();
    emitBuffer([0.5, -0.25, 1, 1], 2);
    expect(onBuffer).toHaveBeenCalledExactlyOnceWith(Float32Array.of(0.5, -0.25), 44_100);
  });

  it('reports a failed start', async () => {
    const error = new Error('The microphone is in use');
    stream.start.mockRejectedValue(error);
    const { onError } = await startListening();
    expect(onError).toHaveBeenCalledExactlyOnceWith(error);
  });
});

describe('unsubscribe', () => {
  it('delivers no buffer that was still in flight', async () => {
    const { onBuffer, stopListening } = await startListening();
    stopListening();
    emitBuffer([0.5]);
    expect(onBuffer).not.toHaveBeenCalled();
  });

  it('opens no stream if it comes before the start', async () => {
    createMicrophone().listen(vi.fn(), vi.fn())();
    await flushPromises();
    expect(AudioStream).not.toHaveBeenCalled();
  });

  it('stops and releases the stream once a pending start has finished', async () => {
    const finishStart = deferStart();
    const { stopListening } = await startListening();
    stopListening();
    await flushPromises();
    expect(stream.stop).not.toHaveBeenCalled();
    await finishStart();
    expect(stream.stop).toHaveBeenCalledBefore(stream.release);
  });

  it('stops the old stream before a new one starts', async () => {
    const microphone = createMicrophone();
    const finishStart = deferStart();
    const { stopListening } = await startListening(microphone);
    stopListening();
    await startListening(microphone);
    await finishStart();
    expect(stream.stop.mock.invocationCallOrder[0]).toBeLessThan(stream.start.mock.invocationCallOrder[1]);
  });
});
