import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { SettingsRow } from '@/components/SettingsRow';
import type { SyncStatus } from '@/sync/syncStatus';
import { useSyncSummary } from '@/sync/useSyncSummary';

const STATUS_ICONS: Record<SyncStatus, IconName> = {
  notSetUp: 'cloud-off-outline',
  off: 'cloud-off-outline',
  relinkRequired: 'cloud-alert-outline',
  paused: 'cloud-clock-outline',
  syncing: 'cloud-sync-outline',
  upToDate: 'cloud-check-outline',
};

export function CloudSyncRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, queuedCount, refusedCount } = useSyncSummary();

  function getDescription(): string | undefined {
    if (status === 'paused' && queuedCount > 0) return t('sync.row.queued', { count: queuedCount });
    if (status === 'off' || refusedCount === 0) return undefined;
    return t('sync.row.refused', { count: refusedCount });
  }

  return (
    <SettingsRow
      icon={STATUS_ICONS[status]}
      label={t('sync.title')}
      value={t(`sync.status.${status}`)}
      description={getDescription()}
      onPress={() => navigation.navigate('CloudSync')}
    />
  );
}
