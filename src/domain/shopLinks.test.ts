import { getHostName, parseShopLink, validateShopLink } from './shopLinks';

it.each([
  ['https://example.com/boots?size=42#top', 'https://example.com/boots?size=42#top'],
  [' http://example.com/boots\n', 'http://example.com/boots'],
  ['HTTPS://example.com/Boots', 'https://example.com/Boots'],
  ['www.example.com/boots', 'https://www.example.com/boots'],
  ['Leather boots, brown https://example.com/d/1', 'https://example.com/d/1'],
  ['https://example.com/靴', 'https://example.com/靴'],
])('parses %j as %s', (text, expectedUrl) => {
  expect(parseShopLink(text)).toBe(expectedUrl);
});

it.each([
  'boots',
  'https://',
  'https://example.com/leather boots',
  'javascript:alert(1)',
  'ftp://example.com/boots',
  'shop@example.com',
])('reports invalidUrl for %j', (text) => {
  expect(validateShopLink(text)).toEqual({ code: 'invalidUrl' });
});

it('accepts blank text', () => {
  expect(validateShopLink(' ')).toBeNull();
});

it('counts the added scheme toward the length limit', () => {
  const text = 'example.com/'.padEnd(2_000, 'a');
  expect(validateShopLink(text)).toEqual({ code: 'tooLong', maximum: 2_000 });
});

it.each([
  ['https://www.Example.com/boots', 'example.com'],
  ['https://shop.example.com:8443?item=1', 'shop.example.com'],
  ['https://example.org@example.com/', 'example.com'],
])('gives the host name of %s as %s', (url, expectedHostName) => {
  expect(getHostName(url)).toBe(expectedHostName);
});
