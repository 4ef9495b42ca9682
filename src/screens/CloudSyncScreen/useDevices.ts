import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { ApiClient } from '@/api/apiClient';
import type { Device } from '@/api/types';

export const DEVICES_QUERY_KEY = ['sync', 'devices'];

/** This device's identity, with a client that holds its token. */
export interface Membership {
  deviceId: string;
  api: ApiClient;
}

export function useDevices(
  { deviceId, api }: Membership,
  options: Pick<UseQueryOptions<Device[]>, 'enabled' | 'refetchInterval'>,
): UseQueryResult<Device[]> {
  return useQuery({
    queryKey: [...DEVICES_QUERY_KEY, deviceId],
    queryFn: () => api.listDevices(),
    retry: 1,
    gcTime: 0,
    ...options,
  });
}
