import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { TODAY, buildItem, buildUsageRecord } from '../builders';
import { pickDate, renderApp } from '../renderApp';
import { enterText, press } from '../userActions';

const coat = buildItem({ name: 'Coat', category: 'Clothing', trackingMode: 'use' });
const boots = buildItem({ name: 'Boots', category: 'Shoes', trackingMode: 'use' });

function openLogSeveral(records) {
  return renderApp({ records, initialUrl: 'wellworn://log-several' });
}

function listRowNames(options) {
  return screen
    .queryAllByRole('checkbox', options)
    .map(({ props }) => (props.accessibilityLabel ?? props['aria-label']).split(',')[0]);
}

it('lists the per-use items, recently used first', async () => {
  await openLogSeveral([coat, boots, buildItem({ name: 'Sofa' }), buildUsageRecord(coat)]);
  expect(listRowNames()).toEqual(['Coat', 'Boots']);
});

it('opens with the uses of today ticked', async () => {
  await openLogSeveral([coat, boots, buildUsageRecord(boots, { date: TODAY })]);
  expect(listRowNames({ checked: true })).toEqual(['Boots']);
});

it('keeps the rows in place after a tick', async () => {
  await openLogSeveral([coat, boots]);
  await press(/^Coat/, 'checkbox');
  expect(listRowNames()).toEqual(['Boots', 'Coat']);
});

it('logs each tick on the selected day', async () => {
  const app = await openLogSeveral([coat]);
  await press(/^Coat/, 'checkbox');
  await press('Yesterday', 'radio');
  await press(/^Coat/, 'checkbox');
  expect(await app.readRecords('usageRecord')).toMatchObject([
    { date: '2027-01-10', quantity: 1 },
    { date: '2027-01-09', quantity: 1 },
  ]);
});

it('logs on a date before the last seven days', async () => {
  const app = await openLogSeveral([coat]);
  await pickDate('Used on', '2026-11-03');
  await press(/^Coat/, 'checkbox');
  expect(await app.readRecords('usageRecord')).toMatchObject([{ date: '2026-11-03' }]);
});

it('refuses a future date', async () => {
  await openLogSeveral([coat]);
  await pickDate('Used on', '2027-01-11');
  expect(screen.getByText('Pick today, Jan 10, 2027, or an earlier date.')).toBeOnTheScreen();
});

it('offers no item on a day before its purchase', async () => {
  await openLogSeveral([{ ...coat, purchaseDate: TODAY }]);
  await press('Yesterday', 'radio');
  expect(screen.getByText('Nothing to log on this day')).toBeOnTheScreen();
});

it('dates a tick with the new day after midnight', async () => {
  const app = await openLogSeveral([coat]);
  await app.advanceDays(1);
  await press(/^Coat/, 'checkbox');
  expect(await app.readRecords('usageRecord')).toMatchObject([{ date: '2027-01-11' }]);
});

it('keeps a tick through a search that hides its row', async () => {
  await openLogSeveral([coat, boots]);
  await press(/^Coat/, 'checkbox');
  await enterText('Search items', 'boo');
  await press('Clear search');
  expect(listRowNames({ checked: true })).toEqual(['Coat']);
});

describe('with the keyboard open', () => {
  const selectClosedState = useKeyboardState.getMockImplementation();
  beforeEach(() => useKeyboardState.mockImplementation((select) => select({ isVisible: true })));
  afterEach(() => useKeyboardState.mockImplementation(selectClosedState));

  it('hides the day strip to leave room for the rows', async () => {
    await openLogSeveral([coat]);
    expect(screen.queryByRole('radio', { name: 'Yesterday' })).not.toBeOnTheScreen();
  });
});

it('filters by category', async () => {
  await openLogSeveral([coat, boots]);
  await press('Shoes', 'radio');
  expect(listRowNames()).toEqual(['Boots']);
});

it('deletes a plain use when it is unticked', async () => {
  const app = await openLogSeveral([coat, buildUsageRecord(coat, { date: TODAY })]);
  await press(/^Coat/, 'checkbox');
  expect(await app.readRecords('usageRecord')).toMatchObject([{ deleted: true }]);
});

describe('unticking a use with a note and a quantity', () => {
  const usageRecord = buildUsageRecord(coat, { date: TODAY, quantity: 3, note: 'Wedding' });

  async function untickCoat() {
    const app = await openLogSeveral([coat, usageRecord]);
    await press(/^Coat/, 'checkbox');
    return app;
  }

  it('names what would be deleted', async () => {
    await untickCoat();
    expect(await screen.findByText(/its 3 uses on Jan 10, 2027.*“Wedding”/)).toBeOnTheScreen();
  });

  it('keeps the use when the user declines', async () => {
    const app = await untickCoat();
    await press('Keep');
    expect(await app.readRecords('usageRecord')).toEqual([usageRecord]);
  });

  it('deletes the use when the user confirms', async () => {
    const app = await untickCoat();
    await press('Untick and delete');
    expect(await app.readRecords('usageRecord')).toMatchObject([{ deleted: true }]);
  });

  it('restores the note and the quantity on Undo', async () => {
    const app = await untickCoat();
    await press('Untick and delete');
    await press('Undo');
    expect(await app.readRecords('usageRecord')).toMatchObject([
      { deleted: false, quantity: 3, note: 'Wedding' },
    ]);
  });
});

it('says what to do when no item is tracked per use', async () => {
  await openLogSeveral([buildItem()]);
  expect(screen.getByText('No per-use items yet')).toBeOnTheScreen();
});

it('counts one use when an untick is undone after a new tick', async () => {
  const app = await openLogSeveral([coat, buildUsageRecord(coat, { date: TODAY })]);
  await press(/^Coat/, 'checkbox');
  await press(/^Coat/, 'checkbox');
  await press('Undo');
  expect(await app.readRecords('usageRecord')).toMatchObject([
    { deleted: false },
    { deleted: true },
  ]);
});
