import type { AppRecord, RecordFields, RecordOfType, RecordType, Timestamp } from './records';

export type RecordChanges<R extends AppRecord> = Partial<RecordFields<R>> & { deleted?: boolean };

/** Fields that are stored with a record but never leave the device. */
const DEVICE_LOCAL_FIELDS: readonly string[] = ['isDirty', 'photoPath'];

export function buildNewRecord<Type extends RecordType>(
  type: Type,
  id: string,
  fields: RecordFields<RecordOfType<Type>>,
  now: Date,
): RecordOfType<Type> {
  const metadata = { type, id, updatedAt: now.toISOString(), deleted: false, isDirty: true };
  return { ...fields, ...metadata } as unknown as RecordOfType<Type>;
}

/** The entries of `values` that differ from `original`. An undefined value is no change. */
export function pickChangedFields<Values extends object>(
  original: object,
  values: Values,
): Partial<Values> {
  const originalValues = original as Record<string, unknown>;
  const changedEntries = Object.entries(values).filter(
    ([field, value]) => value !== undefined && value !== originalValues[field],
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}

/** Always later than `previous`, so that an edit beats its base version under any clock skew. */
function getNextTimestamp(previous: Timestamp, now: Date): Timestamp {
  return new Date(Math.max(now.getTime(), Date.parse(previous) + 1)).toISOString();
}

/**
 * Returns `record` itself when `changes` alters nothing. Only a change to a synced field sets
 * `isDirty` and `updatedAt`.
 */
export function applyRecordChanges<R extends AppRecord>(
  record: R,
  changes: RecordChanges<R>,
  now: Date,
): R {
  const changedValues = pickChangedFields(record, changes);
  const changedFields = Object.keys(changedValues);
  if (changedFields.length === 0) return record;
  if (changedFields.every((field) => DEVICE_LOCAL_FIELDS.includes(field))) {
    return { ...record, ...changedValues };
  }
  const updatedAt = getNextTimestamp(record.updatedAt, now);
  return { ...record, ...changedValues, updatedAt, isDirty: true };
}
