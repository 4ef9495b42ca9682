import { screen } from '@testing-library/react-native';

import { buildItem } from '../builders';
import { renderApp } from '../renderApp';
import { press } from '../userActions';

const coat = buildItem({ name: 'Coat', price: '420', trackingMode: 'use', initialUsageCount: 56 });
const kettle = buildItem({ name: 'Kettle', price: '40', initialUsageCount: 50 });
const sofa = buildItem({ name: 'Sofa', price: '1400' });
const reader = buildItem({ name: 'Reader', currency: 'EUR' });

function openCompare(records, options) {
  const initialUrl = `wellworn://compare?itemId=${coat.id}`;
  return renderApp({ records, initialUrl, entitlement: 'lifetime', ...options });
}

async function addFromSheet(name) {
  await press('Add an item to compare');
  await press(`Compare ${name}`);
}

it('offers only items of the same currency', async () => {
  await openCompare([coat, kettle, reader]);
  const labels = screen
    .getAllByRole('button', { name: /^Compare / })
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
  expect(labels).toEqual(['Compare Kettle']);
});

it('headlines the item with the lowest unit cost', async () => {
  await openCompare([coat, kettle]);
  await press('Compare Kettle');
  expect(
    screen.getByLabelText('Lowest cost per use, Kettle, $0.80 a use over 50 uses'),
  ).toBeOnTheScreen();
});

it.each([
  ['the table', 1],
  ['the large-text list', 2],
])('shows the six figures in %s, with the lowest unit costs marked', async (_, textScale) => {
  await openCompare([coat, kettle, sofa], { textScale });
  await press('Compare Kettle');
  await addFromSheet('Sofa');
  expect(screen.getAllByLabelText(/: Coat /).map(({ props }) => props['aria-label'])).toEqual([
    'Price: Coat $420; Kettle $40; Sofa $1,400',
    'Net cost: Coat $420; Kettle $40; Sofa $1,400',
    'Days: Coat 375; Kettle 375; Sofa 375',
    'Uses: Coat 56; Kettle 50; Sofa 0',
    'Per day: Coat $1.12; Kettle $0.11, lowest; Sofa $3.73',
    'Per use: Coat $7.50; Kettle $0.80, lowest; Sofa No uses yet',
  ]);
});

it('takes no fifth item', async () => {
  await openCompare([coat, kettle, sofa, buildItem({ name: 'Lamp' }), buildItem({ name: 'Rug' })]);
  await press('Compare Kettle');
  await addFromSheet('Sofa');
  await addFromSheet('Lamp');
  expect(screen.queryByRole('button', { name: 'Add an item to compare' })).not.toBeOnTheScreen();
});

it('asks for a second item again after one of two is removed', async () => {
  await openCompare([coat, kettle]);
  await press('Compare Kettle');
  await press('Remove Coat');
  expect(screen.getByText('Pick an item to compare it with')).toBeOnTheScreen();
});

it('says what is missing when no other item has the currency', async () => {
  await openCompare([coat, reader]);
  expect(screen.getByText('Comparing takes two items in the same currency.')).toBeOnTheScreen();
});
