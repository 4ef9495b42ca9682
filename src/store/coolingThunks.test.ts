import { buildCoolingEntry, buildItem, buildUsageRecord } from '../../test/builders';
import { openTestStore } from '../../test/openTestStore';
import { selectCoolingEntry } from './coolingSelectors';
import { buyEntry, extendEntry, reopenEntry, skipEntry } from './coolingThunks';
import { selectItem, selectUsageRecords } from './itemSelectors';

const entry = buildCoolingEntry({
  addedAt: '2026-11-21',
  decideAfter: '2026-12-21',
  reason: 'For the commute',
  updatedAt: '2026-11-21T10:00:00.000Z',
});

async function applyThunks(thunks, otherRecords = []) {
  const { store } = await openTestStore({ records: [entry, ...otherRecords] });
  for (const thunk of thunks) store.dispatch(thunk);
  const state = store.getState();
  return { entry: selectCoolingEntry(state, entry.id), item: selectItem(state, entry.id) };
}

describe('buyEntry', () => {
  it('creates an item from the entry, dated today', async () => {
    const { item } = await applyThunks([buyEntry(entry)]);
    expect(item).toMatchObject({
      name: 'Headphones',
      price: '349',
      currency: 'USD',
      notes: 'For the commute',
      purchaseDate: '2027-01-10',
      isDirty: true,
    });
  });

  it('gives the item the id and the earlier updatedAt of the entry', async () => {
    const { item } = await applyThunks([buyEntry(entry)]);
    expect(item).toMatchObject({ id: entry.id, updatedAt: '2026-11-21T10:00:00.000Z' });
  });

  it('records the decision on the entry', async () => {
    const stored = await applyThunks([buyEntry(entry)]);
    expect(stored.entry).toMatchObject({
      state: 'bought',
      itemId: entry.id,
      decidedAt: '2027-01-10',
    });
  });

  it('leaves an existing item unchanged', async () => {
    const syncedItem = buildItem({ id: entry.id, name: 'Renamed on another device' });
    const { item } = await applyThunks([buyEntry(entry)], [syncedItem]);
    expect(item).toEqual(syncedItem);
  });

  it('does not bring back the uses of a deleted item', async () => {
    const tombstone = buildItem({ id: entry.id, deleted: true });
    const { store } = await openTestStore({
      records: [entry, tombstone, buildUsageRecord(tombstone)],
    });
    store.dispatch(buyEntry(entry));
    expect(selectUsageRecords(store.getState(), entry.id)).toEqual([]);
  });

  it('replaces a deleted item with a version newer than its tombstone', async () => {
    const tombstone = buildItem({
      id: entry.id,
      deleted: true,
      updatedAt: '2027-02-01T00:00:00.000Z',
    });
    const { item } = await applyThunks([buyEntry(entry)], [tombstone]);
    expect(item).toMatchObject({ name: 'Headphones', updatedAt: '2027-02-01T00:00:00.001Z' });
  });
});

it('skipEntry records the decision, dated today', async () => {
  const stored = await applyThunks([skipEntry(entry)]);
  expect(stored.entry).toMatchObject({ state: 'skipped', decidedAt: '2027-01-10', itemId: null });
});

it('extendEntry stores the new decideAfter', async () => {
  const stored = await applyThunks([extendEntry(entry, 7)]);
  expect(stored.entry).toMatchObject({ state: 'waiting', decideAfter: '2027-01-17' });
});

it('reopenEntry clears the decision and keeps decideAfter', async () => {
  const stored = await applyThunks([skipEntry(entry), reopenEntry(entry)]);
  expect(stored.entry).toMatchObject({
    state: 'waiting',
    decidedAt: null,
    decideAfter: '2026-12-21',
  });
});
