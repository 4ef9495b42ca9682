import { buildItem } from '../../test/builders';
import { openTestStore } from '../../test/openTestStore';
import { setTimeZone } from '../../test/setTimeZone';
import { selectItem, selectItems, selectStatusEvents } from './itemSelectors';
import { addItem, changeItemStatus, logUsage } from './itemThunks';

const item = buildItem();

it('adds an active per-day item by default', async () => {
  const { store } = await openTestStore();
  const fields = { name: 'Desk', price: '300', currency: 'EUR', purchaseDate: '2027-01-01' };
  store.dispatch(addItem(fields));
  expect(selectItems(store.getState())).toMatchObject([
    { ...fields, status: 'active', trackingMode: 'day', initialUsageCount: 0, isDirty: true },
  ]);
});

describe('logUsage', () => {
  it.each([
    ['Pacific/Honolulu', '2027-01-31'],
    ['Pacific/Auckland', '2027-02-01'],
  ])('dates a use in the local calendar of %s', async (timeZone, expected) => {
    setTimeZone(timeZone);
    const clock = { now: () => new Date('2027-02-01T03:00:00.000Z') };
    const { store } = await openTestStore({ records: [item], clock });
    expect(store.dispatch(logUsage(item)).date).toBe(expected);
  });

  it('dates a use 1 February once the clock passes midnight on 31 January', async () => {
    let now = new Date(2027, 0, 31, 23, 59);
    const { store } = await openTestStore({ records: [item], clock: { now: () => now } });
    now = new Date(2027, 1, 1, 0, 1);
    expect(store.dispatch(logUsage(item)).date).toBe('2027-02-01');
  });

  it('dates a use of an ended item on its status date', async () => {
    const soldItem = buildItem({ status: 'sold', statusDate: '2026-12-01' });
    const { store } = await openTestStore({ records: [soldItem] });
    expect(store.dispatch(logUsage(soldItem)).date).toBe('2026-12-01');
  });

  it('never dates a use before the purchase', async () => {
    const flownItem = buildItem({ purchaseDate: '2027-01-11' });
    const { store } = await openTestStore({ records: [flownItem] });
    expect(store.dispatch(logUsage(flownItem)).date).toBe('2027-01-11');
  });
});

describe('changeItemStatus', () => {
  const sale = { status: 'sold', date: '2027-01-05', proceeds: '80' };
  const reopening = { status: 'active', date: '2027-01-05', proceeds: null };

  async function applyChanges(...changes) {
    const { store } = await openTestStore({ records: [item] });
    for (const change of changes) {
      store.dispatch(changeItemStatus(selectItem(store.getState(), item.id), change));
    }
    const state = store.getState();
    return { changedItem: selectItem(state, item.id), events: selectStatusEvents(state, item.id) };
  }

  it('stores the date and proceeds of a sale', async () => {
    const { changedItem } = await applyChanges(sale);
    expect(changedItem).toMatchObject({
      status: 'sold',
      statusDate: '2027-01-05',
      saleProceeds: '80',
    });
  });

  it('corrects the later of two sales on one date', async () => {
    const { events } = await applyChanges(sale, reopening, sale, { ...sale, proceeds: '90' });
    expect(events.map(({ proceeds }) => proceeds)).toEqual(['80', null, '90']);
  });

  it.each(['active', 'idle', 'givenAway'])('clears the proceeds on %s', async (status) => {
    const { changedItem } = await applyChanges(sale, { ...sale, status });
    expect(changedItem.saleProceeds).toBeNull();
  });

  it('keeps the sale in the history after reopening', async () => {
    const { events } = await applyChanges(sale, reopening);
    expect(events).toMatchObject([sale, reopening]);
  });

  it('corrects the history entry when the status stays the same', async () => {
    const { events } = await applyChanges(sale, { ...sale, proceeds: '95' });
    expect(events).toMatchObject([{ status: 'sold', proceeds: '95' }]);
  });

  it('adds no history entry when nothing changes', async () => {
    const { events } = await applyChanges(sale, sale);
    expect(events).toHaveLength(1);
  });
});
