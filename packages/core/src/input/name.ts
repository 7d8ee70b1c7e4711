import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

type NameSchema = z.ZodType<string, string>;

/** The longest emoji has 15 UTF-16 code units. Combining marks can make one grapheme any length. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

function isWithinLength(name: string, maxLength: number): boolean {
  if (name.length <= maxLength) return true;
  return name.length <= maxLength * MAX_CODE_UNITS_PER_GRAPHEME && countGraphemes(name) <= maxLength;
}

/** A trimmed name of 1 to `maxLength` graphemes, so that an emoji counts as one character. */
export function createNameSchema(maxLength: number): NameSchema {
  return z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .refine((name) => isWithinLength(name, maxLength), `Use ${maxLength} characters or fewer.`);
}

export function getNameError(schema: NameSchema, text: string): string | undefined {
  return schema.safeParse(text).error?.issues[0].message;
}
