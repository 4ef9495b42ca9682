import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/services/types';

export function readDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const { regionCode, currencyCode } = locales[0];
  return { languageTags: locales.map(({ languageTag }) => languageTag), regionCode, currencyCode };
}
