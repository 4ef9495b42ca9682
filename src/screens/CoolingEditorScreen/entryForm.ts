import { object, type AnyObjectSchema } from 'yup';

import { DEFAULT_WAIT_DAYS, WAIT_DAY_RANGE } from '@/domain/coolingOff';
import { isCurrencyCode } from '@/domain/currencies';
import { addDays } from '@/domain/dates';
import { readCount, readEditedAmount } from '@/domain/formValues';
import { LIMITS } from '@/domain/limits';
import { parseAmount, toAmountText } from '@/domain/money';
import type { CalendarDate, CoolingEntry, CurrencyCode } from '@/domain/records';
import { parseShopLink, validateShopLink } from '@/domain/shopLinks';
import {
  defineField,
  definePriceField,
  toOptionalText,
  validateCount,
  validateName,
  validateText,
} from '@/domain/validation';
import type { EditedEntryFields } from '@/store/coolingThunks';

export interface EntryFormValues {
  name: string;
  price: string;
  currency: CurrencyCode;
  waitDays: string;
  reason: string;
  url: string;
}

export interface EntryFormContext {
  /** The edited entry as it was when the form opened, or null for a new one. */
  entry: CoolingEntry | null;
  locale: string;
  today: CalendarDate;
}

export function getEntryValues(entry: CoolingEntry, locale: string): EntryFormValues {
  return {
    name: entry.name,
    price: toAmountText(entry.price, { locale, currency: entry.currency }),
    currency: entry.currency,
    waitDays: String(entry.waitDays),
    reason: entry.reason ?? '',
    url: entry.url ?? '',
  };
}

/** `prefill` may come from a link, so an invalid `price` or `currency` is ignored. */
export function getNewEntryValues(
  prefill: { price?: string; currency?: string },
  defaultCurrency: CurrencyCode,
  locale: string,
): EntryFormValues {
  const currency =
    prefill.currency && isCurrencyCode(prefill.currency) ? prefill.currency : defaultCurrency;
  // A repeated link parameter arrives as an array.
  const { amount } = parseAmount(typeof prefill.price === 'string' ? prefill.price : '', {
    locale: 'en',
    currency,
  });
  return {
    name: '',
    price: amount ? toAmountText(amount, { locale, currency }) : '',
    currency,
    waitDays: String(DEFAULT_WAIT_DAYS),
    reason: '',
    url: '',
  };
}

export function buildEntrySchema(locale: string): AnyObjectSchema {
  return object({
    name: defineField(validateName),
    price: definePriceField(locale),
    waitDays: defineField((text) => validateCount(text, locale, WAIT_DAY_RANGE)),
    reason: defineField((text) => validateText(text, LIMITS.longNoteLength)),
    url: defineField(validateShopLink),
  });
}

/** `waitDays` counts from the day the entry was added. An unchanged value keeps its date. */
export function getDecideDate(waitDays: number, { entry, today }: EntryFormContext): CalendarDate {
  if (entry?.waitDays === waitDays) return entry.decideAfter;
  return addDays(entry?.addedAt ?? today, waitDays);
}

/** `values` must have passed `buildEntrySchema`. */
export function toEntryFields(
  values: EntryFormValues,
  context: EntryFormContext,
): EditedEntryFields {
  const { entry, locale, today } = context;
  const waitDays = readCount(values.waitDays, locale);
  return {
    name: values.name.trim(),
    price: readEditedAmount(values.price, { locale, currency: values.currency }, entry?.price),
    currency: values.currency,
    addedAt: entry?.addedAt ?? today,
    waitDays,
    decideAfter: getDecideDate(waitDays, context),
    reason: toOptionalText(values.reason),
    url: parseShopLink(values.url),
  };
}
