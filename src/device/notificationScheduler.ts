import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationScheduler, Reminder } from '@/services/notifications';

const CHANNEL_ID = 'reminders';

/** iOS keeps no more than this many scheduled notifications. */
const MAX_REMINDER_COUNT = 64;

// Without a handler, a reminder that fires while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let schedulingQueue: Promise<unknown> = Promise.resolve();

async function saveChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
}

async function scheduleReminders(reminders: Reminder[], channelName: string): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  // iOS rejects a trigger in the past.
  const upcomingReminders = reminders
    .filter(({ fireAt }) => fireAt.getTime() > Date.now())
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
  if (upcomingReminders.length > 0) await saveChannel(channelName);

  for (const { entryId, title, body, fireAt } of upcomingReminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: entryId,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: CHANNEL_ID,
      },
    });
  }
}

export const notificationScheduler: NotificationScheduler = {
  async getPermission() {
    // Not `status`, which Android 13 reports as denied before the first prompt.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission(channelName) {
    // Android 13 shows its prompt only once a channel exists.
    await saveChannel(channelName);
    const { granted } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return granted ? 'granted' : 'denied';
  },

  replaceReminders(reminders, channelName) {
    const result = schedulingQueue.then(() => scheduleReminders(reminders, channelName));
    // The caller receives the failure; later calls still run.
    schedulingQueue = result.catch(() => {});
    return result;
  },

  subscribeToTaps(listener) {
    function reportTap({ notification }: Notifications.NotificationResponse): void {
      // Cleared so that the next subscriber does not take it for the tap that launched the app.
      Notifications.clearLastNotificationResponse();
      listener(notification.request.identifier);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscription.remove();
  },
};
