import {
  PDFContext,
  PDFCrossRefSection,
  PDFHeader,
  PDFString,
  PDFTrailer,
  PDFTrailerDict,
  mergeIntoTypedArray,
} from 'pdf-lib';

import { imageXObject } from './imageXObject';
import { bytesOf } from './objects';

const toHundredths = (points) => Math.round(points * 100) / 100;

/**
 * Writes a PDF of one image a page through `write(bytes)`, keeping no page once it is written.
 * Await `addPage({ kind, bytes, width, height, size })` for each page in turn, then `finish()`.
 */
export async function startPdf(write) {
  const context = PDFContext.create();
  const pageTree = context.nextRef();
  const pages = [];
  const offsets = new Map();
  let written = 0;

  async function put(bytes) {
    written += bytes.length;
    await write(bytes);
  }

  const putParts = (...parts) => put(mergeIntoTypedArray(...parts));

  function begin(ref) {
    offsets.set(ref, written);
    return `${ref.objectNumber} 0 obj\n`;
  }

  async function putDictionary(entries, ref = context.nextRef()) {
    await putParts(begin(ref), bytesOf(context.obj(entries)), '\nendobj\n');
    return ref;
  }

  async function putStream(stream) {
    const ref = context.nextRef();
    stream.updateDict();
    await putParts(begin(ref), bytesOf(stream.dict), '\nstream\n');
    await put(stream.getContents());
    await putParts('\nendstream\nendobj\n');
    return ref;
  }

  async function addPage(encoded) {
    const width = toHundredths(encoded.size.width);
    const height = toHundredths(encoded.size.height);
    const image = await putStream(await imageXObject(context, encoded));
    const contents = await putStream(context.stream(`q ${width} 0 0 ${height} 0 0 cm /Scan Do Q`));
    const page = await putDictionary({
      Type: 'Page',
      Parent: pageTree,
      MediaBox: [0, 0, width, height],
      Resources: { XObject: { Scan: image } },
      Contents: contents,
    });
    pages.push(page);
  }

  async function finish() {
    await putDictionary({ Type: 'Pages', Kids: pages, Count: pages.length }, pageTree);
    const Root = await putDictionary({ Type: 'Catalog', Pages: pageTree });
    const Info = await putDictionary({
      Producer: PDFString.of('Sheaf'),
      CreationDate: PDFString.fromDate(new Date()),
    });
    const table = PDFCrossRefSection.create();
    const inOrder = [...offsets].sort(([a], [b]) => a.objectNumber - b.objectNumber);
    for (const [ref, offset] of inOrder) table.addEntry(ref, offset);
    const trailer = PDFTrailerDict.of(context.obj({ Size: offsets.size + 1, Root, Info }));
    const end = PDFTrailer.forLastCrossRefSectionOffset(written);
    await putParts(bytesOf(table), bytesOf(trailer), '\n', bytesOf(end), '\n');
  }

  await putParts(bytesOf(PDFHeader.forVersion(1, 7)), '\n');
  return { addPage, finish };
}
