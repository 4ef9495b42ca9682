import { TODAY, buildItem } from '../../test/builders';
import { validateChangedPurchaseDate, validateStatusDate, validateUsageDate } from './dateRules';

const item = buildItem({ purchaseDate: '2026-06-01' });
const soldItem = { ...item, status: 'sold', statusDate: '2026-12-01' };
const usageRange = { first: '2026-07-01', last: '2026-11-01' };
const context = { item, usageRange, today: TODAY };

describe('validateStatusDate', () => {
  it.each([
    ['2026-05-31', { code: 'beforePurchase', date: '2026-06-01' }],
    ['2026-10-31', { code: 'beforeLastUse', date: '2026-11-01' }],
    ['2027-01-11', { code: 'futureDate', date: '2027-01-10' }],
  ])('names the date that conflicts with a sale on %s', (date, expected) => {
    expect(validateStatusDate(date, 'sold', context)).toEqual(expected);
  });

  it.each(['2026-11-01', TODAY])('accepts a sale on %s', (date) => {
    expect(validateStatusDate(date, 'sold', context)).toBeNull();
  });

  it('accepts an idle date before the last use', () => {
    expect(validateStatusDate('2026-10-31', 'idle', context)).toBeNull();
  });
});

describe('validateChangedPurchaseDate', () => {
  it('refuses a future date', () => {
    const issue = validateChangedPurchaseDate('2027-01-11', context);
    expect(issue).toEqual({ code: 'futureDate', date: TODAY });
  });

  it('refuses a date after the first use', () => {
    const issue = validateChangedPurchaseDate('2026-07-02', context);
    expect(issue).toEqual({ code: 'afterFirstUse', date: '2026-07-01' });
  });

  it('refuses a date after the status date', () => {
    const soldContext = { item: soldItem, usageRange: null, today: TODAY };
    const issue = validateChangedPurchaseDate('2026-12-02', soldContext);
    expect(issue).toEqual({ code: 'afterStatusDate', date: '2026-12-01' });
  });

  it('accepts the date of the first use', () => {
    expect(validateChangedPurchaseDate('2026-07-01', context)).toBeNull();
  });

  it('accepts an unchanged date that conflicts with a synced use', () => {
    const syncedContext = { ...context, usageRange: { first: '2026-01-01', last: '2026-01-01' } };
    expect(validateChangedPurchaseDate('2026-06-01', syncedContext)).toBeNull();
  });
});

describe('validateUsageDate', () => {
  it('refuses a date before the purchase', () => {
    const issue = validateUsageDate('2026-05-31', item, TODAY);
    expect(issue).toEqual({ code: 'beforePurchase', date: '2026-06-01' });
  });

  it('refuses a future date', () => {
    const issue = validateUsageDate('2027-01-11', item, TODAY);
    expect(issue).toEqual({ code: 'futureDate', date: TODAY });
  });

  it('accepts the status date of an ended item', () => {
    expect(validateUsageDate('2026-12-01', soldItem, TODAY)).toBeNull();
  });

  it('refuses a date after the status date of an ended item', () => {
    const issue = validateUsageDate('2026-12-02', soldItem, TODAY);
    expect(issue).toEqual({ code: 'afterStatusDate', date: '2026-12-01' });
  });

  it('accepts the purchase date when it is after today', () => {
    const flownItem = buildItem({ purchaseDate: '2027-01-11' });
    expect(validateUsageDate('2027-01-11', flownItem, TODAY)).toBeNull();
  });
});
