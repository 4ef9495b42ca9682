import { calculateItemCosts, type ItemCosts } from '@/domain/costs';
import { toCalendarDate } from '@/domain/dates';
import { fillItemDefaults } from '@/domain/items';
import { buildNewRecord } from '@/domain/recordChanges';
import type { ExtraCost, Item, StatusEvent } from '@/domain/records';

import type { AcceptedRow } from './importTypes';

export interface ImportedRecords {
  item: Item;
  extraCosts: ExtraCost[];
  statusEvents: StatusEvent[];
}

/** A spreadsheet does not date its extra costs, so they take the purchase date. */
export function buildImportedRecords(
  row: AcceptedRow,
  createId: () => string,
  now: Date,
): ImportedRecords {
  const item = buildNewRecord('item', createId(), fillItemDefaults(row.itemFields, now), now);
  const { id: itemId, purchaseDate, status, statusDate, saleProceeds: proceeds } = item;
  const extraCosts = row.values.extraCosts.map((cost) =>
    buildNewRecord('extraCost', createId(), { itemId, date: purchaseDate, ...cost }, now),
  );
  const statusEvents = statusDate
    ? [
        buildNewRecord(
          'statusEvent',
          createId(),
          { itemId, status, date: statusDate, proceeds },
          now,
        ),
      ]
    : [];
  return { item, extraCosts, statusEvents };
}

/** The item and the costs that importing `row` at `now` would give. */
export function previewRow(row: AcceptedRow, now: Date): { item: Item; costs: ItemCosts } {
  const { item, extraCosts } = buildImportedRecords(row, () => 'preview', now);
  const today = toCalendarDate(now);
  return { item, costs: calculateItemCosts({ item, usageRecords: [], extraCosts, today }) };
}
