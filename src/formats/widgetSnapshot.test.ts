import { buildItem, NOW } from '../../test/builders';
import { setTimeZone } from '../../test/setTimeZone';
import { buildSnapshot } from '../../test/widgetSnapshots';
import { getCurrentContent } from './widgetSnapshot';

const laptop = buildItem({ name: 'Laptop', price: '110', purchaseDate: '2027-01-01' });
const coat = buildItem({ id: 'coat', price: '420', trackingMode: 'use', initialUsageCount: 56 });

function getItemContent(options, now = NOW) {
  return getCurrentContent(buildSnapshot(options).ItemWidget, now);
}

function getMonthContent(options, now = NOW) {
  return getCurrentContent(buildSnapshot(options).MonthWidget, now);
}

describe('item widget', () => {
  it('shows the cost in the tracking mode of the item, and links to it', () => {
    expect(getItemContent({ item: coat })).toMatchObject({
      title: 'Wool coat',
      figure: '$7.50',
      caption: 'per use',
      url: 'wellworn://items/coat',
      action: { url: 'wellworn://items/coat?logUse=token-1' },
    });
  });

  it('shows the chosen figure instead of the tracking mode', () => {
    expect(getItemContent({ item: coat, figure: 'day' }).figure).toBe('$1.12');
  });

  it('has no action beside a cost per day', () => {
    expect(getItemContent({ item: laptop })).not.toHaveProperty('action');
  });

  it('has no action for an ended item', () => {
    const item = { ...coat, status: 'sold', statusDate: '2027-01-05' };
    expect(getItemContent({ item })).not.toHaveProperty('action');
  });

  it('has no figure for an unused item', () => {
    const item = { ...coat, initialUsageCount: 0 };
    expect(getItemContent({ item }).accessibilityLabel).toBe('Wool coat, No uses yet');
  });

  it('formats the figure for the locale', () => {
    const item = { ...coat, currency: 'EUR' };
    expect(getItemContent({ item, locale: 'de-DE' }).figure).toBe('7,50\u00A0€');
  });

  it('has the category colour for both colour schemes', () => {
    expect(getItemContent({ item: { ...coat, category: 'Clothing' } }).colors).toMatchObject({
      light: { iconBackground: '#A81F5B' },
      dark: { iconBackground: '#FF8FB4' },
    });
  });

  it.each([
    ['No items yet', {}],
    ['Choose an item', { items: [coat] }],
    ['This item was deleted', { itemId: 'coat' }],
  ])('says "%s" in place of an item', (title, options) => {
    expect(getItemContent(options).title).toBe(title);
  });

  it.each([
    ['$11.00', new Date(2027, 0, 10, 23, 59, 59)],
    ['$10.00', new Date(2027, 0, 11)],
  ])('changes the cost per day at midnight: %s', (figure, now) => {
    expect(getItemContent({ item: laptop }, now).figure).toBe(figure);
  });

  it('starts entries at local midnight across a change to daylight saving time', () => {
    setTimeZone('America/New_York');
    const timeline = buildSnapshot({ item: laptop, today: '2027-03-14' }).ItemWidget;
    expect(timeline.slice(0, 2).map(({ startsAt }) => startsAt)).toEqual([
      '2027-03-14T05:00:00.000Z',
      '2027-03-15T04:00:00.000Z',
    ]);
  });

  it('keeps the final cost per day of an ended item', () => {
    const item = { ...laptop, status: 'retired', statusDate: '2027-01-05' };
    expect(getItemContent({ item }, new Date(2028, 0, 1)).accessibilityLabel).toBe(
      'Laptop, $22.00, per day · Retired',
    );
  });

  it('withdraws the cost per day after 60 days without the app', () => {
    expect(getItemContent({ item: laptop }, new Date(2027, 2, 11)).accessibilityLabel).toBe(
      'Open Wellworn, Tap to update',
    );
  });

  it('shows the first entry when the clock is set back', () => {
    expect(getItemContent({ item: laptop }, new Date(2027, 0, 9)).figure).toBe('$11.00');
  });
});

describe('month widget', () => {
  it('shows the spend in one currency against its allowance', () => {
    const items = [laptop, coat, { ...laptop, currency: 'EUR' }];
    expect(getMonthContent({ items, allowance: '400' })).toMatchObject({
      accessibilityLabel: 'Spent in January, $110, of $400',
      meter: { ratio: 0.275, label: '28%' },
    });
  });

  it('shows an overspend with a full meter', () => {
    expect(getMonthContent({ item: laptop, allowance: '100' })).toMatchObject({
      caption: '$10 over',
      meter: { ratio: 1, label: '110%' },
    });
  });

  it('has a finite meter for an allowance of 0', () => {
    expect(getMonthContent({ item: laptop, allowance: '0' }).meter).toEqual({
      ratio: 1,
      label: '>999%',
    });
  });

  it('has no meter without an allowance', () => {
    expect(getMonthContent({ item: laptop })).not.toHaveProperty('meter');
  });

  it.each([
    ['Spent in January, $110, of $400', new Date(2027, 0, 31, 23, 59, 59)],
    ['Spent in February, $0, of $400', new Date(2027, 1, 1)],
  ])('starts again at the end of the month: %s', (expected, now) => {
    const content = getMonthContent({ item: laptop, allowance: '400' }, now);
    expect(content.accessibilityLabel).toBe(expected);
  });
});

describe.each(['ItemWidget', 'MonthWidget'])('entitlement of %s', (name) => {
  const expiry = new Date(2027, 0, 12, 9, 30);
  const monthly = { tier: 'monthly', expiresAt: expiry.toISOString() };

  function listTitles(entitlement) {
    return buildSnapshot({ item: laptop, entitlement })[name].map(({ content }) => content.title);
  }

  it('holds no data without Plus', () => {
    expect(listTitles({ tier: 'free', expiresAt: null })).toEqual(['Widgets come with Plus']);
  });

  it('holds no data after a lapse', () => {
    const lapsed = { tier: 'monthly', expiresAt: '2027-01-01T00:00:00.000Z' };
    expect(listTitles(lapsed)).toEqual(['Widgets come with Plus']);
  });

  it.each([
    ['a millisecond before the expiry', false, new Date(expiry.getTime() - 1)],
    ['at the expiry', true, expiry],
    ['in the next month', true, new Date(2027, 1, 2)],
  ])('%s is locked: %s', (_time, isLocked, now) => {
    const timeline = buildSnapshot({ item: laptop, entitlement: monthly })[name];
    expect(getCurrentContent(timeline, now).icon === 'lock').toBe(isLocked);
  });
});
