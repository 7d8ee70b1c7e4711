import { z } from 'zod';

export const colorHexSchema = z.string().regex(/^#[0-9A-F]{6}$/);

/** Returns `#RRGGBB` for text such as "#00ff88", "00FF88" or " 0f8 ", and null for anything else. */
export function parseColorHex(text: string): string | null {
  const digits = text.trim().toUpperCase().replace(/^#/, '');
  const colorHex = `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
  return colorHexSchema.safeParse(colorHex).success ? colorHex : null;
}
