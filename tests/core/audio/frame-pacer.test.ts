import { SILENT_AUDIO_FRAME, type AudioFrame } from '@seamlight/core';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createFramePacer } from '../../../packages/core/src/audio/frame-pacer';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

function createFrame(level: number, isBeat = false): AudioFrame {
  return { ...SILENT_AUDIO_FRAME, level, isBeat };
}

function setUpPacer() {
  const startMs = performance.now();
  const emitted: (AudioFrame & { timeMs: number })[] = [];
  const pacer = createFramePacer((frame) => emitted.push({ ...frame, timeMs: performance.now() - startMs }));
  return { pacer, emitted };
}

function delayTimers(latenessMs: number) {
  const setPunctualTimeout = setTimeout;
  vi.spyOn(globalThis, 'setTimeout').mockImplementation((callback, delayMs = 0) =>
    setPunctualTimeout(callback, delayMs + latenessMs),
  );
}

it('emits the first frame at once and the others 50 ms apart', () => {
  const { pacer, emitted } = setUpPacer();
  pacer.addFrames([createFrame(0.1), createFrame(0.2), createFrame(0.3)]);
  vi.runAllTimers();
  expect(emitted.map(({ timeMs }) => timeMs)).toEqual([0, 50, 100]);
});

it('does not accumulate the lateness of timers', () => {
  const { pacer, emitted } = setUpPacer();
  delayTimers(16);
  pacer.addFrames(Array(4).fill(createFrame(0.1)));
  vi.runAllTimers();
  expect(emitted.map(({ timeMs }) => timeMs)).toEqual([0, 66, 116, 166]);
});

it('skips the frames whose deadline passed during a stall', () => {
  const { pacer, emitted } = setUpPacer();
  delayTimers(110);
  pacer.addFrames([0.1, 0.2, 0.3, 0.4].map((level) => createFrame(level)));
  vi.runAllTimers();
  expect(emitted.map(({ level }) => level)).toEqual([0.1, 0.4]);
});

it('drops the backlog of a burst of buffers', () => {
  const { pacer, emitted } = setUpPacer();
  for (const level of [0.1, 0.2, 0.3, 0.4]) pacer.addFrames([createFrame(level), createFrame(level)]);
  vi.runAllTimers();
  expect(emitted.map(({ level }) => level)).toEqual([0.1, 0.3, 0.4, 0.4]);
});

it("moves a dropped frame's beat to the next frame", () => {
  const { pacer, emitted } = setUpPacer();
  pacer.addFrames([createFrame(0.1), createFrame(0.2, true), createFrame(0.3)]);
  pacer.addFrames([createFrame(0.4)]);
  vi.runAllTimers();
  expect(emitted.filter(({ isBeat }) => isBeat)).toMatchObject([{ level: 0.3 }]);
});

it('emits at most 3 beats a second', () => {
  const { pacer, emitted } = setUpPacer();
  pacer.addFrames(Array(21).fill(createFrame(1, true)));
  vi.runAllTimers();
  expect(emitted.filter(({ isBeat }) => isBeat).map(({ timeMs }) => timeMs)).toEqual([0, 50, 100, 1000]);
});
