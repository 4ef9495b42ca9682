import { screen } from '@testing-library/react-native';

import { buildCoolingEntry } from '../builders';
import { renderApp } from '../renderApp';
import { enterText, press } from '../userActions';

async function enterNewEntry() {
  const app = await renderApp({ initialUrl: 'wellworn://edit-entry' });
  await enterText('Price', '229');
  await enterText('Name', 'Boots');
  return app;
}

async function editEntry(entry) {
  const app = await renderApp({
    records: [entry],
    initialUrl: `wellworn://cooling-off/${entry.id}`,
  });
  await press('Edit');
  return app;
}

describe('a new entry', () => {
  it('waits 30 days by default', async () => {
    const app = await enterNewEntry();
    await press('Save');
    expect(await app.readRecords('coolingEntry')).toMatchObject([
      { state: 'waiting', addedAt: '2027-01-10', waitDays: 30, decideAfter: '2027-02-09' },
    ]);
  });

  it('shows the decide date of a preset', async () => {
    await enterNewEntry();
    await press('14 days', 'radio');
    expect(screen.getByText('Decide on Jan 24, 2027')).toBeOnTheScreen();
  });

  it('stores the link of pasted share text', async () => {
    const app = await enterNewEntry();
    await enterText('Shop link', 'Boots https://example.com/boots');
    await press('Save');
    expect(await app.readRecords('coolingEntry')).toMatchObject([
      { url: 'https://example.com/boots' },
    ]);
  });

  it.each([
    ['Days to wait', '0', 'Enter a whole number from 1 to 365.'],
    ['Days to wait', '366', 'Enter a whole number from 1 to 365.'],
    ['Shop link', 'the shop', 'Enter a web link that starts with http:// or https://.'],
  ])('disables Save when %s is %j', async (label, text, expectedMessage) => {
    await enterNewEntry();
    await enterText(label, text);
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('asks before discarding typed text', async () => {
    await enterNewEntry();
    await press('Close');
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('ignores an invalid price and currency in a link', async () => {
    await renderApp({ initialUrl: 'wellworn://edit-entry?price=abc&currency=12' });
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('');
    expect(screen.getByRole('button', { name: 'Currency: USD' })).toBeOnTheScreen();
  });
});

describe('an existing entry', () => {
  it('counts a changed wait from the day it was added', async () => {
    await editEntry(buildCoolingEntry({ addedAt: '2027-01-01' }));
    await press('14 days', 'radio');
    await press('Save');
    expect(await screen.findByRole('heading', { name: '5 days left' })).toBeOnTheScreen();
  });

  it('keeps an extended decideAfter when only the name changes', async () => {
    const app = await editEntry(buildCoolingEntry({ waitDays: 365, decideAfter: '2028-03-01' }));
    await enterText('Name', 'Earbuds');
    await press('Save');
    expect(await app.readRecords('coolingEntry')).toMatchObject([
      { name: 'Earbuds', decideAfter: '2028-03-01' },
    ]);
  });

  it('writes nothing when nothing changed', async () => {
    const entry = buildCoolingEntry({ price: '118.50' });
    const app = await editEntry(entry);

    await press('Save');

    expect(await app.readRecords('coolingEntry')).toEqual([entry]);
  });

  it('leaves the list when deleted', async () => {
    await editEntry(buildCoolingEntry());
    await press('Delete entry');
    await press('Delete');
    expect(await screen.findByText('Nothing on hold')).toBeOnTheScreen();
  });
});
