import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { HeroFigure } from '@/components/screen/HeroFigure';
import { ListScreen } from '@/components/screen/ListScreen';
import { SegmentedControl } from '@/components/SegmentedControl';
import type {
  AcceptedRow,
  ImportContext,
  ImportOptions,
  ImportRow,
} from '@/formats/csv/importTypes';
import { useLayout } from '@/themes/LayoutContext';
import { spacing } from '@/themes/tokens';

import { ColumnList } from './ColumnList';
import { ItemSettings } from './ItemSettings';
import {
  getRowFlag,
  listPreviewEntries,
  PREVIEW_TABS,
  type PreviewEntry,
  type PreviewTab,
} from './previewEntries';
import { PreviewNotices } from './PreviewNotices';
import { PreviewRow } from './PreviewRow';
import { ProblemControls } from './ProblemControls';
import { ProblemHeading, ProblemRow } from './ProblemRows';
import { QuestionList } from './QuestionList';
import { isAnswered, type ImportChoices } from './questions';
import { useColumnName } from './useColumnName';
import type { CsvFile } from './useCsvFile';
import { useImportPreview } from './useImportPreview';

interface ImportPreviewProps {
  topBar: ReactNode;
  file: CsvFile;
  rows: readonly ImportRow[];
  /** `rows` predates the latest choice, and is being read again. */
  isStale: boolean;
  choices: ImportChoices;
  context: ImportContext;
  onChange(choices: ImportChoices): void;
  onImport(rows: readonly AcceptedRow[]): void;
}

export function ImportPreview({
  topBar,
  file: { name: fileName, table },
  rows,
  isStale,
  choices,
  context,
  onChange,
  onImport,
}: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const getColumnName = useColumnName(table);
  const [tab, setTab] = useState<PreviewTab>('items');
  const preview = useImportPreview(rows, choices, context);
  const { acceptedRows, skippedRows, reportedGroups, questions, unansweredCount } = preview;
  const entries = useMemo(
    () => listPreviewEntries(tab, rows, reportedGroups),
    [tab, rows, reportedGroups],
  );
  const { options } = choices;

  function changeOptions(changes: Partial<ImportOptions>): void {
    onChange({ ...choices, options: { ...options, ...changes } });
  }

  const controlsByTab: Record<PreviewTab, ReactNode> = {
    items: <ItemSettings options={options} onChange={changeOptions} />,
    columns: (
      <ColumnList
        table={table}
        roles={options.roles}
        onChange={(roles) => changeOptions({ roles })}
      />
    ),
    problems: (
      <ProblemControls
        groups={reportedGroups}
        ignoresInvalidCells={options.ignoresInvalidCells}
        onChange={(ignoresInvalidCells) => changeOptions({ ignoresInvalidCells })}
      />
    ),
  };

  const tabControl = (
    <SegmentedControl<PreviewTab>
      label={t('import.review.show')}
      options={PREVIEW_TABS.map((value) => ({ value, label: t(`import.review.${value}`) }))}
      value={tab}
      onChange={setTab}
    />
  );

  function renderEntry(entry: PreviewEntry): ReactNode {
    switch (entry.type) {
      case 'controls':
        return <View style={styles.controls}>{controlsByTab[tab]}</View>;
      case 'item':
        return (
          <PreviewRow
            row={entry.row}
            flag={getRowFlag(entry.row, skippedRows, choices)}
            today={context.today}
          />
        );
      case 'problemHeading': {
        const { columnIndex } = entry.group;
        return (
          <ProblemHeading
            group={entry.group}
            isPending={!isAnswered(entry.group, choices)}
            columnName={columnIndex === null ? null : getColumnName(columnIndex)}
          />
        );
      }
      case 'problem':
        return <ProblemRow occurrence={entry.occurrence} />;
    }
  }

  function getButtonLabel(): string {
    if (unansweredCount > 0) return t('import.review.unanswered', { count: unansweredCount });
    if (isStale) return t('import.review.checking');
    if (acceptedRows.length === 0) return t('import.review.nothingToImport');
    return t('import.review.submit', { count: acceptedRows.length });
  }

  return (
    <ListScreen
      topBar={topBar}
      hero={
        <HeroFigure
          label={fileName}
          figure={t('import.review.rows', { count: rows.length })}
          caption={
            unansweredCount > 0
              ? t('import.review.almostReady')
              : t('import.review.ready', { count: acceptedRows.length })
          }
        />
      }
      panelHeader={
        <View style={styles.panelHeader}>
          <QuestionList
            questions={questions}
            table={table}
            choices={choices}
            context={context}
            onChange={onChange}
          />
          <PreviewNotices
            preview={preview}
            choices={choices}
            onChange={onChange}
            onOpenTab={setTab}
          />
          {hasLargeText && tabControl}
        </View>
      }
      // With large text the stacked tabs would cover most of the list.
      pinnedBar={!hasLargeText && tabControl}
      rows={entries}
      getRowKey={(entry) => entry.key}
      getRowType={(entry) => entry.type}
      renderRow={renderEntry}
      footer={
        <Button
          label={getButtonLabel()}
          isBusy={isStale}
          isDisabled={unansweredCount > 0 || (!isStale && acceptedRows.length === 0)}
          onPress={() => onImport(acceptedRows)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  panelHeader: { gap: spacing.md, paddingVertical: 10 },
  controls: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
