import { addDays, toLocalInstant } from '@/domain/dates';
import { fillItemDefaults, getStatusFields, type NewItemFields } from '@/domain/items';
import { buildNewRecord } from '@/domain/recordChanges';
import type {
  Amount,
  AppRecord,
  CalendarDate,
  CoolingEntry,
  CurrencyCode,
  Item,
  ItemStatus,
  RecordFields,
  RecordOfType,
  RecordType,
} from '@/domain/records';

interface ItemDescription extends Omit<NewItemFields, 'purchaseDate'> {
  daysAgo: number;
  statusChange?: { status: ItemStatus; daysAgo: number; proceeds?: Amount };
}

interface CoolingEntryDescription extends Partial<RecordFields<CoolingEntry>> {
  name: string;
  price: Amount;
  currency: CurrencyCode;
  daysAgo: number;
}

/** Collects records dated relative to `today`. An `id` is the same on every run. */
export class DataSetBuilder {
  readonly records: AppRecord[] = [];

  constructor(private readonly today: CalendarDate) {}

  addItem({ daysAgo, statusChange, ...fields }: ItemDescription): Item {
    const purchaseDate = this.getDate(daysAgo);
    const change = statusChange && {
      status: statusChange.status,
      date: this.getDate(statusChange.daysAgo),
      proceeds: statusChange.proceeds ?? null,
    };
    const itemFields = { ...fields, purchaseDate, ...(change && getStatusFields(change)) };
    const item = this.addRecord('item', fillItemDefaults(itemFields, toLocalInstant(purchaseDate)));
    if (change) this.addRecord('statusEvent', { itemId: item.id, ...change });
    return item;
  }

  addUsage(item: Item, daysAgo: number, quantity = 1, note: string | null = null): void {
    this.addRecord('usageRecord', { itemId: item.id, date: this.getDate(daysAgo), quantity, note });
  }

  /** Spreads `usageCount` uses evenly over a range of days, with one record per day at most. */
  addUsageSeries(item: Item, usageCount: number, fromDaysAgo: number, toDaysAgo: number): void {
    const interval = (fromDaysAgo - toDaysAgo) / (usageCount - 1);
    const quantitiesByDaysAgo = new Map<number, number>();
    for (let index = 0; index < usageCount; index += 1) {
      const daysAgo = Math.round(fromDaysAgo - index * interval);
      quantitiesByDaysAgo.set(daysAgo, (quantitiesByDaysAgo.get(daysAgo) ?? 0) + 1);
    }
    quantitiesByDaysAgo.forEach((quantity, daysAgo) => this.addUsage(item, daysAgo, quantity));
  }

  addExtraCost(item: Item, daysAgo: number, amount: Amount, note: string): void {
    this.addRecord('extraCost', { itemId: item.id, date: this.getDate(daysAgo), amount, note });
  }

  addCoolingEntry({ daysAgo, ...fields }: CoolingEntryDescription): void {
    const { waitDays = 30, state = 'waiting' } = fields;
    const decideAfter = this.getDate(daysAgo - waitDays);
    this.addRecord('coolingEntry', {
      addedAt: this.getDate(daysAgo),
      waitDays,
      decideAfter,
      state,
      reason: null,
      url: null,
      itemId: null,
      decidedAt: state === 'waiting' ? null : decideAfter,
      ...fields,
    });
  }

  addAllowance(currency: CurrencyCode, monthlyAmount: Amount): void {
    const fields = { currency, monthlyAmount };
    this.records.push(buildNewRecord('allowance', currency, fields, toLocalInstant(this.today)));
  }

  private getDate(daysAgo: number): CalendarDate {
    return addDays(this.today, -daysAgo);
  }

  private addRecord<Type extends RecordType>(
    type: Type,
    fields: RecordFields<RecordOfType<Type>>,
  ): RecordOfType<Type> {
    const id = `5a3b1e00-0000-4000-8000-${String(this.records.length + 1).padStart(12, '0')}`;
    const record = buildNewRecord(type, id, fields, toLocalInstant(this.today));
    this.records.push(record);
    return record;
  }
}
