import { parseHeartRateMeasurement } from '@seamlight/core';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';

it.each([
  ['contact and an RR interval', [0x16, 0x4d, 0x16, 0x03], 77],
  ['no contact sensor', [0x10, 0x3b, 0x53, 0x04], 59],
  ['a 16-bit rate', [0x01, 0xb4, 0x00], 180],
  ['a rate below 30', [0x00, 12], 30],
  ['a rate above 220', [0x01, 0x2c, 0x01], 220],
  ['no bytes', [], null],
  ['only flags', [0x06], null],
  ['a truncated 16-bit rate', [0x01, 0x48], null],
  ['0 bpm', [0x06, 0], null],
  ['no skin contact', [0x04, 72], null],
])('parses a packet with %s', (_description, bytes, expected) => {
  expect(parseHeartRateMeasurement(Uint8Array.from(bytes))).toBe(expected);
});

it('returns null or 30-220 for any bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 20 }), (bytes) => {
      expect(parseHeartRateMeasurement(bytes)).toSatisfy((bpm) => bpm === null || (bpm >= 30 && bpm <= 220));
    }),
  );
});
