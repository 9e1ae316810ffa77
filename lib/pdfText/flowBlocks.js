import { PageSizes } from 'pdf-lib';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 56;
const COLUMN = { x: MARGIN, width: PAGE_WIDTH - 2 * MARGIN };
const LINE_SPACING = 1.45;
const PAGE_NUMBER = { y: MARGIN / 2, size: 9, color: '#666666', align: 'center' };

async function rowsOf({ text, size, weight = 'regular', color, align }, fontOf) {
  const font = await fontOf(weight);
  return (await font.wrap(text, size, COLUMN.width)).map((line) => ({
    height: size * LINE_SPACING,
    draw:
      line &&
      ((page, bottom) =>
        font.drawLine(page, line, { ...COLUMN, y: bottom + size * (LINE_SPACING - 1), size, color, align })),
  }));
}

/** The rows of each page, with their lower edges. Blank rows start no page. */
async function paginate(blocks, fontOf) {
  const pages = [[]];
  let top = PAGE_HEIGHT - MARGIN;
  for (const block of blocks) {
    for (const { height, draw } of block.draw ? [block] : await rowsOf(block, fontOf)) {
      if (draw && top - height < MARGIN) {
        pages.push([]);
        top = PAGE_HEIGHT - MARGIN;
      }
      top -= height;
      if (draw) pages[pages.length - 1].push({ draw, bottom: top });
    }
    top -= block.gapAfter ?? 0;
  }
  return pages;
}

/**
 * Flows `blocks` down as many A4 pages of `pdf` as they need, numbered if there are several. A block is
 * `{ text, size, weight, color, align, gapAfter }`, or a picture: `{ height, draw(page, bottom), gapAfter }`.
 * `embedFont(weight)` gives what draws the text, and `onPage(done, total)` is awaited after each page.
 */
export async function flowBlocks(pdf, blocks, embedFont, onPage) {
  const fonts = {};
  const fontOf = async (weight) => (fonts[weight] ??= await embedFont(weight));
  const pages = await paginate(blocks, fontOf);
  for (const [index, rows] of pages.entries()) {
    const page = pdf.addPage(PageSizes.A4);
    for (const { draw, bottom } of rows) await draw(page, bottom);
    if (pages.length > 1) {
      const font = await fontOf('regular');
      await font.drawLine(page, `${index + 1} / ${pages.length}`, { ...COLUMN, ...PAGE_NUMBER });
    }
    await onPage(index + 1, pages.length);
  }
  for (const font of Object.values(fonts)) await font.finish();
}
