import { createApiClient, type ApiClient } from '@/api/apiClient';
import { ignoreUnauthorizedError } from '@/api/apiErrors';
import { preferencesChanged } from '@/store/preferencesSlice';
import { syncCheckpointChanged } from '@/store/syncCheckpointSlice';

import {
  clearCredentials,
  createCredentials,
  loadCredentials,
  revokeFormerDevices,
} from './credentials';
import { runSyncCycle } from './syncCycle';
import type { SyncSession } from './syncSession';

// Changes of this device's membership. None of them changes a local record.

/** Registers anew. The next cycle sends every record, then revokes the former identity. */
async function replaceCredentials(session: SyncSession, linkCode?: string): Promise<void> {
  const current = await loadCredentials(session);
  const formerDevices = current ? [...current.formerDevices, current.device] : [];
  await createCredentials(session, { linkCode, formerDevices });
  session.store.dispatch(preferencesChanged({ syncEnabled: true }));
}

/** The devices that stay in the current group if this one joins another. */
export async function countOtherDevices(session: SyncSession): Promise<number> {
  const credentials = await loadCredentials(session);
  if (!credentials) return 0;
  const api = createApiClient({ baseUrl: session.baseUrl }, credentials.device.token);
  const devices = await api.listDevices().catch(ignoreUnauthorizedError);
  return devices?.filter((device) => !device.isCurrent).length ?? 0;
}

/** Joins the group of a link or recovery code, and turns sync on. */
export function joinSyncGroup(session: SyncSession, linkCode: string): Promise<void> {
  return session.runExclusively(async () => {
    if (await loadCredentials(session)) {
      // The current group may be deleted when this device leaves, so its records are stored first.
      await runSyncCycle(session).catch(ignoreUnauthorizedError);
      await session.flush();
    }
    await replaceCredentials(session, linkCode);
  });
}

/** The alternative to re-linking after a 401. */
export function startSyncGroup(session: SyncSession): Promise<void> {
  return session.runExclusively(() => replaceCredentials(session));
}

async function disconnectDevice(
  session: SyncSession,
  revokeToken: (api: ApiClient, deviceId: string) => Promise<void>,
): Promise<void> {
  // Stored first: a relaunch with sync on and no token would upload every record again.
  session.store.dispatch(preferencesChanged({ syncEnabled: false }));
  await session.flush();

  await session.runExclusively(async () => {
    const credentials = await loadCredentials(session);
    if (credentials) {
      const { id, token } = credentials.device;
      await revokeFormerDevices(session, credentials);
      const api = createApiClient({ baseUrl: session.baseUrl }, token);
      await revokeToken(api, id).catch(ignoreUnauthorizedError);
      await clearCredentials(session);
    }
    session.store.dispatch(
      syncCheckpointChanged({ deviceId: null, cursor: null, lastSyncedAt: null }),
    );
  });
}

/** Turns sync off and removes this device from its group. */
export function leaveSyncGroup(session: SyncSession): Promise<void> {
  return disconnectDevice(session, (api, deviceId) => api.removeDevice(deviceId));
}

/** Turns sync off and deletes the group's records and devices from the server. */
export function deleteSyncGroup(session: SyncSession): Promise<void> {
  return disconnectDevice(session, (api) => api.deleteSyncGroup());
}
