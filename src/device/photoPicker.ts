import { Camera } from 'expo-camera';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PhotoPicker } from '@/services/media';

export const photoPicker: PhotoPicker = {
  async requestPermission(source) {
    if (source === 'camera') return (await Camera.requestCameraPermissionsAsync()).granted;
    // Android's photo picker grants access to the chosen photo, so the app declares no storage
    // permission there, and a request for one would be refused.
    return Platform.OS === 'android' || (await requestMediaLibraryPermissionsAsync()).granted;
  },

  async pickFromLibrary() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return assets?.[0]?.uri ?? null;
  },
};
