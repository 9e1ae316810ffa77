import { throwIfCancelled } from '../lib/errors';
import { writeFile } from '../services/files';
import { embedText } from './pdfText';

const MARGIN = 56;
const LINE_SPACING = 1.45;

/**
 * Flows `blocks` down as many A4 pages as they need, and gives `{ pageCount }`. A block is
 * `{ text, size, weight, color, align, gapAfter }`, or a picture: `{ height, draw(page, bottom), gapAfter }`.
 */
export async function writeTextPdf(path, blocks, { signal } = {}) {
  const [{ PDFDocument, PageSizes }, { savePdf }] = await Promise.all([
    import('pdf-lib'),
    import('../lib/pdf/savePdf'),
  ]);
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const [pageWidth, pageHeight] = PageSizes.A4;
  const width = pageWidth - 2 * MARGIN;
  const fonts = {};
  let page;
  let top = 0;

  /** Takes `height` from the page, or from a new one, and gives the lower edge of that room. */
  async function take(height) {
    if (top - height < MARGIN) {
      // A turn for drawing the screen, and for Cancel.
      await new Promise((resolve) => setTimeout(resolve));
      throwIfCancelled(signal);
      page = pdf.addPage(PageSizes.A4);
      top = pageHeight - MARGIN;
    }
    return (top -= height);
  }

  async function flowText({ text, size, weight = 'regular', color, align }) {
    const font = (fonts[weight] ??= await embedText(pdf, weight));
    for (const line of await font.wrap(text, size, width)) {
      const baseline = (await take(size * LINE_SPACING)) + size * (LINE_SPACING - 1);
      if (line) await font.drawLine(page, line, { x: MARGIN, y: baseline, size, width, color, align });
    }
  }

  for (const block of blocks) {
    if (block.draw) await take(block.height).then((bottom) => block.draw(page, bottom));
    else await flowText(block);
    top -= block.gapAfter ?? 0;
  }
  for (const font of Object.values(fonts)) await font.finish();
  await writeFile(path, await savePdf(pdf));
  return { pageCount: pdf.getPageCount() };
}
