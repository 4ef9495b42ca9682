import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UsageRecord } from '@/domain/records';
import { useToday } from '@/hooks/useToday';
import { useRelativeDate } from '@/i18n/useRelativeDate';

import { RecordRow } from './RecordRow';

export function UsageRow({
  usageRecord,
  onPress,
}: {
  usageRecord: UsageRecord;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  const formatRelativeDate = useRelativeDate(useToday());
  return (
    <RecordRow
      title={formatRelativeDate(usageRecord.date)}
      note={usageRecord.note}
      value={t('units.use.count', { count: usageRecord.quantity })}
      onPress={onPress}
    />
  );
}

/** The uses before tracking began, which have no dates. Renders nothing for 0. */
export function InitialUsageRow({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    count > 0 && (
      <RecordRow title={t('usage.beforeTracking')} value={t('units.use.count', { count })} />
    )
  );
}
