import { toLocalInstant } from '@/domain/dates';

import { createDeviceLocale } from '../../dev/deviceLocale';
import { FakeBilling } from '../../dev/FakeBilling';
import { TODAY } from '../builders';
import { FakeClock } from './FakeClock';
import { FakeFileStorage } from './FakeFileStorage';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeNetworkStatus } from './FakeNetworkStatus';
import { FakeNotificationScheduler } from './FakeNotificationScheduler';

function createFakeTokenStorage() {
  let token = null;
  return {
    read: jest.fn(async () => token),
    write: jest.fn(async (value) => {
      token = value;
    }),
    clear: jest.fn(async () => {
      token = null;
    }),
  };
}

/** The `Services` of a fresh install, at noon on `today`. */
export function createFakeServices({
  today = TODAY,
  locale = 'en-US',
  entitlement = 'free',
  billingOutcome = 'succeed',
  apiBaseUrl = null,
  textScale = 1,
} = {}) {
  const clock = new FakeClock(toLocalInstant(today, 12));
  return {
    apiBaseUrl,
    billing: new FakeBilling({ clock, outcome: billingOutcome, startingEntitlement: entitlement }),
    clock,
    deviceLocale: createDeviceLocale(locale),
    deviceName: 'Test phone',
    fileStorage: new FakeFileStorage(),
    keyValueStorage: new FakeKeyValueStorage(),
    networkStatus: new FakeNetworkStatus(),
    notificationScheduler: new FakeNotificationScheduler(),
    openSystemSettings: jest.fn(async () => {}),
    photoPicker: {
      requestPermission: jest.fn(async () => true),
      pickFromLibrary: jest.fn(async () => 'file:///cache/library.jpg'),
    },
    shareSheet: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      shareImage: jest.fn(async () => {}),
    },
    textScale,
    tokenStorage: createFakeTokenStorage(),
    widgetUpdater: { update: jest.fn(async () => {}) },
  };
}
