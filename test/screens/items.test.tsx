import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildItem, buildUsageRecord } from '../builders';
import { renderApp } from '../renderApp';
import { enterText, press } from '../userActions';

const coat = buildItem({
  name: 'Coat',
  price: '120',
  trackingMode: 'use',
  initialUsageCount: 3,
  category: 'Clothing',
});
const laptop = buildItem({
  name: 'Laptop',
  price: '300',
  purchaseDate: '2027-01-01',
  category: 'Tech',
});
const camera = buildItem({
  name: 'Camera',
  price: '200',
  status: 'sold',
  statusDate: '2026-01-10',
  saleProceeds: '80',
});
const bike = buildItem({ name: 'Bike', price: '500', currency: 'EUR' });

function listRowNames() {
  return screen
    .getAllByRole('button', { name: /(per day|per use|No uses yet), \d+ (days?|uses?), / })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

async function searchItems(query) {
  await press('Search items');
  await enterText('Search items', query);
}

describe('a fresh install', () => {
  it('acceptance check 1: shows the empty list with an Add button', async () => {
    await renderApp();
    expect(screen.getByText('No items yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add an item' })).toBeOnTheScreen();
  });

  it('acceptance check 1: takes the default currency from the region, not the language', async () => {
    await renderApp({ locale: 'en-DE' });
    await press('Add an item');
    expect(await screen.findByRole('button', { name: 'Currency: EUR' })).toBeOnTheScreen();
  });
});

describe('totals', () => {
  it('acceptance check 5: totals each currency on its own tab', async () => {
    await renderApp({ records: [laptop, bike] });
    expect(screen.getByLabelText(/^Net cost of 1 item, \$300,/)).toBeOnTheScreen();
    await press('EUR', 'radio');
    expect(screen.getByLabelText(/^Net cost of 1 item, €500,/)).toBeOnTheScreen();
    expect(screen.queryByText(/800/)).not.toBeOnTheScreen();
  });

  it('leaves ended items out of the cost per day', async () => {
    await renderApp({ records: [laptop, camera] });
    expect(screen.getByText('What you own costs $30.00 a day')).toBeOnTheScreen();
  });

  it('applies the status filter to the total', async () => {
    await renderApp({ records: [laptop, camera] });
    await press('Sold', 'checkbox');
    expect(screen.getByLabelText(/^Net cost of 1 item, \$120,/)).toBeOnTheScreen();
  });

  it('does not apply filters to the monthly spend', async () => {
    await renderApp({ records: [laptop, camera] });
    await press('Sold', 'checkbox');
    expect(screen.getByText('Spent in January $300')).toBeOnTheScreen();
  });
});

describe('filters and search', () => {
  it('offers only the statuses in use', async () => {
    await renderApp({ records: [laptop] });
    expect(screen.queryByRole('checkbox', { name: 'Sold' })).not.toBeOnTheScreen();
  });

  it('does not reapply a filter after its chip has disappeared', async () => {
    await renderApp({ records: [laptop, camera, bike] });
    await press('Sold', 'checkbox');
    await press('EUR', 'radio');
    await press('USD', 'radio');
    expect(listRowNames()).toEqual(['Camera', 'Laptop']);
  });

  it('filters by category', async () => {
    await renderApp({ records: [coat, laptop] });
    await press('Tech', 'checkbox');
    expect(listRowNames()).toEqual(['Laptop']);
  });

  it('lists a match in another currency outside the total', async () => {
    await renderApp({ records: [laptop, bike] });
    await searchItems('bike');
    expect(listRowNames()).toEqual(['Bike']);
    expect(screen.getByLabelText(/^Net cost of 0 items, \$0,/)).toBeOnTheScreen();
  });

  it('offers to clear a search that matches nothing', async () => {
    await renderApp({ records: [laptop] });
    await searchItems('zebra');
    await press('Show all items');
    expect(listRowNames()).toEqual(['Laptop']);
  });
});

describe('sorting', () => {
  const shoes = buildItem({ name: 'Boots', trackingMode: 'use' });
  const scarf = buildItem({
    name: 'Scarf',
    price: '35',
    trackingMode: 'use',
    initialUsageCount: 1,
  });

  it('lists per-day items, then per-use items, then those without uses', async () => {
    await renderApp({ records: [shoes, coat, laptop], preferences: { sortOrder: 'unitCost' } });
    expect(listRowNames()).toEqual(['Laptop', 'Coat', 'Boots']);
  });

  it('remembers the order after a relaunch', async () => {
    const app = await renderApp({ records: [coat, laptop] });
    await press('Sort by: Name');
    await press(/^Purchase date/, 'radio');
    await app.relaunch();
    expect(listRowNames()).toEqual(['Laptop', 'Coat']);
  });

  it('does not move a row when a use lowers its cost', async () => {
    await renderApp({ records: [coat, scarf], preferences: { sortOrder: 'unitCost' } });
    await press('Log a use of Coat');
    expect(listRowNames()).toEqual(['Coat', 'Scarf']);
  });
});

describe('the +1 button', () => {
  it('shows the old and the new cost', async () => {
    await renderApp({ records: [coat] });
    await press('Log a use of Coat');
    expect(await screen.findByText('Coat: $40.00 → $30.00 a use')).toBeOnTheScreen();
  });

  it('marks the row as used today', async () => {
    await renderApp({ records: [coat] });
    await press('Log a use of Coat');
    expect(
      screen.getByRole('button', { name: 'Coat, $30.00 per use, 4 uses, Active, used today' }),
    ).toBeOnTheScreen();
  });

  it('is reverted by Undo', async () => {
    await renderApp({ records: [coat] });
    await press('Log a use of Coat');
    await press('Undo');
    expect(
      screen.getByRole('button', { name: 'Coat, $40.00 per use, 3 uses, Active' }),
    ).toBeOnTheScreen();
  });

  it('is absent for an ended item', async () => {
    await renderApp({ records: [{ ...coat, status: 'retired', statusDate: '2026-06-01' }] });
    expect(screen.queryByRole('button', { name: 'Log a use of Coat' })).not.toBeOnTheScreen();
  });
});

describe('resuming after midnight on 31 January', () => {
  it('counts the new day', async () => {
    const app = await renderApp({ records: [laptop], today: '2027-01-31' });
    await app.advanceDays(1);
    expect(screen.getByText('32 days')).toBeOnTheScreen();
  });

  it('starts a new monthly spend', async () => {
    const app = await renderApp({ records: [laptop], today: '2027-01-31' });
    await app.advanceDays(1);
    expect(screen.getByText('Spent in February $0')).toBeOnTheScreen();
  });

  it('dates a new use 1 February', async () => {
    const app = await renderApp({ records: [coat], today: '2027-01-31' });
    await app.advanceDays(1);
    await press('Log a use of Coat');
    expect(await app.readRecords('usageRecord')).toMatchObject([{ date: '2027-02-01' }]);
  });
});

describe('a wide window', () => {
  const window = { width: 1024, height: 768 };

  it('shows the top item of the currency whose tab is selected', async () => {
    await renderApp({ records: [laptop, bike], window });
    await press(/^Laptop,/);
    await press('EUR', 'radio');
    expect(screen.getByRole('heading', { name: 'Bike' })).toBeOnTheScreen();
  });

  it('keeps an open sheet when the window narrows', async () => {
    await renderApp({ records: [coat], window });
    await press('Log use');
    await enterText('Note', 'Opera');
    await act(async () =>
      Dimensions.set({ window: { width: 744, height: 1133, scale: 2, fontScale: 1 } }),
    );
    expect(screen.getByDisplayValue('Opera')).toBeOnTheScreen();
  });

  it('shows the tapped item beside the list', async () => {
    const usage = buildUsageRecord(laptop, { note: 'Thesis' });
    await renderApp({ records: [coat, laptop, usage], window });
    await press(/^Laptop,/);
    expect(screen.getByText('Thesis')).toBeOnTheScreen();
    expect(listRowNames()).toEqual(['Coat', 'Laptop']);
  });
});
