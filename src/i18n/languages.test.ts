import { resolveLocale } from './languages';

function buildDeviceLocale(languageTags, regionCode = null) {
  return { languageTags, regionCode, currencyCode: null };
}

it('prefers the language setting to the device', () => {
  expect(resolveLocale('de-CH', buildDeviceLocale(['en-US'], 'US'))).toBe('de-CH');
});

it('follows the first translated device language', () => {
  expect(resolveLocale('system', buildDeviceLocale(['fi-FI', 'fr-CA'], 'FI'))).toBe('fr-CA');
});

it('adds the device region to a tag without one', () => {
  expect(resolveLocale('system', buildDeviceLocale(['zh-Hans'], 'SG'))).toBe('zh-Hans-SG');
});

it('falls back to English with the device region', () => {
  expect(resolveLocale('system', buildDeviceLocale(['fi-FI'], 'FI'))).toBe('en-FI');
});

it('ignores a synced language that this version does not have', () => {
  expect(resolveLocale('ko-KR', buildDeviceLocale(['es-MX'], 'MX'))).toBe('es-MX');
});

it('drops the extensions of a device tag', () => {
  expect(resolveLocale('system', buildDeviceLocale(['en-US-u-mu-celsius'], 'US'))).toBe('en-US');
});
