import { buildItem, buildUsageRecord } from '../../test/builders';
import {
  createEmptyRecords,
  createRecordLookup,
  listAllRecords,
  upsertRecords,
} from './recordsState';

const item = buildItem();
const usageRecords = Array.from({ length: 250 }, () => buildUsageRecord(item));
const state = upsertRecords(createEmptyRecords(), [...usageRecords, item]);

const getPages = (records) => records.usageRecord[item.id];
const getPageLengths = (records) => getPages(records).map((page) => page.length);

it('splits child records into pages of 100', () => {
  expect(getPageLengths(state)).toEqual([100, 100, 50]);
});

it('fills the last page before it starts another', () => {
  const added = Array.from({ length: 51 }, () => buildUsageRecord(item));
  expect(getPageLengths(upsertRecords(state, added))).toEqual([100, 100, 100, 1]);
});

it('replaces a record at its index', () => {
  const changed = { ...usageRecords[120], quantity: 3 };
  expect(getPages(upsertRecords(state, [changed]))[1][20]).toBe(changed);
});

it('keeps the identity of pages without a changed record', () => {
  const pages = getPages(upsertRecords(state, [{ ...usageRecords[120], quantity: 3 }]));
  expect(pages.map((page, index) => page === getPages(state)[index])).toEqual([true, false, true]);
});

it('keeps the later of two versions in one batch', () => {
  const usage = buildUsageRecord(item);
  const records = upsertRecords(createEmptyRecords(), [usage, { ...usage, quantity: 2 }]);
  expect(listAllRecords(records)).toEqual([{ ...usage, quantity: 2 }]);
});

it('returns the same state for an empty batch', () => {
  expect(upsertRecords(state, [])).toBe(state);
});

it('finds the stored version of a child record', () => {
  expect(createRecordLookup(state)({ ...usageRecords[249], quantity: 9 })).toBe(usageRecords[249]);
});

it('finds nothing for a record that is not stored', () => {
  expect(createRecordLookup(state)(buildUsageRecord(item))).toBeUndefined();
});

it('lists root records before child records', () => {
  expect(listAllRecords(state)).toEqual([item, ...usageRecords]);
});
