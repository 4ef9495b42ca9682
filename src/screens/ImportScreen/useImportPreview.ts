import { useMemo } from 'react';

import { findDuplicateRows } from '@/formats/csv/findDuplicates';
import type { AcceptedRow, ImportContext, ImportRow } from '@/formats/csv/importTypes';
import { planImport, type ProblemGroup } from '@/formats/csv/planImport';
import { useAppSelector } from '@/store/hooks';
import { selectItems } from '@/store/itemSelectors';

import { getRowFlag, listReportedGroups } from './previewEntries';
import { isAnswered, listQuestions, type ImportChoices, type Question } from './questions';

const NO_ROWS: ReadonlySet<ImportRow> = new Set();

export interface ImportPreviewState {
  acceptedRows: readonly AcceptedRow[];
  skippedRows: ReadonlySet<ImportRow>;
  duplicateCount: number;
  rejectedCount: number;
  reportedGroups: readonly ProblemGroup[];
  questions: readonly Question[];
  unansweredCount: number;
}

/** What importing `rows` with `choices` would do to the current items. */
export function useImportPreview(
  rows: readonly ImportRow[],
  choices: ImportChoices,
  context: ImportContext,
): ImportPreviewState {
  const items = useAppSelector(selectItems);
  const duplicateRows = useMemo(() => findDuplicateRows(rows, items), [rows, items]);
  const skippedRows = choices.skipsDuplicates ? duplicateRows : NO_ROWS;
  const plan = useMemo(() => planImport(rows, skippedRows), [rows, skippedRows]);
  const reportedGroups = useMemo(() => listReportedGroups(plan.problemGroups), [plan]);
  const rejectedCount = useMemo(
    () => rows.filter((row) => getRowFlag(row, skippedRows, choices) === 'rejected').length,
    [rows, skippedRows, choices],
  );
  const questions = listQuestions(plan.problemGroups, choices.options, context);

  return {
    acceptedRows: plan.acceptedRows,
    skippedRows,
    duplicateCount: duplicateRows.size,
    rejectedCount,
    reportedGroups,
    questions,
    unansweredCount: questions.filter((question) => !isAnswered(question, choices)).length,
  };
}
