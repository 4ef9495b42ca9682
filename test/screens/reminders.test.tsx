import { act, screen, waitFor } from '@testing-library/react-native';

import { toWireRecord } from '@/sync/wireRecords';

import { buildCoolingEntry, buildSettings } from '../builders';
import { FakeNotificationScheduler } from '../fakes/FakeNotificationScheduler';
import { renderApp } from '../renderApp';
import { renderSyncedApp } from '../sync/renderSyncedApp';
import { enterText, press } from '../userActions';

const entry = buildCoolingEntry({ decideAfter: '2027-01-31' });
const listUrl = 'wellworn://cooling-off';
const detailUrl = `${listUrl}/${entry.id}`;

let scheduler;

beforeEach(() => {
  scheduler = new FakeNotificationScheduler();
});

function launchApp(permission, options = {}) {
  scheduler.permission = permission;
  return renderApp({
    records: [entry],
    initialUrl: listUrl,
    services: { notificationScheduler: scheduler },
    ...options,
  });
}

async function addFirstEntry() {
  await launchApp('undetermined', { records: [] });
  await press('Put something on hold');
  await enterText('Price', '229');
  await enterText('Name', 'Boots');
  await press('Save');
  await screen.findByText('30 days left');
}

describe('the permission', () => {
  it('is not requested at launch', async () => {
    await launchApp('undetermined');
    expect(scheduler.requestPermission).not.toHaveBeenCalled();
  });

  it('is requested for the first entry, which then has a reminder', async () => {
    await addFirstEntry();
    expect(scheduler.reminders).toMatchObject([{ fireAt: new Date(2027, 1, 9, 9) }]);
  });

  it('can be requested from the list, for entries of a linked device', async () => {
    await launchApp('undetermined');
    await press('Turn on reminders');
    expect(scheduler.reminders).toMatchObject([{ entryId: entry.id }]);
  });

  it('takes effect on resume after it is granted in the system settings', async () => {
    const app = await launchApp('denied');
    await app.setAppState('background');
    scheduler.permission = 'granted';
    await app.setAppState('active');
    expect(scheduler.reminders).toMatchObject([{ entryId: entry.id }]);
    expect(screen.queryByText(/^Reminders are off/)).not.toBeOnTheScreen();
  });
});

describe('with notifications refused', () => {
  it('lists the new entry and says that reminders are off', async () => {
    scheduler.promptResult = 'denied';
    await addFirstEntry();
    expect(await screen.findByText(/^Reminders are off/)).toBeOnTheScreen();
  });

  it('shows a badge on the tab once an entry is ready', async () => {
    const app = await launchApp('denied', { initialUrl: null });
    await app.advanceDays(21);
    expect(screen.getByRole('tab', { name: 'Cooling off, 1 ready to decide' })).toBeOnTheScreen();
  });
});

describe('a reminder', () => {
  it('names the entry and fires at 9:00 on decideAfter', async () => {
    await launchApp('granted');
    expect(scheduler.reminders).toEqual([
      {
        entryId: entry.id,
        title: 'Time to decide',
        body: 'Do you still want Headphones for $349?',
        fireAt: new Date(2027, 0, 31, 9),
      },
    ]);
  });

  it('follows the language setting', async () => {
    await launchApp('granted', { records: [entry, buildSettings({ language: 'de-DE' })] });
    expect(scheduler.reminders[0].body).toContain('349\u00A0$');
  });

  it('follows an edit', async () => {
    await launchApp('granted', { initialUrl: detailUrl });
    await press('Edit');
    await press('14 days', 'radio');
    await press('Save');
    await screen.findByRole('heading', { name: '5 days left' });
    expect(scheduler.reminders).toMatchObject([{ fireAt: new Date(2027, 0, 15, 9) }]);
  });

  it('is cancelled by a decision', async () => {
    await launchApp('granted', { initialUrl: detailUrl });
    await press('Skipped: Headphones');
    expect(scheduler.reminders).toEqual([]);
  });

  it('is scheduled for an entry that arrives by sync', async () => {
    scheduler.permission = 'granted';
    const { addDevice } = await renderSyncedApp({ services: { notificationScheduler: scheduler } });
    await press('Link another device');
    await screen.findByText('7KQ4-0001');
    const tablet = await addDevice('Tablet', '7KQ40001');
    await tablet.pushRecords([toWireRecord(entry)]);
    await waitFor(() => expect(scheduler.reminders).toMatchObject([{ entryId: entry.id }]));
  });

  it('opens its entry when tapped', async () => {
    await launchApp('granted', { initialUrl: null });
    await act(async () => scheduler.tapReminder(entry.id));
    expect(await screen.findByRole('heading', { name: 'Headphones' })).toBeOnTheScreen();
  });

  it('opens its entry from a cold start', async () => {
    scheduler.tapReminder(entry.id);
    await launchApp('granted', { initialUrl: null });
    expect(await screen.findByRole('heading', { name: 'Headphones' })).toBeOnTheScreen();
  });

  it('reports a scheduling failure', async () => {
    scheduler.replaceReminders.mockRejectedValue(new Error('Scheduling failed'));
    await launchApp('granted');
    expect(await screen.findByText(/^Reminders couldn’t be set/)).toBeOnTheScreen();
  });
});
