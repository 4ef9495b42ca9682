import { screen } from '@testing-library/react-native';

import { buildItem, buildUsageRecord } from '../builders';
import { renderApp } from '../renderApp';
import { press } from '../userActions';

const shoes = buildItem({ name: 'Shoes', category: 'Sport', purchaseDate: '2027-01-01' });
const bike = buildItem({ name: 'Bike', category: 'Sport', price: '750', trackingMode: 'use' });
const lastRide = buildUsageRecord(bike, { date: '2026-10-01' });

function openInsights(records) {
  return renderApp({ records, initialUrl: 'wellworn://insights' });
}

it('says what to do when there are no items', async () => {
  await openInsights([]);
  expect(screen.getByText('Nothing to show yet')).toBeOnTheScreen();
});

it('totals the cost per day of the selected currency only', async () => {
  await openInsights([shoes, buildItem({ currency: 'EUR', price: '375' })]);
  await press('EUR', 'radio');
  expect(screen.getByLabelText('Cost per day: €1.00')).toBeOnTheScreen();
});

it('counts the uses of this month', async () => {
  await openInsights([bike, lastRide, buildUsageRecord(bike, { quantity: 3 })]);
  expect(screen.getByLabelText('Uses in January: 3')).toBeOnTheScreen();
});

it('shows the cost per day of a category', async () => {
  await openInsights([shoes, bike]);
  expect(screen.getByLabelText('Sport: $12.00 a day')).toBeOnTheScreen();
});

it('says how much comes from a recent purchase', async () => {
  await openInsights([shoes, bike]);
  expect(screen.getByText(/^\$10\.00 of this comes from a purchase under 30/)).toBeOnTheScreen();
});

it('names the worst value of a category', async () => {
  await openInsights([shoes, buildItem({ name: 'Racket', category: 'Sport' })]);
  const name = 'Worst value: Shoes, $10.00 per day, 10 days';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('keeps a row in place when a logged use reaches its goal', async () => {
  await openInsights([{ ...bike, goalTarget: 10, initialUsageCount: 9 }]);
  await press('Log a use of Bike');
  expect(screen.getByRole('button', { name: 'Bike, Goal reached' })).toBeOnTheScreen();
});

it('marks an unused item idle from today', async () => {
  const app = await openInsights([bike, lastRide]);
  await press('Mark idle: Bike');
  expect(await app.readRecords('item')).toMatchObject([
    { status: 'idle', statusDate: '2027-01-10' },
  ]);
});

it('undoes marking idle, with its history entry', async () => {
  const app = await openInsights([bike, lastRide]);
  await press('Mark idle: Bike');
  await press('Undo');
  expect(await app.readRecords('item')).toMatchObject([{ status: 'active', statusDate: null }]);
  expect(await app.readRecords('statusEvent')).toMatchObject([{ deleted: true }]);
});

it('shows the unused items beyond the first three on request', async () => {
  const fields = { trackingMode: 'use', createdAt: '2026-02-01T12:00:00.000Z' };
  await openInsights(['A', 'B', 'C', 'D'].map((name) => buildItem({ name, ...fields })));
  await press('Show all 4');
  expect(screen.getAllByRole('button', { name: /^Mark idle/ })).toHaveLength(4);
});
