import { AUDIO_FRAME_INTERVAL_MS, type AudioFrame } from './audio-frame';
import { createBeatLimiter } from './beat-limiter';

type FramePacer = {
  /** Queues the frames of one buffer. */
  addFrames(frames: readonly AudioFrame[]): void;
  /** Discards the queued frames and clears the timer. */
  clear(): void;
};

/** Spreads frames that arrive in batches to one every 50 ms, and drops those that have become stale. */
export function createFramePacer(onFrame: (frame: AudioFrame) => void): FramePacer {
  // Dropping frames moves beats closer together, so the limit is applied again in real time.
  const tryRecordBeat = createBeatLimiter();
  let queue: AudioFrame[] = [];
  let deadlineMs = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Drops the oldest `frameCount` frames, except the newest one, and moves their beat to the next frame. */
  function dropFrames(frameCount: number) {
    const dropped = queue.splice(0, Math.min(frameCount, queue.length - 1));
    if (dropped.some(({ isBeat }) => isBeat)) queue[0] = { ...queue[0], isBeat: true };
  }

  function emitFrame() {
    const nowMs = performance.now();
    const missedCount = Math.max(0, Math.floor((nowMs - deadlineMs) / AUDIO_FRAME_INTERVAL_MS));
    dropFrames(missedCount);
    const frame = queue.shift();
    if (!frame) {
      timer = undefined;
      return;
    }
    // Timers fire late, so the delay is measured to a deadline; a fixed one would fall below 20 Hz.
    deadlineMs += (missedCount + 1) * AUDIO_FRAME_INTERVAL_MS;
    timer = setTimeout(emitFrame, Math.ceil(deadlineMs - nowMs));
    onFrame({ ...frame, isBeat: frame.isBeat && tryRecordBeat(nowMs) });
  }

  return {
    addFrames(frames) {
      if (frames.length === 0) return;
      // One waiting frame absorbs jitter between buffers; more would only add latency.
      dropFrames(queue.length - 1);
      queue.push(...frames);
      if (timer !== undefined) return;
      deadlineMs = performance.now();
      emitFrame();
    },
    clear() {
      clearTimeout(timer);
      timer = undefined;
      queue = [];
    },
  };
}
