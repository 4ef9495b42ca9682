import type { NewItemFields } from '@/domain/items';
import type { DecimalSeparator } from '@/domain/numberFormats';
import type { Amount, CalendarDate, CurrencyCode, TrackingMode } from '@/domain/records';

export interface TableRow {
  /** As a spreadsheet numbers it: from 1, counting titles, the header and empty rows. */
  rowNumber: number;
  cells: readonly string[];
}

export interface CsvTable {
  /** One per column; empty for a column without a header. */
  headers: readonly string[];
  rows: readonly TableRow[];
  isWellwornExport: boolean;
}

export const IMPORT_FIELDS = [
  'name',
  'price',
  'currency',
  'purchaseDate',
  'category',
  'usageCount',
  'extraCosts',
  'status',
  'statusDate',
  'saleProceeds',
  'trackingMode',
  'goalTarget',
  'notes',
  'icon',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** A `noteLine` column adds a `Header: value` line to the notes. */
export type ColumnRole = ImportField | 'noteLine' | 'ignored';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface ImportContext {
  locale: string;
  today: CalendarDate;
}

/** The user's choices. Column-specific ones are keyed by column index. */
export interface ImportOptions {
  roles: readonly ColumnRole[];
  decimalSeparators: Readonly<Record<number, DecimalSeparator>>;
  dateOrders: Readonly<Record<number, DateOrder>>;
  /** For rows that name no currency, and for shared symbols such as `$`. */
  currency: CurrencyCode;
  /** For rows that name no tracking mode. Null selects `use` when a column holds uses. */
  trackingMode: TrackingMode | null;
  /** For rows without a price. Null leaves those rows out. */
  fallbackPrice: Amount | null;
  /** For rows without a purchase date. Null leaves those rows out. */
  fallbackDate: CalendarDate | null;
  /** Treats invalid cells as blank, and copies their text to the notes. */
  ignoresInvalidCells: boolean;
}

/** The causes that `ImportOptions.ignoresInvalidCells` resolves. */
const INVALID_CELL_CODES = [
  'notNumber',
  'negative',
  'tooLarge',
  'tooManyDecimals',
  'notWholeNumber',
  'unknownCurrency',
  'currencyMismatch',
  'invalidDate',
  'futureDate',
  'beforePurchase',
  'unknownStatus',
  'unknownTrackingMode',
  'proceedsWithoutSale',
] as const;

export type ProblemCode =
  | (typeof INVALID_CELL_CODES)[number]
  | 'blankName'
  | 'blankPrice'
  | 'blankDate'
  | 'ambiguousNumber'
  | 'ambiguousDate'
  | 'notesTooLong'
  | 'extraCells'
  | 'totalRow'
  | 'shortened'
  | 'rounded'
  | 'partialDate'
  | 'blankStatusDate';

export function isFormatQuestion(code: ProblemCode): boolean {
  return code === 'ambiguousNumber' || code === 'ambiguousDate';
}

export function isInvalidCellCode(code: ProblemCode): boolean {
  return (INVALID_CELL_CODES as readonly string[]).includes(code);
}

/**
 * An `error` leaves its row out. A `notice` reports an adjusted value. A problem is `resolved`
 * when one of the `ImportOptions` answers it.
 */
export type ProblemSeverity = 'error' | 'notice' | 'resolved';

export interface RowProblem {
  code: ProblemCode;
  severity: ProblemSeverity;
  /** Null when the problem concerns the whole row, or a field that has no column. */
  columnIndex: number | null;
  /** The cell's text. */
  text: string;
}

/** The reading of a cell. `value` is null when the cell is blank or `code` is an error. */
export interface CellResult<Value> {
  value: Value | null;
  code?: ProblemCode;
}

export interface ImportedExtraCost {
  amount: Amount;
  note: string | null;
}

/** What a row states, without fallback values. Null stands for blank or unreadable. */
export interface RowValues {
  name: string | null;
  category: string | null;
  price: Amount | null;
  currency: CurrencyCode;
  purchaseDate: CalendarDate | null;
  usageCount: number | null;
  saleProceeds: Amount | null;
  extraCosts: ImportedExtraCost[];
}

export interface ImportRow {
  rowNumber: number;
  values: RowValues;
  problems: RowProblem[];
  /** Null when `problems` has an error. */
  itemFields: NewItemFields | null;
}

export interface AcceptedRow extends ImportRow {
  itemFields: NewItemFields;
}

export function isAcceptedRow(row: ImportRow): row is AcceptedRow {
  return row.itemFields !== null;
}
