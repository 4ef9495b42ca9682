import { screen } from '@testing-library/react-native';

import { buildItem } from '../builders';
import { pickDate, renderApp } from '../renderApp';
import { enterText, press } from '../userActions';

const WARDROBE = [
  'Item,Total Wears,Cost per Wear,Date Acquired,Cost,Repairs,Brand',
  'Boots,80,2.175,2015-01-01,80,94,Alpwerk',
  'Shirt,0,0,2020-10-22,10,0,',
];

async function pickCsv(lines, options = {}) {
  const app = await renderApp({ initialUrl: 'wellworn://settings/import', ...options });
  app.services.fileStorage.setPickedFile(
    'things.csv',
    Array.isArray(lines) ? lines.join('\n') : lines,
  );
  await press('Choose a CSV file');
  return app;
}

async function importAndRead(app, buttonName) {
  await press(buttonName);
  await screen.findByRole('button', { name: 'See my items' });
  return app.readRecords('item');
}

describe('the preview', () => {
  it('shows each row’s cost per use', async () => {
    await pickCsv(WARDROBE);
    expect(await screen.findByLabelText(/^Boots, \$2.18 per use/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Shirt, No uses yet/)).toBeOnTheScreen();
  });

  it('stores nothing', async () => {
    const app = await pickCsv(WARDROBE);
    await screen.findByRole('button', { name: 'Import 2 items' });
    expect(await app.readRecords('item')).toEqual([]);
  });

  it('lets the user change what a column is used for', async () => {
    const app = await pickCsv(WARDROBE);
    await press('Columns', 'radio');
    await press(/^Brand, Add to the notes/);
    await press('Category', 'radio');
    expect(await importAndRead(app, 'Import 2 items')).toContainEqual(
      expect.objectContaining({ name: 'Boots', category: 'Alpwerk', notes: null }),
    );
  });

  it('lets the user choose the tracking mode', async () => {
    await pickCsv(WARDROBE);
    await press('Track the cost, Per use');
    await press('Per day', 'radio');
    expect(await screen.findByLabelText(/^Boots, \$0.04 per day/)).toBeOnTheScreen();
  });

  it('asks for a name column when none matches', async () => {
    await pickCsv(['Price,Date', '5,2024-01-31']);
    expect(await screen.findByText(/No column is set as the item’s name/)).toBeOnTheScreen();
  });

  it('lists a problem by row and cause', async () => {
    await pickCsv([...WARDROBE, 'Hat,3,,2024-01-31,cheap,0,']);
    await press('See why');
    expect(await screen.findByRole('heading', { name: 'This isn’t a number' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Row 4, Hat, cheap')).toBeOnTheScreen();
  });

  it('imports a row with an unreadable cell on request', async () => {
    const app = await pickCsv([...WARDROBE, 'Hat,lots,,2024-01-31,5,0,']);
    await press('See why');
    await press(/^Import these rows anyway/, 'switch');
    expect(await importAndRead(app, 'Import 3 items')).toContainEqual(
      expect.objectContaining({ name: 'Hat', notes: 'Total Wears: lots' }),
    );
  });
});

describe('a question', () => {
  const AMBIGUOUS_DATE = ['Name,Price,Date', 'Tent,300,03/04/2024'];
  const BLANK_PRICE = ['Name,Price,Date', 'Tent,,2024-01-31', 'Hat,5,2024-01-31'];
  const NO_DATES = ['Name,Price', 'Tent,300'];

  it('blocks the import until it is answered', async () => {
    await pickCsv(BLANK_PRICE);
    expect(
      await screen.findByRole('button', { name: 'Answer 1 question to continue' }),
    ).toBeDisabled();
  });

  it('settles the date order', async () => {
    const app = await pickCsv(AMBIGUOUS_DATE);
    await press('Day first: Apr 3, 2024', 'radio');
    expect(await importAndRead(app, 'Import 1 item')).toMatchObject([
      { purchaseDate: '2024-04-03' },
    ]);
  });

  it('stays changeable when its answer puts the date in the future', async () => {
    await pickCsv(['Name,Price,Date', 'Tent,300,03/01/2027']);
    await press('Month first: Mar 1, 2027', 'radio');
    await screen.findByText('1 row will be left out.');
    await press('Day first: Jan 3, 2027', 'radio');
    expect(await screen.findByRole('button', { name: 'Import 1 item' })).toBeEnabled();
  });

  it('settles the decimal separator', async () => {
    const app = await pickCsv(['Name,Price,Date', 'Sofa,1.299,2024-01-31']);
    await press('Thousands: 1299', 'radio');
    expect(await importAndRead(app, 'Import 1 item')).toMatchObject([{ price: '1299' }]);
  });

  it('gives rows without a price the one that the user enters', async () => {
    const app = await pickCsv(BLANK_PRICE);
    await press('Enter a price', 'radio');
    await enterText('Price', '12,50');
    await press('Save');
    expect(await importAndRead(app, 'Import 2 items')).toContainEqual(
      expect.objectContaining({ name: 'Tent', price: '12.5' }),
    );
  });

  it('skips rows without a price on request', async () => {
    const app = await pickCsv(BLANK_PRICE);
    await press('Skip these rows', 'radio');
    expect(await importAndRead(app, 'Import 1 item')).toMatchObject([{ name: 'Hat' }]);
  });

  it('dates rows by how long the things have been owned', async () => {
    const app = await pickCsv(NO_DATES);
    await press('2 years', 'radio');
    expect(await importAndRead(app, 'Import 1 item')).toMatchObject([
      { purchaseDate: '2025-01-10' },
    ]);
  });

  it('dates rows by a picked date', async () => {
    const app = await pickCsv(NO_DATES);
    await press('Pick a date', 'radio');
    await pickDate('Purchase date', '2019-06-01');
    await press('Save');
    expect(await importAndRead(app, 'Import 1 item')).toMatchObject([
      { purchaseDate: '2019-06-01' },
    ]);
  });
});

describe('a row that matches an existing item', () => {
  const records = [buildItem({ name: 'Boots', price: '80', purchaseDate: '2015-01-01' })];

  it('is marked and skipped', async () => {
    await pickCsv(WARDROBE, { records });
    expect(await screen.findByLabelText(/^Boots, Already added/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 1 item' })).toBeEnabled();
  });

  it('is imported on request', async () => {
    const app = await pickCsv(WARDROBE, { records });
    await press(/^Skip items I already have/, 'switch');
    expect(await importAndRead(app, 'Import 2 items')).toHaveLength(3);
  });
});

describe('a finished import', () => {
  it('leads to the items', async () => {
    await importAndRead(await pickCsv(WARDROBE), 'Import 2 items');
    await press('See my items');
    expect(await screen.findByRole('button', { name: /^Boots, \$2.18 per use/ })).toBeOnTheScreen();
  });

  it('can be undone, which returns to the preview', async () => {
    const app = await pickCsv(WARDROBE);
    await importAndRead(app, 'Import 2 items');
    await press('Undo import');
    await screen.findByRole('button', { name: 'Import 2 items' });
    expect(await app.readRecords('item')).toMatchObject([{ deleted: true }, { deleted: true }]);
  });

  it('can still be undone just after the result is closed', async () => {
    const app = await pickCsv(WARDROBE);
    await importAndRead(app, 'Import 2 items');
    await press('See my items');
    await press('Undo');
    await screen.findByText('No items yet');
    expect(await app.readRecords('item')).toMatchObject([{ deleted: true }, { deleted: true }]);
  });
});

describe('a refused file', () => {
  it.each([
    ['is not UTF-8', Uint8Array.of(0x43, 0x61, 0x66, 0xe9, 0x2c), /save it as “CSV UTF-8”/],
    ['is empty', '', /It has no items/],
    ['has an unclosed quote', 'Name,Price\n"Coat,5', /quotation mark in row 2/],
    ['has too many rows', `Name,Price${'\nCoat,5'.repeat(20_001)}`, /more than 20,000 rows/],
  ])('names the cause when it %s', async (_description, content, expectedMessage) => {
    await pickCsv(content);
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is not read when it is over 10 MB', async () => {
    const app = await renderApp({ initialUrl: 'wellworn://settings/import' });
    const readBytes = jest.fn();
    jest
      .spyOn(app.services.fileStorage, 'pickFile')
      .mockResolvedValue({ name: 'big.csv', byteCount: 11_000_000, readBytes });
    await press('Choose a CSV file');
    await screen.findByText(/larger than 10 MB/);
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('says so when it cannot be opened', async () => {
    const app = await renderApp({ initialUrl: 'wellworn://settings/import' });
    jest.spyOn(app.services.fileStorage, 'pickFile').mockRejectedValue(new Error('EACCES'));
    await press('Choose a CSV file');
    expect(await screen.findByText(/It couldn’t be opened/)).toBeOnTheScreen();
  });
});
