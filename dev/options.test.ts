import { parseOptions } from './options';

it('defaults to an empty, free app with working services', () => {
  expect(parseOptions({})).toMatchObject({
    data: 'empty',
    entitlement: 'free',
    billing: 'succeed',
    storage: 'ok',
    textScale: 1,
  });
});

it.each([
  [{ data: 'huge' }, 'Dev option "data" is "huge"; expected one of empty, sample'],
  [{ date: '2027-02-30' }, 'Dev option "date" is "2027-02-30"; expected YYYY-MM-DD'],
  [{ textScale: 'big' }, 'Dev option "textScale" is "big"; expected a positive number'],
])('rejects %j', (texts, message) => {
  expect(() => parseOptions(texts)).toThrow(message);
});
