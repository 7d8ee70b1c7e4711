import { getZoneRange, sortZonesByStart, type Wiring } from '../layout';
import { CHASE_TEST_STEP_MS, ZONE_TEST_STEP_MS, type TestOutput } from './output';

export type TestPattern = 'white' | 'zones' | 'chase';

/** Returns what `pattern` shows `elapsedMs` after its start, and the delay to its next step, if any. */
export function getTestStep(
  pattern: TestPattern,
  wiring: Wiring,
  elapsedMs: number,
): { test: TestOutput; nextStepDelayMs: number | null } {
  if (pattern === 'white') return { test: { pattern }, nextStepDelayMs: null };

  const stepMs = pattern === 'zones' ? ZONE_TEST_STEP_MS : CHASE_TEST_STEP_MS;
  const stepIndex = Math.floor(elapsedMs / stepMs);
  const litZones = sortZonesByStart(wiring.zones).filter(({ lit }) => lit);
  const range =
    pattern === 'zones'
      ? getZoneRange(litZones[stepIndex % litZones.length])
      : getZoneRange({ start: stepIndex % wiring.totalLeds, count: 1 });
  return { test: { pattern, range }, nextStepDelayMs: stepMs - (elapsedMs % stepMs) };
}
