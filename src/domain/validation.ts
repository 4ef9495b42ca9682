import { string, type StringSchema } from 'yup';

import { parseCount } from './counts';
import { getCurrencyDecimals } from './currencies';
import { isCalendarDate } from './dates';
import { LIMITS } from './limits';
import { parseAmount, type AmountContext, type AmountError } from './money';
import type { CalendarDate, CurrencyCode } from './records';

/** Each code has a message under `validation` in the locale files. */
export type ValidationCode =
  | Exclude<AmountError, 'empty'>
  | 'amountRequired'
  | 'noDecimals'
  | 'zeroAmount'
  | 'nameRequired'
  | 'tooLong'
  | 'unsupportedCharacter'
  | 'countRange'
  | 'goalTooLarge'
  | 'invalidUrl'
  | 'invalidDate'
  | 'futureDate'
  | 'beforePurchase'
  | 'beforeLastUse'
  | 'afterFirstUse'
  | 'afterStatusDate';

/** A message code with the values that its message names. */
export interface ValidationIssue {
  code: ValidationCode;
  date?: CalendarDate;
  currency?: CurrencyCode;
  minimum?: number;
  maximum?: number;
}

/** A form field schema whose error is the `ValidationIssue` that `validate` returns. */
export function defineField<Values>(
  validate: (text: string, values: Values) => ValidationIssue | null,
): StringSchema {
  // Formik passes an empty string as undefined.
  return string().test((text, context) => {
    const issue = validate(text ?? '', context.parent as Values);
    return issue === null || context.createError({ message: { ...issue } });
  });
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** The stored value of an optional text field. */
export function toOptionalText(text: string): string | null {
  return text.trim() || null;
}

// NUL and lone surrogates cannot be stored by the server.
const UNSUPPORTED_CHARACTER = /[\0\uD800-\uDFFF]/u;

export function hasUnsupportedCharacter(text: string): boolean {
  return UNSUPPORTED_CHARACTER.test(text);
}

export function validateText(text: string, maximum: number): ValidationIssue | null {
  if (hasUnsupportedCharacter(text)) return { code: 'unsupportedCharacter' };
  return [...text.trim()].length > maximum ? { code: 'tooLong', maximum } : null;
}

export function validateName(text: string): ValidationIssue | null {
  return isBlank(text) ? { code: 'nameRequired' } : validateText(text, LIMITS.nameLength);
}

export function validateAmount(text: string, context: AmountContext): ValidationIssue | null {
  const { error } = parseAmount(text, context);
  if (error === undefined) return null;
  if (error === 'empty') return { code: 'amountRequired' };
  if (error !== 'tooManyDecimals') return { code: error, currency: context.currency };

  const maximum = getCurrencyDecimals(context.currency);
  return { code: maximum === 0 ? 'noDecimals' : error, currency: context.currency, maximum };
}

/** The schema of a price in the currency that the form's `currency` field holds. */
export function definePriceField(locale: string): StringSchema {
  return defineField<{ currency: CurrencyCode }>((text, { currency }) =>
    validateAmount(text, { locale, currency }),
  );
}

export function validateCount(
  text: string,
  locale: string,
  range: { minimum: number; maximum: number },
): ValidationIssue | null {
  const count = parseCount(text, locale);
  const isInRange = count !== null && count >= range.minimum && count <= range.maximum;
  return isInRange ? null : { code: 'countRange', ...range };
}

/** Accepts a date from `LIMITS.earliestDate` to `today`. */
export function validatePastDate(date: string, today: CalendarDate): ValidationIssue | null {
  if (!isCalendarDate(date) || date < LIMITS.earliestDate) {
    return { code: 'invalidDate', date: LIMITS.earliestDate };
  }
  return date > today ? { code: 'futureDate', date: today } : null;
}
