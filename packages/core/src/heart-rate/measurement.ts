import { clampBpm } from './bpm-range';

const FLAG_UINT16 = 0b001;
const FLAG_CONTACT_DETECTED = 0b010;
const FLAG_CONTACT_SUPPORTED = 0b100;

/** Returns bpm clamped to 30-220, or null for a truncated packet, 0 bpm or no skin contact. */
export function parseHeartRateMeasurement(bytes: Uint8Array): number | null {
  const flags = bytes[0];
  const isUint16 = (flags & FLAG_UINT16) !== 0;
  if (bytes.length < (isUint16 ? 3 : 2)) return null;
  if (flags & FLAG_CONTACT_SUPPORTED && !(flags & FLAG_CONTACT_DETECTED)) return null;

  const bpm = isUint16 ? bytes[1] | (bytes[2] << 8) : bytes[1];
  return bpm === 0 ? null : clampBpm(bpm);
}
