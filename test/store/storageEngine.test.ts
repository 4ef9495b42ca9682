import { logUsage } from '@/store/itemThunks';
import { preferencesChanged } from '@/store/preferencesSlice';
import { recordsStored } from '@/store/recordsSlice';
import { listAllRecords } from '@/store/recordsState';
import { deleteRecord, updateRecord } from '@/store/recordThunks';
import { syncCheckpointChanged } from '@/store/syncCheckpointSlice';

import { generateRecords } from '../../dev/data/generateRecords';
import { TODAY, buildCoolingEntry, buildExtraCost, buildItem, buildUsageRecord } from '../builders';
import { openTestStore } from '../openTestStore';

const item = buildItem();
const buildUses = (length, overrides) =>
  Array.from({ length }, () => buildUsageRecord(item, overrides));

/** The state of the next launch. */
async function loadState(storage) {
  const { store } = await openTestStore({ storage: storage.clone() });
  return store.getState();
}

async function listWrittenKeys({ store, storage, flush }, action) {
  const startIndex = storage.writtenKeys.length;
  store.dispatch(action);
  await flush();
  return storage.writtenKeys.slice(startIndex);
}

describe('partitions', () => {
  it('keeps 1,000 items and 100,000 uses through a restart', async () => {
    const records = generateRecords({ itemCount: 1_000, usageCount: 100_000, today: TODAY });
    const { store, storage } = await openTestStore({ records });
    const loaded = listAllRecords((await loadState(storage)).records);
    expect(loaded.filter(({ type }) => type === 'usageRecord')).toHaveLength(100_000);
    // Compared as text, because a deep comparison of this size takes seconds.
    const saved = listAllRecords(store.getState().records);
    expect(JSON.stringify(loaded) === JSON.stringify(saved)).toBe(true);
  });

  it('keeps every value under 1 MB at the maximum field lengths', async () => {
    // JSON writes a control character as six bytes, the most for any code point.
    const fill = (length) => '\u0001'.repeat(length);
    const records = [
      { ...item, name: fill(80), category: fill(40), notes: fill(5_000) },
      buildCoolingEntry({ name: fill(80), reason: fill(5_000), url: fill(2_000) }),
      ...buildUses(1_000, { note: fill(500) }),
      ...Array.from({ length: 1_000 }, () => buildExtraCost(item, { note: fill(500) })),
    ];
    const { storage } = await openTestStore({ records });
    const byteCounts = [...storage.values.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });

  it.each([
    [0, 0],
    [5_050, 50],
    [5_100, 51],
  ])('writes one page when a use is logged after %d uses', async (usageCount, pageIndex) => {
    const opened = await openTestStore({ records: [item, buildItem(), ...buildUses(usageCount)] });
    expect(await listWrittenKeys(opened, logUsage(item))).toEqual([
      `wellworn/usageRecord/${item.id}/${pageIndex}`,
    ]);
  });

  it('moves no record to another page when a use is deleted', async () => {
    const uses = buildUses(250);
    const opened = await openTestStore({ records: [item, ...uses] });
    expect(await listWrittenKeys(opened, deleteRecord(uses[0]))).toEqual([
      `wellworn/usageRecord/${item.id}/0`,
    ]);
  });

  it('stores isDirty with its record', async () => {
    const opened = await openTestStore({ records: [item] });
    await listWrittenKeys(opened, updateRecord(item, { name: 'Parka' }));
    expect((await loadState(opened.storage)).records.item[item.id].isDirty).toBe(true);
  });

  it('keeps preferences through a restart', async () => {
    const opened = await openTestStore();
    await listWrittenKeys(opened, preferencesChanged({ sortOrder: 'lastUsed' }));
    expect((await loadState(opened.storage)).preferences.sortOrder).toBe('lastUsed');
  });

  it('writes nothing on a launch without changes', async () => {
    const { storage } = await openTestStore({ records: [item, ...buildUses(3)] });
    const relaunched = await openTestStore({ storage: storage.clone() });
    expect(relaunched.storage.writtenKeys).toEqual([]);
  });

  it('writes a change without a call to flush', async () => {
    jest.useFakeTimers();
    const { store, storage } = await openTestStore();
    store.dispatch(recordsStored([item]));
    await jest.advanceTimersByTimeAsync(10);
    expect(storage.writtenKeys).toContain(`wellworn/item/${item.id}`);
  });
});

describe('a kill during a write', () => {
  const savedRecords = [item, ...buildUses(150)];
  const pulledRecords = [{ ...item, name: 'Parka' }, buildItem(), ...buildUses(200)];
  // Two items, three pages and the checkpoint.
  const KEY_WRITE_COUNTS = [0, 1, 2, 3, 4, 5];

  async function killAfterWrites(writeCount) {
    jest.useFakeTimers();
    const { store, storage, close } = await openTestStore({ records: savedRecords });
    storage.stopAfterWrites(writeCount);
    store.dispatch(syncCheckpointChanged({ cursor: 'next' }));
    store.dispatch(recordsStored(pulledRecords));
    await jest.advanceTimersByTimeAsync(10);
    close();
    return loadState(storage);
  }

  it.each(KEY_WRITE_COUNTS)('loses no saved record after %d key writes', async (writeCount) => {
    const { records } = await killAfterWrites(writeCount);
    const loadedIds = listAllRecords(records).map(({ id }) => id);
    expect(loadedIds).toEqual(expect.arrayContaining(savedRecords.map(({ id }) => id)));
  });

  it.each(KEY_WRITE_COUNTS)('keeps the old cursor after %d key writes', async (writeCount) => {
    expect((await killAfterWrites(writeCount)).syncCheckpoint.cursor).toBeNull();
  });

  it('stores the cursor with the last key write', async () => {
    const { records, syncCheckpoint } = await killAfterWrites(6);
    expect([listAllRecords(records).length, syncCheckpoint.cursor]).toEqual([352, 'next']);
  });
});

describe('a failed write', () => {
  async function failWrite(action, writeCount = 0) {
    jest.useFakeTimers();
    const opened = await openTestStore({ records: [item] });
    opened.storage.stopAfterWrites(writeCount);
    opened.store.dispatch(action);
    await jest.advanceTimersByTimeAsync(10);
    return opened;
  }

  async function recover(storage) {
    storage.resumeWrites();
    await jest.advanceTimersByTimeAsync(10_000);
  }

  it('is reported for as long as it fails', async () => {
    const { store } = await failWrite(logUsage(item));
    await jest.advanceTimersByTimeAsync(600_000);
    expect(store.getState().storageStatus.isWriteFailing).toBe(true);
  });

  it('is retried within 10 seconds, however long it has failed', async () => {
    const { storage } = await failWrite(logUsage(item));
    await jest.advanceTimersByTimeAsync(600_000);
    await recover(storage);
    expect((await loadState(storage)).records.usageRecord[item.id][0]).toHaveLength(1);
  });

  it('is no longer reported after a successful retry', async () => {
    const { store, storage } = await failWrite(logUsage(item));
    await recover(storage);
    expect(store.getState().storageStatus.isWriteFailing).toBe(false);
  });

  it('keeps flush pending until the retry succeeds', async () => {
    const { storage, flush } = await failWrite(logUsage(item));
    const onFlushed = jest.fn();
    flush().then(onFlushed);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(onFlushed).not.toHaveBeenCalled();
    await recover(storage);
    expect(onFlushed).toHaveBeenCalled();
  });

  it('is followed by the changes made while it failed', async () => {
    const { store, storage } = await failWrite(logUsage(item));
    store.dispatch(updateRecord(item, { name: 'Parka' }));
    await recover(storage);
    expect((await loadState(storage)).records.item[item.id].name).toBe('Parka');
  });

  it('leaves no partly written value behind when the change is reverted', async () => {
    const change = recordsStored([{ ...item, name: 'Parka' }, buildItem()]);
    const { store, storage } = await failWrite(change, 1);
    store.dispatch(recordsStored([item]));
    await recover(storage);
    expect((await loadState(storage)).records.item[item.id].name).toBe('Wool coat');
  });

  it('leaves no retry timer after the store is closed', async () => {
    const { close } = await failWrite(logUsage(item));
    close();
    expect(jest.getTimerCount()).toBe(0);
  });
});

it('starts no write while another is in progress', async () => {
  jest.useFakeTimers();
  const { store, storage } = await openTestStore({ records: [item] });
  const multiSet = jest.spyOn(storage, 'multiSet').mockReturnValue(new Promise(() => {}));
  store.dispatch(logUsage(item));
  await jest.advanceTimersByTimeAsync(10);
  store.dispatch(logUsage(item));
  await jest.advanceTimersByTimeAsync(10);
  expect(multiSet).toHaveBeenCalledTimes(1);
});

afterEach(() => jest.useRealTimers());
