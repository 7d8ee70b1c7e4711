import { createNameSchema, favouriteNameSchema, getNameError, layoutNameSchema } from '@seamlight/core';
import { describe, expect, it } from 'vitest';

const schema = createNameSchema(5);
const TOO_LONG_MESSAGE = 'Use 5 characters or fewer.';

describe('names', () => {
  it('trims surrounding white space and keeps inner spaces', () => {
    expect(schema.parse(' \ta b\u00a0\n')).toBe('a b');
  });

  it.each(['', '   ', '\n\t'])('asks for a name when given %j', (text) => {
    expect(getNameError(schema, text)).toBe('Enter a name.');
  });

  it('does not count trimmed spaces', () => {
    expect(getNameError(schema, '  abcde  ')).toBeUndefined();
  });

  it.each(['a', '🧥', '👍🏽', '🇬🇧', '👨‍👩‍👧‍👦', '👩🏻‍❤️‍💋‍👨🏿', 'e\u0301'])('counts %s as one character', (grapheme) => {
    expect(getNameError(schema, grapheme.repeat(5))).toBeUndefined();
    expect(getNameError(schema, grapheme.repeat(6))).toBe(TOO_LONG_MESSAGE);
  });

  it('rejects a paste of a million characters', () => {
    expect(getNameError(schema, 'x'.repeat(1_000_000))).toBe(TOO_LONG_MESSAGE);
  });

  it('rejects one letter with a million combining marks', () => {
    expect(getNameError(schema, `e${'\u0301'.repeat(1_000_000)}`)).toBe(TOO_LONG_MESSAGE);
  });

  it.each([
    { record: 'layout', nameSchema: layoutNameSchema, maxLength: 40 },
    { record: 'favourite', nameSchema: favouriteNameSchema, maxLength: 30 },
  ])('limits a $record name to $maxLength characters', ({ nameSchema, maxLength }) => {
    expect(getNameError(nameSchema, 'x'.repeat(maxLength))).toBeUndefined();
    expect(getNameError(nameSchema, 'x'.repeat(maxLength + 1))).toBe(`Use ${maxLength} characters or fewer.`);
  });
});
