import { getLocales } from 'expo-localization';

import { readDeviceLocale } from './deviceLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it('takes the currency from the region, not from the language', () => {
  getLocales.mockReturnValue([
    { languageTag: 'en-US', regionCode: 'CH', currencyCode: 'CHF', languageCurrencyCode: 'USD' },
    { languageTag: 'de-DE', regionCode: 'CH', currencyCode: 'CHF', languageCurrencyCode: 'EUR' },
  ]);

  expect(readDeviceLocale()).toEqual({
    languageTags: ['en-US', 'de-DE'],
    regionCode: 'CH',
    currencyCode: 'CHF',
  });
});
