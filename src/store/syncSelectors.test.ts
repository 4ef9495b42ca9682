import { buildItem, buildUsageRecord } from '../../test/builders';
import { createEmptyRecords, upsertRecords } from './recordsState';
import { selectDirtyRecordCount, selectDirtyRecords } from './syncSelectors';

it('lists dirty root records before dirty child records, tombstones included', () => {
  const item = buildItem({ isDirty: true });
  const tombstone = buildUsageRecord(item, { isDirty: true, deleted: true });
  const records = upsertRecords(createEmptyRecords(), [tombstone, buildUsageRecord(item), item]);
  expect(selectDirtyRecords({ records })).toEqual([item, tombstone]);
});

it('rescans only the last page after a use is logged', () => {
  const item = buildItem();
  const readIsDirty = jest.fn(() => false);
  const uses = Array.from({ length: 1_050 }, () =>
    Object.defineProperty(buildUsageRecord(item), 'isDirty', { get: readIsDirty }),
  );
  const records = upsertRecords(createEmptyRecords(), uses);
  selectDirtyRecordCount({ records });
  readIsDirty.mockClear();

  const nextRecords = upsertRecords(records, [buildUsageRecord(item, { isDirty: true })]);

  expect(selectDirtyRecordCount({ records: nextRecords })).toBe(1);
  expect(readIsDirty).toHaveBeenCalledTimes(50);
});
