import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildCoolingEntry, buildItem } from '../builders';
import { renderApp } from '../renderApp';
import { enterText, press } from '../userActions';

const initialUrl = 'wellworn://cooling-off';
const waitingEntry = buildCoolingEntry();
const readyEntry = buildCoolingEntry({ addedAt: '2026-11-21', decideAfter: '2026-12-21' });
const skippedEntry = buildCoolingEntry({ state: 'skipped', decidedAt: '2027-01-05' });

function openDetail(entry, otherRecords = []) {
  return renderApp({ records: [entry, ...otherRecords], initialUrl: `${initialUrl}/${entry.id}` });
}

it('acceptance check 8: a 1-day wait ends in Decide, and Bought prefills the editor', async () => {
  const app = await renderApp({ initialUrl });
  await press('Put something on hold');
  await enterText('Price', '349');
  await enterText('Name', 'Headphones');
  await enterText('Days to wait', '1');
  await press('Save');
  await screen.findByText('1 day left');

  app.services.clock.advance(1, 'day');
  await app.relaunch({ initialUrl });
  expect(screen.getByRole('heading', { name: 'Decide' })).toBeOnTheScreen();

  await press('Bought: Headphones');
  expect(await screen.findByRole('heading', { name: 'Edit item' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Headphones');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('349');
});

describe('becoming ready', () => {
  const options = {
    records: [buildCoolingEntry({ decideAfter: '2027-02-01' })],
    today: '2027-01-31',
    initialUrl,
  };

  it('shows Decide when the app resumes past midnight', async () => {
    const app = await renderApp(options);
    await app.advanceDays(1);
    expect(screen.getByRole('heading', { name: 'Decide' })).toBeOnTheScreen();
  });

  it('shows Decide when the app stays open past midnight', async () => {
    const app = await renderApp(options);
    app.services.clock.set(new Date(2027, 0, 31, 23, 59, 59, 900));
    await app.setAppState('active');
    expect(screen.getByText('1 day left')).toBeOnTheScreen();

    app.services.clock.set(new Date(2027, 1, 1));
    expect(await screen.findByRole('heading', { name: 'Decide' })).toBeOnTheScreen();
  });

  it('writes no record', async () => {
    const app = await renderApp(options);
    await app.advanceDays(1);
    expect(await app.readRecords('coolingEntry')).toEqual(options.records);
  });
});

describe('entries in several currencies', () => {
  const records = [
    waitingEntry,
    buildCoolingEntry({ name: 'Shirt', price: '75', currency: 'EUR' }),
  ];

  it('lists them together, each with its own symbol', async () => {
    await renderApp({ records, initialUrl });
    expect(screen.getByLabelText('Headphones, $349, 21 days left')).toBeOnTheScreen();
    expect(screen.getByLabelText('Shirt, €75, 21 days left')).toBeOnTheScreen();
  });

  it('totals the selected currency only', async () => {
    await renderApp({ records, initialUrl });
    await press('EUR', 'radio');
    expect(screen.getByLabelText('On hold · 1: €75')).toBeOnTheScreen();
  });
});

describe('deciding', () => {
  it('leaves 7 days after Extend by 7 on an entry that was ready 20 days ago', async () => {
    await renderApp({ records: [readyEntry], initialUrl });
    await press('Extend: Headphones');
    await press('7 days', 'radio');
    await press('Extend the wait');
    expect(await screen.findByLabelText('Headphones, $349, 7 days left')).toBeOnTheScreen();
  });

  it('adds a skipped entry to the skipped total', async () => {
    await renderApp({ records: [readyEntry], initialUrl });
    await press('Skipped: Headphones');
    expect(screen.getByLabelText('Skipped · 1: $349')).toBeOnTheScreen();
  });

  it('reverts Skipped with Undo', async () => {
    await renderApp({ records: [readyEntry], initialUrl });
    await press('Skipped: Headphones');
    await press('Undo');
    expect(screen.getByRole('heading', { name: 'Decide' })).toBeOnTheScreen();
  });

  it('puts a skipped entry back from the Decided group', async () => {
    await renderApp({ records: [skippedEntry], initialUrl });
    await press('Decided, 1');
    await press('Headphones, $349, Skipped Jan 5, 2027');
    await press('Put back on the list');
    expect(screen.getByRole('heading', { name: '21 days left' })).toBeOnTheScreen();
  });
});

describe('deciding early', () => {
  it('creates the item once Bought is confirmed', async () => {
    const app = await openDetail(waitingEntry);
    await press('Bought: Headphones');
    await press('Yes, I bought it');
    expect(await app.readRecords('item')).toMatchObject([{ id: waitingEntry.id, price: '349' }]);
  });

  it('creates no item when the confirmation is cancelled', async () => {
    const app = await openDetail(waitingEntry);
    await press('Bought: Headphones');
    await press('Keep waiting');
    expect(await app.readRecords('item')).toEqual([]);
  });

  it('skips without a confirmation', async () => {
    await openDetail(waitingEntry);
    await press('Skipped: Headphones');
    expect(screen.getByRole('heading', { name: 'Skipped Jan 10, 2027' })).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  const item = buildItem();
  const boughtEntry = buildCoolingEntry({ state: 'bought', itemId: item.id });
  const linkedEntry = buildCoolingEntry({ url: 'https://example.com/headphones' });

  it('opens the item of a bought entry', async () => {
    await openDetail(boughtEntry, [item]);
    await press('Open the item');
    expect(await screen.findByRole('heading', { name: 'Wool coat' })).toBeOnTheScreen();
  });

  it('offers to put back a bought entry whose item is deleted', async () => {
    await openDetail(boughtEntry, [{ ...item, deleted: true }]);
    expect(screen.getByRole('button', { name: 'Put back on the list' })).toBeOnTheScreen();
  });

  it('opens the shop link on a tap', async () => {
    Linking.openURL.mockResolvedValueOnce(true);
    await openDetail(linkedEntry);
    await press('Open the shop link, example.com');
    expect(Linking.openURL).toHaveBeenLastCalledWith('https://example.com/headphones');
  });

  it('reports a shop link that fails to open', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No activity handles the URL'));
    await openDetail(linkedEntry);
    await press('Open the shop link, example.com');
    expect(await screen.findByText(/^The link couldn’t be opened/)).toBeOnTheScreen();
  });

  it('says that a deleted entry is gone', async () => {
    await openDetail(buildCoolingEntry({ deleted: true }));
    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
  });
});

it('skips one entry when a double tap reaches the next card', async () => {
  const nextEntry = buildCoolingEntry({
    name: 'Desk',
    addedAt: '2026-11-22',
    decideAfter: '2026-12-22',
  });
  const app = await renderApp({ records: [readyEntry, nextEntry], initialUrl });
  const buttons = screen.getAllByRole('button', { name: /^Skipped:/ });
  await act(async () => buttons.forEach((button) => fireEvent.press(button)));
  const states = (await app.readRecords('coolingEntry')).map(({ state }) => state);
  expect(states).toEqual(['skipped', 'waiting']);
});
