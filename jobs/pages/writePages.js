// Each entry is a page's `source`, and for an image page its `picture`. Both writers give the `places`:
// for each picture, the part of the new file that it has become.
import { UserError } from '../../lib/errors';
import { partOf } from '../../lib/locations';
import { turnedBy } from '../../lib/words/pageWords';
import { strings } from '../../locales';
import { readBytes, writeInPieces } from '../../services/files';
import { openStoredPdf, storePdf } from '../pdfs/storedPdf';
import { appendLayer } from '../text/drawLayer';

/** Holds one picture in memory at a time. */
async function writePictures(entries, path, { pause, words }) {
  const { startPdf } = await import('../../lib/pdf/pdfWriter');
  const places = [];
  await writeInPieces(path, async (write) => {
    const pdf = await startPdf(write);
    for (const { picture, source } of entries) {
      await pause();
      const bytes = await readBytes(picture.uri);
      places.push(partOf(path, await pdf.addPage({ ...picture, bytes }, source.rotation), bytes.length));
    }
    await pdf.finish();
  });
  const layerOf = ({ source }) => words.get(source)?.isLaid && turnedBy(words.get(source), source.rotation);
  await appendLayer(path, entries.map(layerOf), pause);
  return { places };
}

const isOneWholePdf = (pages) =>
  pages.length === pages[0].pdf.getPageCount() &&
  pages.every(({ pdf, index, rotation }, place) => pdf === pages[0].pdf && index === place && !rotation);

async function assemble(pages, pause) {
  if (isOneWholePdf(pages)) return pages[0].pdf;
  const { assemblePdf, isDynamicForm } = await import('../../lib/assemble/assemblePdf');
  if (pages.some(({ pdf }) => isDynamicForm(pdf))) throw new UserError(strings.pdfs.dynamicForm);
  return assemblePdf(pages, { pause });
}

/** Carries the pages of PDFs over as they are, which takes those files in memory. */
async function writeWithPdfPages(entries, path, { pause, words, openPdf, saveOptions }) {
  const { pictureStreamOf } = await import('../../lib/pdf/pdfWriter');
  const { passwordOf } = await import('../../lib/pdf/encryption');
  const sources = new Map();
  for (const { source } of entries.filter(({ picture }) => !picture)) {
    if (!sources.has(source.pdfUri)) sources.set(source.pdfUri, await openPdf(source.pdfUri));
  }
  const images = entries.filter(({ picture }) => picture);
  const scanPath = `${path}.pictures`;
  if (images.length > 0) await writePictures(images, scanPath, { pause, words });
  const scan = images.length > 0 && (await openStoredPdf(scanPath));
  const streams = new Map(images.map((entry, index) => [entry, pictureStreamOf(scan.getPage(index).node)]));

  const pages = entries.map((entry) => {
    const { pdfUri, pdfPage, rotation } = entry.source;
    if (entry.picture) return { pdf: scan, index: images.indexOf(entry), rotation: 0 };
    return { pdf: sources.get(pdfUri), index: pdfPage, rotation };
  });
  const pdf = await assemble(pages, pause);
  const starts = await storePdf(pdf, path, saveOptions);
  const placeOf = (stream) => starts.has(stream) && partOf(path, starts.get(stream), stream.contents.length);
  const places = entries.map((entry) => placeOf(streams.get(entry)));
  return { places, protection: passwordOf(pdf) && 'password' };
}

export const writePages = (entries, path, options) =>
  (entries.every(({ picture }) => picture) ? writePictures : writeWithPdfPages)(entries, path, options);
