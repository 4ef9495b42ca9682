import { screen } from '@testing-library/react-native';

import { buildCoolingEntry } from '../builders';
import { renderApp } from '../renderApp';
import { enterText, press } from '../userActions';

const initialUrl = 'wellworn://calculator';

it('acceptance check 6: 90 over 30 uses costs 3.00', async () => {
  await renderApp({ initialUrl: 'wellworn://settings' });
  await press('Calculator');
  await enterText('Price', '90');
  await press('Per use', 'radio');
  await enterText('Expected uses', '30');
  expect(screen.getByLabelText('It would cost, $3.00, per use')).toBeOnTheScreen();
});

it('asks for a price before it shows a result', async () => {
  await renderApp({ initialUrl });
  expect(screen.getByText('Enter a price to see')).toBeOnTheScreen();
});

it('calculates per day with a preset count', async () => {
  await renderApp({ initialUrl });
  await enterText('Price', '730');
  await press('Per day', 'radio');
  await press('365 days', 'radio');
  expect(screen.getByLabelText('It would cost, $2.00, per day')).toBeOnTheScreen();
});

it('shows the cost at half and at double the count', async () => {
  await renderApp({ initialUrl });
  await enterText('Price', '90');
  expect(screen.getByLabelText('15 uses: $6.00 a use')).toBeOnTheScreen();
  expect(screen.getByLabelText('60 uses: $1.50 a use')).toBeOnTheScreen();
});

it.each(['0', '2.5'])('shows an error and no result for the count %s', async (countText) => {
  await renderApp({ initialUrl });
  await enterText('Price', '90');
  await enterText('Expected uses', countText);
  expect(await screen.findByText('Enter a whole number from 1 to 1,000,000.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the uses to see')).toBeOnTheScreen();
});

it('adds a cooling-off entry with its price and currency', async () => {
  const app = await renderApp({ initialUrl });
  await enterText('Price', '12,50');
  await press('Currency: USD');
  await press('Euro, EUR', 'radio');
  await press('Add to cooling-off');
  await enterText('Name', 'Scarf');
  await press('Save');
  expect(await app.readRecords('coolingEntry')).toMatchObject([{ price: '12.5', currency: 'EUR' }]);
});

it('opens on the price of an entry', async () => {
  const entry = buildCoolingEntry({ price: '75', currency: 'EUR' });
  await renderApp({ records: [entry], initialUrl: `wellworn://cooling-off/${entry.id}` });
  await press(/^Calculator/);
  expect(await screen.findByLabelText('Headphones would cost, €2.50, per use')).toBeOnTheScreen();
});
