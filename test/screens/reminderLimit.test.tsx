import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { notificationScheduler } from '@/device/notificationScheduler';
import { addDays } from '@/domain/dates';

import { buildCoolingEntry } from '../builders';
import { renderApp } from '../renderApp';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: () => {},
}));

// In the future of the system clock, which the phone's scheduler compares each trigger with.
const today = '2150-01-10';
const entries = Array.from({ length: 70 }, (_, index) =>
  buildCoolingEntry({ addedAt: today, decideAfter: addDays(today, index + 1) }),
);
const entryIds = entries.map(({ id }) => id);

let scheduledIds;

beforeEach(() => {
  scheduledIds = [];
  Notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier }) => {
    scheduledIds.push(identifier);
  });
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    scheduledIds = [];
  });
});

function launchApp() {
  return renderApp({ today, records: [...entries].reverse(), services: { notificationScheduler } });
}

it('schedules the soonest 64 of 70 reminders with expo-notifications', async () => {
  await launchApp();
  await waitFor(() => expect(scheduledIds).toEqual(entryIds.slice(0, 64)));
});

it('schedules the next reminders on resume, after 4 have fired', async () => {
  const app = await launchApp();
  await app.advanceDays(4);
  await waitFor(() => expect(scheduledIds).toEqual(entryIds.slice(4, 68)));
});
