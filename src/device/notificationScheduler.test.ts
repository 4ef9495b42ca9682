import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notificationScheduler } from './notificationScheduler';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const { parseTrigger } = jest.requireActual('expo-notifications/build/scheduleNotificationAsync');

let requests;

function buildReminder(entryId, fireAt = new Date('2030-02-01T09:00:00Z')) {
  return { entryId, title: 'Time to decide', body: 'Headphones', fireAt };
}

function buildResponse(identifier) {
  return { notification: { request: { identifier } } };
}

function listScheduledIds() {
  return requests.map(({ identifier }) => identifier);
}

beforeEach(() => {
  requests = [];
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2030-01-10T12:00:00Z'));
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    requests.push(request),
  );
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
    requests.splice(0),
  );
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
});

afterEach(() => jest.restoreAllMocks());

describe('replaceReminders', () => {
  it('schedules the text with a trigger that the library parses as the date', async () => {
    await notificationScheduler.replaceReminders([buildReminder('a')], 'Reminders');

    expect(requests[0].content).toMatchObject({ title: 'Time to decide', body: 'Headphones' });
    expect(parseTrigger(requests[0].trigger)).toEqual({
      type: 'date',
      timestamp: Date.parse('2030-02-01T09:00:00Z'),
      channelId: 'reminders',
    });
  });

  it('keeps only the reminders of the last of two overlapping calls', async () => {
    await Promise.all([
      notificationScheduler.replaceReminders([buildReminder('a'), buildReminder('b')], 'Reminders'),
      notificationScheduler.replaceReminders([buildReminder('c')], 'Reminders'),
    ]);

    expect(listScheduledIds()).toEqual(['c']);
  });

  it('skips a reminder whose time has passed', async () => {
    const pastReminder = buildReminder('past', new Date('2030-01-10T09:00:00Z'));

    await notificationScheduler.replaceReminders([pastReminder, buildReminder('a')], 'Reminders');

    expect(listScheduledIds()).toEqual(['a']);
  });

  it('schedules the earliest 64 reminders', async () => {
    const reminders = Array.from({ length: 70 }, (_, index) =>
      buildReminder(`day-${70 - index}`, new Date(2030, 1, 70 - index)),
    );

    await notificationScheduler.replaceReminders(reminders, 'Reminders');

    expect(requests).toHaveLength(64);
    expect(listScheduledIds().at(-1)).toBe('day-64');
  });

  it('runs the next call after a failed one', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Scheduling failed'));
    await expect(
      notificationScheduler.replaceReminders([buildReminder('a')], 'Reminders'),
    ).rejects.toThrow('Scheduling failed');

    await notificationScheduler.replaceReminders([buildReminder('b')], 'Reminders');

    expect(listScheduledIds()).toEqual(['b']);
  });
});

describe('permission', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await notificationScheduler.getPermission()).toBe(expected);
  });

  it('creates the channel before the prompt on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const channelNames = [];
    Notifications.setNotificationChannelAsync.mockImplementation(async (_id, { name }) =>
      channelNames.push(name),
    );
    Notifications.requestPermissionsAsync.mockImplementation(async () => ({
      granted: channelNames.includes('Erinnerungen'),
    }));

    expect(await notificationScheduler.requestPermission('Erinnerungen')).toBe('granted');
  });
});

describe('subscribeToTaps', () => {
  it('reports the tap that launched the app once', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse('a'));
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      Notifications.getLastNotificationResponse.mockReturnValue(null),
    );
    const listener = jest.fn();

    notificationScheduler.subscribeToTaps(listener);
    notificationScheduler.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['a']]);
  });

  it('reports a tap while the app runs', () => {
    const listener = jest.fn();
    notificationScheduler.subscribeToTaps(listener);

    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse('b'));

    expect(listener.mock.calls).toEqual([['b']]);
  });
});
