import { createApiClient, registerDevice } from '@/api/apiClient';
import { ignoreUnauthorizedError } from '@/api/apiErrors';
import type { DeviceCredentials } from '@/api/types';
import { truncateText } from '@/domain/limits';

import type { SyncSession } from './syncSession';

const MAX_DEVICE_NAME_LENGTH = 80;

/** The token storage's one value. A single write replaces it, so a change of group is atomic. */
export interface Credentials {
  device: DeviceCredentials;
  /** This device's identities in groups that it left, until they are revoked. */
  formerDevices: DeviceCredentials[];
}

export async function loadCredentials(session: SyncSession): Promise<Credentials | null> {
  const text = await session.tokenStorage.read();
  const credentials = text === null ? null : (JSON.parse(text) as Credentials);
  if (credentials?.device.token !== session.activity.get().device?.token) {
    session.activity.update({ device: credentials?.device ?? null });
  }
  return credentials;
}

export async function clearCredentials(session: SyncSession): Promise<void> {
  await session.tokenStorage.clear();
  session.activity.update({ device: null, failure: null, finishedAt: null });
}

/** Registers this device in the group of `linkCode`, or in a new group, and stores its token. */
export async function createCredentials(
  session: SyncSession,
  { linkCode, formerDevices }: { linkCode?: string; formerDevices: DeviceCredentials[] },
): Promise<Credentials> {
  const name = truncateText(session.deviceName, MAX_DEVICE_NAME_LENGTH);
  const device = await registerDevice({ baseUrl: session.baseUrl }, { name, linkCode });
  const credentials = { device, formerDevices };
  await session.tokenStorage.write(JSON.stringify(credentials));
  session.activity.update({ device, failure: null, finishedAt: null });
  return credentials;
}

/** The server deletes a former group if this was its last device. */
export async function revokeFormerDevices(
  { baseUrl, tokenStorage }: SyncSession,
  credentials: Credentials,
): Promise<void> {
  if (credentials.formerDevices.length === 0) return;
  for (const { id, token } of credentials.formerDevices) {
    await createApiClient({ baseUrl }, token).removeDevice(id).catch(ignoreUnauthorizedError);
  }
  await tokenStorage.write(JSON.stringify({ ...credentials, formerDevices: [] }));
}
