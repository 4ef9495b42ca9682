import { formatCode, parseCode } from './codes';

it.each(['7KQ4-M2XD', ' 7kq4 m2xd\n', '7KQ4–M2XD', '７ＫＱ４－Ｍ２ＸＤ'])('parses %j', (text) => {
  expect(parseCode(text)).toBe('7KQ4M2XD');
});

it.each(['', '7KQ4-M2X', '7KQ4-M2XD-1'])('refuses the length of %j', (text) => {
  expect(parseCode(text)).toBeNull();
});

it('formats a code in groups of four', () => {
  expect(formatCode('7KQ4M2XD0000')).toBe('7KQ4-M2XD-0000');
});
