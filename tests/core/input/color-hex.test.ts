import { parseColorHex } from '@seamlight/core';
import { describe, expect, it } from 'vitest';

describe('parseColorHex', () => {
  it.each(['#00FF88', '#00ff88', '00FF88', '0f8', '#0F8', '  #00ff88\n'])('reads %j as #00FF88', (text) => {
    expect(parseColorHex(text)).toBe('#00FF88');
  });

  it.each(['', '#', '0f', '00FF', '00FF8', '#00FF88FF', '##0f8', '00 FF 88', '#GGGGGG', 'red', '0x0f8'])(
    'rejects %j',
    (text) => {
      expect(parseColorHex(text)).toBeNull();
    },
  );
});
