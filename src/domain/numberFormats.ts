import type { CurrencyCode } from './records';

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Cached, because constructing an `Intl.NumberFormat` is slow on Hermes. */
export function getNumberFormat(
  locale: string,
  options: Intl.NumberFormatOptions = {},
): Intl.NumberFormat {
  const cacheKey = locale + JSON.stringify(options);
  let numberFormat = numberFormats.get(cacheKey);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(locale, options);
    numberFormats.set(cacheKey, numberFormat);
  }
  return numberFormat;
}

// The functions below read formatted samples, because Hermes on iOS lacks `formatToParts`.

export type DecimalSeparator = '.' | ',';

export function getDecimalSeparator(locale: string): DecimalSeparator {
  return getNumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
}

export interface CurrencyAffix {
  text: string;
  position: 'prefix' | 'suffix';
}

export const DIRECTION_MARKS = /[\u200E\u200F\u061C\u202A-\u202E]/g;

/** The symbol or name that `locale` writes beside an amount of `currency`. */
export function getCurrencyAffix(
  locale: string,
  currency: CurrencyCode,
  currencyDisplay: 'symbol' | 'name' = 'symbol',
): CurrencyAffix {
  const sample = getNumberFormat(locale, {
    style: 'currency',
    currency,
    currencyDisplay,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(1);
  const [prefix = '', suffix = ''] = sample
    .replace(DIRECTION_MARKS, '')
    .split(/\p{Nd}/u)
    .map((part) => part.trim());
  return prefix ? { text: prefix, position: 'prefix' } : { text: suffix, position: 'suffix' };
}
