import { parseCount } from './counts';

it.each([
  ['5', 'en-US', 5],
  ['5.0', 'en-US', 5],
  ['５', 'ja-JP', 5],
  ['1,000', 'en-US', 1000],
  ['1.000', 'de-DE', 1000],
  ['1 000', 'fr-FR', 1000],
])('reads "%s" in %s as %d', (text, locale, expected) => {
  expect(parseCount(text, locale)).toBe(expected);
});

it.each(['', '2.5', '-1', '1e3', '1.000', 'ten'])('refuses "%s" in en-US', (text) => {
  expect(parseCount(text, 'en-US')).toBeNull();
});
