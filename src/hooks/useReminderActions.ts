import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { listReminderTimes } from '@/domain/reminders';
import { useFormatters } from '@/i18n/LocaleProvider';
import type { Reminder } from '@/services/notifications';
import { useServices } from '@/services/ServicesContext';
import { selectCoolingEntries } from '@/store/coolingSelectors';
import { useAppStore } from '@/store/hooks';

/** Neither action rejects: a failure is shown in a toast. */
interface ReminderActions {
  /** Replaces the scheduled reminders with those of the stored entries. */
  scheduleReminders(): Promise<void>;
  /** Asks for the notification permission if it is undetermined, then schedules the reminders. */
  enableReminders(): Promise<void>;
}

export function useReminderActions(): ReminderActions {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { clock, notificationScheduler } = useServices();
  const store = useAppStore();

  return useMemo(() => {
    const channelName = t('reminders.channel');

    function buildReminders(): Reminder[] {
      const entries = selectCoolingEntries(store.getState());
      return listReminderTimes(entries, clock.now()).map(({ entry, fireAt }) => ({
        entryId: entry.id,
        title: t('reminders.title'),
        body: t('reminders.body', {
          name: entry.name,
          price: formatAmount(entry.price, entry.currency),
        }),
        fireAt,
      }));
    }

    async function replaceReminders(): Promise<void> {
      const isGranted = (await notificationScheduler.getPermission()) === 'granted';
      await notificationScheduler.replaceReminders(isGranted ? buildReminders() : [], channelName);
    }

    async function requestPermission(): Promise<void> {
      if ((await notificationScheduler.getPermission()) !== 'undetermined') return;
      await notificationScheduler.requestPermission(channelName);
      await replaceReminders();
    }

    function showFailure(): void {
      showToast({ message: t('reminders.failed'), isError: true });
    }

    return {
      scheduleReminders: () => replaceReminders().catch(showFailure),
      enableReminders: () => requestPermission().catch(showFailure),
    };
  }, [t, formatAmount, clock, notificationScheduler, store]);
}
