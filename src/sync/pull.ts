import type { ApiClient } from '@/api/apiClient';
import type { PullResponse } from '@/api/types';
import { syncCheckpointChanged } from '@/store/syncCheckpointSlice';
import { selectIsFirstSync } from '@/store/syncSelectors';
import { mergePulledRecords } from '@/store/syncThunks';

import type { SyncSession } from './syncSession';
import { fromWireRecord, hasKnownType } from './wireRecords';

function storePages({ store, clock }: SyncSession, pages: PullResponse[]): void {
  const lastPage = pages[pages.length - 1];
  const records = pages.flatMap((page) => page.records);
  if (!lastPage || (records.length === 0 && !selectIsFirstSync(store.getState()))) return;

  // Records go first, so that no stored cursor covers a record that is not stored.
  store.dispatch(mergePulledRecords(records.filter(hasKnownType).map(fromWireRecord)));
  const { cursor, hasMore } = lastPage;
  const lastSyncedAt = clock.now().toISOString();
  store.dispatch(syncCheckpointChanged(hasMore ? { cursor } : { cursor, lastSyncedAt }));
}

/**
 * Pulls until `hasMore` is false. A merge scans the stored records of every item that it touches,
 * so pages are merged each time the pulled count doubles, which keeps a long pull linear.
 */
export async function pullChanges(
  session: SyncSession,
  api: Pick<ApiClient, 'pullRecords'>,
): Promise<void> {
  const pendingPages: PullResponse[] = [];
  let since = session.store.getState().syncCheckpoint.cursor;
  let recordCount = 0;
  let mergedCount = 0;
  try {
    for (;;) {
      const query = { since, limit: session.pullLimit.get() };
      const page = await session.pullLimit.measureRequest(query.limit, () =>
        api.pullRecords(query),
      );
      pendingPages.push(page);
      if (!page.hasMore) return;

      since = page.cursor;
      recordCount += page.records.length;
      session.activity.update({ progress: { direction: 'pull', recordCount } });
      if (recordCount >= 2 * mergedCount) {
        storePages(session, pendingPages.splice(0));
        mergedCount = recordCount;
      }
    }
  } finally {
    // Also after a failure, so that the retry continues from the last page received.
    storePages(session, pendingPages);
  }
}
