import {
  createEffectRenderer,
  createLiveInput,
  getPulseIntervalMs,
  type AudioFrame,
  type LiveInput,
} from '@seamlight/core';
import { describe, expect, it } from 'vitest';
import {
  createSelection,
  createWiring,
  createZone,
  findBrightestIndex,
  findIndices,
  getColors,
  getLevel,
  listTimes,
  OFF,
  renderColors,
  RUN_WIRING,
} from './frames';

const SILENT_FRAME: AudioFrame = { level: 0, bass: 0, mid: 0, treble: 0, bands: [], isBeat: false };
const SLEEVES = createWiring(createZone('leftSleeve', 0, 20), createZone('rightSleeve', 20, 20));

function renderLive(effectId: string, liveInput: LiveInput, timeMs: number, wiring = RUN_WIRING): string[] {
  return getColors(createEffectRenderer(wiring, createSelection(effectId), liveInput).renderFrame(timeMs));
}

/** Returns an input that received one audio frame at time 0. */
function createAudioInput(overrides: Partial<AudioFrame>): LiveInput {
  const liveInput = createLiveInput();
  liveInput.addAudioFrame({ ...SILENT_FRAME, ...overrides }, 0);
  return liveInput;
}

/** Returns an input whose first beat is at time 0. */
function createHeartInput(bpm: number): LiveInput {
  const liveInput = createLiveInput();
  liveInput.setHeartRate(bpm);
  renderLive('live.heartbeat', liveInput, 0);
  return liveInput;
}

/** Returns the times, to 1 ms, at which the hem passes 90% level on the way up. */
function findPulseTimes(liveInput: LiveInput, startMs: number, durationMs: number): number[] {
  const renderer = createEffectRenderer(RUN_WIRING, createSelection('live.heartbeat'), liveInput);
  const times = listTimes(durationMs, 1).map((elapsedMs) => startMs + elapsedMs);
  const isBright = times.map((timeMs) => getLevel(getColors(renderer.renderFrame(timeMs))[0]) > 230);
  return times.filter((_, index) => isBright[index] && !isBright[index - 1]);
}

describe.each(['live.music', 'live.music-beat'])('%s', (effectId) => {
  it('is nearly dark in silence', () => {
    expect(Math.max(...renderLive(effectId, createAudioInput({}), 10).map(getLevel))).toBeLessThanOrEqual(31);
  });

  it('returns to its idle glow 2 s after the last audio frame', () => {
    expect(renderLive(effectId, createAudioInput({ level: 1 }), 2001)).toEqual(renderColors(effectId, 2001));
  });
});

describe('meter', () => {
  const countLit = (colors: string[]) => colors.filter((color) => color !== OFF).length;

  it('shows bass on the left sleeve and mids on the right', () => {
    const colors = renderLive('live.music', createAudioInput({ bass: 0.5, mid: 0.25 }), 0, SLEEVES);
    expect([countLit(colors.slice(0, 20)), countLit(colors.slice(20))]).toEqual([10, 5]);
  });

  it('falls gradually when the sound stops', () => {
    const liveInput = createAudioInput({ bass: 1 });
    liveInput.addAudioFrame(SILENT_FRAME, 50);
    expect(renderLive('live.music', liveInput, 200, SLEEVES).indexOf(OFF)).toBe(10);
  });

  it('leaves a peak marker that falls more slowly', () => {
    const colors = renderLive('live.music', createAudioInput({ bass: 1 }), 1000, SLEEVES);
    expect(findIndices(colors, '#FFFFFF')).toEqual([12]);
  });
});

describe('beatSpot', () => {
  it('climbs the front after a beat', () => {
    const liveInput = createAudioInput({ isBeat: true });
    const positions = [0, 200].map((timeMs) =>
      findBrightestIndex(renderLive('live.music', liveInput, timeMs)),
    );
    expect(positions).toEqual([0, 13]);
  });
});

describe('trebleSparkle', () => {
  it('brightens about a third of the front at full treble', () => {
    const wiring = createWiring(createZone('leftFront', 0, 1000));
    const colors = renderLive('live.music', createAudioInput({ treble: 1 }), 0, wiring);
    expect(colors.filter((color) => getLevel(color) > 150).length / colors.length).toBeCloseTo(0.35, 1);
  });
});

describe('beatHue', () => {
  it('flashes on a beat, and the flash halves in 120 ms', () => {
    const liveInput = createAudioInput({ isBeat: true });
    const getFlashLevel = (timeMs: number) =>
      getLevel(renderLive('live.music-beat', liveInput, timeMs)[0]) / 255 - 0.12;
    expect(getFlashLevel(0)).toBeCloseTo(0.75, 1);
    expect(getFlashLevel(120)).toBeCloseTo(0.375, 1);
  });

  it('changes hue on each beat', () => {
    const liveInput = createAudioInput({ isBeat: true });
    const [firstColor] = renderLive('live.music-beat', liveInput, 0);
    liveInput.addAudioFrame({ ...SILENT_FRAME, isBeat: true }, 500);
    expect(renderLive('live.music-beat', liveInput, 500)[0]).not.toBe(firstColor);
  });
});

describe('heartbeat', () => {
  it.each([
    [60, 1000],
    [10, 2000],
    [300, 60_000 / 220],
  ])('has at %i bpm a pulse interval of %d ms', (bpm, expectedMs) => {
    expect(getPulseIntervalMs(bpm)).toBe(expectedMs);
  });

  it('pulses every 833 ms at 72 bpm', () => {
    const [first, second, third] = findPulseTimes(createHeartInput(72), 0, 2000);
    expect(Math.abs(second - first - 833)).toBeLessThanOrEqual(1);
    expect(Math.abs(third - second - 833)).toBeLessThanOrEqual(1);
  });

  it('finishes the current beat before a new rate applies', () => {
    const liveInput = createHeartInput(60);
    const [firstPulseMs] = findPulseTimes(liveInput, 0, 700);
    liveInput.setHeartRate(120);
    expect(findPulseTimes(liveInput, 700, 1000).map((timeMs) => timeMs - firstPulseMs)).toEqual([1000, 1500]);
  });

  it.each([
    [99, '#00A0FF'],
    [100, '#00FF40'],
    [144, '#FFE000'],
    [164, '#FF7000'],
    [165, '#FF0000'],
  ])('pulses at %i bpm in %s', (bpm, expectedColor) => {
    expect(renderLive('live.heartbeat', createHeartInput(bpm), 90)[0]).toBe(expectedColor);
  });

  it('returns to its idle glow without a heart rate', () => {
    const liveInput = createHeartInput(72);
    liveInput.setHeartRate(null);
    expect(renderLive('live.heartbeat', liveInput, 90)).toEqual(renderColors('live.heartbeat', 90));
  });
});
