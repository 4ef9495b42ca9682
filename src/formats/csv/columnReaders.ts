import { getDecimalSeparator } from '@/domain/numberFormats';
import type {
  Amount,
  CalendarDate,
  CurrencyCode,
  ItemStatus,
  TrackingMode,
} from '@/domain/records';

import { findStatus, findTrackingMode, findYesOrNo } from './cellKeywords';
import { findCurrency, findHeaderSymbol } from './currencyCells';
import { detectDateOrder, readDateCell } from './dateCells';
import type {
  CellResult,
  ColumnRole,
  CsvTable,
  ImportContext,
  ImportOptions,
  ProblemCode,
} from './importTypes';
import { getHeaderLabel, isSaleHeader } from './matchHeader';
import {
  detectDecimalSeparator,
  readAmountCell,
  readCountCell,
  type NumberFormat,
} from './numberCells';
import { listColumnTexts } from './readTable';

export interface Column {
  index: number;
  label: string;
}

export interface ValueColumn<Value> extends Column {
  /** `currency` is the row's. Only amounts depend on it. */
  read(text: string, currency: CurrencyCode): CellResult<Value>;
}

/** The column of each field, with the format that its values and the user's answers settle. */
export interface ColumnReaders {
  name?: Column;
  category?: Column;
  notes?: Column;
  icon?: Column;
  noteLines: Column[];
  currency?: ValueColumn<CurrencyCode>;
  price?: ValueColumn<Amount>;
  saleProceeds?: ValueColumn<Amount>;
  extraCosts: ValueColumn<Amount>[];
  usageCounts: ValueColumn<number>[];
  goalTarget?: ValueColumn<number>;
  purchaseDate?: ValueColumn<CalendarDate>;
  statusDate?: ValueColumn<CalendarDate>;
  status?: ValueColumn<ItemStatus>;
  trackingMode?: ValueColumn<TrackingMode>;
  /** The currency of a row that names none: the one in the price's header, or the user's. */
  defaultCurrency: CurrencyCode;
  /** Whether the status date's header speaks of a sale. */
  isSaleDate: boolean;
}

/** Dates and keywords repeat within a column, so each distinct text is read once. */
function cacheByText<Value>(
  read: (text: string) => CellResult<Value>,
): (text: string) => CellResult<Value> {
  const resultsByText = new Map<string, CellResult<Value>>();
  return (text) => {
    const result = resultsByText.get(text) ?? read(text);
    resultsByText.set(text, result);
    return result;
  };
}

function toKeywordColumn<Value>(
  column: Column,
  findValue: (text: string) => Value | null | undefined,
  code: ProblemCode,
): ValueColumn<Value> {
  const read = cacheByText<Value>((text) => {
    const value = findValue(text);
    return value ? { value } : { value: null, code };
  });
  return { ...column, read };
}

function toStatusColumn(column: Column): ValueColumn<ItemStatus> {
  const statusesByAnswer = { yes: 'sold', no: 'active' } as const;
  function findColumnStatus(text: string): ItemStatus | undefined {
    const answer = isSaleHeader(column.label) ? findYesOrNo(text) : undefined;
    return answer ? statusesByAnswer[answer] : findStatus(text);
  }
  return toKeywordColumn(column, findColumnStatus, 'unknownStatus');
}

export function createColumnReaders(
  table: CsvTable,
  options: ImportOptions,
  context: ImportContext,
): ColumnReaders {
  const columns = table.headers.map((header, index) => ({ index, label: getHeaderLabel(header) }));
  const listColumns = (role: ColumnRole): Column[] =>
    columns.filter(({ index }) => options.roles[index] === role);

  function getNumberFormat({ index }: Column): NumberFormat {
    const detected = detectDecimalSeparator(listColumnTexts(table, index));
    return {
      detected: detected ?? (table.isWellwornExport ? '.' : null),
      chosen: options.decimalSeparators[index] ?? null,
      localeSeparator: getDecimalSeparator(context.locale),
    };
  }
  function toAmountColumn(column: Column): ValueColumn<Amount> {
    const format = getNumberFormat(column);
    return { ...column, read: (text, currency) => readAmountCell(text, format, currency) };
  }
  function toCountColumn(column: Column): ValueColumn<number> {
    const format = getNumberFormat(column);
    return { ...column, read: cacheByText((text) => readCountCell(text, format)) };
  }
  function toDateColumn(column: Column): ValueColumn<CalendarDate> {
    const format = {
      detected: detectDateOrder(listColumnTexts(table, column.index), context),
      chosen: options.dateOrders[column.index] ?? null,
    };
    return { ...column, read: cacheByText((text) => readDateCell(text, format, context)) };
  }
  const findRowCurrency = (text: string): CurrencyCode | null =>
    findCurrency(text, options.currency);

  const headerSymbol = findHeaderSymbol(listColumns('price')[0]?.label ?? '');
  return {
    name: listColumns('name')[0],
    category: listColumns('category')[0],
    notes: listColumns('notes')[0],
    icon: listColumns('icon')[0],
    noteLines: listColumns('noteLine'),
    currency: listColumns('currency').map((column) =>
      toKeywordColumn(column, findRowCurrency, 'unknownCurrency'),
    )[0],
    price: listColumns('price').map(toAmountColumn)[0],
    saleProceeds: listColumns('saleProceeds').map(toAmountColumn)[0],
    extraCosts: listColumns('extraCosts').map(toAmountColumn),
    usageCounts: listColumns('usageCount').map(toCountColumn),
    goalTarget: listColumns('goalTarget').map(toCountColumn)[0],
    purchaseDate: listColumns('purchaseDate').map(toDateColumn)[0],
    statusDate: listColumns('statusDate').map(toDateColumn)[0],
    status: listColumns('status').map(toStatusColumn)[0],
    trackingMode: listColumns('trackingMode').map((column) =>
      toKeywordColumn(column, findTrackingMode, 'unknownTrackingMode'),
    )[0],
    defaultCurrency: findRowCurrency(headerSymbol) ?? options.currency,
    isSaleDate: listColumns('statusDate').some(({ label }) => isSaleHeader(label)),
  };
}
