import { FALLBACK_CURRENCY } from '@/domain/currencies';
import type { CurrencyCode } from '@/domain/records';

import {
  findStatus,
  findTrackingMode,
  findYesOrNo,
  isCountUnit,
  isFreeKeyword,
  isPlaceholder,
} from './cellKeywords';
import { findCurrency, findHeaderSymbol } from './currencyCells';
import { isZeroDate, listDateReadings } from './dateCells';
import type {
  ColumnRole,
  CsvTable,
  ImportContext,
  ImportField,
  ImportOptions,
} from './importTypes';
import {
  MIN_WHOLE_MATCH_SCORE,
  isComputedHeader,
  isIgnoredHeader,
  isSaleHeader,
  isSalePriceHeader,
  isUnrelatedHeader,
  matchHeader,
} from './matchHeader';
import { parseNumber, splitNumberText } from './numberCells';
import { listColumnTexts } from './readTable';

const SAMPLE_SIZE = 60;
// Ranks a column without valid values below every column that has them.
const LOW_PRIORITY_FACTOR = 0.3;

interface Column {
  index: number;
  header: string;
  /** Stated values, spread evenly over the rows. */
  samples: string[];
}

function sampleColumn(table: CsvTable, index: number): string[] {
  const texts = listColumnTexts(table, index);
  const step = Math.ceil(texts.length / SAMPLE_SIZE);
  return texts
    .filter((_, textIndex) => textIndex % step === 0)
    .filter((text) => !isPlaceholder(text) && !isZeroDate(text));
}

/** Negative numbers count: their column is matched, and their rows report the cause. */
function isNumber(text: string): boolean {
  const { numberText, unit } = splitNumberText(text);
  const hasKnownUnit =
    /^$|^kr|×|\p{Sc}/iu.test(unit) || isCountUnit(unit) || !!findCurrency(unit, FALLBACK_CURRENCY);
  return hasKnownUnit && parseNumber(numberText, '.').code !== 'notNumber';
}

function fitsField(
  field: ImportField,
  text: string,
  header: string,
  context: ImportContext,
): boolean {
  switch (field) {
    case 'price':
      return isNumber(text) || isFreeKeyword(text);
    case 'extraCosts':
    case 'saleProceeds':
    case 'usageCount':
    case 'goalTarget':
      return isNumber(text);
    case 'purchaseDate':
    case 'statusDate':
      return listDateReadings(text, context).length > 0;
    case 'currency':
      return !/\d/.test(text);
    case 'status':
      return !!findStatus(text) || (isSaleHeader(header) && !!findYesOrNo(text));
    case 'trackingMode':
      return !!findTrackingMode(text);
    case 'name':
      return !isNumber(text);
    default:
      return true;
  }
}

function isMajority({ samples }: Column, predicate: (text: string) => boolean): boolean {
  return samples.filter(predicate).length * 2 >= samples.length;
}

/** `Wears 2023` and `Wears 2024` are parts of one count. */
function differOnlyInDigits(firstHeader: string, secondHeader: string): boolean {
  return (
    firstHeader !== secondHeader &&
    firstHeader.replace(/\d/g, '') === secondHeader.replace(/\d/g, '')
  );
}

function assignByHeaders(columns: Column[], context: ImportContext): (ImportField | null)[] {
  const candidates = columns.flatMap((column) =>
    matchHeader(column.header).flatMap(({ field, score }) => {
      const fits = isMajority(column, (text) => fitsField(field, text, column.header, context));
      // Malformed figures under a field's own header are matched last, so that each reports its
      // cause. Words, such as `cheap` under `Cost`, are another kind of column.
      if (
        !fits &&
        (score < MIN_WHOLE_MATCH_SCORE || !isMajority(column, (text) => /\d/.test(text)))
      )
        return [];
      const factor = fits && column.samples.length > 0 ? 1 : LOW_PRIORITY_FACTOR;
      return [{ column, field, score: score * factor }];
    }),
  );
  const recordsStatuses = candidates.some(
    ({ field, score }) =>
      (field === 'status' || field === 'statusDate') && score >= MIN_WHOLE_MATCH_SCORE,
  );

  const fields: (ImportField | null)[] = columns.map(() => null);
  for (const { column, field } of candidates.sort((first, second) => second.score - first.score)) {
    const assignedColumn = columns[fields.indexOf(field)];
    const isAvailable =
      !assignedColumn ||
      field === 'extraCosts' ||
      (field === 'usageCount' && differOnlyInDigits(assignedColumn.header, column.header));
    if (fields[column.index] || !isAvailable) continue;
    if (field === 'saleProceeds' && isSalePriceHeader(column.header) && !recordsStatuses) continue;
    fields[column.index] = field;
  }
  return fields;
}

/** Fills in the fields that no header names, from columns whose header says nothing else. */
function assignByValues(
  columns: Column[],
  fields: (ImportField | null)[],
  context: ImportContext,
): void {
  const hasKnownHeaders = fields.some(Boolean);
  const unknownColumns = columns.filter(
    ({ header, samples }) =>
      samples.length > 0 &&
      matchHeader(header).length === 0 &&
      !isComputedHeader(header) &&
      !isUnrelatedHeader(header),
  );
  function assignFirst(field: ImportField, predicate: (text: string) => boolean): void {
    if (fields.includes(field)) return;
    const match = unknownColumns.find(
      (column) => !fields[column.index] && isMajority(column, predicate),
    );
    if (match) fields[match.index] = field;
  }

  assignFirst(
    'purchaseDate',
    (text) => !isNumber(text) && fitsField('purchaseDate', text, '', context),
  );
  assignFirst('price', (text) => isNumber(text) && /\p{Sc}|[.,]\d\d$/u.test(text));
  const numberColumns = unknownColumns.filter((column) => isMajority(column, isNumber));
  if (!hasKnownHeaders && numberColumns.length === 1) assignFirst('price', isNumber);
  assignFirst(
    'currency',
    (text) => /^[A-Z]{3}$/.test(text) && !!findCurrency(text, FALLBACK_CURRENCY),
  );
  assignFirst('name', (text) => !isNumber(text));
}

function getUnmatchedRole({ header, samples }: Column, table: CsvTable): ColumnRole {
  const isIrrelevant = samples.length === 0 || isComputedHeader(header) || isIgnoredHeader(header);
  return isIrrelevant || table.isWellwornExport ? 'ignored' : 'noteLine';
}

/** The role of each column, judged by its header and by its values. */
export function matchColumns(table: CsvTable, context: ImportContext): ColumnRole[] {
  const columns = table.headers.map((header, index) => ({
    index,
    header,
    samples: sampleColumn(table, index),
  }));
  const fields = assignByHeaders(columns, context);
  assignByValues(columns, fields, context);
  return columns.map((column) => fields[column.index] ?? getUnmatchedRole(column, table));
}

/** Gives `role` to a column. A column that loses its field to it becomes a line of the notes. */
export function assignRole(
  roles: readonly ColumnRole[],
  columnIndex: number,
  role: ColumnRole,
): ColumnRole[] {
  const isRepeatable = role === 'extraCosts' || role === 'noteLine' || role === 'ignored';
  return roles.map((currentRole, index) => {
    if (index === columnIndex) return role;
    return currentRole === role && !isRepeatable ? 'noteLine' : currentRole;
  });
}

/** The currency that the price column's header or most of its values name, or null. */
function detectCurrency(
  table: CsvTable,
  priceIndex: number,
  preferredCurrency: CurrencyCode,
): CurrencyCode | null {
  const units = sampleColumn(table, priceIndex).map((text) => splitNumberText(text).unit);
  const commonUnit = units.find(
    (unit) => units.filter((other) => other === unit).length * 2 > units.length,
  );
  const symbol = findHeaderSymbol(table.headers[priceIndex] ?? '') || commonUnit;
  return symbol ? findCurrency(symbol, preferredCurrency) : null;
}

export function createDefaultOptions(
  table: CsvTable,
  currency: CurrencyCode,
  context: ImportContext,
): ImportOptions {
  const roles = matchColumns(table, context);
  return {
    roles,
    decimalSeparators: {},
    dateOrders: {},
    currency: detectCurrency(table, roles.indexOf('price'), currency) ?? currency,
    trackingMode: null,
    fallbackPrice: null,
    fallbackDate: null,
    ignoresInvalidCells: false,
  };
}
