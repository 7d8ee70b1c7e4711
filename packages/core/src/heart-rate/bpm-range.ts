import { clampValue } from '../effects/math';

const MIN_BPM = 30;
const MAX_BPM = 220;

export function clampBpm(bpm: number): number {
  return clampValue(bpm, MIN_BPM, MAX_BPM);
}
