import { createDefaultOptions } from '@/formats/csv/matchColumns';
import { createRowReader } from '@/formats/csv/readRows';
import { readCsvTable } from '@/formats/csv/readTable';

import { TODAY } from './builders';

export function encodeText(text) {
  return new TextEncoder().encode(text);
}

/** Reads `lines` as the import screen does, with `overrides` as the user's choices. */
export function readCsv(lines, { locale = 'en-US', currency = 'USD', ...overrides } = {}) {
  const context = { locale, today: TODAY };
  const table = readCsvTable(encodeText([lines].flat().join('\n')));
  const options = { ...createDefaultOptions(table, currency, context), ...overrides };
  const rows = table.rows.map(createRowReader(table, options, context));
  return {
    roles: options.roles,
    rows,
    items: rows.map((row) => row.itemFields),
    problems: rows.flatMap(({ rowNumber, problems }) =>
      problems.map(({ code, severity }) => `${rowNumber} ${severity} ${code}`),
    ),
  };
}

/** Reads one row per entry of `cells`, each valid apart from its cell under `header`. */
export function readColumn(header, cells, overrides = {}) {
  const defaults = { Name: 'Coat', Price: '100', 'Purchase date': '2020-01-15' };
  const rows = cells.map((cell) => Object.values({ ...defaults, [header]: cell }).join(';'));
  const headers = Object.keys({ ...defaults, [header]: '' });
  return readCsv([headers.join(';'), ...rows], overrides);
}
