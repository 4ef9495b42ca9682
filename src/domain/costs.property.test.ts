import Big from 'big.js';
import fc from 'fast-check';

import { TODAY, buildExtraCost, buildItem, buildUsageRecord } from '../../test/builders';
import { calculateItemCosts } from './costs';
import { addDays } from './dates';

const SEED = { seed: 2027, numRuns: 200 };

const cents = fc.integer({ min: 0, max: 99_999_999_999_999 });
const toAmount = (centCount) => Big(centCount).div(100).toFixed();

const ownership = fc.record({
  priceCents: cents,
  proceedsCents: fc.option(cents),
  extraCents: fc.array(fc.nat(1_000_000), { maxLength: 4 }),
  age: fc.integer({ min: -5, max: 40_000 }),
  quantities: fc.array(fc.integer({ min: 1, max: 10_000 }), { maxLength: 8 }),
});

function calculate({ priceCents, proceedsCents, extraCents, age, quantities }, today = TODAY) {
  const item = buildItem({
    price: toAmount(priceCents),
    purchaseDate: addDays(TODAY, -age),
    ...(proceedsCents !== null && {
      status: 'sold',
      statusDate: TODAY,
      saleProceeds: toAmount(proceedsCents),
    }),
  });
  return calculateItemCosts({
    item,
    usageRecords: quantities.map((quantity) => buildUsageRecord(item, { quantity })),
    extraCosts: extraCents.map((amount) => buildExtraCost(item, { amount: toAmount(amount) })),
    today,
  });
}

function assertForAll(predicate) {
  fc.assert(fc.property(ownership, predicate), SEED);
}

it('gives the netCost of integer arithmetic in cents, floored at 0', () => {
  assertForAll((input) => {
    const grossCents = input.extraCents.reduce((sum, value) => sum + value, input.priceCents);
    const netCents = Math.max(0, grossCents - (input.proceedsCents ?? 0));
    expect(calculate(input).netCost).toBe(toAmount(netCents));
  });
});

it('gives a dayCount of the age plus 1, and at least 1', () => {
  assertForAll((input) => {
    expect(calculate(input).dayCount).toBe(Math.max(1, input.age + 1));
  });
});

it('gives netCost again when costPerDay is multiplied by dayCount', () => {
  assertForAll((input) => {
    const { netCost, costPerDay, dayCount } = calculate(input);
    expect(Big(costPerDay).times(dayCount).round(10).toFixed()).toBe(netCost);
  });
});

it('gives netCost again when costPerUse is multiplied by usageCount', () => {
  assertForAll((input) => {
    fc.pre(input.quantities.length > 0);
    const { netCost, costPerUse, usageCount } = calculate(input);
    expect(Big(costPerUse).times(usageCount).round(10).toFixed()).toBe(netCost);
  });
});

it('never raises costPerUse with another use', () => {
  assertForAll((input) => {
    fc.pre(input.quantities.length > 0);
    const after = calculate({ ...input, quantities: [...input.quantities, 1] });
    expect(Big(after.costPerUse).lte(calculate(input).costPerUse)).toBe(true);
  });
});

it('never raises costPerDay on the next day', () => {
  assertForAll((input) => {
    const after = calculate(input, addDays(TODAY, 1));
    expect(Big(after.costPerDay).lte(calculate(input).costPerDay)).toBe(true);
  });
});

it('keeps the costs of a sold item constant over time', () => {
  assertForAll((input) => {
    fc.pre(input.proceedsCents !== null);
    expect(calculate(input, '2040-01-01')).toEqual(calculate(input));
  });
});
