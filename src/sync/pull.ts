import type { ApiClient } from '@/api/apiClient';
import type { PullResponse } from '@/api/types';
import { syncCheckpointChanged } from '@/store/syncCheckpointSlice';
import { selectIsFirstSync } from '@/store/syncSelectors';
import { mergePulledRecords } from '@/store/syncThunks';

import type { SyncSession } from './syncSession';
import { fromWireRecord, hasKnownType } from './wireRecords';

function storePage(
  { store, clock }: SyncSession,
  { records, cursor, hasMore }: PullResponse,
): void {
  if (records.length === 0 && !selectIsFirstSync(store.getState())) return;

  // Records go first, so that no stored cursor covers a record that is not stored.
  store.dispatch(mergePulledRecords(records.filter(hasKnownType).map(fromWireRecord)));
  const lastSyncedAt = clock.now().toISOString();
  store.dispatch(syncCheckpointChanged(hasMore ? { cursor } : { cursor, lastSyncedAt }));
}

export async function pullChanges(session: SyncSession, api: ApiClient): Promise<void> {
  let recordCount = 0;
  let hasMore = true;
  while (hasMore) {
    const since = session.store.getState().syncCheckpoint.cursor;
    const limit = session.pullLimit.get();
    const page = await session.pullLimit.measureRequest(limit, () =>
      api.pullRecords({ since, limit }),
    );
    storePage(session, page);
    recordCount += page.records.length;
    hasMore = page.hasMore;
    if (hasMore) session.activity.update({ progress: { direction: 'pull', recordCount } });
  }
}
