import { PDFContext, PDFHeader, PDFString } from 'pdf-lib';
import { imageXObject } from './imageXObject';
import { bytesOf, valueAt } from './objects';
import { objectWriter } from './objectWriter';

const toHundredths = (points) => Math.round(points * 100) / 100;

export const pictureStreamOf = (page) => valueAt(page, 'Resources', 'XObject', 'Scan');

/**
 * Writes a PDF of one image a page through `write(bytes)`, keeping no page once it is written. Await
 * `addPage({ kind, bytes, width, height, size }, rotation)` for each page in turn, which gives where the
 * bytes start in the file, then `finish()`.
 */
export async function startPdf(write) {
  const context = PDFContext.create();
  const writer = objectWriter(write);
  const pageTree = context.nextRef();
  const pages = [];

  async function put(object, ref = context.nextRef()) {
    await writer.putObject(ref, context.obj(object));
    return ref;
  }

  async function addPage(encoded, rotation = 0) {
    const width = toHundredths(encoded.size.width);
    const height = toHundredths(encoded.size.height);
    const image = context.nextRef();
    const start = await writer.putObject(image, await imageXObject(context, encoded));
    const contents = await put(context.stream(`q ${width} 0 0 ${height} 0 0 cm /Scan Do Q`));
    const page = await put({
      Type: 'Page',
      Parent: pageTree,
      MediaBox: [0, 0, width, height],
      Resources: { XObject: { Scan: image } },
      Contents: contents,
      ...(rotation && { Rotate: rotation }),
    });
    pages.push(page);
    return start;
  }

  async function finish() {
    await put({ Type: 'Pages', Kids: pages, Count: pages.length }, pageTree);
    await writer.finish(context, {
      Root: await put({ Type: 'Catalog', Pages: pageTree }),
      Info: await put({ Producer: PDFString.of('Sheaf'), CreationDate: PDFString.fromDate(new Date()) }),
    });
  }

  await writer.put(bytesOf(PDFHeader.forVersion(1, 7)), '\n');
  return { addPage, finish };
}
