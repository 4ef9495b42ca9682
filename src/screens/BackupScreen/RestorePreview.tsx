import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ListScreen } from '@/components/screen/ListScreen';
import { Section } from '@/components/Section';
import { StateMessage } from '@/components/StateMessage';
import { TextButton } from '@/components/TextButton';
import { toCalendarDate } from '@/domain/dates';
import { sortItemsByName } from '@/domain/itemOrder';
import type { Backup } from '@/formats/backupFile';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useAppSelector } from '@/store/hooks';
import { hasVisibleChanges, planRestore } from '@/store/restorePlan';
import { spacing } from '@/themes/tokens';

import { BackupHeading } from './BackupHeading';
import { ChangeList } from './ChangeList';
import { ContentsCard } from './ContentsCard';
import { DeletedItemRow } from './DeletedItemRow';

interface RestorePreviewProps {
  topBar: ReactNode;
  backup: Backup;
  isRestoring: boolean;
  onConfirm(undeletedItemIds: ReadonlySet<string>): void;
  onChooseFile(): void;
}

export function RestorePreview({
  topBar,
  backup,
  isRestoring,
  onConfirm,
  onChooseFile,
}: RestorePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { locale, formatDate } = useFormatters();
  const records = useAppSelector((state) => state.records);
  const plan = useMemo(() => planRestore(records, backup.records), [records, backup]);
  const deletedItems = useMemo(() => sortItemsByName(plan.deletedItems, locale), [plan, locale]);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  const hasChanges = hasVisibleChanges(plan.counts);
  const isUpToDate = !hasChanges && deletedItems.length === 0;
  const areAllSelected = deletedItems.every(({ id }) => selectedIds.has(id));

  function toggleItem(itemId: string): void {
    const nextIds = new Set(selectedIds);
    if (selectedIds.has(itemId)) nextIds.delete(itemId);
    else nextIds.add(itemId);
    setSelectedIds(nextIds);
  }

  function toggleAllItems(): void {
    setSelectedIds(new Set(areAllSelected ? [] : deletedItems.map(({ id }) => id)));
  }

  const panelHeader = (
    <View style={styles.panelHeader}>
      {hasChanges && <ChangeList title={t('restore.changes')} counts={plan.counts} />}
      {isUpToDate && (
        <StateMessage
          icon="check-all"
          title={t('restore.upToDate.title')}
          message={t('restore.upToDate.message')}
        />
      )}
      {deletedItems.length > 0 && (
        <Section
          title={t('restore.deleted.title')}
          accessory={
            <TextButton
              label={t(areAllSelected ? 'restore.deleted.selectNone' : 'restore.deleted.selectAll')}
              onPress={toggleAllItems}
            />
          }
        >
          <AppText color="onSurfaceMuted">{t('restore.deleted.message')}</AppText>
        </Section>
      )}
    </View>
  );

  return (
    <ListScreen
      topBar={topBar}
      hero={
        <>
          <BackupHeading
            label={t('restore.backupFrom')}
            title={formatDate(toCalendarDate(backup.createdAt))}
          />
          <ContentsCard records={backup.records} />
        </>
      }
      panelHeader={panelHeader}
      rows={deletedItems}
      getRowKey={(item) => item.id}
      renderRow={(item) => (
        <DeletedItemRow
          item={item}
          isSelected={selectedIds.has(item.id)}
          onPress={() => toggleItem(item.id)}
        />
      )}
      panelFooter={
        !isUpToDate && (
          <View style={styles.panelFooter}>
            <Notice message={t('restore.mergeNote')} />
          </View>
        )
      }
      footer={
        isUpToDate ? (
          <Button label={t('restore.chooseAnother')} variant="secondary" onPress={onChooseFile} />
        ) : (
          <Button
            label={t('restore.confirm')}
            icon="backup-restore"
            isDisabled={!hasChanges && selectedIds.size === 0}
            isBusy={isRestoring}
            onPress={() => onConfirm(selectedIds)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  panelHeader: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
  panelFooter: { paddingTop: spacing.sm },
});
