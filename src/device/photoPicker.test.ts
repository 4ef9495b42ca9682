import { Camera } from 'expo-camera';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { photoPicker } from './photoPicker';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

it.each([true, false])('reports a camera permission with granted = %s', async (granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await photoPicker.requestPermission('camera')).toBe(granted);
});

it.each([true, false])('reports an iOS library permission with granted = %s', async (granted) => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted });

  expect(await photoPicker.requestPermission('library')).toBe(granted);
});

it('needs no library permission on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.requestPermission('library')).toBe(true);
});

it('resolves with the URI of the picked photo', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a.jpg' }],
  });

  expect(await photoPicker.pickFromLibrary()).toBe('file:///a.jpg');
});

it('resolves with null when the user cancels the library', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickFromLibrary()).toBeNull();
});
