import Big from 'big.js';

import { getCurrencyDecimals } from './currencies';
import { normalizeNumberText, parseDecimalText, type DecimalError } from './decimalText';
import { LIMITS } from './limits';
import { getNarrowSymbol } from './narrowSymbols';
import { getCurrencyAffix, getDecimalSeparator } from './numberFormats';
import type { Amount, CurrencyCode } from './records';

export type AmountError = DecimalError | 'tooManyDecimals' | 'tooLarge';
export type ParsedAmount =
  { amount: Amount; error?: never } | { amount?: never; error: AmountError };

export interface AmountContext {
  locale: string;
  currency: CurrencyCode;
}

/** Commonly typed symbols that `Intl` does not write. */
const COLLOQUIAL_SYMBOLS: Record<CurrencyCode, string> = { CNY: '元', JPY: '円', TWD: '元' };

/** Removes the code or a symbol of `currency` from the start or the end of `text`. */
function removeCurrencySymbol(text: string, { locale, currency }: AmountContext): string {
  if (/^[\d.,]*$/.test(text)) return text;
  const narrowSymbol = getNarrowSymbol(currency);
  const symbols = [
    currency,
    COLLOQUIAL_SYMBOLS[currency] ?? currency,
    getCurrencyAffix(locale, currency, 'name').text,
    getCurrencyAffix(locale, currency).text,
    getCurrencyAffix('en', currency).text,
    narrowSymbol,
    // With the country's code, as in `US$`.
    currency.slice(0, 2) + narrowSymbol,
  ]
    .map((symbol) => normalizeNumberText(symbol).toUpperCase())
    .sort((first, second) => second.length - first.length);

  const upperCaseText = text.toUpperCase();
  for (const symbol of symbols) {
    if (upperCaseText.startsWith(symbol)) return upperCaseText.slice(symbol.length);
    if (upperCaseText.endsWith(symbol)) return upperCaseText.slice(0, -symbol.length);
  }
  return text;
}

/** Reads a typed amount of `currency`. See `parseDecimalText` for the separator rules. */
export function parseAmount(text: string, context: AmountContext): ParsedAmount {
  const numberText = removeCurrencySymbol(normalizeNumberText(text), context);
  const parsed = parseDecimalText(numberText, getDecimalSeparator(context.locale));
  if ('error' in parsed) return parsed;

  const { integerDigits, fractionDigits } = parsed;
  const significantDigits = fractionDigits.replace(/0+$/, '');
  // Three digits may be a mistyped thousands group (1.000), so their zeros count as decimals.
  const decimalCount = fractionDigits.length === 3 ? 3 : significantDigits.length;
  if (decimalCount > getCurrencyDecimals(context.currency)) return { error: 'tooManyDecimals' };
  if (integerDigits.length > LIMITS.amountIntegerDigits) return { error: 'tooLarge' };

  return { amount: significantDigits ? `${integerDigits}.${significantDigits}` : integerDigits };
}

export function countDecimals(amount: Amount): number {
  return (amount.split('.')[1] ?? '').replace(/0+$/, '').length;
}

/** The number of decimals that shows `amount` exactly: none, or at least the currency's. */
export function getDisplayDecimals(amount: Amount, currency: CurrencyCode): number {
  const decimalCount = countDecimals(amount);
  return decimalCount === 0 ? 0 : Math.max(decimalCount, getCurrencyDecimals(currency));
}

/** The text of an input field for `amount`, which `parseAmount` reads back unchanged. */
export function toAmountText(amount: Amount, { locale, currency }: AmountContext): string {
  const text = Big(amount).toFixed(getDisplayDecimals(amount, currency));
  return text.replace('.', getDecimalSeparator(locale));
}

export function sumAmounts(amounts: readonly Amount[]): Amount {
  return amounts.reduce((total, amount) => total.plus(amount), Big(0)).toFixed();
}

/** Returns a `sumAmounts` that reuses its last result while the amounts stay the same. */
export function createMemoizedSum(): typeof sumAmounts {
  let lastAmounts: readonly Amount[] = [];
  let lastSum = '0';
  return (amounts) => {
    const isUnchanged =
      amounts.length === lastAmounts.length &&
      amounts.every((amount, index) => amount === lastAmounts[index]);
    if (!isUnchanged) lastSum = sumAmounts(amounts);
    lastAmounts = amounts;
    return lastSum;
  };
}

/** Floored at 0. */
export function subtractAmounts(minuend: Amount, subtrahend: Amount): Amount {
  const difference = Big(minuend).minus(subtrahend);
  return difference.gt(0) ? difference.toFixed() : '0';
}

/** Exact to 20 decimals. `count` must be positive. */
export function divideAmount(amount: Amount, count: number): Amount {
  return Big(amount).div(count).toFixed();
}

export function isZeroAmount(amount: Amount): boolean {
  return Number(amount) === 0;
}

/**
 * Rounds half-up to the currency's decimals, keeping trailing zeros. A positive cost that would
 * round to zero keeps two significant digits instead.
 */
export function roundUnitCost(unitCost: Amount, currency: CurrencyCode): Amount {
  const cost = Big(unitCost);
  const rounded = cost.toFixed(getCurrencyDecimals(currency), Big.roundHalfUp);
  if (cost.eq(0) || !isZeroAmount(rounded)) return rounded;

  const significant = cost.prec(2, Big.roundHalfUp);
  return significant.toFixed(1 - significant.e);
}
