import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { StateMessage } from '@/components/StateMessage';
import { TextButton } from '@/components/TextButton';
import { toCalendarDate } from '@/domain/dates';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/themes/tokens';

import { PlanPicker } from './PlanPicker';
import { getBillingErrorCode, useCheckout, type Checkout } from './useCheckout';

const ERROR_ICONS = {
  offline: 'wifi-off',
  unavailable: 'store-off-outline',
  failed: 'alert-circle-outline',
} as const;

function Plans({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    retry: false,
    // Prices depend on the store account, so each visit loads them again.
    gcTime: 0,
  });

  if (data?.length) return <PlanPicker plans={data} checkout={checkout} />;
  return (
    <>
      {isFetching ? (
        <StateMessage isLoading title={t('plus.loading')} />
      ) : (
        <LoadError error={error} onRetry={() => void refetch()} />
      )}
      {checkout.notice && <Notice {...checkout.notice} />}
    </>
  );
}

/** `error` is null when the store answered with no plans. */
function LoadError({ error, onRetry }: { error: Error | null; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const code = error ? getBillingErrorCode(error) : 'unavailable';
  const cause = code === 'cancelled' ? 'failed' : code;
  return (
    <StateMessage
      icon={ERROR_ICONS[cause]}
      title={t(`plus.loadErrors.${cause}.title`)}
      message={t(`plus.loadErrors.${cause}.message`)}
    >
      <Button label={t('common.retry')} variant="secondary" onPress={onRetry} />
    </StateMessage>
  );
}

/** The paywall's panel for a user without Plus. */
export function Offer(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { expiresAt } = useEntitlement();
  const checkout = useCheckout();

  return (
    <>
      {expiresAt && (
        <Notice message={t('plus.endedNotice', { date: formatDate(toCalendarDate(expiresAt)) })} />
      )}
      <Plans checkout={checkout} />
      <View style={styles.footnotes}>
        <View style={styles.links}>
          <TextButton
            label={checkout.pendingType === 'restore' ? t('plus.restoring') : t('plus.restore')}
            onPress={() => checkout.sendRequest({ type: 'restore' })}
          />
          <TextButton label={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />
        </View>
        <AppText variant="caption" color="onSurfaceMuted" align="center">
          {t('plus.terms')}
        </AppText>
        <AppText variant="caption" color="onSurfaceMuted" align="center">
          {t('plus.ownership')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footnotes: { gap: spacing.xs, marginTop: -spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
