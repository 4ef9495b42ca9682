import './coveredScreens.css';

import { TextInput } from 'react-native';

import type { DevPlatform } from '../applyOptions';
import { createDeviceLocale } from '../deviceLocale';
import { CameraView } from './CameraView';
import { DatePicker } from './DatePicker';
import { loadFileStorage, photoPicker } from './files';
import { networkStatus } from './networkStatus';
import { createNotificationScheduler } from './notificationScheduler';
import { loadQueryOptions, takeQueryParameter } from './queryOptions';
import { shareSheet } from './shareSheet';
import { createKeyValueStorage, createTokenStorage } from './storage';
import { widgetUpdater } from './widgetUpdater';

export async function loadPlatform(): Promise<DevPlatform> {
  const options = loadQueryOptions();
  // Each data set has its own databases, so sample data never mixes with entered data.
  const databasePrefix = `wellworn-${options.data}`;
  return {
    options,
    bundlerHost: location.hostname,
    services: {
      deviceLocale: createDeviceLocale(navigator.language),
      deviceName: 'Browser',
      fileStorage: await loadFileStorage(`${databasePrefix}-photos`),
      keyValueStorage: createKeyValueStorage(`${databasePrefix}-records`),
      networkStatus,
      notificationScheduler: createNotificationScheduler(takeQueryParameter('tappedReminder')),
      openSystemSettings: async () => alert('A phone opens its system settings here.'),
      photoPicker,
      shareSheet,
      tokenStorage: createTokenStorage(`${databasePrefix}-token`),
      widgetUpdater,
    },
    nativeComponents: { CameraView, DatePicker, SheetTextInput: TextInput },
  };
}
