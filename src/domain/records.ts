/** A non-negative decimal number in plain notation, such as `'1299.5'`. */
export type Amount = string;
/** A `YYYY-MM-DD` date in the device's calendar. Such strings compare chronologically. */
export type CalendarDate = string;
/** An ISO 8601 instant in UTC with milliseconds. Such strings compare chronologically. */
export type Timestamp = string;
/** An ISO 4217 code. */
export type CurrencyCode = string;

export const TRACKING_MODES = ['day', 'use'] as const;
export type TrackingMode = (typeof TRACKING_MODES)[number];

export const ITEM_STATUSES = [
  'active',
  'idle',
  'sold',
  'givenAway',
  'discarded',
  'expired',
  'retired',
] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];

export interface RecordMetadata {
  id: string;
  updatedAt: Timestamp;
  /** A tombstone: the record is hidden, and kept so that the deletion syncs. */
  deleted: boolean;
  /** The server has not acknowledged this version. Device-local. */
  isDirty: boolean;
}

export interface Item extends RecordMetadata {
  type: 'item';
  name: string;
  category: string | null;
  icon: string | null;
  price: Amount;
  currency: CurrencyCode;
  purchaseDate: CalendarDate;
  trackingMode: TrackingMode;
  status: ItemStatus;
  statusDate: CalendarDate | null;
  saleProceeds: Amount | null;
  /** A number of uses or days, according to `trackingMode`. */
  goalTarget: number | null;
  /** Uses before tracking began. */
  initialUsageCount: number;
  notes: string | null;
  /** Relative to the document directory, which moves on iOS updates. Device-local. */
  photoPath: string | null;
  createdAt: Timestamp;
}

export interface UsageRecord extends RecordMetadata {
  type: 'usageRecord';
  itemId: string;
  date: CalendarDate;
  quantity: number;
  note: string | null;
}

export interface StatusEvent extends RecordMetadata {
  type: 'statusEvent';
  itemId: string;
  status: ItemStatus;
  date: CalendarDate;
  proceeds: Amount | null;
}

export interface ExtraCost extends RecordMetadata {
  type: 'extraCost';
  itemId: string;
  date: CalendarDate;
  amount: Amount;
  note: string | null;
}

export type CoolingState = 'waiting' | 'ready' | 'bought' | 'skipped';

export interface CoolingEntry extends RecordMetadata {
  type: 'coolingEntry';
  name: string;
  price: Amount;
  currency: CurrencyCode;
  addedAt: CalendarDate;
  waitDays: number;
  decideAfter: CalendarDate;
  /** `ready` is derived from `decideAfter` and never written. */
  state: CoolingState;
  reason: string | null;
  url: string | null;
  itemId: string | null;
  decidedAt: CalendarDate | null;
}

/** Its `id` is the currency code. */
export interface Allowance extends RecordMetadata {
  type: 'allowance';
  currency: CurrencyCode;
  monthlyAmount: Amount;
}

export const SETTINGS_ID = 'settings';
export const SYSTEM_LANGUAGE = 'system';

/** Absent until the user changes a setting, so that a device's defaults never sync. */
export interface Settings extends RecordMetadata {
  type: 'settings';
  /** A BCP 47 tag with a region, or `SYSTEM_LANGUAGE`. */
  language: string;
  defaultCurrency: CurrencyCode;
}

export type RootRecord = Item | CoolingEntry | Allowance | Settings;
/** A record that belongs to an item and is hidden with it. */
export type ChildRecord = UsageRecord | StatusEvent | ExtraCost;
export type AppRecord = RootRecord | ChildRecord;

export type RecordType = AppRecord['type'];
export type RecordOfType<Type extends RecordType> = Extract<AppRecord, { type: Type }>;
/** The fields that the user edits. */
export type RecordFields<R extends AppRecord> = Omit<R, keyof RecordMetadata | 'type'>;

export const ROOT_RECORD_TYPES = ['item', 'coolingEntry', 'allowance', 'settings'] as const;
export const CHILD_RECORD_TYPES = ['usageRecord', 'statusEvent', 'extraCost'] as const;

export function isChildRecordType(type: string): type is ChildRecord['type'] {
  return (CHILD_RECORD_TYPES as readonly string[]).includes(type);
}

export function isRootRecordType(type: string): type is RootRecord['type'] {
  return (ROOT_RECORD_TYPES as readonly string[]).includes(type);
}

export function isChildRecord(record: AppRecord): record is ChildRecord {
  return isChildRecordType(record.type);
}

/** Whether `status` ends ownership, which stops the day count. */
export function isEndStatus(status: ItemStatus): boolean {
  return status !== 'active' && status !== 'idle';
}
