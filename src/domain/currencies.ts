import { data as isoCurrencies } from 'currency-codes';

import type { CurrencyCode } from './records';

export interface Currency {
  code: CurrencyCode;
  englishName: string;
  decimals: number;
}

export const FALLBACK_CURRENCY = 'USD';

// ISO 4217 amendments made after the list in `currency-codes` was published.
const ADDED_CURRENCIES: Currency[] = [
  { code: 'XCG', englishName: 'Caribbean Guilder', decimals: 2 },
  { code: 'XAD', englishName: 'Arab Accounting Dinar', decimals: 2 },
];
// The codes reserved for testing and for "no currency".
const RESERVED_CODES = ['XTS', 'XXX'];

export const CURRENCIES: readonly Currency[] = isoCurrencies
  .map(({ code, currency, digits }) => ({ code, englishName: currency, decimals: digits }))
  .concat(ADDED_CURRENCIES)
  .filter(({ code }) => !RESERVED_CODES.includes(code))
  .sort((first, second) => (first.code < second.code ? -1 : 1));

const currenciesByCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isCurrencyCode(code: string): boolean {
  return currenciesByCode.has(code);
}

/** A code that this version does not list, synced from a later one, gets 2 decimals. */
export function getCurrencyDecimals(code: CurrencyCode): number {
  return currenciesByCode.get(code)?.decimals ?? 2;
}
