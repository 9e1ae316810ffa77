import fs from 'node:fs';
import fontkit from '@pdf-lib/fontkit';
import { PDFName, PDFString, decodePDFRawStream } from 'pdf-lib';
import { loadPdf } from '../../lib/pdf/loadPdf';
import { allObjects, valueAt } from '../../lib/pdf/objects';
import { savePdf } from '../../lib/pdf/savePdf';
import {
  FILL_PAGE,
  HELVETICA,
  differenceOf,
  drawnPdf,
  pixelSizesIn,
  showing,
  shrunk,
  waves,
} from '../support/drawnPdfs';
import { readPdf } from '../support/readPdf';
import { restart } from '../support/restart';
import { samplePdf } from '../support/samplePdfs';

const INTER = require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const write = (text) => `BT /F 8 Tf 4 30 Td (${text}) Tj ET`;

beforeEach(restart);

test("a scan's invisible text stays, and stays invisible", async () => {
  const original = await drawnPdf(({ image }) => [
    { ...showing(image(), { Font: HELVETICA }), Contents: `${FILL_PAGE} 3 Tr ${write('Total 12.50')}` },
  ]);
  const bytes = await shrunk(original);
  expect(readPdf(bytes).pages).toMatchObject([{ text: 'Total 12.50', images: [{ width: 150 }] }]);
  expect(differenceOf(original, bytes)).toBeLessThan(2.5);
});

test('a hidden layer is still there and still hidden, beside a shown one of the same name', async () => {
  const original = await drawnPdf(({ image, pdf: { context, catalog } }) => {
    const [Shown, Hidden] = [1, 2].map(() =>
      context.register(context.obj({ Type: 'OCG', Name: PDFString.of('Notes') })),
    );
    catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs: [Shown, Hidden], D: { OFF: [Hidden] } }));
    return [
      {
        ...showing(image(), { Font: HELVETICA, Properties: { Shown, Hidden } }),
        Contents: `/OC /Shown BDC ${write('Offer')} EMC /OC /Hidden BDC ${FILL_PAGE} ${write('Margin')} EMC`,
      },
    ];
  });
  const bytes = await shrunk(original);
  expect(differenceOf(original, bytes)).toBe(0);
  expect(await pixelSizesIn(bytes)).toEqual(['150x150']);

  const revealed = await loadPdf(bytes);
  valueAt(revealed.catalog, 'OCProperties', 'D').delete(PDFName.of('OFF'));
  expect(readPdf(await savePdf(revealed)).pages[0].text).toContain('Margin');
});

test("thumbnails, editors' data and undrawn pictures go, raw content is deflated, and the metadata stays", async () => {
  const original = await drawnPdf(({ image, stream, pdf }) => {
    pdf.catalog.set(PDFName.of('Metadata'), stream('<invoice/>', { Type: 'Metadata', Subtype: 'XML' }));
    return [
      {
        ...showing(image(), { Font: HELVETICA }),
        Contents: write('Plan').repeat(500),
        Thumb: image(),
        Metadata: stream(waves(1)),
        PieceInfo: { Illustrator: { Private: stream(waves(2)) } },
      },
    ];
  });
  const bytes = await shrunk(original);
  expect(bytes.length).toBeLessThan(1500);
  expect(differenceOf(original, bytes)).toBe(0);
  expect(Buffer.from(bytes).includes('<invoice/>')).toBe(true);
});

test("a picture that only a glyph draws, from the page's resources, stays", async () => {
  const original = await drawnPdf(({ image, stream }) => {
    const F = {
      Type: 'Font',
      Subtype: 'Type3',
      FontBBox: [0, 0, 72, 72],
      FontMatrix: [0.05, 0, 0, 0.05, 0, 0],
      FirstChar: 97,
      LastChar: 97,
      Widths: [72],
      Encoding: { Differences: [97, 'a'] },
      CharProcs: { a: stream(`72 0 d0 ${FILL_PAGE}`) },
    };
    return [{ ...showing(image(), { Font: { F } }), Contents: write('a') }];
  });
  expect(await pixelSizesIn(await shrunk(original))).toEqual(['300x300']);
});

test.each([
  ['on a page loses', false],
  ['for form fields keeps', true],
])('a font %s its layout tables, and draws as before', async (_, isForFields) => {
  const original = await samplePdf([{}], async (pdf) => {
    pdf.registerFontkit(fontkit);
    const font = await pdf.embedFont(new Uint8Array(fs.readFileSync(INTER)));
    pdf.getPage(0).drawText('Należność pięć', { font, x: 20, y: 200 });
    if (isForFields)
      pdf.catalog.set(
        PDFName.of('AcroForm'),
        pdf.context.obj({ Fields: [], DR: { Font: { Inter: font.ref } } }),
      );
  });
  const bytes = await shrunk(original);
  expect(readPdf(bytes)).toMatchObject({
    warnings: [],
    pages: [{ lines: readPdf(original).pages[0].lines }],
  });
  expect(differenceOf(original, bytes)).toBe(0);
  const program = allObjects((await loadPdf(bytes)).context)
    .map((object) => valueAt(object, 'FontFile2'))
    .find(Boolean);
  expect('GPOS' in fontkit.create(decodePDFRawStream(program).decode()).directory.tables).toBe(isForFields);
});
