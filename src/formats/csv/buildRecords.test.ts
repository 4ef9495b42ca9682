import fc from 'fast-check';

import { getCurrencyDecimals } from '@/domain/currencies';
import { isCalendarDate } from '@/domain/dates';
import { countDecimals } from '@/domain/money';
import { isEndStatus } from '@/domain/records';

import { createTestId, NOW, TODAY } from '../../../test/builders';
import { readCsv } from '../../../test/csv';
import { buildImportedRecords } from './buildRecords';

const HEADER =
  'Name;Price;Currency;Purchase date;Category;Uses;Repairs;Status;Status date;Proceeds;Goal;Notes';

function buildRecords(lines, overrides = {}) {
  const { roles } = readCsv([HEADER, 'Coat']);
  return readCsv([HEADER, ...lines], { roles, ...overrides })
    .rows.filter((row) => row.itemFields)
    .map((row) => buildImportedRecords(row, createTestId, NOW));
}

describe('buildImportedRecords', () => {
  const SOLD_COAT = 'Coat;200;USD;2024-01-31;;5;20;Sold;2025-06-30;80';

  it('dates an extra cost on the purchase date', () => {
    const [{ item, extraCosts }] = buildRecords([SOLD_COAT]);
    expect(extraCosts).toMatchObject([{ itemId: item.id, amount: '20', date: '2024-01-31' }]);
  });

  it('adds a sale to the status history', () => {
    const [{ statusEvents }] = buildRecords([SOLD_COAT]);
    expect(statusEvents).toMatchObject([{ status: 'sold', date: '2025-06-30', proceeds: '80' }]);
  });

  it('gives only records within the limits and date rules, whatever the cells hold', () => {
    const cell = (...texts) =>
      fc.oneof(fc.constantFrom('', ...texts), fc.stringMatching(/^[\d.,e$ /-]{0,16}$/));
    const amount = cell('12', '9.5', '0.123456', '999999999999.999999', '1e15', '-3', '€4');
    const count = cell('0', '7', '1000001', '2.5');
    const date = cell('1899-12-31', '1950', '2024-02-29', '2026-12-31', '2027-01-11', '99999');
    const text = fc.constantFrom('', 'Coat', '🧥'.repeat(90), 'x'.repeat(4_990));
    const status = fc.constantFrom('', 'Sold', 'Idle', 'Retired', 'Lent');
    const currency = fc.constantFrom('', 'JPY', 'JOD', 'XXX');
    const line = fc
      .tuple(text, amount, currency, date, text, count, amount, status, date, amount, count, text)
      .map((cells) => cells.join(';'));
    const overrides = { ignoresInvalidCells: true, fallbackPrice: '5', fallbackDate: '2026-01-10' };

    const property = fc.property(fc.array(line, { maxLength: 10 }), (lines) => {
      for (const { item, extraCosts } of buildRecords(['Coat', ...lines], overrides)) {
        const amounts = [
          item.price,
          item.saleProceeds ?? '0',
          ...extraCosts.map((cost) => cost.amount),
        ];
        for (const value of amounts) {
          expect(value).toMatch(/^\d{1,12}(\.\d{1,4})?$/);
          expect(countDecimals(value)).toBeLessThanOrEqual(getCurrencyDecimals(item.currency));
        }
        const dates = ['1900-01-01', item.purchaseDate, item.statusDate ?? TODAY, TODAY];
        expect([...dates].sort().filter(isCalendarDate)).toEqual(dates);
        expect(isEndStatus(item.status) && item.statusDate === null).toBe(false);
        expect(item.name).toMatch(/^.{1,80}$/su);
        expect(item.category ?? '').toMatch(/^.{0,40}$/su);
        expect([...(item.notes ?? '')].length).toBeLessThanOrEqual(5_000);
        expect(String(item.initialUsageCount)).toMatch(/^(\d{1,6}|1000000)$/);
        expect(String(item.goalTarget)).toMatch(/^(null|[1-9]\d{0,5}|1000000)$/);
      }
    });
    fc.assert(property, { seed: 20270110, numRuns: 200 });
  });
});
