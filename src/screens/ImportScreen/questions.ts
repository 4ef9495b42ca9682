import type { CurrencyCode } from '@/domain/records';
import { listDateReadings } from '@/formats/csv/dateCells';
import type { ImportContext, ImportOptions, RowProblem } from '@/formats/csv/importTypes';
import type { ProblemGroup } from '@/formats/csv/planImport';

export type BlankCode = 'blankPrice' | 'blankDate';

/** Everything that the user decides in the preview. */
export interface ImportChoices {
  options: ImportOptions;
  /** The blanks whose rows the user chose to skip. */
  skippedBlanks: readonly BlankCode[];
  skipsDuplicates: boolean;
}

export interface FormatQuestion {
  code: 'ambiguousDate' | 'ambiguousNumber';
  columnIndex: number;
  example: string;
}

export interface BlankQuestion {
  code: BlankCode;
  rowCount: number;
  /** The currency of the first such row. */
  currency: CurrencyCode;
}

export type Question = (FormatQuestion | BlankQuestion) & { key: string };

const QUESTION_ORDER = ['ambiguousNumber', 'ambiguousDate', 'blankPrice', 'blankDate'];

export function isAnswered(
  { code, columnIndex = null }: Pick<RowProblem, 'code'> & { columnIndex?: number | null },
  { options, skippedBlanks }: ImportChoices,
): boolean {
  switch (code) {
    case 'ambiguousDate':
      return columnIndex !== null && columnIndex in options.dateOrders;
    case 'ambiguousNumber':
      return columnIndex !== null && columnIndex in options.decimalSeparators;
    case 'blankPrice':
      return options.fallbackPrice !== null || skippedBlanks.includes(code);
    case 'blankDate':
      return options.fallbackDate !== null || skippedBlanks.includes(code);
    default:
      return true;
  }
}

function toQuestion(
  { code, columnIndex, occurrences }: ProblemGroup,
  options: ImportOptions,
  context: ImportContext,
): Question | null {
  if (code === 'blankPrice' || code === 'blankDate') {
    const currency = occurrences[0]?.row.values.currency ?? options.currency;
    return { key: code, code, rowCount: occurrences.length, currency };
  }
  if (columnIndex === null) return null;
  const example = occurrences[0]?.text ?? '';
  const key = `format:${columnIndex}`;
  if (code === 'ambiguousDate' || code === 'ambiguousNumber') {
    return { key, code, columnIndex, example };
  }
  // An answer that moves every ambiguous date into the future must stay changeable.
  const followsAnswer =
    code === 'futureDate' &&
    columnIndex in options.dateOrders &&
    listDateReadings(example, context).length > 1;
  return followsAnswer ? { key, code: 'ambiguousDate', columnIndex, example } : null;
}

/** The questions that the rows raise, answered or not, in a stable order. */
export function listQuestions(
  groups: readonly ProblemGroup[],
  options: ImportOptions,
  context: ImportContext,
): Question[] {
  const questionsByKey = new Map<string, Question>();
  for (const group of groups) {
    const question = toQuestion(group, options, context);
    if (question && !questionsByKey.has(question.key)) questionsByKey.set(question.key, question);
  }
  return [...questionsByKey.values()].sort(
    (first, second) => QUESTION_ORDER.indexOf(first.code) - QUESTION_ORDER.indexOf(second.code),
  );
}
