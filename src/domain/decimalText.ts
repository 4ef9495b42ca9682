import { DIRECTION_MARKS, type DecimalSeparator } from './numberFormats';

export type DecimalError = 'empty' | 'negative' | 'notNumber' | 'grouping';

export interface DecimalDigits {
  integerDigits: string;
  fractionDigits: string;
}

const DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGITS = /(?![0-9])\p{Nd}/gu;
const FULL_WIDTH_FORMS = /[\uFF01-\uFFE6]/g;
const GROUP_MARKS = /[\s'’ʼ٬]+/g;
const ARABIC_DECIMAL_SEPARATOR = /٫/g;
// Groups of three (1_234_567), or the Indian system (12_34_567).
const VALID_GROUPING = /^(?:[1-9]\d{0,2}(?:_\d{3})+|[1-9]\d?(?:_\d{2})+_\d{3})$/;

/** Unicode encodes each script's digits as a contiguous run from zero to nine. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

/** Converts full-width forms and any script's digits to ASCII, and trims the result. */
export function normalizeNumberText(text: string): string {
  return text
    .replace(DIRECTION_MARKS, '')
    .replace(FULL_WIDTH_FORMS, (character) => character.normalize('NFKC'))
    .replace(NON_ASCII_DIGITS, toAsciiDigit)
    .trim();
}

function hasValidGrouping(integerText: string): boolean {
  const separators = new Set(integerText.match(/\D/g));
  if (separators.size === 0) return true;
  return separators.size === 1 && VALID_GROUPING.test(integerText.replace(/\D/g, '_'));
}

/** The index of the decimal separator in `text`, or -1 when every separator groups digits. */
function findDecimalIndex(text: string, localeSeparator: DecimalSeparator): number {
  const separators = text.match(/[.,]/g) ?? [];
  const lastSeparator = separators[separators.length - 1];
  if (lastSeparator === undefined) return -1;

  const lastIndex = text.lastIndexOf(lastSeparator);
  if (new Set(separators).size === 2) return lastIndex;
  if (separators.length > 1) return -1;
  return lastSeparator !== localeSeparator && hasValidGrouping(text) ? -1 : lastIndex;
}

/**
 * Reads a typed non-negative number. With both `.` and `,`, the last is the decimal separator. A
 * single separator is decimal, unless it is not `localeSeparator` and forms a valid digit group.
 */
export function parseDecimalText(
  text: string,
  localeSeparator: DecimalSeparator,
): DecimalDigits | { error: DecimalError } {
  const numberText = normalizeNumberText(text)
    .replace(ARABIC_DECIMAL_SEPARATOR, localeSeparator)
    .replace(GROUP_MARKS, ' ');
  if (numberText === '') return { error: 'empty' };
  if (/^[-−–].*\d/.test(numberText)) return { error: 'negative' };
  if (!/^[\d., ]+$/.test(numberText) || !/\d/.test(numberText)) return { error: 'notNumber' };

  const decimalIndex = findDecimalIndex(numberText, localeSeparator);
  const integerText = decimalIndex === -1 ? numberText : numberText.slice(0, decimalIndex);
  const fractionDigits = decimalIndex === -1 ? '' : numberText.slice(decimalIndex + 1);
  if (!hasValidGrouping(integerText) || /\D/.test(fractionDigits)) return { error: 'grouping' };

  const integerDigits = integerText.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return { integerDigits, fractionDigits };
}
