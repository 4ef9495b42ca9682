import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/Section';
import { compareDates } from '@/domain/dates';
import type { Item } from '@/domain/records';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useAppSelector } from '@/store/hooks';
import { selectStatusEvents } from '@/store/itemSelectors';

import { RecordRow } from './RecordRow';

export function HistorySection({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const events = useAppSelector((state) => selectStatusEvents(state, item.id));
  // In the order of entry, so that a backdated change still leads as the current status.
  const latestEventsFirst = [...events]
    .sort((first, second) => compareDates(first.updatedAt, second.updatedAt))
    .reverse();
  return (
    <Section title={t('history.title')}>
      {latestEventsFirst.map(({ id, status, date, proceeds }) => (
        <RecordRow
          key={id}
          title={
            proceeds === null
              ? t(`status.${status}`)
              : t('history.soldFor', { amount: formatAmount(proceeds, item.currency) })
          }
          value={formatDate(date)}
        />
      ))}
      <RecordRow
        title={t('history.boughtFor', { amount: formatAmount(item.price, item.currency) })}
        value={formatDate(item.purchaseDate)}
      />
    </Section>
  );
}
