import type { CurrencyCode } from '@/domain/records';
import type { DeviceLocale } from '@/services/types';

const EURO_REGIONS = 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' ');

const CURRENCIES_BY_REGION: Record<string, CurrencyCode> = {
  ...Object.fromEntries(EURO_REGIONS.map((region) => [region, 'EUR'])),
  AU: 'AUD',
  BR: 'BRL',
  CA: 'CAD',
  CH: 'CHF',
  CN: 'CNY',
  GB: 'GBP',
  IN: 'INR',
  JP: 'JPY',
  KW: 'KWD',
  MX: 'MXN',
  US: 'USD',
};

/** The locale of a phone set to the language and region of `languageTag`. */
export function createDeviceLocale(languageTag: string): DeviceLocale {
  const regionCode = languageTag.split('-').find((subtag) => /^[A-Z]{2}$/.test(subtag)) ?? null;
  const currencyCode = CURRENCIES_BY_REGION[regionCode ?? ''] ?? null;
  return { languageTags: [languageTag], regionCode, currencyCode };
}
