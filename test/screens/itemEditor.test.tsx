import { screen } from '@testing-library/react-native';

import { buildExtraCost, buildItem, buildUsageRecord } from '../builders';
import { pickDate, renderApp } from '../renderApp';
import { enterText, getEditorUrl, press } from '../userActions';

async function startNewItem({ name = 'Lamp', price = '300', ...appOptions } = {}) {
  const app = await renderApp(appOptions);
  await press('Add item');
  await enterText('Price', price);
  await enterText('Name', name);
  return app;
}

function editItem(item, childRecords = []) {
  return renderApp({ records: [item, ...childRecords], initialUrl: getEditorUrl(item) });
}

async function pickCurrency(query, name) {
  await press(/^Currency:/);
  await enterText('Search currencies', query);
  await press(name, 'radio');
}

describe('adding an item', () => {
  it('needs only a price and a name', async () => {
    const app = await startNewItem({ price: '12,50' });
    await press('Save');
    expect(await app.readRecords('item')).toMatchObject([
      {
        name: 'Lamp',
        price: '12.5',
        currency: 'USD',
        purchaseDate: '2027-01-10',
        status: 'active',
        isDirty: true,
      },
    ]);
  });

  it('acceptance check 2: shows $30.00 a day for $300 over 10 days, inclusive', async () => {
    await startNewItem();
    await pickDate('Bought on', '2027-01-01');
    await press('Save');
    await press(/^Lamp,/);
    expect(await screen.findByLabelText('$30.00 per day, 10 days')).toBeOnTheScreen();
  });

  it('selects the tab of its currency', async () => {
    await startNewItem({ records: [buildItem()] });
    await pickCurrency('yen', 'Japanese yen, JPY');
    await press('Save');
    expect(await screen.findByRole('radio', { name: 'JPY', checked: true })).toBeOnTheScreen();
  });

  it('stores a typed category', async () => {
    const app = await startNewItem();
    await press('New category');
    await enterText('Category name', ' Garden ');
    await press('Save');
    expect(await app.readRecords('item')).toMatchObject([{ category: 'Garden' }]);
  });

  it('stores the picked icon', async () => {
    const app = await startNewItem();
    await press('Change icon');
    await press('Lamp', 'radio');
    await press('Save');
    expect(await app.readRecords('item')).toMatchObject([{ icon: 'floor-lamp' }]);
  });

  it('turns a target cost into the count that reaches it', async () => {
    const app = await startNewItem({ price: '422' });
    await press('Per use', 'radio');
    await press('Aim for a cost instead');
    await enterText('Goal (cost per use)', '$5');
    await press('Save');
    expect(await app.readRecords('item')).toMatchObject([{ goalTarget: 85 }]);
  });
});

describe('validation', () => {
  it.each([
    ['12.345', 'USD amounts have at most 2 decimals.'],
    ['-5', 'The amount can’t be negative.'],
    ['1e3', 'Use digits only, for an amount in USD.'],
  ])('names the cause for the price %s', async (price, message) => {
    await startNewItem({ price });
    expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
  });

  it('asks for a name when Save is pressed without one', async () => {
    await startNewItem({ name: '' });
    await press('Save');
    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  it('disables Save for a future purchase date', async () => {
    await startNewItem();
    await pickDate('Bought on', '2027-01-11');
    expect(await screen.findByRole('button', { name: 'Save', disabled: true })).toBeOnTheScreen();
  });

  it('names the first use when the purchase date moves past it', async () => {
    const item = buildItem();
    await editItem(item, [buildUsageRecord(item, { date: '2026-03-04' })]);
    await pickDate('Bought on', '2026-03-05');
    expect(
      await screen.findByText(/on or before Mar 4, 2026, when you first used it/),
    ).toBeOnTheScreen();
  });
});

describe('changing the currency', () => {
  it('says that nothing is converted', async () => {
    await editItem(buildItem());
    await pickCurrency('euro', 'Euro, EUR');
    expect(await screen.findByText(/^Nothing is converted/)).toBeOnTheScreen();
  });

  it('validates the price for the new currency', async () => {
    await editItem(buildItem({ price: '100.5' }));
    await pickCurrency('JPY', 'Japanese yen, JPY');
    expect(await screen.findByText('JPY amounts have no decimals.')).toBeOnTheScreen();
  });

  it('validates the extra costs for the new currency', async () => {
    const item = buildItem();
    await editItem(item, [buildExtraCost(item, { amount: '9.99' })]);
    await pickCurrency('JPY', 'Japanese yen, JPY');
    expect(
      await screen.findByText(/no decimals. Change this item’s extra costs/),
    ).toBeOnTheScreen();
  });
});

describe('editing an item', () => {
  it('writes nothing when nothing changed', async () => {
    const item = buildItem({ price: '118.50' });
    const app = await editItem(item);
    await press('Save');
    expect(await app.readRecords('item')).toEqual([item]);
  });

  it('asks before discarding a change', async () => {
    await editItem(buildItem());
    await enterText('Name', 'Parka');
    await press('Close');
    await press('Keep editing');
    expect(await screen.findByDisplayValue('Parka')).toBeOnTheScreen();
  });

  it('leaves the item unchanged after Discard', async () => {
    await editItem(buildItem({ name: 'Coat' }));
    await enterText('Name', 'Parka');
    await press('Close');
    await press('Discard');
    expect(await screen.findByRole('button', { name: /^Coat,/ })).toBeOnTheScreen();
  });

  it('deletes it after confirmation', async () => {
    await editItem(buildItem());
    await enterText('Name', 'Parka');
    await press('Delete item');
    await press('Delete');
    expect(await screen.findByText('No items yet')).toBeOnTheScreen();
  });

  it('brings a deleted item back with Undo', async () => {
    await editItem(buildItem({ name: 'Coat' }));
    await press('Delete item');
    await press('Delete');
    await press('Undo');
    expect(await screen.findByRole('button', { name: /^Coat,/ })).toBeOnTheScreen();
  });
});
