import { createOverlay, nameIn } from '../pdf/overlay';
import { pageGeometry } from '../pdf/pageGeometry';
import { createLinePainter, fillColor, operands } from '../pdfText/linePainter';
import { keyOf } from './marksOf';
import { setMarkText } from './markText';
import { placeMark } from './placement';

// About 250 dpi along the diagonal of an A4 page.
const MASK_PIXELS = 3000;

/** The mark as a form that all pages share, drawn one unit to the em. */
function markForm(context, painter, { line, ink }, { color, opacity }) {
  const { content, resources } = painter.paint(line);
  const form = context.stream(
    `/Artifact <</Type/Pagination/Subtype/Watermark>> BDC /Faint gs ${fillColor(color)}\n${content}\nEMC`,
    {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [Math.floor(ink.left) - 1, -3, Math.ceil(ink.right) + 1, 3],
      Resources: { ...resources, ExtGState: { Faint: { ca: opacity / 100 } } },
    },
  );
  return context.register(form);
}

/** Draws over each of `pages`, dictionaries of the pdf-lib `context`, its list in `marksByPage`, in order. */
export async function markPages(context, pages, marksByPage, typeface) {
  const painter = createLinePainter(context, typeface);
  const forms = new Map();
  for (const mark of marksByPage.flat()) {
    if (forms.has(keyOf(mark))) continue;
    const set = await setMarkText(typeface, mark.text, MASK_PIXELS);
    forms.set(keyOf(mark), { ref: markForm(context, painter, set, mark), ink: set.ink, angle: mark.angle });
  }
  await painter.finish();

  const drawOver = createOverlay(context);
  // A file may hold more pages than it counts, and some readers show them.
  const marksAt = (index) => marksByPage[index] ?? marksByPage.at(-1);
  for (const [node, marks] of new Map(pages.map((page, index) => [page, marksAt(index)]))) {
    if (marks.length === 0) continue;
    const page = pageGeometry({ node });
    const drawn = marks
      .map((mark) => forms.get(keyOf(mark)))
      .map(
        ({ ref, ink, angle }) =>
          `q ${operands(...placeMark(ink, angle, page))} cm ${nameIn(node, 'XObject', 'Mark', ref)} Do Q`,
      );
    drawOver(node, page, drawn.join(' '));
  }
}
