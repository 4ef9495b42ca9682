import type { ApiClient } from '@/api/apiClient';
import { getRefusedIndexes } from '@/api/apiErrors';
import type { AppRecord } from '@/domain/records';
import { selectDirtyRecords, selectIsFirstSync } from '@/store/syncSelectors';
import { acknowledgePushedRecords } from '@/store/syncThunks';

import type { SyncSession } from './syncSession';
import { toWireRecord } from './wireRecords';

const MAX_BATCH_BYTES = 1_000_000;

type PushApi = Pick<ApiClient, 'pushRecords'>;

/** Settings wait for the first pull, because those of a joined group win if it has any. */
export function listPushableRecords({ store, refusedRecords }: SyncSession): AppRecord[] {
  const isFirstSync = selectIsFirstSync(store.getState());
  return selectDirtyRecords(store.getState()).filter(
    (record) => !refusedRecords.has(record) && !(isFirstSync && record.type === 'settings'),
  );
}

/** The longest prefix of `records` within `MAX_BATCH_BYTES`, and at least one record. */
function limitBatchBytes(records: AppRecord[]): AppRecord[] {
  const encoder = new TextEncoder();
  let byteCount = 0;
  const excessIndex = records.findIndex((record) => {
    // The stored form is longer than the wire form, which leaves room for the separators.
    byteCount += encoder.encode(JSON.stringify(record)).length;
    return byteCount > MAX_BATCH_BYTES;
  });
  return excessIndex === -1 ? records : records.slice(0, Math.max(excessIndex, 1));
}

/** After a 422, the records that it does not name stay dirty for the next pass. */
async function pushBatch(session: SyncSession, api: PushApi, batch: AppRecord[]): Promise<void> {
  try {
    await session.pushLimit.measureRequest(batch.length, () =>
      api.pushRecords(batch.map(toWireRecord)),
    );
  } catch (error) {
    const refusedIndexes = getRefusedIndexes(error);
    const refusedRecords = batch.filter((_record, index) => refusedIndexes.has(index));
    if (refusedRecords.length === 0) throw error;
    for (const record of refusedRecords) session.refusedRecords.add(record);
    return;
  }
  session.store.dispatch(acknowledgePushedRecords(batch));
}

async function pushInBatches(
  session: SyncSession,
  api: PushApi,
  records: AppRecord[],
): Promise<void> {
  const totalCount = records.length;
  let recordCount = 0;
  while (recordCount < totalCount) {
    const batch = limitBatchBytes(
      records.slice(recordCount, recordCount + session.pushLimit.get()),
    );
    await pushBatch(session, api, batch);
    recordCount += batch.length;
    if (batch.length < totalCount) {
      session.activity.update({ progress: { direction: 'push', recordCount, totalCount } });
    }
  }
}

/** Pushes until no pushable record is left, including those edited in the meantime. */
export async function pushDirtyRecords(session: SyncSession, api: PushApi): Promise<void> {
  let records = listPushableRecords(session);
  while (records.length > 0) {
    await pushInBatches(session, api, records);
    records = listPushableRecords(session);
  }
}
