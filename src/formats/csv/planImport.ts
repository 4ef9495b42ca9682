import {
  isAcceptedRow,
  isFormatQuestion,
  type AcceptedRow,
  type ImportRow,
  type ProblemCode,
  type ProblemSeverity,
} from './importTypes';

export interface ProblemOccurrence {
  row: ImportRow;
  /** The cell's text. */
  text: string;
}

/** The rows that share one cause in one column. */
export interface ProblemGroup {
  key: string;
  code: ProblemCode;
  severity: ProblemSeverity;
  columnIndex: number | null;
  occurrences: ProblemOccurrence[];
}

export interface ImportPlan {
  acceptedRows: AcceptedRow[];
  /** In the order of their first row. */
  problemGroups: ProblemGroup[];
}

/** What importing `rows` without `skippedRows` would add, and the problems of the rows. */
export function planImport(
  rows: readonly ImportRow[],
  skippedRows: ReadonlySet<ImportRow>,
): ImportPlan {
  const groupsByKey = new Map<string, ProblemGroup>();
  for (const row of rows) {
    for (const { code, severity, columnIndex, text } of row.problems) {
      // A format decides whether a row is a duplicate, so its question stays.
      if (skippedRows.has(row) && !isFormatQuestion(code)) continue;
      const key = `${code}:${severity}:${columnIndex}`;
      const group = groupsByKey.get(key) ?? { key, code, severity, columnIndex, occurrences: [] };
      group.occurrences.push({ row, text });
      groupsByKey.set(key, group);
    }
  }
  return {
    acceptedRows: rows.filter(isAcceptedRow).filter((row) => !skippedRows.has(row)),
    problemGroups: [...groupsByKey.values()],
  };
}
