import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '@/services/types';

const TOKEN_KEY = 'syncToken';

// A backup restored on another phone must not carry this device's identity.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  write: (value) => SecureStore.setItemAsync(TOKEN_KEY, value, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
