import type { NotificationScheduler } from '@/services/notifications';

const PERMISSION_KEY = 'dev/notificationPermission';
const REMINDERS_KEY = 'dev/reminders';

/**
 * Keeps the schedule in `localStorage`, where it can be inspected; it shows no notification.
 * `tappedEntryId` is reported as the tap that launched the app.
 */
export function createNotificationScheduler(tappedEntryId: string | null): NotificationScheduler {
  let pendingEntryId = tappedEntryId;
  return {
    getPermission: async () => (localStorage.getItem(PERMISSION_KEY) ? 'granted' : 'undetermined'),
    async requestPermission() {
      localStorage.setItem(PERMISSION_KEY, 'granted');
      return 'granted';
    },
    async replaceReminders(reminders) {
      localStorage.setItem(REMINDERS_KEY, JSON.stringify(reminders));
    },
    subscribeToTaps(listener) {
      if (pendingEntryId) listener(pendingEntryId);
      pendingEntryId = null;
      return () => {};
    },
  };
}
