import { getLaterDate, type DateRange } from './dates';
import { getLatestUsageDate } from './items';
import { isEndStatus, type CalendarDate, type Item, type ItemStatus } from './records';
import { validatePastDate, type ValidationIssue } from './validation';

export interface ItemDateContext {
  item: Item;
  /** The first and last logged use, or null when there is none. */
  usageRange: DateRange | null;
  today: CalendarDate;
}

/** Accepts a date from the purchase date to `today`. */
export function validateDateSincePurchase(
  date: string,
  item: Item,
  today: CalendarDate,
): ValidationIssue | null {
  // The purchase date is after `today` when the user has since crossed time zones westward.
  const issue = validatePastDate(date, getLaterDate(today, item.purchaseDate));
  if (issue) return issue;
  return date < item.purchaseDate ? { code: 'beforePurchase', date: item.purchaseDate } : null;
}

/** An unchanged date is always valid, so that a synced conflict never blocks other edits. */
export function validateChangedPurchaseDate(
  date: string,
  { item, usageRange, today }: ItemDateContext,
): ValidationIssue | null {
  if (date === item.purchaseDate) return null;
  const issue = validatePastDate(date, today);
  if (issue) return issue;
  if (usageRange && date > usageRange.first) {
    return { code: 'afterFirstUse', date: usageRange.first };
  }
  if (item.statusDate && date > item.statusDate) {
    return { code: 'afterStatusDate', date: item.statusDate };
  }
  return null;
}

export function validateStatusDate(
  date: string,
  status: ItemStatus,
  { item, usageRange, today }: ItemDateContext,
): ValidationIssue | null {
  const issue = validateDateSincePurchase(date, item, today);
  if (issue) return issue;
  const endsBeforeLastUse = isEndStatus(status) && usageRange && date < usageRange.last;
  return endsBeforeLastUse ? { code: 'beforeLastUse', date: usageRange.last } : null;
}

export function validateUsageDate(
  date: string,
  item: Item,
  today: CalendarDate,
): ValidationIssue | null {
  const latestDate = getLatestUsageDate(item, today);
  if (isEndStatus(item.status) && date > latestDate) {
    return { code: 'afterStatusDate', date: latestDate };
  }
  return validateDateSincePurchase(date, item, today);
}
