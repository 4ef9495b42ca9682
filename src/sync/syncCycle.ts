import { createApiClient } from '@/api/apiClient';
import { isUnauthorizedError } from '@/api/apiErrors';
import { selectDirtyRecords, selectIsFirstSync } from '@/store/syncSelectors';
import { resetSyncCheckpoint } from '@/store/syncThunks';

import { createCredentials, loadCredentials, revokeFormerDevices } from './credentials';
import { pullChanges } from './pull';
import { listPushableRecords, pushDirtyRecords } from './push';
import type { SyncSession } from './syncSession';

export interface CycleOptions {
  signal?: AbortSignal;
  /** Called once nothing is left to push. The pull that follows covers every change so far. */
  onPullStart?(): void;
}

async function exchangeRecords(
  session: SyncSession,
  { signal, onPullStart }: CycleOptions,
): Promise<void> {
  const { baseUrl, store } = session;
  const credentials =
    (await loadCredentials(session)) ?? (await createCredentials(session, { formerDevices: [] }));
  const { id, token } = credentials.device;
  if (store.getState().syncCheckpoint.deviceId !== id) store.dispatch(resetSyncCheckpoint(id));

  const api = createApiClient({ baseUrl, signal }, token);
  const isFirstSync = selectIsFirstSync(store.getState());
  await pushDirtyRecords(session, api);
  onPullStart?.();
  await pullChanges(session, api);

  if (isFirstSync) {
    // The end of the first sync is stored before Settings are pushed. Otherwise a relaunch would
    // take them for the joined group's and let them replace a later edit.
    await session.flush();
    if (listPushableRecords(session).length > 0) {
      await pushDirtyRecords(session, api);
      await pullChanges(session, api);
    }
  }
  await revokeFormerDevices(session, credentials);
}

function countRefusedRecords({ store, refusedRecords }: SyncSession): number {
  return selectDirtyRecords(store.getState()).filter((record) => refusedRecords.has(record)).length;
}

/**
 * Pushes the dirty records, pulls the changes and publishes the outcome in `session.activity`.
 * A device without a token gets a new sync group. Call it inside `session.runExclusively`.
 */
export async function runSyncCycle(
  session: SyncSession,
  options: CycleOptions = {},
): Promise<void> {
  const { activity, clock } = session;
  activity.update({ isRunning: true });
  try {
    await exchangeRecords(session, options);
    activity.update({ failure: null, finishedAt: clock.now().toISOString() });
  } catch (error) {
    if (isUnauthorizedError(error)) activity.update({ failure: 'unauthorized' });
    else if (!options.signal?.aborted) activity.update({ failure: 'unreachable' });
    throw error;
  } finally {
    activity.update({
      isRunning: false,
      progress: null,
      refusedCount: countRefusedRecords(session),
    });
  }
}
