export type NumberLimits = { min: number; max: number };

export type ParsedNumber = { value: number; error?: undefined } | { value?: undefined; error: string };

const DIGITS_WITH_THOUSANDS_SEPARATORS = /^[1-9]\d{0,2}([, ]\d{3})+$/;

/** Parses typed or pasted text such as " 60", "1,200" or full-width digits. */
export function parseWholeNumber(text: string, { min, max }: NumberLimits): ParsedNumber {
  const trimmed = text.normalize('NFKC').trim();
  const digits = DIGITS_WITH_THOUSANDS_SEPARATORS.test(trimmed) ? trimmed.replace(/\D/g, '') : trimmed;
  if (digits === '') return { error: 'Enter a number.' };
  if (/^-?\d*[.,]\d+$/.test(digits)) return { error: 'Use a whole number.' };
  if (!/^[+-]?\d+$/.test(digits)) return { error: 'Use digits only.' };
  const value = Number(digits);
  if (value < min || digits.startsWith('-')) return { error: `Use ${min} or more.` };
  if (value > max) return { error: `Use ${max} or less.` };
  return { value };
}
