import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/screen/Screen';
import { TopBar } from '@/components/screen/TopBar';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { StateMessage } from '@/components/StateMessage';
import { toCalendarDate } from '@/domain/dates';
import { useShareAction } from '@/hooks/useShareAction';
import { useToday } from '@/hooks/useToday';
import { useRelativeDate } from '@/i18n/useRelativeDate';
import { useServices } from '@/services/ServicesContext';
import { shareBackup } from '@/store/backupThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { listAllRecords } from '@/store/recordsState';

import { BackupHeading } from './BackupHeading';
import { ContentsCard } from './ContentsCard';
import { waitForPaint } from './waitForPaint';

function LastBackupHeading(): ReactNode {
  const { t } = useTranslation();
  const formatRelativeDate = useRelativeDate(useToday(), 'monthDay');
  const lastBackupAt = useAppSelector((state) => state.preferences.lastBackupAt);
  if (!lastBackupAt) return <BackupHeading title={t('backup.none')} />;
  const date = formatRelativeDate(toCalendarDate(lastBackupAt));
  return <BackupHeading label={t('backup.last')} title={date} />;
}

function SaveBackupButton(): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const dispatch = useAppDispatch();
  const { startSharing, isSharing, hasFailed } = useShareAction(async () => {
    await waitForPaint();
    await dispatch(shareBackup(shareSheet));
  });

  return (
    <>
      {hasFailed && <Notice tone="danger" message={t('backup.saveFailed')} />}
      <Button
        label={t('backup.save')}
        icon="tray-arrow-up"
        isBusy={isSharing}
        onPress={startSharing}
      />
    </>
  );
}

interface BackupOverviewProps {
  onRestore(): void;
  onBack(): void;
}

export function BackupOverview({ onRestore, onBack }: BackupOverviewProps): ReactNode {
  const { t } = useTranslation();
  const recordsState = useAppSelector((state) => state.records);
  const records = useMemo(() => listAllRecords(recordsState), [recordsState]);
  const topBar = <TopBar title={t('backup.title')} onBack={onBack} />;

  if (records.length === 0) {
    return (
      <Screen topBar={topBar}>
        <StateMessage
          icon="backup-restore"
          title={t('backup.empty.title')}
          message={t('backup.empty.message')}
        >
          <Button label={t('backup.restore')} icon="folder-open-outline" onPress={onRestore} />
        </StateMessage>
      </Screen>
    );
  }
  return (
    <Screen
      topBar={topBar}
      hero={
        <>
          <LastBackupHeading />
          <AppText color="onGradient">{t('backup.explanation')}</AppText>
          <ContentsCard records={records} />
        </>
      }
      footer={<SaveBackupButton />}
    >
      <SettingsGroup title={t('backup.inFile')}>
        <SettingsRow
          icon="file-check-outline"
          label={t('backup.included')}
          description={t('backup.includedHint')}
        />
        <SettingsRow
          icon="image-off-outline"
          label={t('backup.noPhotos')}
          description={t('backup.noPhotosHint')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('backup.haveBackup')}>
        <SettingsRow
          icon="backup-restore"
          label={t('backup.restore')}
          description={t('backup.restoreHint')}
          onPress={onRestore}
        />
      </SettingsGroup>
    </Screen>
  );
}
