import fs from 'node:fs';
import fontkit from '@pdf-lib/fontkit';
import fc from 'fast-check';
import { PDFDocument, PDFName } from 'pdf-lib';
import { DEFAULT_MARK } from '../../config/watermark';
import { loadPdf } from '../../lib/pdf/loadPdf';
import { savePdf } from '../../lib/pdf/savePdf';
import { createTypeface } from '../../lib/pdfText/typeface';
import { markPages } from '../../lib/watermark/markPages';
import { markTextProblem } from '../../lib/watermark/markText';
import { placeMark } from '../../lib/watermark/placement';
import { markInk, offCentre } from '../support/markInk';
import { readPdf, renderPdf } from '../support/readPdf';
import { samplePdf, sign } from '../support/samplePdfs';

const inter = fs.readFileSync(require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'));
const typeface = createTypeface(fontkit.create(new Uint8Array(inter)));

const FLIP = '0.5 0 0 -0.5 0 300 cm';
const AWKWARD_PAGES = [
  {},
  { Rotate: 90 },
  { Rotate: 180 },
  { Rotate: -90, CropBox: [100, 150, 280, 390] },
  { MediaBox: [5000, -2000, 5300, -1600] },
  { MediaBox: [0, 0, 80, 900] },
  { MediaBox: [0, 0, 60, 40], UserUnit: 8 },
  { content: FLIP },
  { content: `${FLIP} q q 0 0 1 1 re W n` },
  { content: `Q ${FLIP}` },
];

async function pdfOf(pages) {
  const pdf = await PDFDocument.create();
  for (const { content = '', ...entries } of pages) {
    const { node } = pdf.addPage([300, 400]);
    node.set(PDFName.Contents, pdf.context.register(pdf.context.stream(content)));
    node.delete(PDFName.Resources);
    for (const [key, value] of Object.entries(entries)) node.set(PDFName.of(key), pdf.context.obj(value));
  }
  return pdf.save();
}

async function marked(bytes, mark) {
  const pdf = await loadPdf(bytes);
  const nodes = pdf.getPages().map((page) => page.node);
  await markPages(pdf.context, nodes, Array(nodes.length).fill([{ ...DEFAULT_MARK, ...mark }]), typeface);
  return savePdf(pdf);
}

test.each([
  { text: 'COPY', angle: 'diagonal' },
  { text: 'W'.repeat(40), angle: 'diagonal' },
  { text: 'gypsy (a\\b)', angle: 'horizontal' },
])('$text, $angle, is centred, fits and reads the right way on awkward pages', async (mark) => {
  const original = await pdfOf(AWKWARD_PAGES);
  const result = await marked(original, { ...mark, opacity: 80 });
  const [before, after] = [renderPdf(original), renderPdf(result)];
  readPdf(result).pages.forEach(({ width, height, lines }, index) => {
    const ink = markInk(before[index], after[index]);
    const turn = mark.angle === 'diagonal' ? Math.atan2(height, width) : 0;
    expect(offCentre(ink)).toBeLessThan(0.03);
    expect(Math.max(ink.width, ink.height)).toBeLessThan(0.9);
    expect(lines.map((line) => line.text)).toEqual([mark.text]);
    expect(lines[0].direction[0]).toBeCloseTo(Math.cos(turn), 2);
    expect(lines[0].direction[1]).toBeCloseTo(-Math.sin(turn), 2);
  });
});

test('a marked file that comes back as an import keeps its mark under the next', async () => {
  const once = await marked(await pdfOf([{}]), { text: 'DRAFT' });
  const { pages, warnings } = readPdf(await marked(once, { text: 'COPY', angle: 'horizontal' }));
  expect(pages[0].lines.map((line) => line.text)).toEqual(['DRAFT', 'COPY']);
  expect(warnings).toEqual([]);
});

test('a signature keeps its look in the marked copy, and is no longer a field to sign', async () => {
  const signed = await samplePdf([{}], (pdf) => {
    sign(pdf);
    const { context } = pdf;
    const ref = pdf.catalog.getAcroForm().Fields().get(0);
    const box = [0, 0, 40, 40];
    const look = context.register(context.stream('0 0 1 rg 0 0 40 40 re f', { Subtype: 'Form', BBox: box }));
    const widget = context.obj({ Subtype: 'Widget', Rect: box, F: 4, AP: { N: look } });
    for (const [key, value] of widget.entries()) context.lookup(ref).set(key, value);
    pdf.getPage(0).node.addAnnot(ref);
  });
  const copy = await marked(signed);
  expect(renderPdf(copy)[0].colorAt(0.05, 0.97)).toEqual([0, 0, 255]);
  expect(readPdf(copy).pages[0].fields).toEqual([]);
});

test('any ink stays on any page, around its middle', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const inks = fc.record({
    left: between(-1, 0),
    bottom: between(-1, 0),
    right: between(0.1, 60),
    top: between(0.1, 2),
  });
  const pages = fc.record({ width: between(3, 14400), height: between(3, 14400) });
  const staysOnPage = (ink, angle, page) => {
    const [a, b, c, d, e, f] = placeMark(ink, angle, page);
    const corners = [ink.left, ink.right].flatMap((x) =>
      [ink.bottom, ink.top].map((y) => [(a * x + c * y + e) / page.width, (b * x + d * y + f) / page.height]),
    );
    for (const share of corners.flat()) expect(Math.abs(share - 0.5)).toBeLessThan(0.5);
    for (const axis of [0, 1]) expect(corners[0][axis] + corners[3][axis]).toBeCloseTo(1);
  };
  fc.assert(fc.property(inks, fc.constantFrom('diagonal', 'horizontal'), pages, staysOnPage), { seed: 4 });
});

test('the text is 1 to 40 characters, and an emoji is one', () => {
  for (const text of ['a', ` ${'a'.repeat(40)} `, '😀'.repeat(40)]) expect(markTextProblem(text)).toBeNull();
  for (const text of ['', ' \n', '\u200B']) expect(markTextProblem(text)).toMatch(/^Enter/);
  expect(markTextProblem('a'.repeat(41))).toMatch(/up to 40/);
});
