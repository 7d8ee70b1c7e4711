import type { Microphone, MicrophonePermission } from '@seamlight/core';

const SAMPLE_RATE_HZ = 16_000;
const BUFFER_DURATION_MS = 100;
const BEATS_PER_BAR = 4;
/** A minor, F major, C major and G major, one a bar. The bass plays the first frequency, two octaves down. */
const CHORDS_HZ = [
  [440, 523.25, 659.26, 1318.5],
  [349.23, 523.25, 698.46, 1396.9],
  [523.25, 659.26, 783.99, 1568],
  [392, 493.88, 587.33, 1174.7],
];

type FakeMicrophone = Microphone & {
  setPermission(permission: MicrophonePermission): void;
  /** Sets what the user chooses in the system prompt, which appears while the permission is undetermined. */
  setPermissionAnswer(answer: MicrophonePermission): void;
  /** `volume` is 0 (silence) to 1. */
  setVolume(volume: number): void;
  /** Like a phone call: running streams stop delivering for good, and new ones fail until it ends. */
  setInterrupted(isInterrupted: boolean): void;
  isListening(): boolean;
};

function getSine(cycleCount: number): number {
  return Math.sin(2 * Math.PI * cycleCount);
}

/** Returns a function that continues a deterministic groove of kick, snare, hi-hat, bass and chords. */
export function createBeatSynthesizer(sampleRateHz: number, tempoBpm: number) {
  const beatDurationS = 60 / tempoBpm;
  let sampleIndex = 0;
  let randomState = 1;

  function synthesizeSample(): number {
    const timeS = sampleIndex++ / sampleRateHz;
    const beatIndex = Math.floor(timeS / beatDurationS);
    const sinceBeatS = timeS - beatIndex * beatDurationS;
    const sinceEighthS = sinceBeatS % (beatDurationS / 2);
    const chordHz = CHORDS_HZ[Math.floor(beatIndex / BEATS_PER_BAR) % CHORDS_HZ.length];
    randomState = (randomState * 48_271) % 2_147_483_647;
    const noise = randomState / 2 ** 30 - 1;

    // The kick's pitch falls from 130 Hz to 50 Hz.
    const kick = getSine(50 * sinceBeatS + 2 * (1 - Math.exp(-40 * sinceBeatS))) * Math.exp(-12 * sinceBeatS);
    const snare = beatIndex % 2 === 1 ? noise * Math.exp(-14 * sinceBeatS) : 0;
    const hiHat = noise * Math.exp(-30 * sinceEighthS);
    const bass = getSine((chordHz[0] / 4) * sinceBeatS) * Math.exp(-4 * sinceBeatS);
    const pad = getSine((chordHz[0] / 2) * timeS) + getSine((chordHz[1] / 2) * timeS);
    const arpeggio =
      getSine(chordHz[beatIndex % chordHz.length] * sinceEighthS) * Math.exp(-6 * sinceEighthS);
    return 0.42 * kick + 0.16 * snare + 0.08 * hiHat + 0.16 * bass + 0.04 * pad + 0.1 * arpeggio;
  }

  return function synthesizeSamples(durationMs: number, volume: number): Float32Array {
    const samples = new Float32Array(Math.round((sampleRateHz * durationMs) / 1000));
    for (let index = 0; index < samples.length; index++) samples[index] = volume * synthesizeSample();
    return samples;
  };
}

export function createFakeMicrophone(): FakeMicrophone {
  const synthesizeSamples = createBeatSynthesizer(SAMPLE_RATE_HZ, 120);
  const streamTimers = new Set<ReturnType<typeof setInterval>>();
  let permission: MicrophonePermission = 'undetermined';
  let permissionAnswer: MicrophonePermission = 'granted';
  let volume = 0.5;
  let isInterrupted = false;

  function stopStream(timer: ReturnType<typeof setInterval>) {
    clearInterval(timer);
    streamTimers.delete(timer);
  }

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = permissionAnswer;
      return permission;
    },
    listen(onBuffer, onError) {
      if (permission !== 'granted' || isInterrupted) {
        const error = new Error(`Cannot start: permission=${permission}, isInterrupted=${isInterrupted}`);
        const errorTimer = setTimeout(() => onError(error), 0);
        return () => clearTimeout(errorTimer);
      }
      const timer = setInterval(
        () => onBuffer(synthesizeSamples(BUFFER_DURATION_MS, volume), SAMPLE_RATE_HZ),
        BUFFER_DURATION_MS,
      );
      streamTimers.add(timer);
      return () => stopStream(timer);
    },
    setPermission(nextPermission) {
      permission = nextPermission;
      if (permission !== 'granted') streamTimers.forEach(stopStream);
    },
    setPermissionAnswer(answer) {
      permissionAnswer = answer;
    },
    setVolume(nextVolume) {
      volume = nextVolume;
    },
    setInterrupted(nextIsInterrupted) {
      isInterrupted = nextIsInterrupted;
      if (isInterrupted) streamTimers.forEach(stopStream);
    },
    isListening: () => streamTimers.size > 0,
  };
}
