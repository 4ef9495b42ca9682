import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '@/services/types';

// The reachability probe requests a Google address, and the app contacts only its own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkStatus: NetworkStatus = {
  // An unknown state counts as connected, so that it does not hold back a sync.
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected ?? true)),
};
