import { groupBy } from '@/domain/groupBy';
import type { Amount, CalendarDate, CurrencyCode, Item } from '@/domain/records';
import { normalizeSearchText } from '@/domain/search';

import type { ImportRow } from './importTypes';

interface Identity {
  name: string | null;
  price: Amount | null;
  currency: CurrencyCode;
  purchaseDate: CalendarDate | null;
}

// Complete rows are matched first, so that a row with blanks never matches another row's item.
const MATCH_PASSES = [
  { hasPrice: true, hasDate: true },
  { hasPrice: true, hasDate: false },
  { hasPrice: false, hasDate: true },
  { hasPrice: false, hasDate: false },
];

function toMatchKey(identity: Identity, pass: (typeof MATCH_PASSES)[number]): string {
  const price = pass.hasPrice ? `${Number(identity.price)} ${identity.currency}` : '';
  const date = pass.hasDate ? identity.purchaseDate : '';
  return `${price}|${date}|${normalizeSearchText(identity.name ?? '')}`;
}

function isComparable({ values, problems }: ImportRow): boolean {
  return (
    values.name !== null &&
    problems.every(
      ({ code, severity }) => severity !== 'error' || code === 'blankPrice' || code === 'blankDate',
    )
  );
}

/**
 * The rows that match an existing item by name, and by the price and the purchase date where the
 * row states them. Each item matches one row at most: a second equal row is a new item.
 */
export function findDuplicateRows(
  rows: readonly ImportRow[],
  items: readonly Item[],
): Set<ImportRow> {
  const duplicateRows = new Set<ImportRow>();
  const unmatchedItems = new Set(items);
  for (const pass of MATCH_PASSES) {
    if (unmatchedItems.size === 0) break;
    const passRows = rows.filter(
      (row) =>
        (row.values.price !== null) === pass.hasPrice &&
        (row.values.purchaseDate !== null) === pass.hasDate &&
        isComparable(row),
    );
    if (passRows.length === 0) continue;

    const itemsByKey = groupBy(unmatchedItems, (item) => toMatchKey(item, pass));
    for (const row of passRows) {
      const item = itemsByKey.get(toMatchKey(row.values, pass))?.pop();
      if (!item) continue;
      unmatchedItems.delete(item);
      duplicateRows.add(row);
    }
  }
  return duplicateRows;
}
