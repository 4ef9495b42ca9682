import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  setItemAsync: jest.fn(),
}));

it('stores the token so that it never moves to another device', async () => {
  await tokenStorage.write('secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('syncToken', 'secret', {
    keychainAccessible: 6,
  });
});
