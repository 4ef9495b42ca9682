import type { KeyValueStorage } from '@/services/types';

/** The size of Android's `CursorWindow`: a larger value can be written but never read. */
const MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024;

/** An in-memory AsyncStorage with Android's read limit and the non-atomic `multiSet` of iOS. */
export class FakeKeyValueStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  /** Every key written, in order. */
  readonly writtenKeys: string[] = [];
  isReadFailing = false;
  isWriteFailing = false;
  private remainingWriteCount = Infinity;

  constructor(initialValues: Record<string, string> = {}) {
    this.values = new Map(Object.entries(initialValues));
  }

  /** Stores `writeCount` more keys, then rejects every write, also in the middle of a batch. */
  stopAfterWrites(writeCount: number): void {
    this.remainingWriteCount = writeCount;
  }

  resumeWrites(): void {
    this.remainingWriteCount = Infinity;
    this.isWriteFailing = false;
  }

  toObject(): Record<string, string> {
    return Object.fromEntries(this.values);
  }

  /** A working storage with the same values, as the next launch finds them. */
  clone(): FakeKeyValueStorage {
    return new FakeKeyValueStorage(this.toObject());
  }

  async getAllKeys(): Promise<string[]> {
    if (this.isReadFailing) throw new Error('getAllKeys failed: isReadFailing is true');
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    if (this.isReadFailing) throw new Error('multiGet failed: isReadFailing is true');
    return keys.map((key) => {
      const value = this.values.get(key) ?? null;
      if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTE_COUNT) {
        throw new Error(`Row too big to fit into CursorWindow: key "${key}"`);
      }
      return [key, value];
    });
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    for (const [key, value] of entries) {
      if (this.isWriteFailing || this.remainingWriteCount === 0) {
        throw new Error(`multiSet failed at key "${key}"`);
      }
      this.remainingWriteCount -= 1;
      this.values.set(key, value);
      this.writtenKeys.push(key);
    }
  }
}
