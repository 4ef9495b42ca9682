import { TODAY, buildExtraCost, buildItem, buildUsageRecord } from '../../test/builders';
import { buildCostHistory, getCostReading } from './costHistory';

const item = buildItem({ price: '100', purchaseDate: '2027-01-06' });

function buildHistory(input) {
  return buildCostHistory({ item, usageRecords: [], extraCosts: [], today: TODAY, ...input });
}

it('accumulates quantities by date, whatever their storage order', () => {
  const usageRecords = [
    buildUsageRecord(item, { date: '2027-01-09', quantity: 3 }),
    buildUsageRecord(item, { date: '2027-01-07' }),
  ];
  expect(buildHistory({ usageRecords }).usageCounts).toEqual([0, 1, 1, 4, 4]);
});

it('counts a use outside the ownership dates on the nearest owned day', () => {
  const usageRecords = [
    buildUsageRecord(item, { date: '2026-12-01' }),
    buildUsageRecord(item, { date: '2027-03-01' }),
  ];
  expect(buildHistory({ usageRecords }).usageCounts).toEqual([1, 1, 1, 1, 2]);
});

it('spreads initialUsageCount evenly from the purchase to the day the item was added', () => {
  const createdAt = new Date(2027, 0, 9, 12).toISOString();
  const history = buildHistory({ item: { ...item, initialUsageCount: 8, createdAt } });
  expect(history.usageCounts).toEqual([2, 4, 6, 8, 8]);
});

it('completes initialUsageCount by the status date of an item added after it ended', () => {
  const createdAt = new Date(2027, 0, 10, 12).toISOString();
  const ended = { status: 'retired', statusDate: '2027-01-07', initialUsageCount: 8, createdAt };
  expect(buildHistory({ item: { ...item, ...ended } }).usageCounts).toEqual([4, 8]);
});

it('adds an extra cost from its date', () => {
  const extraCosts = [buildExtraCost(item, { date: '2027-01-08', amount: '12.5' })];
  expect(buildHistory({ extraCosts }).netCosts).toEqual(['100', '100', '112.5', '112.5', '112.5']);
});

it('subtracts the proceeds on the date of the sale, which is the last day', () => {
  const sale = { status: 'sold', statusDate: '2027-01-08', saleProceeds: '70' };
  expect(buildHistory({ item: { ...item, ...sale } }).netCosts).toEqual(['100', '100', '30']);
});

it('has one day when the purchase date is after today', () => {
  expect(buildHistory({ today: '2027-01-05' }).lastDayIndex).toBe(0);
});

it('reads the date, the count and the unit cost of a day', () => {
  expect(getCostReading(buildHistory(), 'day', 3)).toEqual({
    date: '2027-01-09',
    unitCount: 4,
    unitCost: '25',
  });
});

it('reads no cost per use before the first use', () => {
  expect(getCostReading(buildHistory(), 'use', 3).unitCost).toBeNull();
});
