import { getOwnershipEndDate } from './costs';
import { getLaterDate } from './dates';
import type { Amount, CalendarDate, Item, ItemStatus, RecordFields } from './records';

export type ItemFields = RecordFields<Item>;
export type NewItemFields = Pick<ItemFields, 'name' | 'price' | 'currency' | 'purchaseDate'> &
  Partial<ItemFields>;

export function fillItemDefaults(fields: NewItemFields, now: Date): ItemFields {
  return {
    category: null,
    icon: null,
    trackingMode: 'day',
    status: 'active',
    statusDate: null,
    saleProceeds: null,
    goalTarget: null,
    initialUsageCount: 0,
    notes: null,
    photoPath: null,
    createdAt: now.toISOString(),
    ...fields,
  };
}

export interface StatusChange {
  status: ItemStatus;
  date: CalendarDate;
  proceeds: Amount | null;
}

/** The item fields after `change`. Only a sold item keeps proceeds. */
export function getStatusFields(
  change: StatusChange,
): Pick<Item, 'status' | 'statusDate' | 'saleProceeds'> {
  return {
    status: change.status,
    statusDate: change.date,
    saleProceeds: change.status === 'sold' ? change.proceeds : null,
  };
}

/** The latest date that a use of `item` may have. It is never before the purchase date. */
export function getLatestUsageDate(item: Item, today: CalendarDate): CalendarDate {
  return getLaterDate(item.purchaseDate, getOwnershipEndDate(item, today));
}
