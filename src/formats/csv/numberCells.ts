import Big from 'big.js';

import { getCurrencyDecimals } from '@/domain/currencies';
import { normalizeNumberText, parseDecimalText } from '@/domain/decimalText';
import { LIMITS } from '@/domain/limits';
import { countDecimals } from '@/domain/money';
import type { DecimalSeparator } from '@/domain/numberFormats';
import type { Amount, CurrencyCode } from '@/domain/records';

import { isCountUnit, isFreeKeyword } from './cellKeywords';
import { findCurrency } from './currencyCells';
import type { CellResult } from './importTypes';

export interface NumberFormat {
  /** What the column's own values show, or null when they leave it open. */
  detected: DecimalSeparator | null;
  /** The user's answer for a column that leaves it open. */
  chosen: DecimalSeparator | null;
  localeSeparator: DecimalSeparator;
}

export interface NumberParts {
  numberText: string;
  /** The text before or after the number, such as `€` or `wears`. */
  unit: string;
}

// The usual spelling, which has one reading under either decimal separator.
const PLAIN_NUMBER = /^(?:0|[1-9]\d*)(?:\.\d\d?)?$/;
// Bounds the backtracking of `NUMBER_WITH_UNIT` on a cell of prose.
const MAX_NUMBER_LENGTH = 60;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const EXPONENT_NUMBER = /^\d+(?:[.,]\d+)?e[+-]?\d{1,2}$/i;
const NUMBER_WITH_UNIT = /^(\p{L}+\.|[^\d.,]*)(.*\d)(?:[.,][-–]*)?(\D*)$/u;

export function splitNumberText(text: string): NumberParts {
  if (text.length > MAX_NUMBER_LENGTH) return { numberText: '', unit: '' };
  const plain = /^([$€£]?)([\d.,]*)$/.exec(text);
  if (plain) return { numberText: plain[2] ?? '', unit: plain[1] ?? '' };

  const normalized = normalizeNumberText(text);
  const [, prefix = '', digits = normalized, suffix = ''] = NUMBER_WITH_UNIT.exec(normalized) ?? [];
  // Accounting formats write a negative amount in parentheses or with a trailing minus.
  const isNegative = /[-−–(]/.test(prefix) || suffix.trim() === '-';
  return {
    numberText: isNegative ? `-${digits}` : digits.trim(),
    unit: isNegative ? '' : `${prefix.replace('+', '')}${suffix}`.trim(),
  };
}

/** The decimal separator that `numberText` proves, or null when it proves none. */
function findDecimalSeparator(numberText: string): DecimalSeparator | null {
  if (PLAIN_NUMBER.test(numberText)) return numberText.includes('.') ? '.' : null;
  const separators = numberText.match(/[.,]/g);
  if (!separators || AMBIGUOUS_NUMBER.test(numberText)) return null;
  if ('error' in parseDecimalText(numberText, '.')) return null;
  const last = separators[separators.length - 1];
  const isGrouping = separators.length > 1 && separators[0] === last;
  return (last === '.') !== isGrouping ? '.' : ',';
}

/** The decimal separator of a column, or null when its values prove none, or both. */
export function detectDecimalSeparator(texts: readonly string[]): DecimalSeparator | null {
  const separators = new Set<DecimalSeparator | null>();
  for (const text of new Set(texts)) {
    separators.add(findDecimalSeparator(splitNumberText(text).numberText));
  }
  if (separators.has('.') === separators.has(',')) return null;
  return separators.has('.') ? '.' : ',';
}

export function parseNumber(numberText: string, separator: DecimalSeparator): CellResult<Amount> {
  if (EXPONENT_NUMBER.test(numberText)) {
    return { value: Big(numberText.replace(',', '.')).toFixed() };
  }
  const parsed = parseDecimalText(numberText, separator);
  if ('error' in parsed) {
    return { value: null, code: parsed.error === 'negative' ? 'negative' : 'notNumber' };
  }
  const fraction = parsed.fractionDigits.replace(/0+$/, '');
  return { value: fraction ? `${parsed.integerDigits}.${fraction}` : parsed.integerDigits };
}

function readNumber(
  numberText: string,
  { detected, chosen, localeSeparator }: NumberFormat,
  maximumDecimals: number,
): CellResult<Amount> {
  if (PLAIN_NUMBER.test(numberText)) return { value: numberText.replace(/\.0+$|(\.\d)0$/, '$1') };
  if (detected || !AMBIGUOUS_NUMBER.test(numberText)) {
    return parseNumber(numberText, detected ?? localeSeparator);
  }
  // `1,299` needs no question when the locale groups with a comma and 1.299 is impossible.
  if (maximumDecimals < 3 && !numberText.includes(localeSeparator) && !chosen) {
    return parseNumber(numberText, localeSeparator);
  }
  return { value: chosen && parseNumber(numberText, chosen).value, code: 'ambiguousNumber' };
}

export function readAmountCell(
  text: string,
  format: NumberFormat,
  currency: CurrencyCode,
): CellResult<Amount> {
  const { numberText, unit } = splitNumberText(text);
  if (!/\d/.test(numberText) && isFreeKeyword(text)) return { value: '0' };
  const unitCurrency = unit ? findCurrency(unit, currency) : currency;
  if (unitCurrency !== currency) {
    const isSymbol = /^kr\.?$|\p{Sc}/iu.test(unit) && !/[~≈<>?]/.test(unit);
    const unknownCode = isSymbol ? 'unknownCurrency' : 'notNumber';
    return { value: null, code: unitCurrency ? 'currencyMismatch' : unknownCode };
  }

  const decimals = getCurrencyDecimals(currency);
  const result = readNumber(numberText, format, decimals);
  if (result.value === null) return result;

  // Nobody types this many decimals: they come from a formula or from binary floating point.
  const isComputed = countDecimals(result.value) > LIMITS.amountDecimals;
  const amount = isComputed
    ? Big(result.value).round(decimals, Big.roundHalfUp).toFixed()
    : result.value;
  if (countDecimals(amount) > decimals) return { value: null, code: 'tooManyDecimals' };
  if (amount.replace(/\..*/, '').length > LIMITS.amountIntegerDigits) {
    return { value: null, code: 'tooLarge' };
  }
  return isComputed ? { value: amount, code: 'rounded' } : result;
}

export function readCountCell(text: string, format: NumberFormat): CellResult<number> {
  const { numberText, unit } = splitNumberText(text);
  if (unit && unit !== '×' && !isCountUnit(unit)) return { value: null, code: 'notNumber' };
  const { value, code } = readNumber(numberText, format, 0);
  if (value === null) return { value, code };
  if (value.includes('.')) return { value: null, code: 'notWholeNumber' };
  if (Number(value) > LIMITS.count) return { value: null, code: 'tooLarge' };
  return { value: Number(value), code };
}
