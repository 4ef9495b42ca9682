import { toCalendarDate, toLocalInstant } from '@/domain/dates';
import type { Clock, KeyValueStorage, NativeComponents, Services } from '@/services/types';

import { seedDataSet } from './data/dataSets';
import { createDeviceLocale } from './deviceLocale';
import { FakeBilling } from './FakeBilling';
import type { DevOptions } from './options';
import { injectStorageFailure } from './storageFailures';

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '8000';

/** The services that differ between a phone and a browser. */
export type PlatformServices = Omit<Services, 'apiBaseUrl' | 'billing' | 'clock' | 'textScale'>;

export interface DevPlatform {
  options: DevOptions;
  /** The host that serves the bundle. `npm run dev` serves the API on the same host. */
  bundlerHost: string;
  services: PlatformServices;
  nativeComponents: NativeComponents;
}

/** A running clock whose date at start-up is `date`. */
function createClock(date: string | null): Clock {
  const today = toCalendarDate(new Date());
  const offsetMs = toLocalInstant(date ?? today).getTime() - toLocalInstant(today).getTime();
  return { now: () => new Date(Date.now() + offsetMs) };
}

function getApiBaseUrl({ api, data }: DevOptions, bundlerHost: string): string | null {
  if (api) return api === 'none' ? null : api;
  return data === 'empty' ? `http://${bundlerHost}:${API_PORT}` : null;
}

async function loadBilling(
  options: DevOptions,
  clock: Clock,
  storage: KeyValueStorage,
): Promise<FakeBilling> {
  // One key per option value, so that an earlier purchase does not override a changed option.
  const key = `dev/entitlement/${options.entitlement}`;
  const billing = new FakeBilling({
    clock,
    outcome: options.billing,
    startingEntitlement: options.entitlement,
    onEntitlementChange: (entitlement) => storage.multiSet([[key, JSON.stringify(entitlement)]]),
  });
  const storedText = (await storage.multiGet([key]))[0]?.[1];
  if (storedText) billing.entitlement = JSON.parse(storedText);
  return billing;
}

function forcePermissions(
  { photoPicker, notificationScheduler }: PlatformServices,
  permission: 'granted' | 'denied',
): Pick<Services, 'photoPicker' | 'notificationScheduler'> {
  return {
    photoPicker: { ...photoPicker, requestPermission: async () => permission === 'granted' },
    notificationScheduler: {
      ...notificationScheduler,
      getPermission: async () => permission,
      requestPermission: async () => permission,
    },
  };
}

/** Seeds the data set, and resolves with the platform's services as the options change them. */
export async function applyOptions({
  options,
  bundlerHost,
  services,
}: DevPlatform): Promise<Services> {
  const clock = createClock(options.date);
  await seedDataSet(options.data, services.keyValueStorage, clock);
  return {
    ...services,
    ...(options.permission !== 'default' && forcePermissions(services, options.permission)),
    apiBaseUrl: getApiBaseUrl(options, bundlerHost),
    billing: await loadBilling(options, clock, services.keyValueStorage),
    clock,
    deviceLocale: options.locale ? createDeviceLocale(options.locale) : services.deviceLocale,
    keyValueStorage: injectStorageFailure(services.keyValueStorage, options.storage),
    textScale: options.textScale,
  };
}
