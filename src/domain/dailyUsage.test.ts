import { TODAY, buildItem, buildUsageRecord } from '../../test/builders';
import { buildSummary } from '../../test/buildSummary';
import { hasUsageDetails, listLoggableItems, listRecentDates } from './dailyUsage';

it('lists the seven days that end today, across the start of a year', () => {
  expect(listRecentDates('2027-01-02')).toEqual([
    '2026-12-27',
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
  ]);
});

describe('listLoggableItems', () => {
  const ownership = { purchaseDate: '2027-01-03', status: 'sold', statusDate: '2027-01-06' };
  const summary = buildSummary({ trackingMode: 'use', ...ownership });

  it.each([
    ['2027-01-02', 0],
    ['2027-01-03', 1],
    ['2027-01-06', 1],
    ['2027-01-07', 0],
  ])('on %s lists %d of the items owned from January 3 to 6', (date, count) => {
    const day = { date, today: TODAY, usage: new Map() };
    expect(listLoggableItems([summary], day)).toHaveLength(count);
  });

  it('lists an item with a synced use outside its ownership dates', () => {
    const usage = new Map([[summary.item.id, [buildUsageRecord(summary.item, { date: TODAY })]]]);
    expect(listLoggableItems([summary], { date: TODAY, today: TODAY, usage })).toEqual([summary]);
  });

  it('leaves out an item tracked per day', () => {
    const day = { date: TODAY, today: TODAY, usage: new Map() };
    expect(listLoggableItems([buildSummary({ trackingMode: 'day' })], day)).toEqual([]);
  });
});

it.each([
  ['one plain use', [{}], false],
  ['a note', [{ note: 'Wedding' }], true],
  ['a quantity', [{ quantity: 2 }], true],
  ['two records', [{}, {}], true],
])('hasUsageDetails for %s', (_, overrides, expected) => {
  const usageRecords = overrides.map((fields) => buildUsageRecord(buildItem(), fields));
  expect(hasUsageDetails(usageRecords)).toBe(expected);
});
