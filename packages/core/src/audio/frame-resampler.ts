import { AUDIO_FRAME_INTERVAL_MS } from './audio-frame';

/** Samples per frame after resampling: 10,240 Hz, whatever the input rate. */
export const FRAME_LENGTH = 512;

/**
 * Cuts a stream into frames of `FRAME_LENGTH` samples, each the mean of the input that it spans. The fixed,
 * low rate keeps the FFT small and the analysis the same on every phone. `onFrame`'s buffer is reused.
 */
export function createFrameResampler(sampleRateHz: number, onFrame: (frame: Float64Array) => void) {
  const inputsPerOutput = (sampleRateHz * AUDIO_FRAME_INTERVAL_MS) / 1000 / FRAME_LENGTH;
  const frame = new Float64Array(FRAME_LENGTH);
  const carry = { outputIndex: 0, sum: 0, remainingInputs: inputsPerOutput };

  return function addSamples(samples: Float32Array) {
    // Locals are much faster than properties under an interpreter.
    let { outputIndex, sum, remainingInputs } = carry;
    for (let index = 0, length = samples.length; index < length; index++) {
      let sample = samples[index];
      // Clips to full scale. NaN and the infinities count as 0.
      if (!(sample >= -1 && sample <= 1)) sample = Number.isFinite(sample) ? Math.sign(sample) : 0;
      sum += sample;
      remainingInputs--;
      while (remainingInputs <= 1e-9) {
        // The fraction of this sample that lies past the boundary belongs to the next output.
        const excess = sample * -remainingInputs;
        frame[outputIndex++] = (sum - excess) / inputsPerOutput;
        sum = excess;
        remainingInputs += inputsPerOutput;
        if (outputIndex === FRAME_LENGTH) {
          outputIndex = 0;
          onFrame(frame);
        }
      }
    }
    Object.assign(carry, { outputIndex, sum, remainingInputs });
  };
}
