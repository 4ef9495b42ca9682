import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { useReminderActions } from '@/hooks/useReminderActions';
import type { NotificationPermission } from '@/services/notifications';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/themes/tokens';

/** Says how to get reminders while the notification permission is not granted. */
export function ReminderNotice(): ReactNode {
  const { t } = useTranslation();
  const { notificationScheduler, openSystemSettings } = useServices();
  const { enableReminders } = useReminderActions();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  const refreshPermission = useCallback(() => {
    notificationScheduler.getPermission().then(setPermission, () => setPermission(null));
  }, [notificationScheduler]);

  useFocusEffect(
    useCallback(() => {
      refreshPermission();
      const subscription = AppState.addEventListener('change', refreshPermission);
      return () => subscription.remove();
    }, [refreshPermission]),
  );

  if (permission === null || permission === 'granted') return null;
  const action =
    permission === 'denied'
      ? // The app has one page in the system settings, for all of its permissions.
        { label: t('reminders.openSettings'), onPress: () => void openSystemSettings() }
      : {
          label: t('reminders.turnOn'),
          onPress: () => void enableReminders().then(refreshPermission),
        };
  return (
    <View style={styles.container}>
      <Notice message={t(`reminders.${permission}`)} action={action} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: spacing.md } });
