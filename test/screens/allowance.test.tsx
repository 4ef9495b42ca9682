import { screen } from '@testing-library/react-native';

import { buildAllowance, buildItem } from '../builders';
import { renderApp } from '../renderApp';
import { enterText, press } from '../userActions';

const recentItem = buildItem({ price: '140', purchaseDate: '2027-01-03' });

describe('a €150 item against a €100 allowance', () => {
  async function enterItem() {
    await renderApp({
      locale: 'en-IE',
      records: [buildAllowance({ currency: 'EUR', monthlyAmount: '100' })],
    });
    await press('Add an item');
    await enterText('Price', '150');
    await enterText('Name', 'Boots');
  }

  it('acceptance check 7: shows the note in the editor', async () => {
    await enterItem();
    expect(screen.getByText('This puts you €50 over your January allowance.')).toBeOnTheScreen();
  });

  it('acceptance check 7: saves, and shows the note on the home screen', async () => {
    await enterItem();
    await press('Save');
    expect(await screen.findByText('€50 over your January allowance')).toBeOnTheScreen();
  });
});

it('shows no note at exactly the allowance', async () => {
  await renderApp({ records: [recentItem, buildAllowance({ monthlyAmount: '140' })] });
  expect(screen.queryByText(/over your/)).not.toBeOnTheScreen();
});

it('sets an allowance from the home screen', async () => {
  await renderApp({ records: [recentItem] });
  await press(/Set an allowance$/);
  await enterText('Amount a month, in USD', '400');
  await press('Save');
  expect(await screen.findByText('Allowance $400')).toBeOnTheScreen();
});

it('removes an allowance in Settings', async () => {
  await renderApp({ records: [buildAllowance()], initialUrl: 'wellworn://settings/allowances' });
  await press('USD, $400');
  await press('Remove allowance');
  expect(await screen.findByRole('button', { name: 'USD, Not set' })).toBeOnTheScreen();
});

it('sets an allowance for a currency without items', async () => {
  const app = await renderApp({ initialUrl: 'wellworn://settings/allowances' });
  await press('Another currency');
  await press('Euro, EUR', 'radio');
  await enterText('Amount a month, in EUR', '150');
  await press('Save');
  expect(await app.readRecords('allowance')).toMatchObject([{ id: 'EUR', monthlyAmount: '150' }]);
});
