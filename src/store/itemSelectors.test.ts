import { TODAY, buildExtraCost, buildItem, buildUsageRecord } from '../../test/builders';
import { openTestStore } from '../../test/openTestStore';
import {
  selectItem,
  selectItemCurrencies,
  selectItemSummaries,
  selectItemSummary,
  selectMonthlySpend,
} from './itemSelectors';
import { logUsage } from './itemThunks';
import { preferencesChanged } from './preferencesSlice';

const bike = buildItem({ name: 'Bike', currency: 'EUR' });
const coat = buildItem({ name: 'Coat', purchaseDate: '2027-01-01' });
const deletedItem = buildItem({ name: 'Drum', currency: 'JPY', deleted: true });

const getSummaries = (store) => selectItemSummaries(store.getState(), 'en-US', TODAY);

it('lists the summaries of live items in name order', async () => {
  const { store } = await openTestStore({ records: [coat, deletedItem, bike] });
  expect(getSummaries(store).map(({ item }) => item.name)).toEqual(['Bike', 'Coat']);
});

it('summarizes an item from its live uses and extra costs', async () => {
  const records = [
    coat,
    buildExtraCost(coat, { amount: '20' }),
    buildUsageRecord(coat, { date: '2027-01-07', quantity: 3 }),
    buildUsageRecord(coat, { date: '2027-01-02' }),
    buildUsageRecord(coat, { date: '2027-01-09', deleted: true }),
  ];
  const { store } = await openTestStore({ records });
  expect(selectItemSummary(store.getState(), coat.id, TODAY)).toEqual({
    item: coat,
    costs: { netCost: '120', dayCount: 10, usageCount: 4, costPerDay: '12', costPerUse: '30' },
    lastUsageDate: '2027-01-07',
  });
});

it('recomputes only the summary of the item that was used', async () => {
  const { store } = await openTestStore({ records: [bike, buildUsageRecord(bike), coat] });
  const before = getSummaries(store);
  store.dispatch(logUsage(coat));
  const isReused = getSummaries(store).map((summary, index) => summary === before[index]);
  expect(isReused).toEqual([true, false]);
});

it('keeps the summary list when a preference changes', async () => {
  const { store } = await openTestStore({ records: [bike] });
  const before = getSummaries(store);
  store.dispatch(preferencesChanged({ appearance: 'dark' }));
  expect(getSummaries(store)).toBe(before);
});

it('advances dayCount when today changes', async () => {
  const { store } = await openTestStore({ records: [coat] });
  const getDayCount = (today) =>
    selectItemSummaries(store.getState(), 'en-US', today)[0].costs.dayCount;
  expect(['2027-01-31', '2027-02-01'].map(getDayCount)).toEqual([31, 32]);
});

it('restarts the monthly spend when the month changes', async () => {
  const { store } = await openTestStore({ records: [coat] });
  const getSpend = (today) => selectMonthlySpend(store.getState(), 'USD', today);
  expect(['2027-01-31', '2027-02-01'].map(getSpend)).toEqual(['100', '0']);
});

it('lists the currencies of live items', async () => {
  const { store } = await openTestStore({ records: [coat, deletedItem, bike] });
  expect(selectItemCurrencies(store.getState())).toEqual(['EUR', 'USD']);
});

it.each([deletedItem.id, 'unknown', 'constructor'])('finds no item with the id %s', async (id) => {
  const { store } = await openTestStore({ records: [deletedItem] });
  expect(selectItem(store.getState(), id)).toBeUndefined();
});
