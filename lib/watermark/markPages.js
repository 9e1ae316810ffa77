import { PDFArray, PDFName } from 'pdf-lib';
import { dictAt } from '../pdf/objects';
import { inheritedValue, pageGeometry } from '../pdf/pageGeometry';
import { createLinePainter, fillColor, operands } from '../pdfText/linePainter';
import { setMarkText } from './markText';
import { placeMark } from './placement';

// About 250 dpi along the diagonal of an A4 page.
const MASK_PIXELS = 3000;

// A page's content may end with a transform in force, and with up to five states saved or two too many
// restored. Stepping this far in and out again gets back to the first state in every such case.
const SAVE = 'q q q q q q q q\n';
const [RESTORE, REBALANCE] = ['\nQ Q Q Q Q Q', 'Q Q'];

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

/** Lists `ref` in a page's resources, which other pages may share, and gives its name there. */
function nameIn(node, ref) {
  const { context } = node;
  const inherited = inheritedValue(node, 'Resources');
  const resources = inherited?.dict ? inherited : context.obj({});
  if (resources !== inherited) node.set(PDFName.Resources, resources);
  if (!dictAt(resources, 'XObject')) resources.set(PDFName.XObject, context.obj({}));
  const named = dictAt(resources, 'XObject');
  for (let count = 1; ; count++) {
    const name = PDFName.of(`Mark${count}`);
    if (!named.has(name)) named.set(name, ref);
    if (named.get(name) === ref) return name;
  }
}

function contentsOf(node) {
  const contents = node.get(PDFName.Contents);
  const array = node.context.lookup(contents);
  return array instanceof PDFArray ? array.asArray() : [contents].filter(Boolean);
}

/** Draws over each of `pages`, dictionaries of the pdf-lib `context`, its list in `marksByPage`, in order. */
export async function markPages(context, pages, marksByPage, typeface) {
  const painter = createLinePainter(context, typeface);
  const forms = new Map();
  for (const mark of new Set(marksByPage.flat())) {
    const set = await setMarkText(typeface, mark.text, MASK_PIXELS);
    forms.set(mark, { ref: markForm(context, painter, set, mark), ink: set.ink, angle: mark.angle });
  }
  await painter.finish();

  const streams = new Map();
  function sharedStream(content) {
    if (!streams.has(content)) streams.set(content, context.register(context.stream(content)));
    return streams.get(content);
  }

  for (const [node, marks] of new Map(pages.map((page, index) => [page, marksByPage[index]]))) {
    if (marks.length === 0) continue;
    const page = pageGeometry({ node });
    const drawn = marks
      .map((mark) => forms.get(mark))
      .map(
        ({ ref, ink, angle }) => `q ${operands(...placeMark(ink, angle, page))} cm ${nameIn(node, ref)} Do Q`,
      );
    const over = `${RESTORE} ${operands(...page.matrix)} cm ${drawn.join(' ')} ${REBALANCE}\n`;
    node.set(PDFName.Contents, context.obj([sharedStream(SAVE), ...contentsOf(node), sharedStream(over)]));
  }
}
