import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { TopBar } from '@/components/screen/TopBar';
import { createDefaultOptions } from '@/formats/csv/matchColumns';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/LocaleProvider';

import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';
import { ProgressView } from './ProgressView';
import type { ImportChoices } from './questions';
import type { CsvFile } from './useCsvFile';
import { useImportRows } from './useImportRows';
import { useImportRun } from './useImportRun';

interface ImportFlowProps {
  file: CsvFile;
  onPickFile(): void;
  onBack(): void;
  onFinish(): void;
}

/** The preview, the import and its result, for one file. Undo returns to the same preview. */
export function ImportFlow({ file, onPickFile, onBack, onFinish }: ImportFlowProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const today = useToday();
  const { defaultCurrency } = useSettings();
  const context = useMemo(() => ({ locale, today }), [locale, today]);
  const [choices, setChoices] = useState<ImportChoices>(() => ({
    options: createDefaultOptions(file.table, defaultCurrency, context),
    skippedBlanks: [],
    skipsDuplicates: true,
  }));
  const { rows, isCurrent, progressRatio } = useImportRows(file.table, choices.options, context);
  const { run, startImport, undoRun, showUndoToast } = useImportRun();

  const topBar = (
    <TopBar title={t('import.shortTitle')} onBack={onBack}>
      {run.status === 'idle' && (
        <IconButton
          label={t('import.start.chooseAnother')}
          icon="folder-open-outline"
          onPress={onPickFile}
        />
      )}
    </TopBar>
  );

  if (!rows) {
    return (
      <ProgressView topBar={topBar} title={t('import.review.checking')} ratio={progressRatio} />
    );
  }
  if (run.status === 'running') {
    return (
      <ProgressView
        topBar={topBar}
        title={t('import.result.importing')}
        ratio={run.progressRatio}
      />
    );
  }
  if (run.status === 'finished') {
    return (
      <ImportResult
        topBar={topBar}
        fileName={file.name}
        rows={run.rows}
        today={today}
        onFinish={() => {
          onFinish();
          showUndoToast(t('import.result.label', { file: file.name }));
        }}
        onUndo={undoRun}
      />
    );
  }
  return (
    <ImportPreview
      topBar={topBar}
      file={file}
      rows={rows}
      isStale={!isCurrent}
      choices={choices}
      context={context}
      onChange={setChoices}
      onImport={startImport}
    />
  );
}
