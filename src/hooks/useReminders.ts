import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { selectCoolingEntries } from '@/store/coolingSelectors';
import { useAppSelector } from '@/store/hooks';

import { useReminderActions } from './useReminderActions';

/** Keeps the reminders in step with the entries and the language, and opens a tapped one. */
export function useReminders(): void {
  const navigation = useNavigation();
  const { notificationScheduler } = useServices();
  const { scheduleReminders } = useReminderActions();
  const entries = useAppSelector(selectCoolingEntries);

  useEffect(() => {
    void scheduleReminders();
  }, [entries, scheduleReminders]);

  // In the background, reminders may have fired and the permission or time zone may have changed.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void scheduleReminders();
    });
    return () => subscription.remove();
  }, [scheduleReminders]);

  useEffect(
    () =>
      notificationScheduler.subscribeToTaps((entryId) =>
        navigation.navigate('CoolingEntry', { entryId }),
      ),
    [notificationScheduler, navigation],
  );
}
