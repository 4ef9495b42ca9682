import { fillItemDefaults } from '@/domain/items';

export const TODAY = '2027-01-10';
export const NOW = new Date(2027, 0, 10, 12);

let idCount = 0;

/** A unique, valid UUID. */
export function createTestId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

function buildMetadata(type) {
  return {
    type,
    id: createTestId(),
    updatedAt: '2027-01-01T12:00:00.000Z',
    deleted: false,
    isDirty: false,
  };
}

export function buildItem(overrides = {}) {
  const fields = { name: 'Wool coat', price: '100', currency: 'USD', purchaseDate: '2026-01-01' };
  const createdAt = new Date('2027-01-01T12:00:00.000Z');
  return { ...buildMetadata('item'), ...fillItemDefaults(fields, createdAt), ...overrides };
}

export function buildUsageRecord(item, overrides = {}) {
  const fields = { itemId: item.id, date: '2027-01-05', quantity: 1, note: null };
  return { ...buildMetadata('usageRecord'), ...fields, ...overrides };
}

export function buildExtraCost(item, overrides = {}) {
  const fields = { itemId: item.id, date: '2027-01-05', amount: '10', note: null };
  return { ...buildMetadata('extraCost'), ...fields, ...overrides };
}

export function buildStatusEvent(item, overrides = {}) {
  const fields = { itemId: item.id, status: 'idle', date: '2027-01-05', proceeds: null };
  return { ...buildMetadata('statusEvent'), ...fields, ...overrides };
}

export function buildCoolingEntry(overrides = {}) {
  return {
    ...buildMetadata('coolingEntry'),
    name: 'Headphones',
    price: '349',
    currency: 'USD',
    addedAt: '2027-01-01',
    waitDays: 30,
    decideAfter: '2027-01-31',
    state: 'waiting',
    reason: null,
    url: null,
    itemId: null,
    decidedAt: null,
    ...overrides,
  };
}

export function buildAllowance({ currency = 'USD', ...overrides } = {}) {
  return {
    ...buildMetadata('allowance'),
    id: currency,
    currency,
    monthlyAmount: '400',
    ...overrides,
  };
}

export function buildSettings(overrides = {}) {
  const fields = { id: 'settings', language: 'system', defaultCurrency: 'USD' };
  return { ...buildMetadata('settings'), ...fields, ...overrides };
}
