import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

export type NameSchema = z.ZodType<string, string>;

/** A trimmed name of 1 to `maxLength` graphemes, so that an emoji counts as one character. */
export function createNameSchema(maxLength: number): NameSchema {
  return z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .refine(
      (name) => name.length <= maxLength || countGraphemes(name) <= maxLength,
      `Use ${maxLength} characters or fewer.`,
    );
}

export function getNameError(schema: NameSchema, text: string): string | undefined {
  return schema.safeParse(text).error?.issues[0].message;
}
