import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { HeroFigure } from '@/components/screen/HeroFigure';
import { ListScreen } from '@/components/screen/ListScreen';
import type { CalendarDate } from '@/domain/records';
import type { AcceptedRow } from '@/formats/csv/importTypes';
import { spacing } from '@/themes/tokens';

import { PreviewRow } from './PreviewRow';

interface ImportResultProps {
  topBar: ReactNode;
  fileName: string;
  rows: readonly AcceptedRow[];
  today: CalendarDate;
  onFinish(): void;
  onUndo(): void;
}

export function ImportResult({
  topBar,
  fileName,
  rows,
  today,
  onFinish,
  onUndo,
}: ImportResultProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListScreen
      topBar={topBar}
      hero={
        <HeroFigure
          label={t('import.result.label', { file: fileName })}
          figure={t('import.result.items', { count: rows.length })}
        />
      }
      panelHeader={
        <View style={styles.panelHeader}>
          <Notice
            tone="success"
            message={t('import.result.message')}
            action={{ label: t('import.result.undo'), onPress: onUndo }}
          />
        </View>
      }
      rows={rows}
      getRowKey={(row) => String(row.rowNumber)}
      renderRow={(row) => <PreviewRow row={row} flag={null} today={today} />}
      footer={<Button label={t('import.result.seeItems')} onPress={onFinish} />}
    />
  );
}

const styles = StyleSheet.create({ panelHeader: { paddingVertical: spacing.md } });
