import { TODAY, buildItem, buildUsageRecord } from '../../test/builders';
import { openTestStore } from '../../test/openTestStore';
import { logUsage } from './itemThunks';
import { selectDailyUsage, selectMonthlyUsageCount, selectUsedDates } from './usageSelectors';

const coat = buildItem({ trackingMode: 'use' });
const boots = buildItem({ name: 'Boots', trackingMode: 'use', currency: 'EUR' });

async function createState(records) {
  const { store } = await openTestStore({ records: [coat, boots, ...records] });
  return store.getState();
}

it('selects the uses of one date by item, without tombstones', async () => {
  const usageRecord = buildUsageRecord(coat, { date: TODAY });
  const state = await createState([
    usageRecord,
    buildUsageRecord(coat, { date: '2027-01-09' }),
    buildUsageRecord(boots, { date: TODAY, deleted: true }),
  ]);
  expect([...selectDailyUsage(state, TODAY)]).toEqual([[coat.id, [usageRecord]]]);
});

it('keeps the identity of the daily uses of an item when another item is logged', async () => {
  const records = [coat, boots, buildUsageRecord(coat, { date: TODAY })];
  const { store } = await openTestStore({ records });
  const before = selectDailyUsage(store.getState(), TODAY).get(coat.id);
  store.dispatch(logUsage(boots));
  expect(selectDailyUsage(store.getState(), TODAY).get(coat.id)).toBe(before);
});

it('selects the used dates within a range', async () => {
  const dates = ['2027-01-03', '2027-01-04', TODAY];
  const state = await createState(dates.map((date) => buildUsageRecord(coat, { date })));
  expect([...selectUsedDates(state, '2027-01-04', TODAY)]).toEqual(['2027-01-04', '2027-01-10']);
});

it('sums the quantities of one month and one currency', async () => {
  const state = await createState([
    buildUsageRecord(coat, { date: '2026-12-31' }),
    buildUsageRecord(coat, { date: '2027-01-01', quantity: 3 }),
    buildUsageRecord(boots, { date: TODAY }),
  ]);
  expect(selectMonthlyUsageCount(state, 'USD', TODAY)).toBe(3);
});
