import { create, type AxiosInstance, type AxiosResponse } from 'axios';

import type {
  Device,
  DeviceCredentials,
  DeviceRegistration,
  LinkCode,
  PullResponse,
  PushResponse,
  RecoveryCode,
  SyncRecord,
} from './types';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiOptions {
  baseUrl: string;
  /** Aborts every request of the client. */
  signal?: AbortSignal;
}

/** The routes that need a device's token. */
export interface ApiClient {
  pushRecords(records: readonly SyncRecord[]): Promise<PushResponse>;
  pullRecords(query: { since: string | null; limit?: number }): Promise<PullResponse>;
  listDevices(): Promise<Device[]>;
  removeDevice(deviceId: string): Promise<void>;
  createLinkCode(): Promise<LinkCode>;
  createRecoveryCode(): Promise<RecoveryCode>;
  deleteSyncGroup(): Promise<void>;
}

/** A captive portal answers 200 with a page, which must not count as an acknowledged push. */
function requireJsonBody(response: AxiosResponse): AxiosResponse {
  if (response.status === 204 || typeof response.data === 'object') return response;
  throw new Error(`Response body of ${response.config.url} is not JSON`);
}

function createHttpClient({ baseUrl, signal }: ApiOptions, token?: string): AxiosInstance {
  const http = create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    signal,
  });
  http.interceptors.response.use(requireJsonBody);
  return http;
}

/** Creates a sync group, or joins the group of `registration.linkCode`. */
export async function registerDevice(
  options: ApiOptions,
  registration: DeviceRegistration,
): Promise<DeviceCredentials> {
  return (await createHttpClient(options).post<DeviceCredentials>('/devices', registration)).data;
}

export function createApiClient(options: ApiOptions, token: string): ApiClient {
  const http = createHttpClient(options, token);
  return {
    pushRecords: async (records) => (await http.post<PushResponse>('/sync/push', { records })).data,
    pullRecords: async (params) => (await http.get<PullResponse>('/sync/pull', { params })).data,
    listDevices: async () => (await http.get<Device[]>('/devices')).data,
    createLinkCode: async () => (await http.post<LinkCode>('/link-codes')).data,
    createRecoveryCode: async () => (await http.post<RecoveryCode>('/recovery-codes')).data,
    async removeDevice(deviceId) {
      await http.delete(`/devices/${deviceId}`);
    },
    async deleteSyncGroup() {
      await http.delete('/sync-group');
    },
  };
}
