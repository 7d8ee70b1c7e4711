export function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  return first.length === second.length && first.every((byte, index) => byte === second[index]);
}

/** Little-endian. */
export function encodeUint16(value: number): number[] {
  return [value & 0xff, (value >> 8) & 0xff];
}
