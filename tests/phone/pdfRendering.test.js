import { deflateSync } from 'node:zlib';
import { PDFName, degrees } from 'pdf-lib';
import sharp from 'sharp';
import { describePdf, readPdfText, renderPdfPage } from '../../services/pdfRenderer';
import { diskPath } from '../support/device';
import { FONTLESS_PAGE, fontlessPdf } from '../support/fontlessPdf';
import '../support/importedDocument';
import { putFile } from '../support/libraryFiles';
import { encrypted, samplePdf } from '../support/samplePdfs';

const PICTURE = 'cache/page.jpg';

let stored = 0;
const store = (bytes) => putFile('cache', `${++stored}.pdf`, bytes);

/** A page at a pixel a point: whether it is whole, and where it has ink. */
async function draw(file, index = 0) {
  const { whole, width, height } = await renderPdfPage(file, index, { dpi: 72 }, PICTURE);
  const shades = await sharp(diskPath(PICTURE)).greyscale().raw().toBuffer();
  const ink = [...shades.keys()].filter((at) => shades[at] < 160);
  const [xs, ys] = [ink.map((at) => at % width), ink.map((at) => Math.floor(at / width))];
  return { whole, width, height, xs, ys };
}

beforeAll(() => void sharp.cache(false));

describe('text in a font that is not embedded', () => {
  const { margin, fontSize } = FONTLESS_PAGE;

  test.each(['Times-Roman', 'Courier-Bold', 'Helvetica-Oblique', 'Garamond'])(
    'has every accented and Cyrillic letter in %s',
    async (font) => {
      const text = 'żśćęůěğşЖя';
      const { whole, xs, ys } = await draw(store(await fontlessPdf([{ font, text, width: 1000 }])));
      const shapes = [...text].map(() => []);
      xs.forEach((x, at) =>
        shapes[Math.floor((x - margin) / fontSize)]?.push([(x - margin) % fontSize, ys[at]]),
      );
      expect(Math.min(...shapes.map((shape) => shape.length))).toBeGreaterThan(30);
      expect(new Set(shapes.map(String)).size).toBe(text.length);
      expect(whole).toBe(true);
    },
  );

  test('is narrowed to the widths that the PDF gives', async () => {
    const { xs } = await draw(store(await fontlessPdf([{ font: 'ArialNarrow', text: 'W', width: 774 }])));
    expect(Math.abs(Math.max(...xs) - (margin + 0.774 * fontSize))).toBeLessThan(2);
  });

  test('takes the stand-in’s widths where the PDF gives none', async () => {
    const { xs } = await draw(store(await fontlessPdf([{ font: 'Helvetica', text: 'Ж Ж' }])));
    expect(Math.abs(Math.max(...xs) - (margin + (2 * 0.923 + 0.278) * fontSize))).toBeLessThan(2.5);
  });

  test.each([
    ['a character that no font has', { font: 'Times-Roman', text: 'Sum \u0379' }],
    ['glyph numbers of an unknown font', { font: 'Brand', encoding: 'Identity-H', text: 'Sum' }],
  ])('leaves a page with %s not whole, unless the text is invisible', async (_, line) => {
    const file = store(await fontlessPdf([line, line, { ...line, isInvisible: true }]));
    const pages = [await draw(file, 0), await draw(file, 1), await draw(file, 2)];
    expect(pages.map(({ whole }) => whole)).toEqual([false, false, true]);
  });
});

test('a huge one-bit picture is shown, though not as whole', async () => {
  const side = 9600;
  const bytes = await samplePdf([{}], (pdf) => {
    const upperHalfBlack = new Uint8Array((side * side) / 8).fill(0xff, (side * side) / 16);
    const image = {
      Subtype: 'Image',
      Width: side,
      Height: side,
      BitsPerComponent: 1,
      ColorSpace: 'DeviceGray',
      Filter: 'FlateDecode',
    };
    const { node } = pdf.getPage(0);
    node.setXObject(
      PDFName.of('Map'),
      pdf.context.register(pdf.context.stream(new Uint8Array(deflateSync(upperHalfBlack)), image)),
    );
    node.addContentStream(pdf.context.register(pdf.context.stream('100 0 0 100 0 260 cm /Map Do')));
  });
  const { whole, xs, ys } = await draw(store(bytes));
  expect([whole, Math.max(...xs), Math.max(...ys)]).toEqual([false, 99, 49]);
});

test('a missing password is told from a wrong one, and the right one opens the file only once', async () => {
  const file = store(encrypted(await samplePdf([{ text: 'Lease' }]), 'sécret'));
  const render = (options) => renderPdfPage(file, 0, { dpi: 20 }, PICTURE, options);
  expect(await describePdf(file)).toEqual({ failure: 'password' });
  expect(await describePdf(file, { password: 'secret' })).toEqual({ failure: 'wrongPassword' });
  expect(await describePdf(file, { password: 'sécret' })).toMatchObject({ pageCount: 1, encrypted: true });
  expect(await render({ password: 'sécret' })).toMatchObject({ whole: true });
  await expect(render()).rejects.toThrow('needs its password');
  await expect(render({ password: 'secret' })).rejects.toThrow('does not open this PDF');
});

describe('a PDF’s text', () => {
  const wordsOf = (page) => page.map((line) => line.map(({ text }) => text));

  test('comes as lines of words, for the pages asked for', async () => {
    const file = store(await samplePdf([{ text: 'Cover' }, { text: 'Rent is due\non Friday' }, {}]));
    const pages = await readPdfText(file, { start: 1, end: 9 });
    expect(pages.map(wordsOf)).toEqual([
      [
        ['Rent', 'is', 'due'],
        ['on', 'Friday'],
      ],
      [],
    ]);
  });

  test('is in reading order in Hebrew, and is found in Chinese and where it is invisible', async () => {
    const bytes = await fontlessPdf([
      { font: 'Helvetica', text: [...'חוזה שכירות חדש'].reverse().join(''), width: 500 },
      { font: 'STSong-Light', encoding: 'UniGB-UCS2-H', text: '机密文件', isInvisible: true },
    ]);
    const pages = await readPdfText(store(bytes), { start: 0, end: 2 });
    expect(pages.map(wordsOf)).toEqual([[['חוזה', 'שכירות', 'חדש']], [['机密文件']]]);
  });

  test.each([0, 90, 180, 270])(
    'has boxes that lie on the ink of a cropped page turned by %i°',
    async (turn) => {
      const bytes = await samplePdf([{ text: 'illicit WOMAN' }], (pdf) => {
        pdf.getPage(0).setRotation(degrees(turn));
        pdf.getPage(0).setCropBox(20, 100, 200, 240);
      });
      const file = store(bytes);
      const { xs, ys, width, height } = await draw(file);
      const [[words]] = await readPdfText(file, { start: 0, end: 1 });
      const isWithin = (value, from, length) => value >= from && value <= from + length;
      const inkIn = (box) =>
        xs.filter(
          (x, at) =>
            isWithin((x + 0.5) / width, box.x, box.width) &&
            isWithin((ys[at] + 0.5) / height, box.y, box.height),
        ).length;
      expect(inkIn(words[0]) + inkIn(words[1])).toBe(xs.length);
      for (const word of words)
        expect(inkIn(word)).toBeGreaterThan(0.15 * word.width * width * word.height * height);
    },
  );
});
