import { SCAN_PAGES_AT_ONCE } from '../../config/compression';
import { encodingOf } from '../../lib/compression/levels';
import { canShrink } from '../../lib/compression/storedPages';
import { parentOf } from '../../lib/locations';
import { writeFile } from '../../services/files';
import { encodePage } from '../pages/encodePage';
import { savedPageImage } from '../pages/savedPageImage';
import { writePagesPdf } from '../pages/writePagesPdf';

/**
 * Rebuilds a Document from its stored pages, without its marks and with no page larger than before. Gives
 * the indexes of the `renderedPages`, and the new `pages`, whose images lie beside the PDF.
 */
export async function compressStoredPages(document, { level, bilevel }, toPath, options) {
  const encoding = encodingOf(level, bilevel);
  const pages = [...document.pages];
  const renderedPages = [];

  async function smallerImage(page, index) {
    const image = canShrink(page, encoding) && (await encodePage(page, encoding));
    if (!image || image.bytes.length >= page.encodedBytes) return savedPageImage(page);
    renderedPages.push(index);
    if (!bilevel) pages[index] = await storedAs(page, image, `${parentOf(toPath)}/${index}.jpg`, encoding);
    return image;
  }

  await writePagesPdf(toPath, document.pages, smallerImage, { ...options, atOnce: SCAN_PAGES_AT_ONCE });
  // No image file is as small as a one-bit page, so the PDF is then the only copy of its pages.
  return { renderedPages: renderedPages.sort((a, b) => a - b), pages: bilevel ? [] : pages };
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
