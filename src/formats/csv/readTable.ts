import Papa from 'papaparse';

import { EXPORT_HEADERS } from './exportCsv';
import { unescapeFormula } from './formulaEscaping';
import type { CsvTable, TableRow } from './importTypes';
import { isKnownHeader } from './matchHeader';

export const FILE_LIMITS = { megabytes: 10, rowCount: 20_000, columnCount: 200 } as const;

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 50_000;

export type CsvFileErrorCode =
  'tooLarge' | 'tooManyRows' | 'tooManyColumns' | 'notUtf8' | 'noRows' | 'malformedQuotes';

export class CsvFileError extends Error {
  constructor(
    readonly code: CsvFileErrorCode,
    readonly rowNumber?: number,
  ) {
    super(`CSV file rejected with code "${code}"${rowNumber ? ` at row ${rowNumber}` : ''}`);
    this.name = 'CsvFileError';
  }
}

/** Throws a `CsvFileError`. Call it before reading a file's bytes. */
export function assertFileSize(byteCount: number): void {
  if (byteCount > FILE_LIMITS.megabytes * 1024 * 1024) throw new CsvFileError('tooLarge');
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new CsvFileError('notUtf8');
  }
}

function countKnownHeaders(cells: readonly string[]): number {
  return new Set(cells.slice(0, FILE_LIMITS.columnCount).filter(isKnownHeader)).size;
}

/**
 * Prefers the delimiter that reveals the most known headers. Papa Parse's own guess compares
 * field counts, which decimal commas and title rows mislead.
 */
function detectDialect(text: string): { delimiter: string; newline: '\r' | '\n' } {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  const config = { preview: HEADER_SEARCH_ROW_COUNT, skipEmptyLines: true };
  const guess = Papa.parse(sample, { ...config, delimitersToGuess: DELIMITERS }).meta;
  const delimiters = [guess.delimiter, ...DELIMITERS.filter((other) => other !== guess.delimiter)];
  const scores = delimiters.map((delimiter) =>
    Math.max(
      0,
      ...Papa.parse<string[]>(sample, { ...config, delimiter }).data.map(countKnownHeaders),
    ),
  );
  return {
    delimiter: delimiters[scores.indexOf(Math.max(...scores))] ?? guess.delimiter,
    // Splitting at LF also reads CRLF and a mix of the two, since cells are trimmed.
    newline: guess.linebreak === '\r' ? '\r' : '\n',
  };
}

/** Turns `a, "b, c"` into `a,"b, c"`, because a quote opens a field only at its very start. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  const boundary = `[${delimiter}\\r\\n]`;
  const quotedField = `(^|${boundary}) *("[^"]*(?:""[^"]*)*")(?= *(?:${boundary}|$))`;
  return text.replace(new RegExp(quotedField, 'g'), '$1$2');
}

function cleanCell(cell: string): string {
  return unescapeFormula(cell.trim());
}

interface ParsedRow extends TableRow {
  /** Includes the trailing blank cells. */
  fieldCount: number;
}

/** The rows that have a cell, without their trailing blank cells. */
function parseRows(text: string, dialect: ReturnType<typeof detectDialect>): ParsedRow[] {
  const rows: ParsedRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, dialect.delimiter), {
    ...dialect,
    step: ({ data, errors }) => {
      rowNumber += 1;
      if (errors.length > 0) throw new CsvFileError('malformedQuotes', rowNumber);
      const cells = data.map(cleanCell);
      while (cells[cells.length - 1] === '') cells.pop();
      if (cells.length > FILE_LIMITS.columnCount) throw new CsvFileError('tooManyColumns');
      if (cells.length > 0) rows.push({ rowNumber, cells, fieldCount: data.length });
      if (rows.length > FILE_LIMITS.rowCount + HEADER_SEARCH_ROW_COUNT) {
        throw new CsvFileError('tooManyRows');
      }
    },
  });
  return rows;
}

/** The index of the header in `rows`, or of the first row of a table that has no header. */
function findTableStart(rows: readonly TableRow[]): { index: number; hasHeader: boolean } {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }) => cells);
  const scores = firstRows.map(countKnownHeaders);
  const bestScore = Math.max(...scores);
  if (bestScore >= 2) return { index: scores.indexOf(bestScore), hasHeader: true };

  const widths = firstRows.map((cells) => cells.filter(Boolean).length);
  const index = widths.findIndex((width) => width * 2 > Math.max(...widths));
  const hasNumber = firstRows[index]?.some((cell) => /^\D{0,3}\d/.test(cell));
  return { index, hasHeader: scores[index] === 1 || !hasNumber };
}

/** A rule, a code fence or a row of unit symbols. */
function isDecoration({ cells }: TableRow): boolean {
  return cells.every((cell) => /^[-–—=_*#%`\p{Sc}]*$/u.test(cell));
}

/** Appends each currency symbol of a row of units to its column's header. */
function appendUnits(headers: readonly string[], nextRow: TableRow | undefined): string[] {
  const units = nextRow && isDecoration(nextRow) ? nextRow.cells : [];
  return headers.map((header, index) =>
    /\p{Sc}/u.test(units[index] ?? '') ? `${header} (${units[index]})` : header,
  );
}

/** Finds the table in a CSV file. Throws a `CsvFileError` when the file cannot be imported. */
export function readCsvTable(bytes: Uint8Array): CsvTable {
  assertFileSize(bytes.length);
  // NUL pads fixed-width exports. It is invisible, and the server cannot store it.
  const text = decodeText(bytes).replace(/\0/g, '');
  const dialect = detectDialect(text);
  const allRows = parseRows(text, dialect);

  const { index, hasHeader } = findTableStart(allRows);
  const headerRow = hasHeader ? allRows[index] : undefined;
  const headerCells = headerRow?.cells ?? [];
  const isRepeatedHeader = ({ cells }: TableRow): boolean =>
    hasHeader && headerCells.every((header, columnIndex) => header === cells[columnIndex]);
  const rows = allRows.slice(index).filter((row) => !isRepeatedHeader(row) && !isDecoration(row));
  if (rows.length === 0) throw new CsvFileError('noRows');
  if (rows.length > FILE_LIMITS.rowCount) throw new CsvFileError('tooManyRows');

  // A spreadsheet writes a blank header over an unnamed column. A cell beyond those is an error.
  const rowWidth = rows.reduce((width, { cells }) => Math.max(width, cells.length), 0);
  const columnCount = Math.max(
    headerCells.length,
    Math.min(rowWidth, headerRow?.fieldCount ?? Infinity),
  );
  const headers = appendUnits(
    Array.from({ length: columnCount }, (_, columnIndex) => headerCells[columnIndex] ?? ''),
    allRows[index + 1],
  );
  // A spreadsheet that saves the export again with decimal commas also changes the delimiter.
  const isWellwornExport = dialect.delimiter === ',' && headers.join() === EXPORT_HEADERS.join();
  return { headers, rows, isWellwornExport };
}

export function listColumnTexts(table: CsvTable, columnIndex: number): string[] {
  return table.rows.map(({ cells }) => cells[columnIndex] ?? '').filter(Boolean);
}
