import { uniqueNames } from '../../lib/fileNames';
import { listEntries, startOfEntry } from '../../lib/zip/zipDirectory';
import { startZip } from '../../lib/zip/zipWriter';

/** Writes a ZIP that holds each piece only by reference, so that it can be larger than memory. */
async function zipOf(files) {
  const pieces = [];
  let size = 0;
  const zip = startZip((bytes) => {
    pieces.push({ at: size, bytes });
    size += bytes.length;
  });
  for (const [name, contents] of files) {
    await zip.add({ name }, async (put) => {
      for (const bytes of contents) await put(bytes);
      return 0;
    });
  }
  await zip.finish();
  const read = (start, length) =>
    Buffer.concat(
      pieces
        .filter(({ at, bytes }) => at < start + length && at + bytes.length > start)
        .map(({ at, bytes }) => bytes.subarray(Math.max(0, start - at), start + length - at)),
    );
  return { size, read };
}

test('an entry beyond 4 GB is found again', async () => {
  const file = await zipOf([
    ['large', Array(450).fill(new Uint8Array(10e6))],
    ['last', [Buffer.from('the end')]],
  ]);
  const [large, last] = await listEntries(file);
  expect(large.size).toBe(4.5e9);
  expect(String(file.read(await startOfEntry(file, last), last.size))).toBe('the end');
});

test('more than 65,535 entries are listed', async () => {
  const entries = await listEntries(await zipOf(Array.from({ length: 66_000 }, (_, at) => [`${at}`, []])));
  expect([entries.length, entries.at(-1).name]).toEqual([66_000, '65999']);
});

test('names differ in more than case or the form of an accent, and suit Windows', () => {
  const name = uniqueNames();
  const titles = ['Café', 'Café (2)', 'CAFE\u0301', 'café.PDF', 'a/b', 'a:b', 'con.txt'];
  expect(titles.map((title) => name(title, 'pdf'))).toEqual([
    'Café.pdf',
    'Café (2).pdf',
    'CAFÉ (3).pdf',
    'café (4).PDF',
    'a-b.pdf',
    'a-b (2).pdf',
    'con-.txt.pdf',
  ]);
  expect(['..', 'Smith Inc.'].map((title) => name(title))).toEqual(['--', 'Smith Inc-']);
});
