import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { FALLBACK_CURRENCY, isCurrencyCode } from '@/domain/currencies';
import { toCalendarDate } from '@/domain/dates';
import { roundUnitCost } from '@/domain/money';
import type { CsvTable, ImportOptions, ImportRow } from '@/formats/csv/importTypes';
import { createDefaultOptions } from '@/formats/csv/matchColumns';
import { createRowReader } from '@/formats/csv/readRows';
import { assertFileSize, CsvFileError, FILE_LIMITS, readCsvTable } from '@/formats/csv/readTable';
import { createI18n } from '@/i18n/createI18n';

import { calculateRowCostPerUse } from './rowFigures';

const USAGE = 'Usage: npm run -s import:preview -- FILE [--locale en-US] [--currency USD]';

const { t } = createI18n('en-US');

function toPreviewEntry(row: ImportRow, { roles }: ImportOptions): object {
  const { name, price, currency, purchaseDate, usageCount } = row.values;
  const unitCost = calculateRowCostPerUse(row, roles);
  const costPerUse = unitCost && roundUnitCost(unitCost, currency);
  return { name, price, currency, purchaseDate, usageCount, costPerUse };
}

function printProblems({ rowNumber, problems }: ImportRow, { headers }: CsvTable): void {
  for (const { code, columnIndex, text } of problems) {
    const column =
      columnIndex === null ? '' : `, column ${headers[columnIndex] || columnIndex + 1}`;
    const value = text && `: ${JSON.stringify(text)}`;
    console.error(`Row ${rowNumber}${column}: ${t(`import.problem.${code}`)}${value}`);
  }
}

function previewImport(): void {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      locale: { type: 'string', default: 'en-US' },
      currency: { type: 'string', default: FALLBACK_CURRENCY },
    },
  });
  if (!positionals[0] || positionals.length > 1) throw new Error(USAGE);
  if (!isCurrencyCode(values.currency)) {
    throw new Error(`--currency must be an ISO 4217 code, received "${values.currency}"`);
  }
  // npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD.
  const filePath = resolve(process.env.INIT_CWD ?? '', positionals[0]);
  assertFileSize(statSync(filePath).size);

  const table = readCsvTable(readFileSync(filePath));
  const context = { locale: values.locale, today: toCalendarDate(new Date()) };
  const options = createDefaultOptions(table, values.currency, context);
  const rows = table.rows.map(createRowReader(table, options, context));
  for (const row of rows) printProblems(row, table);

  const itemRows = rows.filter(({ problems }) => !problems.some(({ code }) => code === 'totalRow'));
  console.log(
    JSON.stringify(
      itemRows.map((row) => toPreviewEntry(row, options)),
      null,
      2,
    ),
  );
}

function describeError(error: unknown): string {
  if (!(error instanceof CsvFileError))
    return error instanceof Error ? error.message : String(error);
  const cause = t(`import.fileError.${error.code}`, { ...FILE_LIMITS, row: error.rowNumber });
  return `${t('import.fileError.title')}. ${cause}`;
}

try {
  previewImport();
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
