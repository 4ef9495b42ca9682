import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import * as ItemTotalsModule from '@/screens/ItemsScreen/ItemTotals';
import { VERSION_KEY } from '@/store/persistence/storageFormat';

import { buildItem } from '../builders';
import { renderApp } from '../renderApp';
import { press } from '../userActions';

const coat = buildItem({ name: 'Coat', trackingMode: 'use' });

async function relaunchAfter(breakStorage) {
  const app = await renderApp({ records: [coat] });
  const storage = app.services.keyValueStorage;
  breakStorage(storage);
  await app.relaunch();
  return { storage, shareSheet: app.services.shareSheet };
}

describe('a failed load', () => {
  it('opens the records when Try again succeeds', async () => {
    const { storage } = await relaunchAfter((storage) => (storage.isReadFailing = true));
    expect(screen.getByText('Your records didn’t load')).toBeOnTheScreen();
    storage.isReadFailing = false;
    await press('Try again');
    expect(await screen.findByText('Coat')).toBeOnTheScreen();
  });

  it('shares the stored values unparsed', async () => {
    const { storage, shareSheet } = await relaunchAfter((storage) =>
      storage.values.set('wellworn/preferences', '{"trunc'),
    );
    await press('Share the stored data');
    expect(JSON.parse(shareSheet.shareFile.mock.calls[0][0].content)).toEqual(storage.toObject());
  });

  it('asks for an update when the data is from a newer version', async () => {
    await relaunchAfter((storage) => storage.values.set(VERSION_KEY, '2'));
    expect(screen.getByText('Update Wellworn')).toBeOnTheScreen();
  });
});

it('shows a failed write until its retry stores the change', async () => {
  const app = await renderApp({ records: [coat] });
  app.services.keyValueStorage.isWriteFailing = true;
  await press('Log a use of Coat');
  await screen.findByText(/aren’t saved yet/);

  app.services.keyValueStorage.isWriteFailing = false;

  await waitForElementToBeRemoved(() => screen.queryByText(/aren’t saved yet/));
  expect(await app.readRecords('usageRecord')).toHaveLength(1);
});

it('recovers from a render error with the change that preceded it', async () => {
  // React reports an error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderTotals = jest.spyOn(ItemTotalsModule, 'ItemTotals');
  await renderApp({ records: [coat] });
  renderTotals.mockImplementation(() => {
    throw new Error('Render failed');
  });
  await press('Log a use of Coat');
  await screen.findByText('Something went wrong');

  renderTotals.mockRestore();
  await press('Try again');

  expect(await screen.findByText('1 use')).toBeOnTheScreen();
});
