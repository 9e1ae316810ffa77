import { READING } from '../../config/reading';
import { STORED_PAGE } from '../../config/scan';
import { UserError } from '../../lib/errors';
import { UndecodableImage } from '../../lib/images/UndecodableImage';
import { isImagePage, pagesOf } from '../../lib/pages/pageList';
import { savedPictureOf } from '../../lib/pages/savedPicture';
import { withOwnText } from '../../lib/words/pageWords';
import { strings } from '../../locales';
import { runInEngine } from '../../services/engine';
import { imageForEngine } from '../../services/images';
import { readPdfText, renderPdfPage } from '../../services/pdfRenderer';
import { readingFiles } from '../../services/readingFiles';
import { encodePage } from '../pages/encodePage';
import { inspectFile } from '../pages/inspectFile';
import { withScratchFolder } from '../scratch';

const PAGES_OF_TEXT_AT_ONCE = 20;
// Sheaf wrote these itself, all of their words as text.
const TYPESET_SOURCES = ['recording', 'qr'];

async function recognise(image, rotation, { language, ...options }) {
  const files = { image, ...(await readingFiles(language)) };
  return runInEngine('readText', { language, rotation }, { ...options, files });
}

/** What the page shows, and no more. The engine cannot decode one-bit pictures, and reads grey ones better. */
async function pictureToRead(page, options) {
  const { kind, uri } = savedPictureOf(page) ?? {};
  if (page.crop && kind !== 'jpeg') {
    return (await encodePage({ ...page, filter: 'original', rotation: 0 }, STORED_PAGE, options)).bytes;
  }
  const location = page.crop ? uri : page.imageUri;
  const header = await inspectFile(location);
  if (!header) throw new UserError(strings.common.errors.fileMissing);
  return imageForEngine(location, header, Infinity);
}

const recognisePdfPage = ({ pdfUri, pdfPage }, options) =>
  withScratchFolder(async (folder) => {
    const [path, view] = [`${folder}/page.jpg`, { dpi: READING.pdfDpi, quality: 0.9, annotations: false }];
    return (await renderPdfPage(pdfUri, pdfPage, view, path, options)) ? recognise(path, 0, options) : {};
  });

/** Gives `read(index)`, which finds the words of a Document's page, under its marks. */
export function pageReader(document, { language, signal }) {
  const options = { language, signal, background: true };
  const ownLines = new Map();

  async function ownLinesOf({ pdfUri, pdfPage: start }) {
    if (!ownLines.has(start)) {
      const pages = await readPdfText(pdfUri, { start, end: start + PAGES_OF_TEXT_AT_ONCE }, options);
      ownLines.clear();
      pages.forEach((lines, step) => ownLines.set(start + step, lines));
    }
    return ownLines.get(start) ?? [];
  }

  async function read(page) {
    if (isImagePage(page)) return recognise(await pictureToRead(page, options), page.rotation, options);
    const lines = await ownLinesOf(page);
    const hasText = lines.flat().length >= READING.minOwnWords || TYPESET_SOURCES.includes(document.source);
    return withOwnText(lines, hasText ? {} : await recognisePdfPage(page, options));
  }

  return (index) =>
    read(pagesOf(document)[index]).catch((error) => {
      if (!(error instanceof UndecodableImage)) throw error;
      return {};
    });
}
