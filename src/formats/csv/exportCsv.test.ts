import fc from 'fast-check';

import { ITEM_ICONS } from '@/domain/categories';
import { calculateItemCosts } from '@/domain/costs';
import { getCurrencyDecimals } from '@/domain/currencies';
import { addDays } from '@/domain/dates';
import { divideAmount } from '@/domain/money';
import { ITEM_STATUSES } from '@/domain/records';

import { buildExtraCost, buildItem, buildUsageRecord, NOW, TODAY } from '../../../test/builders';
import { readCsv } from '../../../test/csv';
import { previewRow } from './buildRecords';
import { formatItemsCsv } from './exportCsv';

function toExportedItem(item, { usageRecords = [], extraCosts = [] } = {}) {
  const costs = calculateItemCosts({ item, usageRecords, extraCosts, today: TODAY });
  return { item, costs, extraCosts, lastUsageDate: usageRecords[0]?.date ?? null };
}

function exportAndImport(fields, overrides) {
  return readCsv(formatItemsCsv([toExportedItem(buildItem(fields))]), overrides).items[0];
}

describe('formatItemsCsv', () => {
  it('writes a BOM, a header and one CRLF row per item with its fields and figures', () => {
    const item = buildItem({
      name: 'Coat, "wool"',
      category: 'Clothing',
      price: '200.5',
      purchaseDate: '2027-01-01',
      trackingMode: 'use',
      status: 'sold',
      statusDate: '2027-01-08',
      saleProceeds: '80',
      goalTarget: 50,
      initialUsageCount: 2,
      icon: 'hanger',
      notes: 'Warm',
      createdAt: NOW.toISOString(),
    });
    const children = { usageRecords: [buildUsageRecord(item)], extraCosts: [buildExtraCost(item)] };

    expect(formatItemsCsv([toExportedItem(item, children)])).toBe(
      '\uFEFFName,Category,Price,Currency,Purchase date,Tracking mode,Status,Status date,' +
        'Sale proceeds,Extra costs,Net cost,Days owned,Uses,Cost per day,Cost per use,Goal,' +
        'Last used,Date added,Icon,Notes\r\n' +
        '"Coat, ""wool""",Clothing,200.5,USD,2027-01-01,use,sold,2027-01-08,' +
        '80,10,130.5,8,3,16.31,43.50,50,2027-01-05,2027-01-10,hanger,Warm\r\n',
    );
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\tx', '\rx', '=1\n+2'])(
    'keeps %j as text in a spreadsheet',
    (name) => {
      expect(formatItemsCsv([toExportedItem(buildItem({ name }))])).toContain(`\r\n"'${name}",`);
    },
  );
});

describe('export then import', () => {
  it('keeps 118.59 under en-US', () => {
    expect(exportAndImport({ price: '118.59', currency: 'EUR' }).price).toBe('118.59');
  });

  it('keeps JOD 12.345 under de-DE', () => {
    expect(exportAndImport({ price: '12.345', currency: 'JOD' }, { locale: 'de-DE' }).price).toBe(
      '12.345',
    );
  });

  it('keeps a name with a comma and quotes, and notes with a line break', () => {
    const fields = { name: 'Καφές, "大"', notes: 'First\nSecond\r\nThird' };
    expect(exportAndImport(fields)).toMatchObject(fields);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\tx', '\rx', "'=1", "'quoted'", '501', 'Total', 'N/A'])(
    'keeps the text %j',
    (text) => {
      const fields = { name: text, category: text, notes: text };
      expect(exportAndImport(fields)).toMatchObject(fields);
    },
  );

  const specialText = fc.constantFrom(
    ',',
    ';',
    '"',
    ', "',
    '\n',
    '\r\n',
    '\t',
    "'",
    '=',
    '-',
    '|',
    '大',
    '🧥',
  );
  const text = fc
    .string({
      unit: fc.oneof(specialText, fc.string({ minLength: 1, maxLength: 1 })),
      maxLength: 12,
    })
    .map((value) => value.trim() || 'x');
  const minorUnits = fc.oneof(fc.nat(99_999), fc.integer({ min: 0, max: 99_999_999_999 }));
  const exportedItem = fc
    .record({
      name: text,
      category: fc.option(text),
      notes: fc.option(text),
      icon: fc.option(fc.constantFrom(...ITEM_ICONS)),
      currency: fc.constantFrom('USD', 'EUR', 'JPY', 'JOD', 'CLF'),
      trackingMode: fc.constantFrom('day', 'use'),
      status: fc.constantFrom(...ITEM_STATUSES),
      goalTarget: fc.option(fc.integer({ min: 1, max: 1_000_000 })),
      initialUsageCount: fc.nat(900_000),
      amounts: fc.tuple(minorUnits, minorUnits, minorUnits),
      daysAgo: fc.tuple(fc.nat(20_000), fc.nat(20_000)),
      quantity: fc.integer({ min: 1, max: 10_000 }),
    })
    .map(({ amounts, daysAgo, quantity, ...fields }) => {
      const [price, proceeds, amount] = amounts.map((units) =>
        divideAmount(String(units), 10 ** getCurrencyDecimals(fields.currency)),
      );
      const item = buildItem({
        ...fields,
        price,
        purchaseDate: addDays(TODAY, -Math.max(...daysAgo)),
        statusDate: fields.status === 'active' ? null : addDays(TODAY, -Math.min(...daysAgo)),
        saleProceeds: fields.status === 'sold' ? proceeds : null,
      });
      return toExportedItem(item, {
        usageRecords: [buildUsageRecord(item, { quantity })],
        extraCosts: [buildExtraCost(item, { amount })],
      });
    });

  it('keeps every field and figure of any items under any locale', () => {
    const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'ja-JP');
    const property = fc.property(
      fc.array(exportedItem, { minLength: 1, maxLength: 6 }),
      locales,
      (exported, locale) => {
        const imported = readCsv(formatItemsCsv(exported), { locale }).rows.map((row) =>
          previewRow(row, NOW),
        );

        expect(imported).toMatchObject(
          exported.map(
            ({
              item: { id, createdAt, updatedAt, isDirty, initialUsageCount, ...item },
              costs,
            }) => ({ item, costs }),
          ),
        );
      },
    );
    fc.assert(property, { seed: 20270110, numRuns: 300 });
  });
});
