import { TODAY, buildItem } from '../../test/builders';
import { calculateItemCosts } from './costs';
import { sortItemsByName, sortSummaries } from './itemOrder';

function buildSummary(name, { lastUsageDate = null, ...overrides } = {}) {
  const item = buildItem({ name, ...overrides });
  const costs = calculateItemCosts({ item, usageRecords: [], extraCosts: [], today: TODAY });
  return { item, costs, lastUsageDate };
}

function sortNames(summaries, sortOrder) {
  return sortSummaries(summaries, sortOrder).map(({ item }) => item.name);
}

it.each([
  ['en-US', ['Äpfel', 'bag 2', 'Bag 10', 'Zoom']],
  ['sv-SE', ['bag 2', 'Bag 10', 'Zoom', 'Äpfel']],
])('sorts names in the alphabet of %s, with numbers by value', (locale, expected) => {
  const items = ['Zoom', 'Bag 10', 'Äpfel', 'bag 2'].map((name) => buildItem({ name }));
  expect(sortItemsByName(items, locale).map(({ name }) => name)).toEqual(expected);
});

it('sorts per-day items before per-use items, highest cost first in each', () => {
  const summaries = [
    buildSummary('use 9', { trackingMode: 'use', price: '9', initialUsageCount: 1 }),
    buildSummary('day 1', { price: '1', purchaseDate: TODAY }),
    buildSummary('use 10', { trackingMode: 'use', price: '10', initialUsageCount: 1 }),
    buildSummary('day 2', { price: '2', purchaseDate: TODAY }),
  ];
  expect(sortNames(summaries, 'unitCost')).toEqual(['day 2', 'day 1', 'use 10', 'use 9']);
});

it('sorts an item without uses after a used gift', () => {
  const summaries = [
    buildSummary('unused', { trackingMode: 'use' }),
    buildSummary('gift', { trackingMode: 'use', price: '0', initialUsageCount: 1 }),
  ];
  expect(sortNames(summaries, 'unitCost')).toEqual(['gift', 'unused']);
});

it('sorts the latest purchase first', () => {
  const summaries = [buildSummary('old'), buildSummary('new', { purchaseDate: TODAY })];
  expect(sortNames(summaries, 'purchaseDate')).toEqual(['new', 'old']);
});

it('sorts the latest use first and never-used items last', () => {
  const summaries = [
    buildSummary('never'),
    buildSummary('earlier', { lastUsageDate: '2026-05-01' }),
    buildSummary('today', { lastUsageDate: TODAY }),
  ];
  expect(sortNames(summaries, 'lastUsed')).toEqual(['today', 'earlier', 'never']);
});

it.each(['unitCost', 'purchaseDate', 'lastUsed'])('keeps name order for ties in %s', (order) => {
  expect(sortNames([buildSummary('A'), buildSummary('B')], order)).toEqual(['A', 'B']);
});
