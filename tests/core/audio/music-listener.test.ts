import {
  createMusicListener,
  SILENT_AUDIO_FRAME,
  type AudioFrame,
  type Microphone,
  type MusicStatus,
} from '@seamlight/core';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createFakeMicrophone } from '../../../dev/fakes/microphone';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function setUpListener(overrides: Partial<Microphone> = {}) {
  const microphone = { ...createFakeMicrophone(), ...overrides };
  microphone.setPermission('granted');
  const listen = vi.spyOn(microphone, 'listen');
  const frames: AudioFrame[] = [];
  const statuses: MusicStatus[] = [];
  const listener = createMusicListener({
    microphone,
    sensitivity: 5,
    onFrame: (frame) => frames.push(frame),
    onStatusChange: (status) => statuses.push(status),
  });

  /** Advances the clock and returns the frames of that period. */
  function collectFrames(durationMs: number): AudioFrame[] {
    const startIndex = frames.length;
    vi.advanceTimersByTime(durationMs);
    return frames.slice(startIndex);
  }

  return { microphone, listen, listener, statuses, collectFrames };
}

/** Sets up a listener whose only input is what the test passes to `emitBuffer`. */
function setUpManualListener() {
  const context = setUpListener({ listen: () => () => {} });
  return { ...context, emitBuffer: context.listen.mock.lastCall![0] };
}

describe('frames', () => {
  it('delivers one every 50 ms from buffers of 100 ms', () => {
    const { collectFrames } = setUpListener();
    collectFrames(1000);
    expect(Array.from({ length: 20 }, () => collectFrames(50).length)).toEqual(Array(20).fill(1));
  });

  it('delivers the beats of 120 bpm', () => {
    const { collectFrames } = setUpListener();
    collectFrames(2000);
    expect(collectFrames(5000).filter(({ isBeat }) => isBeat)).toHaveLength(10);
  });

  it('applies a new sensitivity', () => {
    const { listener, collectFrames } = setUpListener();
    collectFrames(2000);
    listener.setSensitivity(1);
    collectFrames(500);
    expect(Math.max(...collectFrames(2000).map(({ level }) => level))).toBeCloseTo(0.5);
  });

  it('follows a change of sample rate', () => {
    const { emitBuffer, collectFrames } = setUpManualListener();
    emitBuffer(new Float32Array(4800), 48_000);
    collectFrames(99);
    emitBuffer(new Float32Array(1600), 16_000);
    expect(collectFrames(500)).toHaveLength(2);
  });
});

describe('status', () => {
  it('does not change during music', () => {
    const { statuses } = setUpListener();
    vi.advanceTimersByTime(20_000);
    expect(statuses).toEqual([]);
  });

  it('is silent after 2 s without sound', () => {
    const { microphone, statuses } = setUpListener();
    microphone.setVolume(0);
    vi.advanceTimersByTime(1900);
    expect(statuses).toEqual([]);
    vi.advanceTimersByTime(200);
    expect(statuses).toEqual(['silent']);
  });

  it('returns to listening with the sound', () => {
    const { microphone, statuses } = setUpListener();
    microphone.setVolume(0);
    vi.advanceTimersByTime(5000);
    microphone.setVolume(0.5);
    vi.advanceTimersByTime(500);
    expect(statuses).toEqual(['silent', 'listening']);
  });
});

describe('interruption', () => {
  it('restarts a stream that delivers nothing for 1 s', () => {
    const { microphone, listen } = setUpListener();
    vi.advanceTimersByTime(500);
    microphone.setInterrupted(true);
    vi.advanceTimersByTime(999);
    expect(listen).toHaveBeenCalledOnce();
    vi.advanceTimersByTime(1);
    expect(listen).toHaveBeenCalledTimes(2);
  });

  it('goes dark', () => {
    const { microphone, collectFrames } = setUpListener();
    collectFrames(2000);
    microphone.setInterrupted(true);
    expect(collectFrames(5000).at(-1)).toEqual(SILENT_AUDIO_FRAME);
  });

  it('reports once across failed restarts, and recovers', () => {
    const { microphone, statuses } = setUpListener();
    microphone.setInterrupted(true);
    vi.advanceTimersByTime(10_000);
    microphone.setInterrupted(false);
    vi.advanceTimersByTime(2100);
    expect(statuses).toEqual(['interrupted', 'listening']);
  });

  it('reports an error at once', () => {
    const { listen, statuses } = setUpManualListener();
    listen.mock.lastCall![1](new Error('The microphone is in use'));
    expect(statuses).toEqual(['interrupted']);
  });

  it.each([
    ['an empty buffer', 0, 48_000],
    ['a sample rate of 0', 4800, 0],
    ['a sample rate of NaN', 4800, NaN],
  ])('counts %s as no delivery', (_, sampleCount, sampleRateHz) => {
    const { emitBuffer, statuses } = setUpManualListener();
    vi.advanceTimersByTime(900);
    emitBuffer(new Float32Array(sampleCount), sampleRateHz);
    vi.advanceTimersByTime(100);
    expect(statuses).toEqual(['interrupted']);
  });
});

describe('stop', () => {
  it.each([false, true])('leaves no stream or timer (isInterrupted=%s)', (isInterrupted) => {
    const { microphone, listener } = setUpListener();
    microphone.setInterrupted(isInterrupted);
    vi.advanceTimersByTime(1520);
    listener.stop();
    expect(microphone.isListening()).toBe(false);
    expect(vi.getTimerCount()).toBe(0);
  });
});
