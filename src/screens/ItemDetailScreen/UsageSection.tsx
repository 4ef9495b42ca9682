import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Section } from '@/components/Section';
import { TextButton } from '@/components/TextButton';
import { sortLatestFirst } from '@/domain/dates';
import type { Item, UsageRecord } from '@/domain/records';
import { useAppSelector } from '@/store/hooks';
import { selectUsageRecords } from '@/store/itemSelectors';

import { InitialUsageRow, UsageRow } from './UsageRow';
import { UsageSheet } from './UsageSheet';

const VISIBLE_USAGE_COUNT = 5;

export function UsageSection({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const usageRecords = useAppSelector((state) => selectUsageRecords(state, item.id));
  const latestRecords = useMemo(
    () => sortLatestFirst(usageRecords).slice(0, VISIBLE_USAGE_COUNT),
    [usageRecords],
  );
  const [editedRecord, setEditedRecord] = useState<UsageRecord | null>(null);
  const hasMore = usageRecords.length > VISIBLE_USAGE_COUNT;

  return (
    <Section
      title={t('usage.title')}
      accessory={
        hasMore && (
          <TextButton
            label={t('usage.seeAll')}
            color="onSurfaceMuted"
            onPress={() => navigation.navigate('UsageLog', { itemId: item.id })}
          />
        )
      }
    >
      {latestRecords.map((record) => (
        <UsageRow key={record.id} usageRecord={record} onPress={() => setEditedRecord(record)} />
      ))}
      {!hasMore && <InitialUsageRow count={item.initialUsageCount} />}
      {usageRecords.length === 0 && item.initialUsageCount === 0 && (
        <AppText color="onSurfaceMuted">{t('usage.empty')}</AppText>
      )}
      {editedRecord && (
        <UsageSheet item={item} usageRecord={editedRecord} onClose={() => setEditedRecord(null)} />
      )}
    </Section>
  );
}
