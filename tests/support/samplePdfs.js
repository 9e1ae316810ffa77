import { PDFDocument, PDFName, PDFString, StandardFonts } from 'pdf-lib';
import { askMupdf } from './askMupdf';
import { pageJpeg } from './pageImages';

const PAGE = [288, 360];

/** A JPEG of a sample page at 300 dpi, which every level makes much smaller. */
export const photo = async (color = 'red', seed = 1) =>
  new Uint8Array(await pageJpeg({ color, seed, width: 1200, height: 1500 }));

/**
 * A PDF as another program would write it. Each page is `{ text }`, `{ image }` or both; `change(pdf)` may
 * do more to the pdf-lib document before it is saved.
 */
export async function samplePdf(pages, change) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const { text, image } of pages) {
    const page = pdf.addPage(PAGE);
    if (image) page.drawImage(await pdf.embedJpg(image), { x: 0, y: 0, width: PAGE[0], height: PAGE[1] });
    if (text) page.drawText(text, { font, x: 30, y: 300, size: 18 });
  }
  await pdf.flush();
  await change?.(pdf);
  return pdf.save({ useObjectStreams: false });
}

export const addAnnotation = (page, entries) =>
  page.node.addAnnot(page.doc.context.register(page.doc.context.obj({ Type: 'Annot', F: 4, ...entries })));

/** Gives a pdf-lib document a filled signature field. Only its form is right: nothing here verifies one. */
export function sign(pdf) {
  const { context } = pdf;
  const value = context.obj({ Type: 'Sig', ByteRange: [0, 10, 20, 10], Contents: PDFString.of('signature') });
  const field = context.register(
    context.obj({ FT: 'Sig', T: PDFString.of('Buyer'), V: context.register(value) }),
  );
  pdf.catalog.set(PDFName.of('AcroForm'), context.obj({ SigFlags: 3, Fields: [field] }));
}

/** Encrypts with MuPDF. Without a `password` the file opens freely, as bank statements do. */
export function encrypted(bytes, password = '', method = 'aes-128') {
  const options = `encrypt=${method},owner-password=owner${password && `,user-password=${password}`}`;
  return Buffer.from(askMupdf(bytes, { task: 'save', options }));
}
