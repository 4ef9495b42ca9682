import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { HeroFigure } from '@/components/screen/HeroFigure';
import { ListScreen } from '@/components/screen/ListScreen';
import { TextButton } from '@/components/TextButton';
import type { CalendarDate } from '@/domain/records';
import type { AcceptedRow } from '@/formats/csv/importTypes';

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
          caption={t('import.result.caption')}
        />
      }
      rows={rows}
      getRowKey={(row) => String(row.rowNumber)}
      renderRow={(row) => <PreviewRow row={row} flag={null} today={today} />}
      footer={
        <>
          {/* Above the main button, so that a double tap on Import cannot undo it. */}
          <TextButton label={t('import.result.undo')} icon="undo" onPress={onUndo} />
          <Button label={t('import.result.seeItems')} onPress={onFinish} />
        </>
      }
    />
  );
}
