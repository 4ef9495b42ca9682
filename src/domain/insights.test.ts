import { TODAY } from '../../test/builders';
import { buildSummary, listNames } from '../../test/buildSummary';
import {
  calculateCategoryCosts,
  calculateRecentPurchases,
  listItemsNearGoal,
  listUnusedItems,
  rankValueByCategory,
} from './insights';

const SOLD = { status: 'sold', statusDate: TODAY };

describe('calculateCategoryCosts', () => {
  const buildTenDayItem = (fields) => buildSummary({ purchaseDate: '2027-01-01', ...fields });

  it('sums the cost per day of each category, highest first', () => {
    const summaries = [
      buildTenDayItem({ category: null, price: '5' }),
      buildTenDayItem({ category: 'Tech', price: '10' }),
      buildTenDayItem({ category: 'Tech', price: '20', status: 'idle' }),
    ];
    expect(calculateCategoryCosts(summaries)).toEqual([
      { category: 'Tech', costPerDay: '3' },
      { category: null, costPerDay: '0.5' },
    ]);
  });

  it('leaves out ended items', () => {
    expect(calculateCategoryCosts([buildTenDayItem(SOLD)])).toEqual([]);
  });
});

describe('calculateRecentPurchases', () => {
  it('includes a purchase 29 days old but not one 30 days old', () => {
    const summaries = [
      buildSummary({ price: '60', purchaseDate: '2026-12-12' }),
      buildSummary({ price: '62', purchaseDate: '2026-12-11' }),
    ];
    expect(calculateRecentPurchases(summaries)).toEqual({ itemCount: 1, costPerDay: '2' });
  });

  it('does not count a gift as a purchase', () => {
    const gift = buildSummary({ price: '0', purchaseDate: TODAY });
    expect(calculateRecentPurchases([gift]).itemCount).toBe(0);
  });
});

describe('rankValueByCategory', () => {
  const buildGarment = (name, fields) =>
    buildSummary({ name, category: 'Clothing', trackingMode: 'use', usageCount: 10, ...fields });
  const coat = buildGarment('Coat', { price: '400' });
  const jeans = buildGarment('Jeans', { price: '80' });
  const expected = [{ category: 'Clothing', mode: 'use', best: jeans, worst: coat }];

  it('finds the lowest and the highest unit cost', () => {
    const summaries = [buildGarment('Dress', { price: '150' }), coat, jeans];
    expect(rankValueByCategory(summaries)).toEqual(expected);
  });

  it.each([
    ['a gift', { price: '0' }],
    ['an item without uses', { usageCount: 0 }],
    ['an item of another category', { price: '1', category: 'Sport' }],
    ['an item tracked per day', { price: '1', trackingMode: 'day' }],
  ])('does not rank %s against the others', (_, fields) => {
    expect(rankValueByCategory([buildGarment('Other', fields), coat, jeans])).toEqual(expected);
  });

  it('does not rank items without a category', () => {
    const summaries = [buildSummary({ price: '1' }), buildSummary({ price: '2' })];
    expect(rankValueByCategory(summaries)).toEqual([]);
  });
});

describe('listUnusedItems', () => {
  const buildUsedItem = (name, lastUsageDate, fields) =>
    buildSummary({ name, trackingMode: 'use', usageCount: 1, lastUsageDate, ...fields });
  const listUnusedNames = (summaries) => listNames(listUnusedItems(summaries, TODAY));

  it('lists the items last used 60 days ago or more, longest first', () => {
    const summaries = [
      buildUsedItem('59 days', '2026-11-12'),
      buildUsedItem('60 days', '2026-11-11'),
      buildUsedItem('200 days', '2026-06-24'),
    ];
    expect(listUnusedNames(summaries)).toEqual(['200 days', '60 days']);
  });

  it('counts from the day an item without uses was added, not from its purchase', () => {
    const summaries = [
      buildSummary({ name: 'New', trackingMode: 'use', createdAt: '2027-01-01T12:00:00.000Z' }),
      buildSummary({ name: 'Old', trackingMode: 'use', createdAt: '2026-10-01T12:00:00.000Z' }),
    ];
    expect(listUnusedNames(summaries)).toEqual(['Old']);
  });

  it.each([
    ['an idle item', { status: 'idle' }],
    ['an ended item', SOLD],
    ['an item tracked per day', { trackingMode: 'day' }],
  ])('leaves out %s', (_, fields) => {
    expect(listUnusedNames([buildUsedItem('Coat', '2026-06-24', fields)])).toEqual([]);
  });
});

describe('listItemsNearGoal', () => {
  const buildGoalItem = (usageCount, fields) =>
    buildSummary({
      name: `${usageCount}`,
      trackingMode: 'use',
      goalTarget: 100,
      usageCount,
      ...fields,
    });

  it('lists the items from 80% to under 100%, closest first', () => {
    const summaries = [79, 80, 99, 100].map((usageCount) => buildGoalItem(usageCount));
    expect(listNames(listItemsNearGoal(summaries))).toEqual(['99', '80']);
  });

  it('measures the goal of a per-day item in days', () => {
    const sofa = buildSummary({ name: 'Sofa', purchaseDate: '2027-01-02', goalTarget: 10 });
    expect(listNames(listItemsNearGoal([sofa]))).toEqual(['Sofa']);
  });

  it('leaves out an ended item', () => {
    expect(listItemsNearGoal([buildGoalItem(90, SOLD)])).toEqual([]);
  });
});
