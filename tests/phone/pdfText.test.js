import fc from 'fast-check';
import { PDFDocument } from 'pdf-lib';
import { embedText, loadTypeface } from '../../jobs/pdfText';
import { savePdf } from '../../lib/pdf/savePdf';
import { readPdf, renderPdf } from '../support/readPdf';

const SIZE = 20;

/** A page for each line. */
async function pdfOf(lines, layout) {
  const pdf = await PDFDocument.create();
  const text = await embedText(pdf);
  for (const line of lines) {
    await text.drawLine(pdf.addPage([400, 60]), line, { x: 20, y: 20, size: SIZE, width: 360, ...layout });
  }
  await text.finish();
  return savePdf(pdf);
}

const inkOf = ({ pixels }) => pixels.filter((value) => value < 128).length / 3;

test('text comes out as it went in, whatever its script', async () => {
  const lines = ['Poufne – zażółć', 'Конфиденциально', '(a\\b) /Do %', '机密', 'سري', 'Total 合计 12 €'];
  const { pages, warnings } = readPdf(await pdfOf(lines));
  expect(warnings).toEqual([]);
  expect(pages.map((page) => page.text.trim())).toEqual(lines);
  expect(pages.map((page) => page.images.length)).toEqual([0, 0, 0, 1, 1, 1]);
});

test('characters whose codes are special in a PDF string survive', async () => {
  const letters = Array.from({ length: 120 }, (_, index) => String.fromCharCode(0x100 + index)).join('');
  const { pages } = readPdf(await pdfOf([letters], { size: 3 }));
  expect(pages[0].text.trim()).toBe(letters);
});

test('every letter of a subset has its shape', async () => {
  const letters = [...'CONFIDETALżółćКнфд'];
  const renders = renderPdf(await pdfOf(letters));
  expect(letters.filter((_, index) => inkOf(renders[index]) < 10)).toEqual([]);
});

test('a character that Inter lacks is drawn solid by the platform, in its place and colour', async () => {
  const [page] = renderPdf(await pdfOf(['█'], { size: 40, color: '#0000FF', align: 'center' }));
  expect(page.colorAt(0.5, 0.5)).toEqual([0, 0, 255]);
  expect(page.colorAt(0.4, 0.5)).toEqual([255, 255, 255]);
});

test('light emoji are outlined and shaded, and keep what is drawn on them', async () => {
  const [white, yellow, green, ticked] = renderPdf(await pdfOf([...'⚪🟡🟢✅'], { size: 50 }));
  const darknessOf = ({ pixels }) => pixels.reduce((sum, value) => sum + 255 - value, 0) / (3 * 255);
  expect(darknessOf(white)).toBeGreaterThan(50);
  expect(darknessOf(yellow)).toBeGreaterThan(darknessOf(white) * 1.2);
  expect(darknessOf(green)).toBeGreaterThan(darknessOf(yellow) * 1.2);
  expect(darknessOf(ticked)).toBeGreaterThan(darknessOf(white));
  expect(ticked.pixels).not.toEqual(green.pixels);
});

test('characters that no font has are named, and no others', async () => {
  const { undrawableIn } = await loadTypeface('bold');
  expect(await undrawableIn('Zażółć █ ╬ ✅\ufe0f')).toEqual([]);
  expect(await undrawableIn('机密 copy 机 🦊 █')).toEqual(['机', '密', '🦊']);
});

test('right-to-left text starts at the right', async () => {
  const [left, right] = readPdf(await pdfOf(['one', 'سري'])).pages.map((page) => page.lines[0].box);
  expect(left[0]).toBeCloseTo(20, 0);
  expect(right[2]).toBeCloseTo(380, 0);
});

test('numbers and words of the other direction can be copied from a line', async () => {
  const { pages } = readPdf(await pdfOf(['שכר 12.50 Bank of Ireland', 'Signed: חוזה']));
  expect(pages[0].text).toContain('12.50');
  expect(pages[0].text).toContain('Bank of Ireland');
  expect(pages[1].text).toContain('חוזה');
});

test.each([
  ['חוזה חוזה PDF חוזה', ([, , right]) => right, 380],
  ['Rent due: חוזה is', ([left]) => left, 20],
])('every line of %s starts at its paragraph’s side', async (paragraph, startOf, start) => {
  const { wrap } = await embedText(await PDFDocument.create());
  const { pages } = readPdf(await pdfOf(await wrap(paragraph, SIZE, 100)));
  expect(pages).toHaveLength(2);
  for (const { lines } of pages) expect(lines.map(({ box }) => Math.round(startOf(box)))).toContain(start);
});

test('a pasted line whose spaces are all no-break ones is still wrapped between words', async () => {
  const { wrap } = await embedText(await PDFDocument.create());
  const lines = await wrap('deposit\u00a0returned\u00a0within\u00a0fourteen', SIZE, 110);
  expect(lines.map((line) => line.trim())).toEqual(['deposit', 'returned', 'within', 'fourteen']);
});

test('wrapping loses nothing and no line is too wide', async () => {
  const typeface = await loadTypeface('regular');
  const { wrap } = await embedText(await PDFDocument.create());
  const pieces = ['a', 'word', 'W'.repeat(30), 'żółć', ' ', ' ', '\n', '\t', '机密。', '「文', 'سري', '👍🏽'];
  const texts = fc.array(fc.constantFrom(...pieces), { maxLength: 40 }).map((parts) => parts.join(''));
  const keepsAndFits = async (text, width) => {
    const lines = await wrap(text, 10, width);
    expect(lines.join('').replace(/[\s\p{Bidi_Control}]/gu, '')).toBe(text.replace(/\s/g, ''));
    expect(lines.length).toBeGreaterThanOrEqual(text.split('\n').length);
    for (const line of lines) expect(typeface.widthOf(line) * 10).toBeLessThan(width + 1);
  };
  await fc.assert(fc.asyncProperty(texts, fc.integer({ min: 60, max: 300 }), keepsAndFits), { seed: 4 });
});
