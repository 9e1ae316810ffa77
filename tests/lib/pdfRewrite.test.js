import fc from 'fast-check';
import { PDFName, concatTransformationMatrix, degrees, rgb } from 'pdf-lib';
import { fromBase64, toBase64 } from '../../lib/base64';
import { loadPdf } from '../../lib/pdf/loadPdf';
import { valueAt } from '../../lib/pdf/objects';
import { pageGeometry } from '../../lib/pdf/pageGeometry';
import { savePdf, savedSize, writePdf } from '../../lib/pdf/savePdf';
import { colorName } from '../support/pageImages';
import { readPdf, renderPdf } from '../support/readPdf';
import { photo, samplePdf, sign } from '../support/samplePdfs';

const SEEDED = { seed: 3, numRuns: 200 };
const latin1 = (bytes) => Buffer.from(bytes).toString('latin1');
const resaved = async (bytes) => savePdf(await loadPdf(new Uint8Array(bytes)));

/** A one-page file written by hand. Its catalog's /Data is object 4, the first of `objects`. */
function fileWith(objects, trailer = 'trailer\n<< /Root 1 0 R >>') {
  const bodies = [
    '<< /Type /Catalog /Pages 2 0 R /Data 4 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 100 100] >>',
    ...objects,
  ];
  const text = bodies.map((body, place) => `${place + 1} 0 obj\n${body}\nendobj\n`).join('');
  return Buffer.from(`%PDF-1.7\n${text}${trailer}\n%%EOF`, 'latin1');
}

const dataAfterSaving = async (file) => valueAt((await loadPdf(await resaved(file))).catalog, 'Data');

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test('a stream with an indirect length keeps every byte', async () => {
  const pieces = fc.constantFrom('\r', '\n', 'm', 'mainstream ', '\xff', '<< >>\nstream\nx\nendstream');
  const data = fc.array(pieces, { maxLength: 8 }).map((list) => list.join(''));
  await fc.assert(
    fc.asyncProperty(data, fc.constantFrom('\n', '\r\n', ''), async (text, lineEnd) => {
      const file = fileWith([`<< /Length 5 0 R >>\nstream\r\n${text}${lineEnd}endstream`, text.length]);
      expect(latin1((await dataAfterSaving(file)).contents)).toBe(text);
    }),
    SEEDED,
  );
});

test('a page that names the wrong parent can still be measured', async () => {
  const file = Buffer.from(latin1(fileWith(['null'])).replace('/Parent 2', '/Parent 1'), 'latin1');
  expect(pageGeometry((await loadPdf(file)).getPage(0))).toMatchObject({ width: 100, height: 100 });
});

test('a name with a lower-case escape keeps its meaning', async () => {
  expect((await dataAfterSaving(fileWith(['/Caf#e9']))).decodeText()).toBe('Café');
});

test("the title outlives a linearised file's last cross-reference stream", async () => {
  const index = (entries) => `<< /Type /XRef /Size 0 /W [1 1 1] /Length 0 ${entries} >>\nstream\n\nendstream`;
  const file = fileWith(['<< /Title (Lease) >>', index('/Root 1 0 R /Info 4 0 R'), index('')], '');
  expect(readPdf(await resaved(file)).title).toBe('Lease');
});

test('unused objects go, but not one that only an unparsed object refers to', async () => {
  const saved = await loadPdf(await resaved(fileWith(['<< /Odd ? /Next 5 0 R >>', '(wanted)', '(unused)'])));
  const texts = saved.context.enumerateIndirectObjects().map(([, object]) => object.value);
  expect(texts.filter((text) => typeof text === 'string')).toEqual(['wanted']);
});

test('a reference to no object stays null, and never names an object that is added', async () => {
  const file = fileWith(['<< /Group 5 0 R /List [1 6 0 R 2] >>'], 'trailer\n<< /Root 1 0 R /Info 7 0 R >>');
  const pdf = await loadPdf(new Uint8Array(file));
  for (const Title of ['A', 'B', 'C']) pdf.context.register(pdf.context.obj({ Title }));
  const { catalog, context } = await loadPdf(await savePdf(pdf));
  expect(String(valueAt(catalog, 'Data')).replace(/\s+/g, ' ')).toBe('<< /List [ 1 null 2 ] >>');
  expect(context.trailerInfo.Info).toBeUndefined();
});

test.each([
  [
    'an unreadable object stream',
    () => fileWith(['<< /Type /ObjStm /Filter /Odd /Length 1 >>\nstream\nx\nendstream']),
  ],
  ['no pages', () => Buffer.from('%PDF-1.7\n%%EOF')],
])('a file with %s is not rewritten', async (_, make) => {
  await expect(resaved(make())).rejects.toThrow('cannot be changed safely');
});

test('a rewritten file has the foretold size, and no broken signature', async () => {
  const signed = await samplePdf([{ text: 'Lease' }], sign);
  const bytes = await resaved(signed);
  const { catalog, context } = await loadPdf(bytes);
  expect(valueAt(catalog, 'AcroForm', 'Fields').size()).toBe(0);
  expect(context.enumerateIndirectObjects().some(([, object]) => valueAt(object, 'ByteRange'))).toBe(false);
  expect(await savedSize(await loadPdf(signed))).toBe(bytes.length);
});

test('writing in pieces hands on a large stream uncopied, and tells where each stream lies', async () => {
  const pdf = await loadPdf(await samplePdf([{ text: 'Lease', image: await photo() }]));
  const pieces = [];
  const offsets = await writePdf(pdf, async (piece) => pieces.push(piece));
  const file = Buffer.concat(pieces);
  expect(readPdf(file)).toMatchObject({ repaired: false, warnings: [], pages: [{ text: 'Lease' }] });
  offsets.forEach((offset, { contents }) => expect(file.indexOf(contents)).toBe(offset));
  expect([...offsets.keys()].some(({ contents }) => pieces.includes(contents))).toBe(true);
});

test('the geometry of a page is that of the page as shown', async () => {
  const rotations = [0, 90, 180, -90];
  const sizes = [];
  const bytes = await samplePdf(
    rotations.map(() => ({})),
    (pdf) =>
      pdf.getPages().forEach((page, index) => {
        page.setRotation(degrees(rotations[index]));
        page.node.set(PDFName.CropBox, pdf.context.obj([400, 150, 88, 50]));
        const { width, height, matrix } = pageGeometry(page);
        sizes.push({ width, height });
        page.pushOperators(concatTransformationMatrix(...matrix));
        page.drawRectangle({ x: width - 20, y: 0, width: 20, height: 20, color: rgb(1, 0, 0) });
      }),
  );
  const shown = renderPdf(bytes);
  expect(shown).toMatchObject(sizes);
  expect(shown.map((page) => colorName(page.colorAt(0.96, 0.96)))).toEqual(rotations.map(() => 'red'));
});

test('base64 agrees with Node, also past one chunk', () => {
  const bytes = Uint8Array.from({ length: 20_001 }, (_, at) => at * 7);
  expect(toBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'));
  expect(fromBase64(toBase64(bytes))).toEqual(bytes);
});
