import { buildSummary, listNames } from '../../test/buildSummary';
import {
  findLowestUnitCosts,
  getHeadlineMode,
  listComparedSummaries,
  listComparisonCandidates,
} from './comparison';

const bike = buildSummary({ name: 'Bike', category: 'Sport', price: '900', usageCount: 9 });
const coat = buildSummary({ name: 'Coat', category: 'Clothing', trackingMode: 'use' });
const scarf = buildSummary({ name: 'Scarf', category: 'Clothing', price: '20', usageCount: 4 });
const reader = buildSummary({ name: 'Reader', currency: 'EUR' });
const summaries = [bike, coat, reader, scarf];

it('keeps the picked order and drops an unknown id', () => {
  const itemIds = [scarf.item.id, 'unknown', bike.item.id];
  expect(listNames(listComparedSummaries(summaries, itemIds))).toEqual(['Scarf', 'Bike']);
});

it('drops a picked item whose currency differs from the first', () => {
  const itemIds = [bike.item.id, reader.item.id];
  expect(listNames(listComparedSummaries(summaries, itemIds))).toEqual(['Bike']);
});

it('offers the other items of the currency, those of the same category first', () => {
  expect(listNames(listComparisonCandidates(summaries, [coat]))).toEqual(['Scarf', 'Bike']);
});

it('does not start a comparison with the only item of a currency', () => {
  expect(listNames(listComparisonCandidates(summaries, []))).toEqual(['Bike', 'Coat', 'Scarf']);
});

it('finds the lowest cost per use among the items with uses', () => {
  expect(listNames(findLowestUnitCosts([bike, coat, scarf], 'use'))).toEqual(['Scarf']);
});

it('ties costs that display the same', () => {
  const hat = buildSummary({ name: 'Hat', price: '20.01', usageCount: 4 });
  expect(listNames(findLowestUnitCosts([scarf, hat], 'use'))).toEqual(['Scarf', 'Hat']);
});

it('finds no lowest cost per use when only one item has uses', () => {
  expect(findLowestUnitCosts([coat, scarf], 'use')).toEqual([]);
});

it('headlines the cost per day when the costs per use cannot be compared', () => {
  expect(getHeadlineMode([coat, scarf])).toBe('day');
});
