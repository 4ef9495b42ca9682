import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { AppText } from '@/components/AppText';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { StateMessage } from '@/components/StateMessage';
import { showToast } from '@/components/Toast';
import { useEntitlement } from '@/hooks/useEntitlement';
import { usePlanSummary } from '@/hooks/usePlanSummary';

const SUBSCRIPTIONS_URL = Platform.select({
  android: 'https://play.google.com/store/account/subscriptions',
  default: 'https://apps.apple.com/account/subscriptions',
});

/** The paywall's panel for a user who has Plus. */
export function CurrentPlan(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const planSummary = usePlanSummary();
  const isSubscription = useEntitlement().tier !== 'lifetime';

  function openSubscriptions(): void {
    Linking.openURL(SUBSCRIPTIONS_URL).catch(() =>
      showToast({ message: t('plus.subscribed.manageFailed'), isError: true }),
    );
  }

  return (
    <>
      <StateMessage
        icon="check-decagram"
        title={t('plus.subscribed.title')}
        message={planSummary ?? undefined}
      />
      <SettingsGroup>
        {isSubscription && (
          <SettingsRow
            icon="credit-card-outline"
            label={t('plus.subscribed.manage')}
            onPress={openSubscriptions}
          />
        )}
        <SettingsRow
          icon="shield-lock-outline"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </SettingsGroup>
      <AppText variant="caption" color="onSurfaceMuted" align="center">
        {t('plus.subscribed.thanks')}
      </AppText>
    </>
  );
}
