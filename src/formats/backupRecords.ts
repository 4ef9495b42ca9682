import { isCalendarDate } from '@/domain/dates';
import { LIMITS } from '@/domain/limits';
import {
  ITEM_STATUSES,
  SETTINGS_ID,
  TRACKING_MODES,
  type AppRecord,
  type RecordOfType,
  type RecordType,
} from '@/domain/records';
import { hasUnsupportedCharacter } from '@/domain/validation';

type DeviceLocalField = 'isDirty' | 'photoPath';

/** A record without its device-local fields. */
export type BackupRecord = {
  [Type in RecordType]: Omit<RecordOfType<Type>, DeviceLocalField>;
}[RecordType];

// Plain predicates with the server's rules, because a file can hold 100,000 records.
type Validator = (value: unknown) => boolean;

function matches(pattern: RegExp): Validator {
  return (value) => typeof value === 'string' && pattern.test(value);
}

function oneOf(values: readonly unknown[]): Validator {
  return (value) => values.includes(value);
}

function nullable(isValid: Validator): Validator {
  return (value) => value === null || isValid(value);
}

function allOf(first: Validator, second: Validator): Validator {
  return (value) => first(value) && second(value);
}

function integer(minimum: number, maximum: number): Validator {
  return (value) => Number.isInteger(value) && Number(value) >= minimum && Number(value) <= maximum;
}

function text(maximumLength: number): Validator {
  return (value) =>
    typeof value === 'string' &&
    (value.length <= maximumLength || [...value].length <= maximumLength) &&
    !hasUnsupportedCharacter(value);
}

function isDate(value: unknown): boolean {
  return (
    typeof value === 'string' &&
    value >= LIMITS.earliestDate &&
    value <= LIMITS.latestDate &&
    isCalendarDate(value)
  );
}

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

export function isTimestamp(value: unknown): value is string {
  return (
    typeof value === 'string' &&
    TIMESTAMP_PATTERN.test(value) &&
    value >= '1970' &&
    isDate(value.slice(0, 10))
  );
}

const isId = matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
const isAmount = matches(
  new RegExp(`^\\d{1,${LIMITS.amountIntegerDigits}}(\\.\\d{1,${LIMITS.amountDecimals}})?$`),
);
const isCurrency = matches(/^[A-Z]{3}$/);
const isName = allOf(text(LIMITS.nameLength), (value) => value !== '');
const isLabel = nullable(text(LIMITS.categoryLength));
const isShortNote = nullable(text(LIMITS.shortNoteLength));
const isLongNote = nullable(text(LIMITS.longNoteLength));
const isStatus = oneOf(ITEM_STATUSES);

const METADATA = { id: isId, updatedAt: isTimestamp, deleted: oneOf([true, false]) };

const VALIDATORS: {
  [Type in RecordType]: Record<
    Exclude<keyof RecordOfType<Type>, 'type' | DeviceLocalField>,
    Validator
  >;
} = {
  item: {
    ...METADATA,
    name: isName,
    category: isLabel,
    icon: isLabel,
    price: isAmount,
    currency: isCurrency,
    purchaseDate: isDate,
    trackingMode: oneOf(TRACKING_MODES),
    status: isStatus,
    statusDate: nullable(isDate),
    saleProceeds: nullable(isAmount),
    goalTarget: nullable(integer(1, LIMITS.count)),
    initialUsageCount: integer(0, LIMITS.count),
    notes: isLongNote,
    createdAt: isTimestamp,
  },
  usageRecord: {
    ...METADATA,
    itemId: isId,
    date: isDate,
    quantity: integer(1, LIMITS.quantity),
    note: isShortNote,
  },
  statusEvent: {
    ...METADATA,
    itemId: isId,
    status: isStatus,
    date: isDate,
    proceeds: nullable(isAmount),
  },
  extraCost: { ...METADATA, itemId: isId, date: isDate, amount: isAmount, note: isShortNote },
  coolingEntry: {
    ...METADATA,
    name: isName,
    price: isAmount,
    currency: isCurrency,
    addedAt: isDate,
    waitDays: integer(1, LIMITS.waitDays),
    decideAfter: isDate,
    state: oneOf(['waiting', 'ready', 'bought', 'skipped']),
    reason: isLongNote,
    url: nullable(allOf(text(LIMITS.urlLength), matches(/^https?:\/\/[^]/i))),
    itemId: nullable(isId),
    decidedAt: nullable(isDate),
  },
  allowance: { ...METADATA, id: isCurrency, currency: isCurrency, monthlyAmount: isAmount },
  settings: {
    ...METADATA,
    id: oneOf([SETTINGS_ID]),
    language: allOf(text(64), matches(/^(system|[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8})*)$/)),
    defaultCurrency: isCurrency,
  },
};

const fieldsByType = new Map<unknown, { name: string; isValid: Validator }[]>(
  Object.entries(VALIDATORS).map(([type, validators]) => [
    type,
    Object.entries(validators).map(([name, isValid]) => ({ name, isValid })),
  ]),
);

/** The name of the first field of `value` that the server would refuse, or null. */
export function findInvalidField(value: unknown): string | null {
  const record = (value ?? {}) as Record<string, unknown>;
  const fields = fieldsByType.get(record.type);
  if (!fields) return 'type';
  if (record.type === 'allowance' && record.currency !== record.id) return 'currency';
  return fields.find(({ name, isValid }) => !isValid(record[name]))?.name ?? null;
}

/** A copy of `record` with only the fields that the backup format defines. */
export function toBackupRecord(record: AppRecord | BackupRecord): BackupRecord {
  const copy: Record<string, unknown> = { type: record.type };
  for (const { name } of fieldsByType.get(record.type) ?? []) {
    copy[name] = record[name as keyof BackupRecord];
  }
  return copy as BackupRecord;
}
