/** Returns a pseudorandom value in [0, 1) that depends only on the integers `key` and `salt`. */
export function getRandom(key: number, salt: number): number {
  let hash = Math.imul(key + 1, 0x9e3779b1) ^ Math.imul(salt + 1, 0x7feb352d);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

const NOISE_SIZE = 4096;
export const NOISE_MASK = NOISE_SIZE - 1;

/** Values in [0, 1) for per-LED loops, where a table read costs far less than a `getRandom` call. */
export const NOISE = Float64Array.from({ length: NOISE_SIZE }, (_, index) => getRandom(index, 0));

/** Returns an index into `NOISE` that changes every `intervalMs`. */
export function getNoiseOffset(timeMs: number, intervalMs: number, salt: number): number {
  return Math.floor(getRandom(Math.floor(timeMs / intervalMs), salt) * NOISE_SIZE);
}
