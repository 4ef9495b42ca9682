import { TODAY, buildItem } from '../../test/builders';
import { calculateItemCosts } from './costs';
import { calculateGoalProgress, calculateGoalTarget } from './goals';

/** The progress of a $100 per-use item owned for 10 days. */
function calculateProgress(overrides) {
  const item = buildItem({ trackingMode: 'use', purchaseDate: '2027-01-01', ...overrides });
  const costs = calculateItemCosts({ item, usageRecords: [], extraCosts: [], today: TODAY });
  return calculateGoalProgress(item, costs, TODAY);
}

describe('calculateGoalProgress', () => {
  it('is null without a goal', () => {
    expect(calculateProgress({ goalTarget: null })).toBeNull();
  });

  it('measures a per-use item in uses', () => {
    expect(calculateProgress({ goalTarget: 20, initialUsageCount: 5 })).toMatchObject({
      count: 5,
      remainingCount: 15,
      ratio: 0.25,
      isReached: false,
      targetCost: '5',
    });
  });

  it('measures a per-day item in days', () => {
    const progress = calculateProgress({ trackingMode: 'day', goalTarget: 20 });
    expect(progress).toMatchObject({ count: 10, ratio: 0.5, forecastDate: '2027-01-20' });
  });

  it('is reached at exactly the target', () => {
    expect(calculateProgress({ goalTarget: 5, initialUsageCount: 5 }).isReached).toBe(true);
  });

  it('caps ratio at 1', () => {
    expect(calculateProgress({ goalTarget: 5, initialUsageCount: 9 }).ratio).toBe(1);
  });

  it('forecasts at the average pace, rounding up to a whole day', () => {
    const progress = calculateProgress({ goalTarget: 4, initialUsageCount: 3 });
    expect(progress.forecastDate).toBe('2027-01-14');
  });

  it.each([
    ['without uses', { goalTarget: 5 }],
    ['once reached', { goalTarget: 5, initialUsageCount: 5 }],
    ['for an ended item', { goalTarget: 5, initialUsageCount: 1, status: 'retired' }],
    ['beyond 2199', { goalTarget: 1_000_000, initialUsageCount: 1 }],
  ])('has no forecast %s', (_description, overrides) => {
    expect(calculateProgress(overrides).forecastDate).toBeNull();
  });
});

describe('calculateGoalTarget', () => {
  it.each([
    ['100', '5', 20],
    ['101', '5', 21],
    ['0.3', '0.1', 3],
    ['3', '5', 1],
    ['0', '5', 1],
  ])('brings %s to %s a unit with %d units', (netCost, targetCost, expected) => {
    expect(calculateGoalTarget(netCost, targetCost)).toBe(expected);
  });
});
