import type { AppRecord, CalendarDate } from '@/domain/records';

import { DataSetBuilder } from './DataSetBuilder';

const LONG_NAME =
  'Antique hand-knotted Persian wool and silk rug with a blue medallion, 3.5 by 5 m';
const LONG_CATEGORY = 'Collectibles, antiques and heirloom rugs';
const LONG_NOTE = 'Cleaned by a specialist, then turned so that the sun fades it evenly. '
  .repeat(6)
  .trim();
const LARGE_AMOUNT = '999999999.99';

const PRICES_BY_CURRENCY = {
  EUR: '1234567.89',
  GBP: '0.01',
  JPY: '999999999',
  KWD: '12345.678',
  CHF: '0',
};

/** Records that stress a layout: the longest texts, a very large amount and six currencies. */
export function buildStressRecords(today: CalendarDate): AppRecord[] {
  const builder = new DataSetBuilder(today);
  const largeFields = { name: LONG_NAME, price: LARGE_AMOUNT, currency: 'USD' };

  const rug = builder.addItem({
    ...largeFields,
    category: LONG_CATEGORY,
    daysAgo: 0,
    trackingMode: 'use',
    goalTarget: 1_000_000,
    notes: LONG_NOTE,
  });
  builder.addUsage(rug, 0, 1, LONG_NOTE);

  const piano = builder.addItem({
    ...largeFields,
    name: 'Konzertflügelstimmwerkzeugaufbewahrungskoffer',
    daysAgo: 3650,
    initialUsageCount: 990_000,
    statusChange: { status: 'sold', daysAgo: 1, proceeds: '123456789.01' },
  });
  builder.addUsage(piano, 2, 10_000);
  builder.addExtraCost(piano, 30, LARGE_AMOUNT, LONG_NOTE);

  for (const [currency, price] of Object.entries(PRICES_BY_CURRENCY)) {
    builder.addItem({ name: `Watch bought in ${currency}`, price, currency, daysAgo: 40 });
    builder.addCoolingEntry({ name: `Strap priced in ${currency}`, price, currency, daysAgo: 1 });
    builder.addAllowance(currency, LARGE_AMOUNT.slice(0, -3));
  }
  builder.addCoolingEntry({ ...largeFields, daysAgo: 30, reason: LONG_NOTE });
  builder.addCoolingEntry({ ...largeFields, daysAgo: 0, waitDays: 365 });
  builder.addCoolingEntry({ ...largeFields, daysAgo: 60, state: 'skipped' });
  builder.addAllowance('USD', '100');
  return builder.records;
}
