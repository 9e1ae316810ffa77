import { typedSize } from '../../lib/compression/typedSize';
import { formatLimit } from '../../lib/format';

test.each([
  [1.5e6, ['1,5', '1.5 MB', ' 1 , 5mb ', '1.50M', '1\u00a0500 kB', '1’500 Ko', '1,500,000 bytes', '1,5 МБ']],
  [1.5e6, ['１．５ＭＢ', '\u200f١٫٥', '۱.۵', '१.५ MB', '1,500.0 kB', '1.500,0 kB']],
  [800e3, ['800 kb', '800KB.', '800k', '.8', '0,800']],
])('%d bytes can be typed as %j', (bytes, spellings) => {
  expect(spellings.map(typedSize)).toEqual(spellings.map(() => bytes));
});

test.each([
  ['could mean 1.5 or 1500', ['1,500', '1.500 MB', '1,500 kB']],
  ['500 kB or 500 MB', ['500']],
  [
    'Type a size',
    ['', 'MB', '.', '0', '-2', '1 5', '1.2.3', '2 pages', '1e3', '1/2', '2-3 MB', '9'.repeat(30)],
  ],
])('“%s” is said of %j', (message, spellings) => {
  for (const typed of spellings) expect(() => typedSize(typed)).toThrow(message);
});

test('a limit is shown as it was typed, not rounded', () => {
  expect([500e3, 2e6, 1.25e6, 999].map(formatLimit)).toEqual(['500 kB', '2 MB', '1.25 MB', '999 B']);
});
