import { PDFName, PDFOperator } from 'pdf-lib';
import { createLinePainter, fillColor, operands } from './linePainter';
import { drawable, startsRightToLeft } from './scripts';
import { wrapText } from './wrapText';

const MASK_PIXELS_PER_POINT = 300 / 72;

/** Text in any script for the pages of a new pdf-lib document. Lengths are in points. */
export function createPageText(pdf, typeface) {
  const painter = createLinePainter(pdf.context, typeface);

  /**
   * Draws one line with its baseline at `y`, in the column from `x` that is `width` wide. `align` is
   * 'center', or 'start', which is the right side for right-to-left text.
   */
  async function drawLine(page, text, { x, y, size, width, align = 'start', color = '#000000' }) {
    const line = await typeface.setLine(text, () => size * MASK_PIXELS_PER_POINT);
    const { content, resources } = painter.paint(line);
    for (const [name, ref] of Object.entries(resources.Font))
      page.node.setFontDictionary(PDFName.of(name), ref);
    for (const [name, ref] of Object.entries(resources.XObject)) page.node.setXObject(PDFName.of(name), ref);

    const spare = width - line.width * size;
    const startIndent = startsRightToLeft(drawable(text)) ? spare : 0;
    const matrix = operands(size, 0, 0, size, x + (align === 'center' ? spare / 2 : startIndent), y);
    page.pushOperators(PDFOperator.of(`q ${fillColor(color)} ${matrix} cm ${content} Q`));
  }

  return {
    drawLine,
    wrap: (text, size, width) => wrapText(typeface, text, width / size),
    finish: painter.finish,
  };
}
