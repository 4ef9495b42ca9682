export class FakeNotificationScheduler {
  permission = 'undetermined';
  /** The user's answer to the permission prompt. */
  promptResult = 'granted';
  reminders = [];
  private readonly listeners = new Set();
  private launchEntryId = null;

  getPermission = jest.fn(async () => this.permission);

  requestPermission = jest.fn(async () => {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  });

  replaceReminders = jest.fn(async (reminders) => {
    this.reminders = reminders;
  });

  subscribeToTaps = (listener) => {
    this.listeners.add(listener);
    if (this.launchEntryId) listener(this.launchEntryId);
    this.launchEntryId = null;
    return () => this.listeners.delete(listener);
  };

  /** While the app is not running, the tap is the one that launches it. */
  tapReminder(entryId) {
    if (this.listeners.size === 0) this.launchEntryId = entryId;
    this.listeners.forEach((listener) => listener(entryId));
  }
}
