import { isInvalidCellCode, type ImportRow } from '@/formats/csv/importTypes';
import type { ProblemGroup, ProblemOccurrence } from '@/formats/csv/planImport';

import type { RowFlag } from './PreviewRow';
import { isAnswered, type ImportChoices } from './questions';

export const PREVIEW_TABS = ['items', 'columns', 'problems'] as const;
export type PreviewTab = (typeof PREVIEW_TABS)[number];

/** An entry of the preview's virtualized list. `controls` opens each tab. */
export type PreviewEntry = { key: string } & (
  | { type: 'controls' }
  | { type: 'item'; row: ImportRow }
  | { type: 'problemHeading'; group: ProblemGroup }
  | { type: 'problem'; occurrence: ProblemOccurrence }
);

/** Errors first, then adjusted values. Answered questions are left out. */
export function listReportedGroups(groups: readonly ProblemGroup[]): ProblemGroup[] {
  return [
    ...groups.filter(({ severity }) => severity === 'error'),
    ...groups.filter(
      ({ code, severity }) =>
        severity === 'notice' || (severity === 'resolved' && isInvalidCellCode(code)),
    ),
  ];
}

export function listPreviewEntries(
  tab: PreviewTab,
  rows: readonly ImportRow[],
  reportedGroups: readonly ProblemGroup[],
): PreviewEntry[] {
  const controls: PreviewEntry = { type: 'controls', key: `controls:${tab}` };
  switch (tab) {
    case 'columns':
      return [controls];
    case 'items':
      return [
        controls,
        ...rows.map((row): PreviewEntry => ({ type: 'item', key: `item:${row.rowNumber}`, row })),
      ];
    case 'problems':
      return [
        controls,
        ...reportedGroups.flatMap((group): PreviewEntry[] => [
          { type: 'problemHeading', key: group.key, group },
          ...group.occurrences.map((occurrence): PreviewEntry => ({
            type: 'problem',
            key: `${group.key}:${occurrence.row.rowNumber}`,
            occurrence,
          })),
        ]),
      ];
  }
}

/** Why `row` would not be imported, or null when it would. */
export function getRowFlag(
  row: ImportRow,
  skippedRows: ReadonlySet<ImportRow>,
  choices: ImportChoices,
): RowFlag | null {
  if (skippedRows.has(row)) return 'duplicate';
  if (row.itemFields) return null;
  const isPending = row.problems.every(
    (problem) => problem.severity !== 'error' || !isAnswered(problem, choices),
  );
  return isPending ? 'pending' : 'rejected';
}
