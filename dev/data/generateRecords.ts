import { addDays } from '@/domain/dates';
import { fillItemDefaults } from '@/domain/items';
import type {
  AppRecord,
  CalendarDate,
  ExtraCost,
  Item,
  ItemStatus,
  RecordMetadata,
  StatusEvent,
  TrackingMode,
  UsageRecord,
} from '@/domain/records';

export interface GenerationOptions {
  itemCount: number;
  /** The number of usage records, spread unevenly over the per-use items. */
  usageCount: number;
  today: CalendarDate;
}

const MAX_AGE_DAYS = 1_500;

const PRODUCTS: [name: string, category: string, mode: TrackingMode, price: number][] = [
  ['wool coat', 'Clothing', 'use', 320],
  ['laptop', 'Tech', 'day', 1400],
  ['espresso machine', 'Kitchen', 'use', 650],
  ['running shoes', 'Sport', 'use', 130],
  ['sofa', 'Home', 'day', 1100],
  ['linen shirt', 'Clothing', 'use', 70],
  ['headphones', 'Tech', 'day', 280],
  ['Dutch oven', 'Kitchen', 'use', 240],
  ['gravel bike', 'Sport', 'use', 1800],
  ['floor lamp', 'Home', 'day', 160],
  ['jeans', 'Clothing', 'use', 110],
  ['camera', 'Tech', 'use', 950],
  ['leather boots', 'Shoes', 'use', 260],
];
const COLORS = ['Black', 'Navy', 'Grey', 'Olive', 'Cream', 'Red', 'Café', 'Silver', 'White'];
const INACTIVE_STATUSES: ItemStatus[] = ['idle', 'idle', 'sold', 'sold', 'givenAway', 'retired'];

/** A Park-Miller generator of integers from 0 to `limit` - 1. */
function createRandomInteger(): (limit: number) => number {
  let state = 20_270_110;
  return (limit) => {
    state = (state * 48_271) % 2_147_483_647;
    return Math.floor((state / 2_147_483_647) * limit);
  };
}

function getCyclic<Value>(values: readonly Value[], index: number): Value {
  return values[index % values.length] as Value;
}

/** Valid, already synced records: items first. Equal options give equal records. */
export function generateRecords({ itemCount, usageCount, today }: GenerationOptions): AppRecord[] {
  const getRandomInteger = createRandomInteger();
  const datesByAge = Array.from({ length: MAX_AGE_DAYS }, (_, age) => addDays(today, -age));
  const getDate = (age: number): CalendarDate => getCyclic(datesByAge, age);
  let idCount = 0;

  function buildMetadata(date: CalendarDate): RecordMetadata {
    idCount += 1;
    const prefix = (0x10000000 + getRandomInteger(0x70000000)).toString(16);
    const id = `${prefix}-0000-4000-8000-${idCount.toString(16).padStart(12, '0')}`;
    return { id, updatedAt: `${date}T00:00:00.000Z`, deleted: false, isDirty: false };
  }

  function buildOwnership(index: number): { item: Item; purchaseAge: number; endAge: number } {
    const [name, category, trackingMode, typicalPrice] = getCyclic(PRODUCTS, index);
    const purchaseAge = getRandomInteger(MAX_AGE_DAYS);
    const status = index % 7 === 6 ? getCyclic(INACTIVE_STATUSES, index) : 'active';
    const endAge = status === 'active' ? 0 : getRandomInteger(purchaseAge / 2);
    const price = typicalPrice / 2 + getRandomInteger(typicalPrice);
    const series = Math.floor(index / (PRODUCTS.length * COLORS.length));
    const metadata = buildMetadata(getDate(purchaseAge));
    const fields = fillItemDefaults(
      {
        name: `${getCyclic(COLORS, index)} ${name}${series > 0 ? ` ${series + 1}` : ''}`,
        category,
        trackingMode,
        price: index % 3 === 0 ? `${price}.99` : `${price}`,
        currency: index % 10 === 9 ? 'EUR' : 'USD',
        purchaseDate: getDate(purchaseAge),
        status,
        statusDate: status === 'active' ? null : getDate(endAge),
        saleProceeds: status === 'sold' ? `${Math.floor(price / 3)}` : null,
        goalTarget: index % 4 === 0 ? 50 * (1 + getRandomInteger(10)) : null,
        notes: index % 5 === 0 ? 'Bought on sale. The receipt is in the hall drawer.' : null,
      },
      new Date(metadata.updatedAt),
    );
    return { item: { type: 'item', ...metadata, ...fields }, purchaseAge, endAge };
  }

  function buildStatusEvents({ id, status, statusDate: date, saleProceeds }: Item): StatusEvent[] {
    if (date === null) return [];
    const fields = { itemId: id, status, date, proceeds: saleProceeds };
    return [{ type: 'statusEvent', ...buildMetadata(date), ...fields }];
  }

  function buildExtraCost({ id, purchaseDate: date }: Item): ExtraCost {
    const fields = { itemId: id, date, amount: `${10 + getRandomInteger(60)}`, note: 'Accessory' };
    return { type: 'extraCost', ...buildMetadata(date), ...fields };
  }

  const ownerships = Array.from({ length: itemCount }, (_, index) => buildOwnership(index));
  const perUseOwnerships = ownerships.filter(({ item }) => item.trackingMode === 'use');

  function buildUsageRecord(index: number): UsageRecord {
    // The smaller of two draws, so that some items are used far more than others.
    const count = perUseOwnerships.length;
    const itemIndex = Math.min(getRandomInteger(count), getRandomInteger(count));
    const { item, purchaseAge, endAge } = getCyclic(perUseOwnerships, itemIndex);
    const date = getDate(endAge + getRandomInteger(purchaseAge - endAge + 1));
    const note = index % 50 === 0 ? 'Weekend trip' : null;
    const fields = { itemId: item.id, date, quantity: 1, note };
    return { type: 'usageRecord', ...buildMetadata(date), ...fields };
  }

  const items = ownerships.map(({ item }) => item);
  return [
    ...items,
    ...items.flatMap(buildStatusEvents),
    ...items.filter((_, index) => index % 8 === 2).map(buildExtraCost),
    ...Array.from({ length: usageCount }, (_, index) => buildUsageRecord(index)),
  ];
}
