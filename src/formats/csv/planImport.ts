import {
  isFormatQuestion,
  type ImportRow,
  type ItemDraft,
  type ProblemCode,
  type ProblemSeverity,
} from './importTypes';

/** The rows that share one cause in one column. */
export interface ProblemGroup {
  key: string;
  code: ProblemCode;
  severity: ProblemSeverity;
  columnIndex: number | null;
  occurrences: { row: ImportRow; text: string }[];
}

export interface PlannedItem extends ItemDraft {
  rowNumber: number;
}

export interface ImportPlan {
  items: PlannedItem[];
  /** Rows with an error, not counting skipped duplicates. */
  rejectedCount: number;
  /** In the order of their first row. */
  problemGroups: ProblemGroup[];
}

/** What importing `rows` without `skippedRows` would add, and what stands in the way. */
export function planImport(
  rows: readonly ImportRow[],
  skippedRows: ReadonlySet<ImportRow>,
): ImportPlan {
  const items: PlannedItem[] = [];
  const groupsByKey = new Map<string, ProblemGroup>();
  for (const row of rows) {
    const { rowNumber, itemFields, values } = row;
    const isSkipped = skippedRows.has(row);
    if (itemFields && !isSkipped) {
      items.push({ rowNumber, itemFields, extraCosts: values.extraCosts });
    }
    for (const { code, severity, columnIndex, text } of row.problems) {
      // A format decides whether a row is a duplicate, so its question stays.
      if (isSkipped && !isFormatQuestion(code)) continue;
      const key = `${code}:${severity}:${columnIndex}`;
      const group = groupsByKey.get(key) ?? { key, code, severity, columnIndex, occurrences: [] };
      group.occurrences.push({ row, text });
      groupsByKey.set(key, group);
    }
  }
  return {
    items,
    rejectedCount: rows.length - items.length - skippedRows.size,
    problemGroups: [...groupsByKey.values()],
  };
}
