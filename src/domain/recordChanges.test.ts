import { buildItem } from '../../test/builders';
import { applyRecordChanges } from './recordChanges';

const now = new Date('2027-01-10T08:00:00.000Z');

it('sets isDirty and updatedAt when a synced field changes', () => {
  expect(applyRecordChanges(buildItem(), { name: 'Parka' }, now)).toMatchObject({
    name: 'Parka',
    isDirty: true,
    updatedAt: '2027-01-10T08:00:00.000Z',
  });
});

it('advances updatedAt by 1 ms when the clock is behind it', () => {
  const item = buildItem({ updatedAt: '2030-01-01T00:00:00.000Z' });
  const { updatedAt } = applyRecordChanges(item, { name: 'Parka' }, now);
  expect(updatedAt).toBe('2030-01-01T00:00:00.001Z');
});

it('keeps the sync metadata when only photoPath changes', () => {
  const item = buildItem();
  const changed = applyRecordChanges(item, { photoPath: 'photos/a.jpg' }, now);
  expect(changed).toEqual({ ...item, photoPath: 'photos/a.jpg' });
});

it('returns the same record when no value differs', () => {
  const item = buildItem({ name: 'Parka' });
  expect(applyRecordChanges(item, { name: 'Parka' }, now)).toBe(item);
});

it('keeps a field whose change is undefined', () => {
  const changed = applyRecordChanges(buildItem(), { name: 'Parka', price: undefined }, now);
  expect(changed.price).toBe('100');
});

it('keeps a field that this version does not define', () => {
  const changed = applyRecordChanges(buildItem({ brand: 'Acme' }), { name: 'Parka' }, now);
  expect(changed.brand).toBe('Acme');
});
