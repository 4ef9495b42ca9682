import { CURRENCIES, getCurrencyDecimals, isCurrencyCode } from './currencies';
import { getCurrencyAffix } from './numberFormats';

it.each([
  ['USD', 2],
  ['JPY', 0],
  ['JOD', 3],
  ['CLF', 4],
])('gives %s %d decimals', (code, expected) => {
  expect(getCurrencyDecimals(code)).toBe(expected);
});

it('gives an unlisted code 2 decimals', () => {
  expect(getCurrencyDecimals('QQQ')).toBe(2);
});

it.each(['XCG', 'ZWG', 'SLE', 'VED'])('lists the recent currency %s', (code) => {
  expect(isCurrencyCode(code)).toBe(true);
});

it.each(['XXX', 'XTS', 'usd'])('does not list %s', (code) => {
  expect(isCurrencyCode(code)).toBe(false);
});

it('lists each code once', () => {
  expect(new Set(CURRENCIES.map(({ code }) => code)).size).toBe(CURRENCIES.length);
});

it.each([
  ['en-US', 'USD', { text: '$', position: 'prefix' }],
  ['de-DE', 'EUR', { text: '€', position: 'suffix' }],
  ['en-US', 'JOD', { text: 'JOD', position: 'prefix' }],
])('finds the symbol that %s writes for %s', (locale, currency, expected) => {
  expect(getCurrencyAffix(locale, currency)).toEqual(expected);
});
