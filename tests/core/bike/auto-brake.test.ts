import { createAutoBrakeDetector, type LocationSample } from '@seamlight/core';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

function createSample(
  timestampMs: number,
  speedMps: number | null,
  accuracyM: number | null = 5,
): LocationSample {
  return { timestampMs, speedMps, accuracyM };
}

/** Returns a detector that has received `speeds` one second apart, the last one at time 0. */
function createDetectorAfter(speeds: number[], brakeDecel = 1.5) {
  const detector = createAutoBrakeDetector(brakeDecel);
  speeds.forEach((speed, index) =>
    detector.addSample(createSample((index + 1 - speeds.length) * 1000, speed)),
  );
  return detector;
}

describe('activation', () => {
  it.each([
    ['from the first sample', [8, 5]],
    ['after a minute at a steady speed', [...Array<number>(60).fill(8), 5]],
  ])('brakes for at least 1 s when 8 m/s falls to 5 m/s %s', (_, speeds) => {
    const detector = createDetectorAfter(speeds);
    expect([detector.isBraking(0), detector.isBraking(999)]).toEqual([true, true]);
  });

  it('brakes one sample later for a drop that only the median shows in full', () => {
    expect(createDetectorAfter([8, 6.4]).isBraking(0)).toBe(false);
    expect(createDetectorAfter([8, 6.4, 6.4]).isBraking(0)).toBe(true);
  });

  it('brakes on a sudden 0', () => {
    expect(createDetectorAfter([8, 0]).isBraking(0)).toBe(true);
  });

  it('does not brake from 2 m/s', () => {
    expect(createDetectorAfter([2, 0], 1).isBraking(0)).toBe(false);
  });

  it('compares the deceleration with brakeDecel', () => {
    const speeds = [8, 6.9, 5.8, 4.7];
    expect(createDetectorAfter(speeds, 1).isBraking(0)).toBe(true);
    expect(createDetectorAfter(speeds, 1.2).isBraking(0)).toBe(false);
  });

  it('divides the drop by the interval between the fixes', () => {
    const detector = createDetectorAfter([8]);
    detector.addSample(createSample(2000, 5));
    expect(detector.isBraking(2000)).toBe(false);
  });

  it('never brakes while the speed does not fall', () => {
    fc.assert(
      fc.property(fc.array(fc.double({ min: 0, max: 30, noNaN: true })), (speeds) => {
        const risingSpeeds = speeds.sort((first, second) => first - second);
        expect(createDetectorAfter(risingSpeeds, 1).isBraking(0)).toBe(false);
      }),
    );
  });
});

describe('release', () => {
  it('stays on while the deceleration is at least 0.5 m/s²', () => {
    expect(createDetectorAfter([10, 7, 6.4, 5.8, 5.2, 4.6]).isBraking(0)).toBe(true);
  });

  it('releases once the speed is steady', () => {
    expect(createDetectorAfter([8, 5, 5, 5]).isBraking(0)).toBe(false);
  });

  it('releases below 0.5 m/s', () => {
    expect(createDetectorAfter([8, 4, 0.4]).isBraking(0)).toBe(false);
  });

  it('releases 2.5 s after the last sample', () => {
    const detector = createDetectorAfter([8, 5]);
    expect([detector.isBraking(2499), detector.isBraking(2500)]).toEqual([true, false]);
  });

  it.each([
    ['a stop', createSample(600, 0)],
    ['a weak fix', createSample(600, 4, 50)],
  ])('waits for the 1 s minimum after %s', (_, sample) => {
    const detector = createDetectorAfter([8, 5]);
    detector.addSample(sample);
    expect([detector.isBraking(999), detector.isBraking(1000)]).toEqual([true, false]);
  });
});

describe('bad samples', () => {
  it.each([
    ['a null speed', createSample(1000, null)],
    ['a negative speed', createSample(1000, -1)],
    ['an infinite speed', createSample(1000, Infinity)],
    ['an unknown accuracy', createSample(1000, 8, null)],
    ['an accuracy worse than 20 m', createSample(1000, 8, 20.1)],
  ])('clears the history on %s', (_, sample) => {
    const detector = createDetectorAfter([8]);
    detector.addSample(sample);
    detector.addSample(createSample(2000, 3));
    expect(detector.isBraking(2000)).toBe(false);
  });

  it('accepts an accuracy of 20 m', () => {
    const detector = createDetectorAfter([8]);
    detector.addSample(createSample(1000, 5, 20));
    expect(detector.isBraking(1000)).toBe(true);
  });

  it('ignores a sample less than 0.5 s after the last', () => {
    const detector = createDetectorAfter([8]);
    detector.addSample(createSample(499, 3));
    expect(detector.isBraking(499)).toBe(false);
  });

  it('clears the history after 2.5 s without a sample', () => {
    const detector = createDetectorAfter([12]);
    detector.addSample(createSample(2500, 1));
    expect(detector.isBraking(2500)).toBe(false);
  });

  it('keeps detecting after the fix clock is set back', () => {
    const detector = createDetectorAfter([8]);
    detector.addSample(createSample(-60_000, 8), 1000);
    detector.addSample(createSample(-59_000, 5), 2000);
    expect(detector.isBraking(2000)).toBe(true);
  });
});
