import { object, type AnyObjectSchema } from 'yup';

import { EXPECTED_COUNT_RANGE } from '@/domain/calculator';
import { readCount } from '@/domain/formValues';
import { parseAmount } from '@/domain/money';
import type { Amount, CurrencyCode, TrackingMode } from '@/domain/records';
import { defineField, definePriceField, validateCount } from '@/domain/validation';

export interface CalculatorValues {
  price: string;
  currency: CurrencyCode;
  mode: TrackingMode;
  expectedCount: string;
}

export function buildCalculatorSchema(locale: string): AnyObjectSchema {
  return object({
    price: definePriceField(locale),
    expectedCount: defineField((text) => validateCount(text, locale, EXPECTED_COUNT_RANGE)),
  });
}

export interface CalculatorInput {
  price: Amount | null;
  expectedCount: number | null;
}

/** Each value is null while its text is empty or invalid. */
export function parseCalculatorInput(values: CalculatorValues, locale: string): CalculatorInput {
  const countIssue = validateCount(values.expectedCount, locale, EXPECTED_COUNT_RANGE);
  return {
    price: parseAmount(values.price, { locale, currency: values.currency }).amount ?? null,
    expectedCount: countIssue ? null : readCount(values.expectedCount, locale),
  };
}
