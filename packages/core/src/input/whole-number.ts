export type NumberLimits = { min: number; max: number };

type ParsedNumber = { value: number; error?: undefined } | { value?: undefined; error: string };

const DIGITS_WITH_THOUSANDS_SEPARATORS = /^[1-9]\d{0,2}([,\s]\d{3})+$/;
/** Arabic-Indic, Persian and full-width digits, which keypads type. Each range starts at a multiple of 16. */
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

/** Parses typed or pasted text such as " 60", "1,200" or full-width digits. */
export function parseWholeNumber(text: string, { min, max }: NumberLimits): ParsedNumber {
  const trimmed = text.trim().replace(NON_ASCII_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
  const digits = DIGITS_WITH_THOUSANDS_SEPARATORS.test(trimmed) ? trimmed.replace(/\D/g, '') : trimmed;
  if (digits === '') return { error: 'Enter a number.' };
  if (/^-?\d*[.,]\d+$/.test(digits)) return { error: 'Use a whole number.' };
  if (!/^[+-]?\d+$/.test(digits)) return { error: 'Use digits only.' };
  const value = Number(digits);
  if (value < min || digits.startsWith('-')) return { error: `Use ${min} or more.` };
  if (value > max) return { error: `Use ${max} or less.` };
  return { value };
}
