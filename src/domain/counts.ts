import { parseDecimalText } from './decimalText';
import { getDecimalSeparator } from './numberFormats';

/** Reads a typed whole number (`1,000`, `５`, `5.0`). Returns null for any other text. */
export function parseCount(text: string, locale: string): number | null {
  const parsed = parseDecimalText(text, getDecimalSeparator(locale));
  if ('error' in parsed) return null;
  // `1.000` is refused, not read as 1: it may be a mistyped thousands group.
  return /^0{0,2}$/.test(parsed.fractionDigits) ? Number(parsed.integerDigits) : null;
}
