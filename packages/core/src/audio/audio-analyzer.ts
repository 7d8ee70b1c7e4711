import { AUDIO_BAND_COUNT, type AudioFrame } from './audio-frame';
import { createAutomaticGain } from './automatic-gain';
import { createBeatDetector } from './beat-detector';
import { createFrameResampler } from './frame-resampler';
import { createNoiseGate } from './noise-gate';
import { createSpectrumMeter } from './spectrum';

const CHANNEL_COUNT = AUDIO_BAND_COUNT + 4;
const LEVEL_CHANNEL = CHANNEL_COUNT - 1;
const NEUTRAL_SENSITIVITY = 5;
const SENSITIVITY_STEPS_PER_DOUBLING = 4;
/** -74 dBFS. Quieter sound is not amplified to the full range. */
const MIN_RANGE = 2e-4;
/** A band is amplified by at most 20 dB more than the whole signal, so aliasing cannot fill an empty one. */
const MIN_BAND_RATIO = 0.1;
/** Per frame. Magnitudes rise at once and fall at this rate, which prevents flicker. */
const RELEASE_DECAY = 0.65;
/** A smaller magnitude is reported as 0. */
const MIN_MAGNITUDE = 0.01;

export type AudioAnalyzer = {
  /** Takes any number of mono samples and returns one frame for each 50 ms that they complete. */
  addSamples(samples: Float32Array): AudioFrame[];
  /** `sensitivity` is 1-10. */
  setSensitivity(sensitivity: number): void;
};

function smoothMagnitude(magnitude: number, previous: number): number {
  const smoothed = Math.min(1, Math.max(magnitude, previous * RELEASE_DECAY));
  return smoothed < MIN_MAGNITUDE ? 0 : smoothed;
}

/** Returns the amplitudes of the eight bands, then of bass, mid and treble, then of the whole signal. */
function getChannelAmplitudes(bandAmplitudes: readonly number[]): number[] {
  const bass = Math.hypot(...bandAmplitudes.slice(0, 2));
  const mid = Math.hypot(...bandAmplitudes.slice(2, 6));
  const treble = Math.hypot(...bandAmplitudes.slice(6));
  return [...bandAmplitudes, bass, mid, treble, Math.hypot(bass, mid, treble)];
}

export function createAudioAnalyzer(sampleRateHz: number, initialSensitivity: number): AudioAnalyzer {
  if (!(Number.isFinite(sampleRateHz) && sampleRateHz > 0)) {
    throw new RangeError(`sampleRateHz must be a positive number, got ${sampleRateHz}`);
  }
  const measureBands = createSpectrumMeter();
  const updateGate = createNoiseGate();
  const normalizers = Array.from({ length: CHANNEL_COUNT }, createAutomaticGain);
  const detectBeat = createBeatDetector();
  const completedFrames: AudioFrame[] = [];
  let sensitivity = initialSensitivity;
  let magnitudes = Array<number>(CHANNEL_COUNT).fill(0);

  function analyzeFrame(samples: Float64Array): AudioFrame {
    const bandAmplitudes = measureBands(samples);
    const amplitudes = getChannelAmplitudes(bandAmplitudes);
    const totalAmplitude = amplitudes[LEVEL_CHANNEL];
    const isGateOpen = updateGate(bandAmplitudes, totalAmplitude);
    const gain = isGateOpen ? 2 ** ((sensitivity - NEUTRAL_SENSITIVITY) / SENSITIVITY_STEPS_PER_DOUBLING) : 0;

    const minRange = Math.max(MIN_RANGE, MIN_BAND_RATIO * totalAmplitude);
    const unsmoothed = amplitudes.map(
      (amplitude, channel) => gain * normalizers[channel](amplitude, minRange),
    );
    const isBeat = detectBeat(unsmoothed.slice(0, AUDIO_BAND_COUNT), unsmoothed[LEVEL_CHANNEL]);

    magnitudes = unsmoothed.map((magnitude, channel) => smoothMagnitude(magnitude, magnitudes[channel]));
    const [bass, mid, treble, level] = magnitudes.slice(AUDIO_BAND_COUNT);
    return { level, bass, mid, treble, bands: magnitudes.slice(0, AUDIO_BAND_COUNT), isBeat };
  }

  const resampleSamples = createFrameResampler(sampleRateHz, (samples) =>
    completedFrames.push(analyzeFrame(samples)),
  );

  return {
    addSamples(samples) {
      resampleSamples(samples);
      return completedFrames.splice(0);
    },
    setSensitivity(nextSensitivity) {
      sensitivity = nextSensitivity;
    },
  };
}
