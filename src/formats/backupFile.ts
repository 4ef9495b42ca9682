import type { AppRecord, CalendarDate, Timestamp } from '@/domain/records';

import { findInvalidField, isTimestamp, toBackupRecord, type BackupRecord } from './backupRecords';

const FORMAT_NAME = 'wellworn-backup';
const FORMAT_VERSION = 1;
/** The number of leading bytes that contain `FORMAT_NAME` in a backup file. */
const HEADER_BYTE_COUNT = 200;

export const MAX_BACKUP_MEGABYTES = 100;

export interface Backup {
  createdAt: Timestamp;
  /** Tombstones are included, so that a restore merges as a sync does. */
  records: BackupRecord[];
}

export type BackupError =
  | { code: 'foreign' | 'newerVersion' | 'damaged' }
  | { code: 'invalidRecord'; recordIndex: number; field: string };

export type ParsedBackup =
  { backup: Backup; error?: never } | { backup?: never; error: BackupError };

export function getBackupFileName(today: CalendarDate): string {
  return `${FORMAT_NAME}-${today}.json`;
}

export function serializeBackup(records: readonly AppRecord[], now: Date): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt: now.toISOString(),
    records: records.map(toBackupRecord),
  });
}

function findRecordError(records: readonly unknown[]): BackupError | null {
  const recordKeys = new Set<string>();
  for (let recordIndex = 0; recordIndex < records.length; recordIndex += 1) {
    const field = findInvalidField(records[recordIndex]);
    if (field !== null) return { code: 'invalidRecord', recordIndex, field };

    const { type, id } = records[recordIndex] as BackupRecord;
    const recordKey = type + id;
    if (recordKeys.has(recordKey)) return { code: 'invalidRecord', recordIndex, field: 'id' };
    recordKeys.add(recordKey);
  }
  return null;
}

function validateDocument(document: unknown): ParsedBackup {
  const { format, version, createdAt, records } = (document ?? {}) as Record<string, unknown>;
  if (format !== FORMAT_NAME) return { error: { code: 'foreign' } };
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    return { error: { code: 'newerVersion' } };
  }
  if (version !== FORMAT_VERSION || !isTimestamp(createdAt) || !Array.isArray(records)) {
    return { error: { code: 'damaged' } };
  }
  const error = findRecordError(records);
  return error ? { error } : { backup: { createdAt, records: records.map(toBackupRecord) } };
}

/** Accepts a file whole or not at all. */
export function parseBackup(bytes: Uint8Array): ParsedBackup {
  let document: unknown;
  try {
    document = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_COUNT));
    return { error: { code: header.includes(FORMAT_NAME) ? 'damaged' : 'foreign' } };
  }
  return validateDocument(document);
}
