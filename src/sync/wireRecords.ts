import type { SyncRecord } from '@/api/types';
import { SETTINGS_ID, isChildRecordType, isRootRecordType, type AppRecord } from '@/domain/records';

// Neither conversion uses a cast, so the compiler checks the record types against the server's.
// Both copy every other field, which keeps those that a later version of the app has added.

export function toWireRecord(record: AppRecord): SyncRecord {
  const { isDirty, ...fields } = record;
  if (fields.type === 'item') {
    const { photoPath, ...syncedFields } = fields;
    return syncedFields;
  }
  return fields.type === 'settings' ? { ...fields, id: SETTINGS_ID } : fields;
}

export function fromWireRecord(record: SyncRecord): AppRecord {
  if (record.type === 'item') return { ...record, photoPath: null, isDirty: false };
  return { ...record, isDirty: false };
}

/** False for a type that a later version of the app has added. */
export function hasKnownType({ type }: SyncRecord): boolean {
  return isRootRecordType(type) || isChildRecordType(type);
}
