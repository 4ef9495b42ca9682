import type { AppRecord, CalendarDate } from '@/domain/records';

import { DataSetBuilder } from './DataSetBuilder';

const USD = { currency: 'USD' };
const EUR = { currency: 'EUR' };

const SKIPPED_PURCHASES = [
  ['Smart watch', '399'],
  ['Drone', '329'],
  ['Bread maker', '159'],
  ['Denim jacket', '128'],
  ['Mechanical keyboard', '109'],
  ['Desk lamp', '60'],
] as const;

function addDollarItems(builder: DataSetBuilder): void {
  const coat = builder.addItem({
    ...USD,
    name: 'Wool coat',
    category: 'Clothing',
    price: '420',
    daysAgo: 428,
    trackingMode: 'use',
    goalTarget: 100,
    notes: 'Dry clean once a year. The spare button is in the inside pocket.',
  });
  builder.addUsageSeries(coat, 7, 426, 370);
  builder.addUsageSeries(coat, 28, 360, 230);
  builder.addUsageSeries(coat, 16, 105, 11);
  builder.addUsage(coat, 6);
  builder.addUsage(coat, 5, 2);
  builder.addUsage(coat, 3);
  builder.addUsage(coat, 1, 1, 'Walk by the lake');

  const espressoMachine = builder.addItem({
    ...USD,
    name: 'Espresso machine',
    category: 'Kitchen',
    price: '649',
    daysAgo: 679,
    trackingMode: 'use',
    goalTarget: 850,
  });
  builder.addUsageSeries(espressoMachine, 812, 679, 0);

  const camera = builder.addItem({
    ...USD,
    name: 'Camera',
    category: 'Tech',
    icon: 'camera',
    price: '900',
    daysAgo: 921,
    statusChange: { status: 'sold', daysAgo: 120, proceeds: '610' },
  });
  builder.addUsageSeries(camera, 41, 920, 160);

  const bike = builder.addItem({
    ...USD,
    name: 'Road bike',
    category: 'Sport',
    price: '1180',
    daysAgo: 983,
    trackingMode: 'use',
    statusChange: { status: 'idle', daysAgo: 70 },
  });
  builder.addUsageSeries(bike, 94, 980, 85);
  builder.addExtraCost(bike, 290, '70', 'New tires');

  builder.addItem({
    ...USD,
    name: 'Laptop',
    category: 'Tech',
    price: '1899',
    daysAgo: 1213,
    goalTarget: 1825,
  });
  builder.addItem({ ...USD, name: 'Sofa', category: 'Home', price: '1400', daysAgo: 1793 });

  const shoes = builder.addItem({
    ...USD,
    name: 'Running shoes',
    category: 'Sport',
    icon: 'shoe-sneaker',
    price: '140',
    daysAgo: 7,
    trackingMode: 'use',
  });
  builder.addCoolingEntry({
    ...USD,
    name: shoes.name,
    price: shoes.price,
    daysAgo: 21,
    waitDays: 14,
    state: 'bought',
    itemId: shoes.id,
  });
}

function addEuroItems(builder: DataSetBuilder): void {
  const backpack = builder.addItem({
    ...EUR,
    name: 'Leather backpack',
    category: 'Clothing',
    icon: 'bag-personal',
    price: '185',
    daysAgo: 540,
    trackingMode: 'use',
    goalTarget: 200,
  });
  builder.addUsageSeries(backpack, 236, 540, 2);
  builder.addItem({
    ...EUR,
    name: 'E-reader',
    category: 'Tech',
    icon: 'tablet',
    price: '129',
    daysAgo: 310,
  });
}

function addCoolingEntries(builder: DataSetBuilder): void {
  builder.addCoolingEntry({
    ...USD,
    name: 'Wireless headphones',
    price: '349',
    daysAgo: 30,
    reason: 'For the commute, though my old pair still works.',
  });
  builder.addCoolingEntry({
    ...USD,
    name: 'Leather boots',
    price: '229',
    daysAgo: 10,
    waitDays: 14,
    url: 'https://example.com/leather-boots',
  });
  builder.addCoolingEntry({ ...USD, name: 'Standing desk', price: '560', daysAgo: 12 });
  builder.addCoolingEntry({ ...USD, name: 'Cast iron pot', price: '89', daysAgo: 3 });
  builder.addCoolingEntry({ ...EUR, name: 'Linen shirt', price: '75', daysAgo: 2, waitDays: 7 });
  SKIPPED_PURCHASES.forEach(([name, price], index) => {
    builder.addCoolingEntry({ ...USD, name, price, daysAgo: 45 + index * 35, state: 'skipped' });
  });
}

/** The records of an owner who has used the app for a few years. */
export function buildSampleRecords(today: CalendarDate): AppRecord[] {
  const builder = new DataSetBuilder(today);
  addDollarItems(builder);
  addEuroItems(builder);
  addCoolingEntries(builder);
  builder.addAllowance('USD', '400');
  builder.addAllowance('EUR', '150');
  return builder.records;
}
