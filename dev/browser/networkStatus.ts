import type { NetworkStatus } from '@/services/types';

export const networkStatus: NetworkStatus = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportStatus = (): void => listener(navigator.onLine);
    addEventListener('online', reportStatus, { signal: subscription.signal });
    addEventListener('offline', reportStatus, { signal: subscription.signal });
    reportStatus();
    return () => subscription.abort();
  },
};
