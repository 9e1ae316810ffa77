import { inReadingOrder } from '../../lib/reading/readingOrder';
import { withSecondLook } from '../../lib/reading/secondLook';
import { trustedWords } from '../../lib/reading/trustedWords';

function piece(line, { x = 0, y = 0, confidence = 95 }) {
  return line.split(' ').map((text) => {
    const word = { text, confidence, x, y, width: 5 * text.length, height: 10 };
    x += word.width + 4;
    return word;
  });
}

const textsOf = (lines) => lines.map((line) => line.map(({ text }) => text).join(' '));

test('a table is read row by row, however long its descriptions', () => {
  const rows = ['1.50', '22.00', '3.25'].map((price, row) => [
    `Delivery to the harbour office ${row}`,
    price,
  ]);
  const pieces = rows.flatMap((cells, row) =>
    cells.map((cell, at) => piece(cell, { x: 300 * at, y: 14 * row })),
  );
  expect(textsOf(inReadingOrder(pieces.reverse()))).toEqual(rows.map((cells) => cells.join(' ')));
});

test('the more of a page is rubbish, the surer its words have to be', () => {
  const print = [piece('Annual general meeting', {}), piece('Blue', {}), piece('Urange', { confidence: 72 })];
  const keptBeside = (lines) =>
    textsOf(trustedWords([...print, ...Array(lines).fill(piece('xqe rnnvoii', { confidence: 30 }))]));
  expect(keptBeside(1)).toEqual(['Annual general meeting', 'Blue', 'Urange']);
  expect(keptBeside(8)).toEqual(['Annual general meeting', 'Blue']);
  expect(keptBeside(30)).toEqual(['Annual general meeting']);
});

test('rubbish amid clear print is read again, but not amid more rubbish', () => {
  const rubbish = (y) => piece('atari is', { y, confidence: 20 });
  const print = piece('Electricity meter and water meter', {});
  const readLine = () => piece('Letterbox keys', { y: 20 });
  const lastOf = (pieces) => textsOf(withSecondLook({ pieces, readLine })).at(-1);
  expect(lastOf([print, rubbish(20)])).toBe('Letterbox keys');
  expect(lastOf([print, ...[20, 40, 60, 80].map(rubbish)])).toBe('atari is');
});
