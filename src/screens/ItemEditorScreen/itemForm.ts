import { object, type AnyObjectSchema } from 'yup';

import { calculateNetCost } from '@/domain/costs';
import { parseCount } from '@/domain/counts';
import { validateChangedPurchaseDate } from '@/domain/dateRules';
import type { DateRange } from '@/domain/dates';
import { readAmount, readCount, readEditedAmount } from '@/domain/formValues';
import { calculateGoalTarget } from '@/domain/goals';
import type { ItemFields } from '@/domain/items';
import { LIMITS } from '@/domain/limits';
import { isZeroAmount, parseAmount, toAmountText } from '@/domain/money';
import type {
  Amount,
  CalendarDate,
  CurrencyCode,
  ExtraCost,
  Item,
  TrackingMode,
} from '@/domain/records';
import {
  defineField,
  definePriceField,
  isBlank,
  toOptionalText,
  validateAmount,
  validateCount,
  validateName,
  validatePastDate,
  validateText,
  type ValidationIssue,
} from '@/domain/validation';

export interface ItemFormValues {
  name: string;
  price: string;
  currency: CurrencyCode;
  purchaseDate: CalendarDate;
  trackingMode: TrackingMode;
  category: string;
  icon: string | null;
  /** Whether `goal` is a count of uses or days, or a target unit cost. */
  goalKind: 'count' | 'cost';
  goal: string;
  initialUsageCount: string;
  notes: string;
  photoPath: string | null;
}

export interface ItemFormContext {
  /** The edited item as it was when the form opened, or null for a new one. */
  item: Item | null;
  extraCosts: readonly ExtraCost[];
  usageRange: DateRange | null;
  locale: string;
  today: CalendarDate;
}

export function getInitialValues(
  { item, locale, today }: ItemFormContext,
  defaultCurrency: CurrencyCode,
): ItemFormValues {
  return {
    name: item?.name ?? '',
    price: item ? toAmountText(item.price, { locale, currency: item.currency }) : '',
    currency: item?.currency ?? defaultCurrency,
    purchaseDate: item?.purchaseDate ?? today,
    trackingMode: item?.trackingMode ?? 'day',
    category: item?.category ?? '',
    icon: item?.icon ?? null,
    goalKind: 'count',
    goal: item?.goalTarget ? String(item.goalTarget) : '',
    initialUsageCount: item?.initialUsageCount ? String(item.initialUsageCount) : '',
    notes: item?.notes ?? '',
    photoPath: item?.photoPath ?? null,
  };
}

/** The net cost at the typed price, or null while that is not valid. */
export function getFormNetCost(
  values: ItemFormValues,
  { item, extraCosts, locale }: ItemFormContext,
): Amount | null {
  // Formik gives the schema undefined for an empty field.
  const { amount } = parseAmount(values.price ?? '', { locale, currency: values.currency });
  return amount
    ? calculateNetCost({ price: amount, saleProceeds: item?.saleProceeds ?? null }, extraCosts)
    : null;
}

/** The goal as a count, or null while it is empty or cannot be calculated. */
export function getFormGoalTarget(values: ItemFormValues, context: ItemFormContext): number | null {
  if (values.goalKind === 'count') return parseCount(values.goal, context.locale) || null;
  const netCost = getFormNetCost(values, context);
  const { amount } = parseAmount(values.goal, {
    locale: context.locale,
    currency: values.currency,
  });
  return netCost && amount && !isZeroAmount(amount) ? calculateGoalTarget(netCost, amount) : null;
}

function validateGoal(
  text: string,
  values: ItemFormValues,
  context: ItemFormContext,
): ValidationIssue | null {
  if (isBlank(text)) return null;
  if (values.goalKind === 'count') {
    return validateCount(text, context.locale, { minimum: 1, maximum: LIMITS.count });
  }

  const amountContext = { locale: context.locale, currency: values.currency };
  const issue = validateAmount(text, amountContext);
  if (issue) return issue;
  if (isZeroAmount(readAmount(text, amountContext))) return { code: 'zeroAmount' };
  const isTooLarge = (getFormGoalTarget(values, context) ?? 0) > LIMITS.count;
  return isTooLarge ? { code: 'goalTooLarge', maximum: LIMITS.count } : null;
}

/** A changed currency must have enough decimals for the item's proceeds and extra costs. */
function validateCurrency(
  currency: CurrencyCode,
  { item, extraCosts }: ItemFormContext,
): ValidationIssue | null {
  if (!item || currency === item.currency) return null;
  const amounts = [item.saleProceeds ?? '0', ...extraCosts.map(({ amount }) => amount)];
  const issues = amounts.map((amount) => validateAmount(amount, { locale: 'en', currency }));
  return issues.find((issue) => issue !== null) ?? null;
}

export function buildItemSchema(context: ItemFormContext): AnyObjectSchema {
  const { item, usageRange, locale, today } = context;
  return object({
    name: defineField(validateName),
    price: definePriceField(locale),
    currency: defineField((currency) => validateCurrency(currency, context)),
    purchaseDate: defineField((date) =>
      item
        ? validateChangedPurchaseDate(date, { item, usageRange, today })
        : validatePastDate(date, today),
    ),
    category: defineField((text) => validateText(text, LIMITS.categoryLength)),
    goal: defineField<ItemFormValues>((text, values) => validateGoal(text, values, context)),
    initialUsageCount: defineField((text) =>
      isBlank(text) ? null : validateCount(text, locale, { minimum: 0, maximum: LIMITS.count }),
    ),
    notes: defineField((text) => validateText(text, LIMITS.longNoteLength)),
  });
}

export type EditedItemFields = Omit<
  ItemFields,
  'status' | 'statusDate' | 'saleProceeds' | 'createdAt'
>;

/** `values` must have passed `buildItemSchema`. */
export function toItemFields(values: ItemFormValues, context: ItemFormContext): EditedItemFields {
  const { item, locale } = context;
  const amountContext = { locale, currency: values.currency };
  return {
    name: values.name.trim(),
    price: readEditedAmount(values.price, amountContext, item?.price),
    currency: values.currency,
    purchaseDate: values.purchaseDate,
    trackingMode: values.trackingMode,
    category: toOptionalText(values.category),
    icon: values.icon,
    goalTarget: getFormGoalTarget(values, context),
    initialUsageCount: isBlank(values.initialUsageCount)
      ? 0
      : readCount(values.initialUsageCount, locale),
    notes: toOptionalText(values.notes),
    photoPath: values.photoPath,
  };
}
