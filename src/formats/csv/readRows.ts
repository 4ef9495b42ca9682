import { ITEM_ICONS } from '@/domain/categories';
import { getCurrencyDecimals } from '@/domain/currencies';
import { LIMITS, truncateText } from '@/domain/limits';
import { countDecimals, isZeroAmount } from '@/domain/money';
import {
  isEndStatus,
  type Amount,
  type CalendarDate,
  type CurrencyCode,
  type Item,
  type ItemStatus,
  type TrackingMode,
} from '@/domain/records';

import { isTotalKeyword } from './cellKeywords';
import { createColumnReaders, type Column, type ColumnReaders } from './columnReaders';
import { findCurrency } from './currencyCells';
import type {
  CsvTable,
  ImportContext,
  ImportedExtraCost,
  ImportOptions,
  ImportRow,
  TableRow,
} from './importTypes';
import { splitNumberText } from './numberCells';
import { RowScanner } from './RowScanner';

type StatusFields = Pick<Item, 'status' | 'statusDate' | 'saleProceeds'>;

export function getTrackingMode({ trackingMode, roles }: ImportOptions): TrackingMode {
  return trackingMode ?? (roles.includes('usageCount') ? 'use' : 'day');
}

/** A row of figures whose only word is `Total` or the like. */
function isTotalRow(cells: readonly string[]): boolean {
  const hasDate = cells.some((cell) => /\d[-/.]\d+[-/.]\d/.test(cell));
  if (hasDate) return false;
  const labels = cells.filter((cell) => cell !== '' && !/\d/.test(cell));
  return labels.length === 1 && labels.every(isTotalKeyword);
}

function readCurrency(scanner: RowScanner, columns: ColumnReaders): CurrencyCode {
  const { currency, price, defaultCurrency } = columns;
  const statedCurrency = scanner.readValue(currency, defaultCurrency);
  if (statedCurrency) return statedCurrency;
  const { unit } = splitNumberText(scanner.getText(price));
  return (unit && findCurrency(unit, defaultCurrency)) || defaultCurrency;
}

/** Reports a blank required cell and returns the user's value for it, if any. */
function fillBlank<Value>(
  scanner: RowScanner,
  code: 'blankPrice' | 'blankDate',
  column: Column | undefined,
  fallback: Value | null,
): Value | null {
  // An unreadable cell is not blank, and a row without a name is left out whatever the answer.
  if ((column && scanner.hasError(column)) || scanner.hasProblem('blankName')) return null;
  scanner.report(code, fallback === null ? 'error' : 'resolved', column);
  return fallback;
}

/** The sum of the columns of uses, or null when none has a value. */
function readUsageCount(
  scanner: RowScanner,
  columns: ColumnReaders,
  currency: CurrencyCode,
): number | null {
  let total: number | null = null;
  for (const column of columns.usageCounts) {
    const count = scanner.readValue(column, currency);
    if (count === null) continue;
    const nextTotal: number = (total ?? 0) + count;
    if (nextTotal > LIMITS.count) scanner.rejectCell('tooLarge', column);
    else total = nextTotal;
  }
  return total;
}

function readExtraCosts(
  scanner: RowScanner,
  columns: ColumnReaders,
  currency: CurrencyCode,
): ImportedExtraCost[] {
  return columns.extraCosts.flatMap((column) => {
    const amount = scanner.readValue(column, currency);
    const note = truncateText(column.label, LIMITS.shortNoteLength) || null;
    return amount === null || isZeroAmount(amount) ? [] : [{ amount, note }];
  });
}

/** The status of a row that names none. Proceeds of 0 alone are not a sale. */
function inferStatus(
  columns: ColumnReaders,
  hasProceeds: boolean,
  statusDate: CalendarDate | null,
): ItemStatus {
  if (hasProceeds || (statusDate && columns.isSaleDate)) return 'sold';
  return statusDate && !columns.status ? 'retired' : 'active';
}

function readStatusFields(
  scanner: RowScanner,
  columns: ColumnReaders,
  row: { currency: CurrencyCode; purchaseDate: CalendarDate | null; today: CalendarDate },
): StatusFields {
  const proceeds = scanner.readValue(columns.saleProceeds, row.currency);
  const hasProceeds = proceeds !== null && !isZeroAmount(proceeds);
  let statusDate = scanner.readValue(columns.statusDate, row.currency);
  const status =
    scanner.readValue(columns.status, row.currency) ??
    inferStatus(columns, hasProceeds, statusDate);

  if (hasProceeds && status !== 'sold') {
    scanner.rejectCell('proceedsWithoutSale', columns.saleProceeds);
  }
  if (statusDate && row.purchaseDate && statusDate < row.purchaseDate) {
    scanner.rejectCell('beforePurchase', columns.statusDate);
    statusDate = null;
  }
  if (isEndStatus(status) && !statusDate && !scanner.hasError()) {
    scanner.report('blankStatusDate', 'notice');
    statusDate = row.today;
  }
  return { status, statusDate, saleProceeds: status === 'sold' ? proceeds : null };
}

/** Must run last, because other cells add lines to the notes. */
function readNotes(scanner: RowScanner, columns: ColumnReaders): string | null {
  for (const column of columns.noteLines) scanner.copyToNotes(column);
  const notes = [scanner.getText(columns.notes), ...scanner.noteLines].filter(Boolean).join('\n');
  if (truncateText(notes, LIMITS.longNoteLength) !== notes) scanner.report('notesTooLong', 'error');
  return notes || null;
}

function getFallbackPrice({ fallbackPrice }: ImportOptions, currency: CurrencyCode): Amount | null {
  const isValid = fallbackPrice && countDecimals(fallbackPrice) <= getCurrencyDecimals(currency);
  return isValid ? fallbackPrice : null;
}

/** A row that is not read at all, because its cells are not an item's. */
function rejectRow(
  { rowNumber, cells }: TableRow,
  code: 'totalRow' | 'extraCells',
  { name, defaultCurrency }: ColumnReaders,
): ImportRow {
  return {
    rowNumber,
    values: {
      name: (name && cells[name.index]) || null,
      category: null,
      price: null,
      currency: defaultCurrency,
      purchaseDate: null,
      usageCount: null,
      saleProceeds: null,
      extraCosts: [],
    },
    problems: [{ code, severity: 'error', columnIndex: null, text: '' }],
    itemFields: null,
  };
}

function readRow(
  { rowNumber, cells }: TableRow,
  columns: ColumnReaders,
  options: ImportOptions,
  today: CalendarDate,
): ImportRow {
  const scanner = new RowScanner(cells, options.ignoresInvalidCells);
  const name = scanner.readShortText(columns.name, LIMITS.nameLength);
  if (name === null) scanner.report('blankName', 'error', columns.name);

  const currency = readCurrency(scanner, columns);
  const statedPrice = scanner.readValue(columns.price, currency);
  const price =
    statedPrice ??
    fillBlank(scanner, 'blankPrice', columns.price, getFallbackPrice(options, currency));
  const statedDate = scanner.readValue(columns.purchaseDate, currency);
  const purchaseDate =
    statedDate ?? fillBlank(scanner, 'blankDate', columns.purchaseDate, options.fallbackDate);
  const usageCount = readUsageCount(scanner, columns, currency);
  const extraCosts = readExtraCosts(scanner, columns, currency);

  const iconText = scanner.getText(columns.icon);
  const optionalFields = {
    ...readStatusFields(scanner, columns, { currency, purchaseDate, today }),
    category: scanner.readShortText(columns.category, LIMITS.categoryLength),
    icon: (iconText && ITEM_ICONS.find((icon) => icon === iconText)) || null,
    trackingMode: scanner.readValue(columns.trackingMode, currency) ?? getTrackingMode(options),
    goalTarget: scanner.readValue(columns.goalTarget, currency) || null,
    initialUsageCount: usageCount ?? 0,
    notes: readNotes(scanner, columns),
  };
  const isValid = name !== null && price !== null && purchaseDate !== null && !scanner.hasError();
  return {
    rowNumber,
    values: {
      name,
      category: optionalFields.category,
      price: statedPrice,
      currency,
      purchaseDate: statedDate,
      usageCount,
      saleProceeds: optionalFields.saleProceeds,
      extraCosts,
    },
    problems: scanner.problems,
    itemFields: isValid ? { name, price, currency, purchaseDate, ...optionalFields } : null,
  };
}

/** Settles each column's format, and returns a function that reads one row of `table`. */
export function createRowReader(
  table: CsvTable,
  options: ImportOptions,
  context: ImportContext,
): (row: TableRow) => ImportRow {
  const columns = createColumnReaders(table, options, context);
  return (row) => {
    // An unquoted delimiter shifts the cells after it, so none of them can be trusted.
    if (row.cells.length > table.headers.length) return rejectRow(row, 'extraCells', columns);
    if (isTotalRow(row.cells)) return rejectRow(row, 'totalRow', columns);
    return readRow(row, columns, options, context.today);
  };
}
