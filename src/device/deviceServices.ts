import AsyncStorage from '@react-native-async-storage/async-storage';
import { modelName } from 'expo-device';
import { Linking, Platform } from 'react-native';

import type { Services } from '@/services/types';

import { billing } from './billing';
import { readDeviceLocale } from './deviceLocale';
import { fileStorage } from './fileStorage';
import { networkStatus } from './networkStatus';
import { notificationScheduler } from './notificationScheduler';
import { photoPicker } from './photoPicker';
import { shareSheet } from './shareSheet';
import { tokenStorage } from './tokenStorage';
import { widgetUpdater } from './widgets/widgetUpdater';

export const deviceServices: Services = {
  apiBaseUrl: process.env.EXPO_PUBLIC_API_URL || null,
  billing,
  clock: { now: () => new Date() },
  deviceLocale: readDeviceLocale(),
  // Not the name that the user gave the device, which often contains their own.
  deviceName: modelName ?? (Platform.OS === 'ios' ? 'iPhone' : 'Android'),
  fileStorage,
  keyValueStorage: AsyncStorage,
  networkStatus,
  notificationScheduler,
  openSystemSettings: () => Linking.openSettings(),
  photoPicker,
  shareSheet,
  textScale: 1,
  tokenStorage,
  widgetUpdater,
};
