import { TODAY, buildExtraCost, buildItem, buildUsageRecord } from '../../test/builders';
import { setTimeZone } from '../../test/setTimeZone';
import {
  calculateItemCosts,
  calculateMonthlySpend,
  calculateSaleProfit,
  sumNetCosts,
  sumOwnedCostPerDay,
} from './costs';

function calculate(item, input = {}) {
  return calculateItemCosts({ item, usageRecords: [], extraCosts: [], today: TODAY, ...input });
}

function buildSummary(overrides) {
  const item = buildItem(overrides);
  return { item, costs: calculate(item), lastUsageDate: null };
}

describe('dayCount', () => {
  it('includes the purchase date and today', () => {
    const costs = calculate(buildItem({ price: '300', purchaseDate: '2027-01-01' }));
    expect(costs).toMatchObject({ dayCount: 10, costPerDay: '30' });
  });

  it('leaves costPerDay unrounded', () => {
    const costs = calculate(buildItem({ price: '300', purchaseDate: '2026-12-31' }));
    expect(costs).toMatchObject({ dayCount: 11, costPerDay: '27.27272727272727272727' });
  });

  it('counts whole days across a clock change', () => {
    setTimeZone('Europe/Helsinki');
    const item = buildItem({ price: '30', currency: 'EUR', purchaseDate: '2022-10-30' });
    const costs = calculate(item, { today: '2022-11-01' });
    expect(costs).toMatchObject({ dayCount: 3, costPerDay: '10' });
  });

  it.each(['2027-01-10', '2027-01-11', '2028-06-01'])('is 1 for a purchase on %s', (date) => {
    expect(calculate(buildItem({ purchaseDate: date })).dayCount).toBe(1);
  });

  it.each(['sold', 'givenAway', 'discarded', 'expired', 'retired'])(
    'ends at statusDate when status is %s',
    (status) => {
      const item = buildItem({ purchaseDate: '2027-01-01', status, statusDate: '2027-01-04' });
      expect(calculate(item).dayCount).toBe(4);
    },
  );

  it.each(['active', 'idle'])('continues past statusDate when status is %s', (status) => {
    const item = buildItem({ purchaseDate: '2027-01-01', status, statusDate: '2027-01-04' });
    expect(calculate(item).dayCount).toBe(10);
  });
});

describe('usageCount', () => {
  it('leaves costPerUse null without uses', () => {
    expect(calculate(buildItem())).toMatchObject({ usageCount: 0, costPerUse: null });
  });

  it('adds the logged quantities to initialUsageCount', () => {
    const item = buildItem({ price: '120', initialUsageCount: 1 });
    const usageRecords = [buildUsageRecord(item), buildUsageRecord(item, { quantity: 2 })];
    expect(calculate(item, { usageRecords })).toMatchObject({ usageCount: 4, costPerUse: '30' });
  });

  it('leaves out a deleted use', () => {
    const item = buildItem();
    const usageRecords = [buildUsageRecord(item, { deleted: true })];
    expect(calculate(item, { usageRecords }).usageCount).toBe(0);
  });

  it('counts uses outside the ownership dates', () => {
    const item = buildItem({ status: 'sold', statusDate: '2026-06-01' });
    const usageRecords = ['2025-01-01', '2027-01-01'].map((date) =>
      buildUsageRecord(item, { date }),
    );
    expect(calculate(item, { usageRecords }).usageCount).toBe(2);
  });
});

describe('netCost', () => {
  it('adds extra costs and subtracts proceeds', () => {
    const item = buildItem({ price: '200', status: 'sold', saleProceeds: '80' });
    const extraCosts = [buildExtraCost(item, { amount: '15.5' })];
    expect(calculate(item, { extraCosts }).netCost).toBe('135.5');
  });

  it('leaves out a deleted extra cost', () => {
    const item = buildItem({ price: '200' });
    const extraCosts = [buildExtraCost(item, { deleted: true })];
    expect(calculate(item, { extraCosts }).netCost).toBe('200');
  });

  it('is 0 when the proceeds exceed the price', () => {
    expect(calculate(buildItem({ price: '200', saleProceeds: '260' })).netCost).toBe('0');
  });

  it('is 0 a day for a gift', () => {
    expect(calculate(buildItem({ price: '0' }))).toMatchObject({ netCost: '0', costPerDay: '0' });
  });
});

describe('calculateSaleProfit', () => {
  it('is the part of the proceeds above the price', () => {
    expect(calculateSaleProfit(buildItem({ price: '200', saleProceeds: '260' }), [])).toBe('60');
  });

  it('is reduced by extra costs', () => {
    const item = buildItem({ price: '200', saleProceeds: '260' });
    expect(calculateSaleProfit(item, [buildExtraCost(item, { amount: '45' })])).toBe('15');
  });
});

describe('totals', () => {
  const purchaseDate = '2027-01-01';
  const summaries = [
    buildSummary({ price: '100', purchaseDate }),
    buildSummary({ price: '50', purchaseDate, status: 'idle', statusDate: '2027-01-02' }),
    buildSummary({ price: '70', purchaseDate, status: 'retired', statusDate: '2027-01-02' }),
  ];

  it('sums the net cost of every status', () => {
    expect(sumNetCosts(summaries)).toBe('220');
  });

  it('sums the cost per day of active and idle items only', () => {
    expect(sumOwnedCostPerDay(summaries)).toBe('15');
  });

  it('follows a change to one amount between calls', () => {
    const totals = ['1', '2'].map((price) => sumNetCosts([...summaries, buildSummary({ price })]));
    expect(totals).toEqual(['221', '222']);
  });

  it('follows the removal of the last summary between calls', () => {
    expect([sumNetCosts(summaries), sumNetCosts(summaries.slice(0, 2))]).toEqual(['220', '150']);
  });
});

describe('calculateMonthlySpend', () => {
  it('sums the prices of the current month only', () => {
    const items = ['2026-01-15', '2026-12-31', '2027-01-01', '2027-01-10'].map((purchaseDate) =>
      buildItem({ price: '10', purchaseDate }),
    );
    expect(calculateMonthlySpend(items, 'USD', TODAY)).toBe('20');
  });

  it('leaves out other currencies', () => {
    const items = [buildItem({ currency: 'EUR', purchaseDate: TODAY })];
    expect(calculateMonthlySpend(items, 'USD', TODAY)).toBe('0');
  });

  it('ignores the proceeds of a sale', () => {
    const items = [buildItem({ purchaseDate: TODAY, status: 'sold', saleProceeds: '80' })];
    expect(calculateMonthlySpend(items, 'USD', TODAY)).toBe('100');
  });
});
