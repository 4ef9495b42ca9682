import { TODAY, buildExtraCost, buildItem, buildUsageRecord } from '../../test/builders';
import { buildCostHistory } from './costHistory';
import { addDays } from './dates';
import { calculatePeriodUsage, calculateTrend, getTrendDirection, listTrendRanges } from './trend';

function buildHistory(fields, usageDates = [], extraCostFields = []) {
  const item = buildItem({ price: '120', purchaseDate: '2025-01-10', ...fields });
  return buildCostHistory({
    item,
    usageRecords: usageDates.map((date) => buildUsageRecord(item, { date })),
    extraCosts: extraCostFields.map((overrides) => buildExtraCost(item, overrides)),
    today: TODAY,
  });
}

describe('calculateTrend', () => {
  it('has no per-use trend without uses', () => {
    expect(calculateTrend(buildHistory(), 'use', 'all')).toBeNull();
  });

  it('is one point when the only use is today', () => {
    const trend = calculateTrend(buildHistory({}, [TODAY]), 'use', 'all');
    expect(trend.points).toEqual([{ dayIndex: 730, cost: 120 }]);
  });

  it('starts at the first use when that is inside the range', () => {
    const trend = calculateTrend(buildHistory({}, ['2026-06-01']), 'use', 'year');
    expect(trend).toMatchObject({ first: { date: '2026-06-01' }, coversRange: false });
  });

  it.each([
    ['month', '2026-12-10'],
    ['halfYear', '2026-07-10'],
    ['year', '2026-01-10'],
    ['all', '2025-01-10'],
  ])('starts the range %s on %s', (range, date) => {
    expect(calculateTrend(buildHistory(), 'day', range).first.date).toBe(date);
  });

  it('counts a range back from the status date of an ended item', () => {
    const history = buildHistory({ status: 'discarded', statusDate: '2026-03-15' });
    expect(calculateTrend(history, 'day', 'month')).toMatchObject({
      first: { date: '2026-02-15' },
      last: { date: '2026-03-15' },
    });
  });

  it('draws ten years of daily uses with 40 points', () => {
    const dates = Array.from({ length: 3653 }, (_, age) => addDays(TODAY, -age));
    const history = buildHistory({ purchaseDate: '2017-01-10' }, dates);
    expect(calculateTrend(history, 'use', 'all').points).toHaveLength(40);
  });
});

describe('listTrendRanges', () => {
  it('leaves out the ranges that are longer than the ownership', () => {
    expect(listTrendRanges(buildHistory({ purchaseDate: '2026-10-01' }))).toEqual(['month', 'all']);
  });
});

describe('getTrendDirection', () => {
  it('is up after a repair that outweighs the uses', () => {
    const history = buildHistory({}, ['2025-02-01'], [{ date: '2027-01-05' }]);
    expect(getTrendDirection(calculateTrend(history, 'use', 'month'), 'USD')).toBe('up');
  });

  it('is unchanged when both ends display the same figure', () => {
    const history = buildHistory({ purchaseDate: '2017-01-10' });
    expect(getTrendDirection(calculateTrend(history, 'day', 'month'), 'USD')).toBe('unchanged');
  });
});

describe('calculatePeriodUsage', () => {
  it('counts the uses after the start date of the range', () => {
    const history = buildHistory({}, ['2026-07-10', '2026-07-11', '2026-09-01', TODAY]);
    expect(calculatePeriodUsage(history, 'halfYear')).toEqual({
      usageCount: 3,
      monthlyAverage: 0.5,
    });
  });

  it('includes a use on the purchase date in the range all', () => {
    expect(calculatePeriodUsage(buildHistory({}, ['2025-01-10']), 'all').usageCount).toBe(1);
  });

  it('has no monthly average before a month has passed', () => {
    const history = buildHistory({ purchaseDate: '2027-01-01' }, [TODAY]);
    expect(calculatePeriodUsage(history, 'all').monthlyAverage).toBeNull();
  });
});
