import fc from 'fast-check';
import { fileNameFor } from '../../lib/fileNames';
import { formatDuration, formatSize } from '../../lib/format';
import { countCharacters } from '../../lib/text';
import { defaultTitle, fittedTitle, searchByTitle, typedTitle } from '../../lib/titles';

const SEEDED = { seed: 1, numRuns: 300 };
const anyText = fc.string({ unit: 'binary', maxLength: 120, size: 'max' });

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [1001, '2 kB'],
  [999_001, '1.0 MB'],
  [2_000_000, '2.0 MB'],
  [2_040_000, '2.1 MB'],
  [999_950_000, '1.0 GB'],
])('%d bytes read %s', (bytes, text) => expect(formatSize(bytes)).toBe(text));

test('durations gain hours only when they have them', () => {
  expect([7.9, 754, 3723].map(formatDuration)).toEqual(['0:07', '12:34', '1:02:03']);
});

test('a typed title is trimmed, defaults when empty, and counts an emoji once', () => {
  expect(typedTitle('\u00a0 Lease\r\n2027\t')).toBe('Lease 2027');
  expect(typedTitle('  ', defaultTitle(new Date(2027, 0, 6, 9, 5)))).toBe('Scan 2027-01-06 09:05');
  expect(typedTitle('🏠'.repeat(80))).toHaveLength(160);
  expect(() => typedTitle('a'.repeat(81))).toThrow('up to 80 characters');
});

test.each([
  ['\u202a+44 20 7946 0000\u202c', '+44 20 7946 0000'],
  ['\u200e Ver\u00adtrag\u200b \ufeff', 'Vertrag'],
  ['Flat\u00a04\u0085at 9\u202fam', 'Flat 4 at 9 am'],
  ['Cafe\u200b\u0301', 'Café'],
  ['👩\u200d💻 ❤\ufe0f نامه\u200cها', '👩\u200d💻 ❤\ufe0f نامه\u200cها'],
  ['\u200d \ufe0f\u3164', 'Untitled'],
])('pasted %j is the title %j', (text, title) => expect(typedTitle(text, 'Untitled')).toBe(title));

test('a derived title always fits and keeps its suffix', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const title = fittedTitle(text, ' (compressed)');
      expect(countCharacters(title)).toBeLessThanOrEqual(80);
      expect(title).toMatch(/\S \(compressed\)$/);
    }),
    SEEDED,
  );
});

test.each([
  ['cafe', 'Café receipt'],
  ['CAFE\u0301', 'Café receipt'],
  ['receipt  café ', 'Café receipt'],
  ['lodz', 'Łódź lease'],
  ['strasse', 'Hauptstraße 5'],
  ['tom’s', "Tom's notes (a.*)"],
  ['(a.*)', "Tom's notes (a.*)"],
  ['ДОГОВОР', 'Договор'],
  ['\u200ereceipt\u200b\u3000cafe\r\n', 'Café receipt'],
  ['mietvertrag', 'Miet\u00advertrag „Nord“ 2026–27'],
  ['"nord" 2026-27', 'Miet\u00advertrag „Nord“ 2026–27'],
  ['عقد', 'عَقْد'],
  ['חוזה', 'חוֹזֶה'],
  ['❤\ufe0f', 'Mum ❤'],
])('searching %s finds only %s', (query, title) => {
  const titles = ['Café receipt', 'Łódź lease', 'Hauptstraße 5', "Tom's notes (a.*)", 'Договор'];
  const marked = ['Miet\u00advertrag „Nord“ 2026–27', 'عَقْد', 'חוֹזֶה', 'Mum ❤'];
  const records = [...titles, ...marked].map((text) => ({ title: text }));
  expect(searchByTitle(records, query)).toEqual([{ title }]);
});

test.each([
  ['Scan 2027-01-06 09:05', 'Scan 2027-01-06 09-05.pdf'],
  ['Umowa [żółć] #2 100% & 机密', 'Umowa [żółć] #2 100% & 机密.pdf'],
  ['../a/b\\c', '-.-a-b-c.pdf'],
  ['Lease.PDF', 'Lease.PDF'],
  ['con', 'con-.pdf'],
])('%s is shared as %s', (title, name) => expect(fileNameFor(title, 'pdf')).toBe(name));

test('any title gives one visible file name that a file system takes', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const name = fileNameFor(fittedTitle(text), 'pdf');
      expect(name).toMatch(/^[^./][^/]*\.pdf$/);
      expect(Buffer.byteLength(decodeURIComponent(encodeURIComponent(name)))).toBeLessThan(255);
    }),
    SEEDED,
  );
});
