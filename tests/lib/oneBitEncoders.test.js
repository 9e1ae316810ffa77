import fc from 'fast-check';
import { encodeGroup4 } from '../../lib/bilevel/group4';
import { encodeJbig2 } from '../../lib/bilevel/jbig2';
import { pictureOfRows, rowsOfPicture } from '../../lib/bilevel/rows';
import { startPdf } from '../../lib/pdf/pdfWriter';
import { readPdf, renderPdf } from '../support/readPdf';

const ENCODERS = { bilevel: encodeGroup4, jbig2: (rows) => encodeJbig2(pictureOfRows(rows)) };

// The unused bits of each row are set, to show that they are ignored.
function pack(rows, spareBytes = 0) {
  const width = rows[0].length;
  const stride = Math.ceil(width / 8) + spareBytes;
  const bits = new Uint8Array(stride * rows.length).fill(0xff);
  rows.forEach((row, y) => {
    for (let x = 0; x < width; x++) if (row[x] === '0') bits[y * stride + (x >> 3)] ^= 0x80 >> (x & 7);
  });
  return { bits, width, height: rows.length, stride };
}

/** Each picture as MuPDF decodes it from a page of one point a pixel. */
async function roundTrip(pictures, kind = 'bilevel') {
  const parts = [];
  const pdf = await startPdf(async (bytes) => parts.push(bytes));
  for (const packed of pictures) {
    const size = { width: packed.width, height: packed.height };
    await pdf.addPage({ kind, bytes: ENCODERS[kind](packed), ...size, size });
  }
  await pdf.finish();
  const file = Buffer.concat(parts);
  expect(readPdf(file)).toMatchObject({ pageCount: pictures.length, repaired: false, warnings: [] });
  return renderPdf(file).map(({ width, height, pixels }) => {
    const all = pixels
      .filter((_, at) => at % 3 === 0)
      .map((gray) => (gray < 128 ? 1 : 0))
      .join('');
    return Array.from({ length: height }, (_, y) => all.slice(y * width, (y + 1) * width));
  });
}

const rowOf = (runs, width) =>
  runs
    .map((run, at) => String(at % 2).repeat(run))
    .join('')
    .padEnd(width, String(runs.length % 2))
    .slice(0, width);

test.each(Object.keys(ENCODERS))('random pictures survive an independent decoder: %s', async (kind) => {
  const runs = fc.array(fc.oneof(fc.nat(3), fc.nat(12), fc.nat(90)), { maxLength: 60, size: 'max' });
  // A row like the one above it takes the vertical and pass modes; a fresh one the horizontal.
  const band = fc.tuple(runs, fc.array(fc.array(fc.integer({ min: -4, max: 4 })), { maxLength: 4 }));
  const picture = fc
    .tuple(fc.integer({ min: 1, max: 300 }), fc.array(band, { minLength: 1, maxLength: 8 }), fc.nat(3))
    .map(([width, bands, spareBytes]) => ({
      spareBytes,
      rows: bands.flatMap(([base, nudges]) =>
        [[], ...nudges].map((nudge) =>
          rowOf(
            base.map((run, at) => Math.max(0, run + (nudge[at] ?? 0))),
            width,
          ),
        ),
      ),
    }));
  const pictures = fc.sample(picture, { seed: 4, numRuns: 300 });
  const decoded = await roundTrip(
    pictures.map(({ rows, spareBytes }) => pack(rows, spareBytes)),
    kind,
  );
  expect(decoded).toEqual(pictures.map(({ rows }) => rows));
});

test('every run-length code of both colours is right', async () => {
  const lengths = Array.from({ length: 64 }, (_, run) => run);
  for (let run = 64; run <= 2688; run += 64) lengths.push(run + (run % 7));
  lengths.push(2623, 2624, 5200);
  const width = 10_500;
  const rows = lengths.flatMap((run) => [rowOf([run, run || 9], width), '0'.repeat(width)]);
  expect(await roundTrip([pack(rows)])).toEqual([rows]);
});

test('JBIG2 keeps noise of every density, which takes its coder through all states and carries', async () => {
  const draws = fc.sample(fc.noBias(fc.nat(999)), { seed: 2, numRuns: 997 });
  const rows = Array.from({ length: 400 }, (_, y) =>
    Array.from({ length: 500 }, (__, x) =>
      Number(draws[(x * x * 7 + x * y + y * y * y) % 997] < 3 * y - 200),
    ).join(''),
  );
  expect(await roundTrip([pack(rows)], 'jbig2')).toEqual([rows]);
});

test('rows come back from a picture as they were', () => {
  const rows = { bits: Uint8Array.of(0xa5, 0x80, 0x01, 0x40), width: 10, height: 2, stride: 2 };
  expect(rowsOfPicture(pictureOfRows(rows))).toEqual(rows);
});

test('the worst picture, a checkerboard, fits its buffer', async () => {
  const rows = Array.from({ length: 60 }, (_, y) => ['01', '00', '10'][y % 3].repeat(320));
  expect(await roundTrip([pack(rows)])).toEqual([rows]);
});
