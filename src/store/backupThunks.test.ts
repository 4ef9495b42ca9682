import fc from 'fast-check';

import { parseBackup, serializeBackup } from '@/formats/backupFile';

import {
  NOW,
  buildAllowance,
  buildCoolingEntry,
  buildExtraCost,
  buildItem,
  buildSettings,
  buildStatusEvent,
  buildUsageRecord,
} from '../../test/builders';
import { openTestStore } from '../../test/openTestStore';
import { restoreBackup, shareBackup } from './backupThunks';
import { selectItem, selectUsageRecords } from './itemSelectors';
import { preferencesChanged } from './preferencesSlice';
import { listAllRecords } from './recordsState';
import { selectSettings } from './settingsSelectors';

const LATER = '2027-01-08T12:00:00.000Z';
const item = buildItem();
const usage = buildUsageRecord(item);

const readBackup = (text) => parseBackup(new TextEncoder().encode(text)).backup;

async function shareFile(store) {
  const shareSheet = { shareFile: jest.fn() };
  await store.dispatch(shareBackup(shareSheet));
  return shareSheet.shareFile.mock.calls[0][0];
}

async function restore({ stored = [], backedUp, undeletedItemIds = [] }) {
  const { store } = await openTestStore({ records: stored });
  const backup = readBackup(serializeBackup(backedUp, NOW));
  const counts = store.dispatch(restoreBackup(backup, new Set(undeletedItemIds)));
  return { state: store.getState(), counts };
}

describe('shareBackup', () => {
  it('shares a JSON file named after today', async () => {
    const { store } = await openTestStore({ records: [item] });
    expect(await shareFile(store)).toMatchObject({
      name: 'wellworn-backup-2027-01-10.json',
      mimeType: 'application/json',
    });
  });

  it('leaves the entitlement and other preferences out of the file', async () => {
    const { store } = await openTestStore({ records: [buildSettings()] });
    const entitlement = { tier: 'lifetime', expiresAt: null };
    store.dispatch(preferencesChanged({ entitlement, appearance: 'dark' }));
    expect((await shareFile(store)).content).not.toMatch(/lifetime|dark|cursor/);
  });

  it('sets lastBackupAt', async () => {
    const { store } = await openTestStore();
    await shareFile(store);
    expect(store.getState().preferences.lastBackupAt).toBe(NOW.toISOString());
  });

  it('keeps lastBackupAt when sharing fails', async () => {
    const { store } = await openTestStore();
    const shareSheet = { shareFile: () => Promise.reject(new Error('Disk full')) };
    await expect(store.dispatch(shareBackup(shareSheet))).rejects.toThrow('Disk full');
    expect(store.getState().preferences.lastBackupAt).toBeNull();
  });
});

describe('restoreBackup', () => {
  it('adds an absent record as dirty, with its own updatedAt', async () => {
    const { state } = await restore({ backedUp: [item] });
    expect(listAllRecords(state.records)).toEqual([{ ...item, isDirty: true }]);
  });

  it('replaces an older record', async () => {
    const backedUp = [{ ...item, name: 'Parka', updatedAt: LATER }];
    const { state } = await restore({ stored: [item], backedUp });
    expect(selectItem(state, item.id)).toMatchObject({ name: 'Parka', isDirty: true });
  });

  it('keeps the photo of a replaced item', async () => {
    const stored = [{ ...item, photoPath: 'photos/a.jpg' }];
    const { state } = await restore({ stored, backedUp: [{ ...item, updatedAt: LATER }] });
    expect(selectItem(state, item.id).photoPath).toBe('photos/a.jpg');
  });

  it('keeps a newer edit', async () => {
    const editedItem = { ...item, name: 'Parka', updatedAt: LATER };
    const { state } = await restore({ stored: [editedItem], backedUp: [item] });
    expect(selectItem(state, item.id)).toBe(editedItem);
  });

  it('keeps newer Settings', async () => {
    const stored = [buildSettings({ language: 'ja-JP', updatedAt: LATER })];
    const { state } = await restore({ stored, backedUp: [buildSettings({ language: 'de-DE' })] });
    expect(selectSettings(state).language).toBe('ja-JP');
  });

  it('marks no record dirty when the backup equals the stored records', async () => {
    const { state } = await restore({ stored: [item, usage], backedUp: [item, usage] });
    expect(listAllRecords(state.records)).toEqual([item, usage]);
  });

  it('keeps records that the backup lacks', async () => {
    const { state } = await restore({ stored: [item, usage], backedUp: [item] });
    expect(selectUsageRecords(state, item.id)).toEqual([usage]);
  });

  it('keeps a use deleted since the backup deleted', async () => {
    const stored = [item, { ...usage, deleted: true, updatedAt: LATER }];
    const { state } = await restore({ stored, backedUp: [item, usage] });
    expect(selectUsageRecords(state, item.id)).toEqual([]);
  });

  describe('with an item deleted since the backup', () => {
    const stored = [{ ...item, name: 'Parka', deleted: true, updatedAt: LATER }];

    it('leaves it deleted unless the user chose it', async () => {
      const { state } = await restore({ stored, backedUp: [item] });
      expect(selectItem(state, item.id)).toBeUndefined();
    });

    it('does not count its hidden uses as added', async () => {
      const { counts } = await restore({ stored, backedUp: [item, usage] });
      expect(counts.addedUses).toBe(0);
    });

    it('brings back its last edit as a new local write', async () => {
      const { state } = await restore({ stored, backedUp: [item], undeletedItemIds: [item.id] });
      expect(selectItem(state, item.id)).toMatchObject({
        name: 'Parka',
        isDirty: true,
        updatedAt: NOW.toISOString(),
      });
    });
  });

  it('counts each kind of visible change', async () => {
    const [updated, removed, edited] = [buildItem(), buildItem(), buildItem()];
    const { counts } = await restore({
      stored: [updated, removed, { ...edited, updatedAt: LATER }],
      backedUp: [
        item,
        { ...usage, quantity: 3 },
        { ...updated, updatedAt: LATER },
        { ...removed, deleted: true, updatedAt: LATER },
        buildUsageRecord(removed),
        edited,
        buildItem({ deleted: true }),
        buildAllowance(),
      ],
    });
    expect(counts).toEqual({
      addedItems: 1,
      addedUses: 3,
      updatedItems: 1,
      removedItems: 1,
      otherChanges: 1,
      keptEdits: 1,
    });
  });
});

describe('backup then restore', () => {
  const text = (maxLength) =>
    fc.string({ unit: 'binary', minLength: 1, maxLength }).filter((value) => !value.includes('\0'));
  const amount = fc.stringMatching(/^[0-9]{1,12}(\.[0-9]{1,4})?$/);
  const instant = (min) =>
    fc
      .date({ min: new Date(min), max: new Date('2199-12-31'), noInvalidDate: true })
      .map((value) => value.toISOString());
  const date = instant('1900-01-01').map((value) => value.slice(0, 10));
  const fields = (model) =>
    fc.record({ ...model, updatedAt: instant('1970-01-01'), deleted: fc.boolean() });
  const list = (model) => fc.array(fields(model), { maxLength: 3 });

  const itemRecords = fc
    .tuple(
      fields({ name: text(80), notes: fc.option(text(5_000)), price: amount, purchaseDate: date }),
      list({ date, quantity: fc.integer({ min: 1, max: 10_000 }), note: fc.option(text(500)) }),
      list({ date, amount }),
      list({ date, proceeds: fc.option(amount) }),
    )
    .map(([itemFields, uses, costs, events]) => {
      const owner = buildItem(itemFields);
      return [
        owner,
        ...uses.map((overrides) => buildUsageRecord(owner, overrides)),
        ...costs.map((overrides) => buildExtraCost(owner, overrides)),
        ...events.map((overrides) => buildStatusEvent(owner, overrides)),
      ];
    });
  const allRecords = fc
    .tuple(
      fc.array(itemRecords, { maxLength: 4 }),
      fields({ name: text(80), reason: fc.option(text(5_000)) }).map(buildCoolingEntry),
      fields({ monthlyAmount: amount }).map(buildAllowance),
      fields({ language: fc.constantFrom('system', 'zh-Hans-CN') }).map(buildSettings),
    )
    .map((groups) => groups.flat(2));

  it('keeps every record, through the next launch of the new device', async () => {
    await fc.assert(
      fc.asyncProperty(allRecords, async (records) => {
        const source = await openTestStore({ records });
        const target = await openTestStore();
        const { content } = await shareFile(source.store);
        target.store.dispatch(restoreBackup(readBackup(content), new Set()));
        await target.flush();

        const relaunched = await openTestStore({ storage: target.storage.clone() });
        expect(listAllRecords(relaunched.store.getState().records)).toEqual(
          listAllRecords(source.store.getState().records).map((r) => ({ ...r, isDirty: true })),
        );
      }),
      { seed: 2027, numRuns: 100 },
    );
  });
});
