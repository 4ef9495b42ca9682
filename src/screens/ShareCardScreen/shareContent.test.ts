import { calculateItemCosts } from '@/domain/costs';
import { createI18n } from '@/i18n/createI18n';
import { createFormatters } from '@/i18n/formatters';

import { buildItem, TODAY } from '../../../test/builders';
import { buildShareContent } from './shareContent';

const context = { t: createI18n('en-US').t, formatters: createFormatters('en-US'), today: TODAY };

function buildContent(fields) {
  const item = buildItem({ price: '200', purchaseDate: '2027-01-01', ...fields });
  const costs = calculateItemCosts({ item, usageRecords: [], extraCosts: [], today: TODAY });
  return buildShareContent({ item, costs, lastUsageDate: null }, context);
}

it('lists the net cost and the other figure for an item without a goal', () => {
  expect(buildContent({ initialUsageCount: 4 })).toMatchObject({
    goalRatio: null,
    facts: [
      { label: 'Net cost', value: '$200' },
      { label: 'Per use', value: '$50.00' },
    ],
  });
});

it('leaves uses out for a per-day item without any', () => {
  expect(buildContent({}).summaryText).toBe(
    'Wool coat: $20.00 a day\nNet cost $200\n10 days\nTracked with Wellworn',
  );
});

it('gives the cost per day for a per-use item without uses', () => {
  expect(buildContent({ trackingMode: 'use' })).toMatchObject({
    figure: 'No uses yet',
    caption: '$20.00 a day',
  });
});

it('gives the final figure and the status of an ended item', () => {
  const content = buildContent({ status: 'sold', statusDate: '2027-01-04', saleProceeds: '80' });
  expect(content).toMatchObject({
    status: 'Sold',
    figure: '$30.00',
    caption: 'per day, in the end',
  });
});

it('says that an ended item without uses was never used', () => {
  const fields = { trackingMode: 'use', status: 'discarded', statusDate: '2027-01-04' };
  expect(buildContent(fields).figure).toBe('Never used');
});

it('does not call a cost of zero falling', () => {
  expect(buildContent({ price: '0' }).caption).toBe('per day');
});

it('does not call the cost per use of an idle item falling', () => {
  const fields = { trackingMode: 'use', status: 'idle', initialUsageCount: 4 };
  expect(buildContent(fields).caption).toBe('per use');
});

it('gives the whole count once the goal is passed', () => {
  expect(buildContent({ goalTarget: 5 })).toMatchObject({
    goalRatio: 1,
    counts: '10 days · Goal reached',
  });
});

it('keeps a name that looks like a placeholder unchanged', () => {
  expect(buildContent({ name: '{{figure}} & <b>' }).summaryText.split('\n')[0]).toBe(
    '{{figure}} & <b>: $20.00 a day',
  );
});
