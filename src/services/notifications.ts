export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Reminder {
  entryId: string;
  title: string;
  body: string;
  fireAt: Date;
}

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  /** `channelName` labels the reminders in Android's settings. */
  requestPermission(channelName: string): Promise<NotificationPermission>;
  /** Cancels every scheduled reminder and schedules `reminders`. Calls run in order. */
  replaceReminders(reminders: Reminder[], channelName: string): Promise<void>;
  /** Also reports, once, the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (entryId: string) => void): () => void;
}
