import { truncateText } from '@/domain/limits';
import type { CurrencyCode } from '@/domain/records';

import { isPlaceholder } from './cellKeywords';
import type { Column, ValueColumn } from './columnReaders';
import {
  isFormatQuestion,
  isInvalidCellCode,
  type ProblemCode,
  type ProblemSeverity,
  type RowProblem,
} from './importTypes';

/** Reads the cells of one row, and collects its problems and the lines for its notes. */
export class RowScanner {
  readonly problems: RowProblem[] = [];
  readonly noteLines: string[] = [];

  constructor(
    private readonly cells: readonly string[],
    private readonly ignoresInvalidCells: boolean,
  ) {}

  getText(column: Column | undefined): string {
    return (column && this.cells[column.index]) ?? '';
  }

  /** Whether the row has an error, in `column` when one is given. */
  hasError(column?: Column): boolean {
    return this.problems.some(
      ({ severity, columnIndex }) =>
        severity === 'error' && (!column || column.index === columnIndex),
    );
  }

  hasProblem(code: ProblemCode): boolean {
    return this.problems.some((problem) => problem.code === code);
  }

  report(code: ProblemCode, severity: ProblemSeverity, column?: Column): void {
    const columnIndex = column?.index ?? null;
    this.problems.push({ code, severity, columnIndex, text: this.getText(column) });
  }

  /** Reports an error, unless the user chose to keep invalid cells in the notes. */
  rejectCell(code: ProblemCode, column: Column | undefined): void {
    const isIgnored = this.ignoresInvalidCells && isInvalidCellCode(code);
    this.report(code, isIgnored ? 'resolved' : 'error', column);
    if (isIgnored && column) this.copyToNotes(column);
  }

  copyToNotes(column: Column): void {
    const text = this.getText(column);
    if (text) this.noteLines.push(column.label ? `${column.label}: ${text}` : text);
  }

  readValue<Value>(column: ValueColumn<Value> | undefined, currency: CurrencyCode): Value | null {
    const text = this.getText(column);
    if (!column || text === '') return null;
    const { value, code } = column.read(text, currency);
    if (!code) return value;
    if (value !== null) {
      this.report(code, isFormatQuestion(code) ? 'resolved' : 'notice', column);
    } else if (!isPlaceholder(text)) {
      this.rejectCell(code, column);
    }
    return value;
  }

  /** A text over `maximum` code points is shortened, and kept in full in the notes. */
  readShortText(column: Column | undefined, maximum: number): string | null {
    const text = this.getText(column);
    const shortText = truncateText(text, maximum);
    if (column && shortText !== text) {
      this.report('shortened', 'notice', column);
      this.copyToNotes(column);
    }
    return shortText.trimEnd() || null;
  }
}
