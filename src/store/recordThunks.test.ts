import { NOW, buildItem, buildUsageRecord } from '../../test/builders';
import { openTestStore } from '../../test/openTestStore';
import { selectItem, selectUsageRecords } from './itemSelectors';
import { recordsStored } from './recordsSlice';
import { createRecord, deleteRecord, restoreRecord, updateRecord } from './recordThunks';

const item = buildItem();
const usage = buildUsageRecord(item);

it('creates a dirty record with the time of the clock', async () => {
  const { store } = await openTestStore({ records: [item] });
  const fields = { itemId: item.id, date: '2027-01-09', quantity: 2, note: null };
  store.dispatch(createRecord('usageRecord', fields));
  expect(selectUsageRecords(store.getState(), item.id)).toMatchObject([
    { ...fields, isDirty: true, deleted: false, updatedAt: NOW.toISOString() },
  ]);
});

it('applies changes to the stored version, not to a stale copy', async () => {
  const { store } = await openTestStore({ records: [item] });
  store.dispatch(recordsStored([{ ...item, price: '250' }]));
  store.dispatch(updateRecord(item, { name: 'Parka' }));
  expect(selectItem(store.getState(), item.id)).toMatchObject({ name: 'Parka', price: '250' });
});

it('leaves the state unchanged when no value differs', async () => {
  const { store } = await openTestStore({ records: [item] });
  const { records } = store.getState();
  store.dispatch(updateRecord(item, { name: item.name }));
  expect(store.getState().records).toBe(records);
});

it('keeps a deleted item as a dirty tombstone', async () => {
  const { store } = await openTestStore({ records: [item] });
  store.dispatch(deleteRecord(item));
  expect(store.getState().records.item[item.id]).toMatchObject({ deleted: true, isDirty: true });
});

it('restores a deleted item with its uses', async () => {
  const { store } = await openTestStore({ records: [item, usage] });
  store.dispatch(deleteRecord(item));
  store.dispatch(restoreRecord(item));
  expect(selectItem(store.getState(), item.id).name).toBe('Wool coat');
  expect(selectUsageRecords(store.getState(), item.id)).toEqual([usage]);
});
