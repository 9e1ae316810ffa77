import { SMALL_PAGES_AT_ONCE } from '../../config/compression';
import { encodingOf } from '../../lib/compression/levels';
import { canShrink } from '../../lib/compression/storedPages';
import { writeFile } from '../../services/files';
import { encodePage } from '../pages/encodePage';
import { savedPageImage } from '../pages/savedPageImage';
import { writePagesPdf } from '../pages/writePagesPdf';
import { drawMarks } from '../watermark/drawMarks';

/**
 * Rebuilds a Document from its stored pages in `folder`, where no page grows. Gives the indexes of the
 * `renderedPages`, and the fields that describe the new file.
 */
export async function compressStoredPages(document, { level, bilevel }, folder, options) {
  const encoding = encodingOf(level, bilevel);
  const pages = [...document.pages];
  const renderedPages = [];
  if (!pages.some((page) => canShrink(page, encoding))) return { renderedPages, fileUri: document.fileUri };

  async function smallerImage(page, index) {
    const image = canShrink(page, encoding) && (await encodePage(page, encoding));
    if (!image || image.bytes.length >= page.encodedBytes) return savedPageImage(page);
    renderedPages.push(index);
    if (!bilevel) pages[index] = await storedAs(page, image, `${folder}/${index}.jpg`, encoding);
    return image;
  }

  const plainUri = `${folder}/plain.pdf`;
  await writePagesPdf(plainUri, document.pages, smallerImage, { ...options, atOnce: SMALL_PAGES_AT_ONCE });
  const isMarked = document.marks.length > 0;
  const fileUri = isMarked ? `${folder}/marked.pdf` : plainUri;
  if (isMarked) await drawMarks(plainUri, fileUri, document.marks);

  // No image file is as small as a one-bit page, so the PDF is then the only copy of its pages.
  const sources = bilevel ? { pages: [], unmarkedUri: isMarked ? plainUri : null } : { pages };
  return { renderedPages: renderedPages.sort((a, b) => a - b), fileUri, ...sources };
}

async function storedAs(page, { bytes, width, height, size }, imageUri, { dpi }) {
  await writeFile(imageUri, bytes);
  return {
    ...page,
    imageUri,
    rotation: 0,
    filter: 'original',
    width,
    height,
    size,
    encodedBytes: bytes.length,
    compressedDpi: dpi,
  };
}
