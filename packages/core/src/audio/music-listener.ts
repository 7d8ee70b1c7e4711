import { createAudioAnalyzer, type AudioAnalyzer } from './audio-analyzer';
import { AUDIO_FRAME_INTERVAL_MS, SILENT_AUDIO_FRAME, type AudioFrame } from './audio-frame';
import { createFramePacer } from './frame-pacer';
import type { Microphone } from './microphone';

const STREAM_TIMEOUT_MS = 1000;
/** Longer than `STREAM_TIMEOUT_MS`, so that an input that is slow to start is not restarted forever. */
const RESTART_TIMEOUT_MS = 2000;
const SILENCE_FRAME_COUNT = 2000 / AUDIO_FRAME_INTERVAL_MS;

/** `silent`: nothing but steady noise for 2 s. `interrupted`: the stream failed and is being restarted. */
export type MusicStatus = 'listening' | 'silent' | 'interrupted';

export type MusicListener = {
  setSensitivity(sensitivity: number): void;
  stop(): void;
};

type MusicListenerOptions = {
  microphone: Microphone;
  sensitivity: number;
  /** Called 20 times a second, and once with `SILENT_AUDIO_FRAME` when the stream is interrupted. */
  onFrame(frame: AudioFrame): void;
  onStatusChange(status: MusicStatus): void;
};

/** Starts at once, with the status `listening`. The caller obtains the permission first. */
export function createMusicListener(options: MusicListenerOptions): MusicListener {
  const { microphone, onFrame, onStatusChange } = options;
  const pacer = createFramePacer(handleFrame);
  let { sensitivity } = options;
  let analysis: { analyzer: AudioAnalyzer; sampleRateHz: number } | null = null;
  let status: MusicStatus = 'listening';
  let silentFrameCount = 0;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let stopStream: () => void;

  function setStatus(nextStatus: MusicStatus) {
    if (nextStatus === status) return;
    status = nextStatus;
    onStatusChange(status);
  }

  function scheduleRestart(delayMs: number) {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(() => {
      stopStream();
      startStream(RESTART_TIMEOUT_MS);
      handleInterruption();
    }, delayMs);
  }

  function handleFrame(frame: AudioFrame) {
    silentFrameCount = frame.level > 0 ? 0 : silentFrameCount + 1;
    onFrame(frame);
    setStatus(silentFrameCount >= SILENCE_FRAME_COUNT ? 'silent' : 'listening');
  }

  function handleBuffer(samples: Float32Array, sampleRateHz: number) {
    if (samples.length === 0 || !Number.isFinite(sampleRateHz) || sampleRateHz <= 0) return;
    scheduleRestart(STREAM_TIMEOUT_MS);
    if (analysis?.sampleRateHz !== sampleRateHz) {
      analysis = { analyzer: createAudioAnalyzer(sampleRateHz, sensitivity), sampleRateHz };
    }
    pacer.addFrames(analysis.analyzer.addSamples(samples));
  }

  /** Leaves the restart to `restartTimer`, which spaces out the attempts of a stream that keeps failing. */
  function handleInterruption() {
    if (status === 'interrupted') return;
    pacer.clear();
    analysis = null;
    silentFrameCount = 0;
    onFrame(SILENT_AUDIO_FRAME);
    setStatus('interrupted');
  }

  function startStream(timeoutMs: number) {
    scheduleRestart(timeoutMs);
    stopStream = microphone.listen(handleBuffer, handleInterruption);
  }

  startStream(STREAM_TIMEOUT_MS);

  return {
    setSensitivity(nextSensitivity) {
      sensitivity = nextSensitivity;
      analysis?.analyzer.setSensitivity(sensitivity);
    },
    stop() {
      clearTimeout(restartTimer);
      pacer.clear();
      stopStream();
    },
  };
}
