import Big from 'big.js';
import fc from 'fast-check';

import { TODAY, buildExtraCost, buildItem, buildUsageRecord } from '../../test/builders';
import { buildCostHistory, getCostReading } from './costHistory';
import { calculateItemCosts, getUnitCost } from './costs';
import { addDays } from './dates';
import { ITEM_STATUSES, TRACKING_MODES } from './records';
import { TREND_RANGES, calculateTrend } from './trend';

const SEED = { seed: 2027, numRuns: 500 };

const amount = fc.nat(99_999_999).map((cents) => Big(cents).div(100).toFixed());
// Independent dates, so that records fall before the purchase, after the end and after today.
const date = fc.integer({ min: -800, max: 30 }).map((offset) => addDays(TODAY, offset));

const costsInput = fc
  .record({
    fields: fc.record({
      price: amount,
      purchaseDate: date,
      status: fc.constantFrom(...ITEM_STATUSES),
      statusDate: fc.option(date),
      saleProceeds: fc.option(amount),
      initialUsageCount: fc.oneof(fc.constant(0), fc.nat(1_000_000)),
      createdAt: date.map((day) => `${day}T12:00:00.000Z`),
    }),
    uses: fc.array(
      fc.record({ date, quantity: fc.integer({ min: 1, max: 10_000 }), deleted: fc.boolean() }),
    ),
    extras: fc.array(fc.record({ date, amount, deleted: fc.boolean() }), { maxLength: 4 }),
  })
  .map(({ fields, uses, extras }) => {
    const item = buildItem(fields);
    return {
      item,
      usageRecords: uses.map((use) => buildUsageRecord(item, use)),
      extraCosts: extras.map((extra) => buildExtraCost(item, extra)),
      today: TODAY,
    };
  });

function assertForAll(predicate) {
  const mode = fc.constantFrom(...TRACKING_MODES);
  fc.assert(fc.property(costsInput, mode, fc.constantFrom(...TREND_RANGES), predicate), SEED);
}

it('ends the trend at the unit cost of the detail', () => {
  assertForAll((input, mode, range) => {
    const trend = calculateTrend(buildCostHistory(input), mode, range);
    expect(trend?.last.unitCost ?? null).toBe(getUnitCost(calculateItemCosts(input), mode));
  });
});

it('draws the last point at the unit cost of the detail', () => {
  assertForAll((input, mode, range) => {
    const unitCost = getUnitCost(calculateItemCosts(input), mode);
    fc.pre(unitCost !== null);
    const { points } = calculateTrend(buildCostHistory(input), mode, range);
    expect(points[points.length - 1].cost).toBeCloseTo(Number(unitCost), 6);
  });
});

it('draws every point at the reading of its day', () => {
  assertForAll((input, mode, range) => {
    const history = buildCostHistory(input);
    for (const { dayIndex, cost } of calculateTrend(history, mode, range)?.points ?? []) {
      expect(cost).toBeCloseTo(Number(getCostReading(history, mode, dayIndex).unitCost), 6);
    }
  });
});
