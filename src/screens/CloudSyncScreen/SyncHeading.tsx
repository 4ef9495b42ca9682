import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { toCalendarDate } from '@/domain/dates';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/LocaleProvider';
import type { SyncSummary } from '@/sync/useSyncSummary';

export function SyncHeading({ summary }: { summary: SyncSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const today = useToday();
  const { status, progress, queuedCount, finishedAt } = summary;

  function getDetail(): string {
    if (progress?.direction === 'push') {
      return t('sync.detail.sent', { sent: progress.recordCount, total: progress.totalCount });
    }
    if (progress) return t('sync.detail.received', { received: progress.recordCount });
    if (status === 'paused' && queuedCount > 0) {
      return t('sync.detail.queued', { count: queuedCount });
    }
    if (status !== 'upToDate') return t(`sync.detail.${status}`);
    if (finishedAt === null) return t('sync.detail.syncing');

    const date = toCalendarDate(finishedAt);
    return date === today
      ? t('sync.detail.syncedToday', { time: formatTime(finishedAt) })
      : t('sync.detail.syncedEarlier', { date: formatDate(date) });
  }

  return (
    <View style={styles.heading}>
      <AppText variant="title" color="headline" role="heading" accessibilityLiveRegion="polite">
        {t(`sync.status.${status}`)}
      </AppText>
      <AppText variant="label" color="onGradient">
        {getDetail()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: 2 } });
