import { PDFArray, PDFName } from 'pdf-lib';
import { operands } from '../pdfText/linePainter';
import { dictAt } from './objects';
import { inheritedValue } from './pageGeometry';

// A page's content may end with a transform in force, and with up to five states saved or two too many
// restored. Stepping this far in and out again gets back to the first state in every such case.
const SAVE = 'q q q q q q q q\n';
const [RESTORE, REBALANCE] = ['\nQ Q Q Q Q Q', 'Q Q'];

/** Lists `ref` among a page's resources of a `kind`, which other pages may share, and gives its name there. */
export function nameIn(node, kind, prefix, ref) {
  const { context } = node;
  const inherited = inheritedValue(node, 'Resources');
  const resources = inherited?.dict ? inherited : context.obj({});
  if (resources !== inherited) node.set(PDFName.Resources, resources);
  if (!dictAt(resources, kind)) resources.set(PDFName.of(kind), context.obj({}));
  const named = dictAt(resources, kind);
  for (let count = 1; ; count++) {
    const name = PDFName.of(`${prefix}${count}`);
    if (!named.has(name)) named.set(name, ref);
    if (named.get(name) === ref) return name;
  }
}

function contentsOf(node) {
  const contents = node.get(PDFName.Contents);
  const array = node.context.lookup(contents);
  return array instanceof PDFArray ? array.asArray() : [contents].filter(Boolean);
}

/** Gives `drawOver(node, geometry, content)`, which adds to a page, in the frame of its `pageGeometry`. */
export function createOverlay(context, streamOf = (content) => context.stream(content)) {
  const streams = new Map();
  function sharedStream(content) {
    if (!streams.has(content)) streams.set(content, context.register(streamOf(content)));
    return streams.get(content);
  }

  return (node, { matrix }, content) => {
    const over = `${RESTORE} ${operands(...matrix)} cm ${content} ${REBALANCE}\n`;
    node.set(PDFName.Contents, context.obj([sharedStream(SAVE), ...contentsOf(node), sharedStream(over)]));
  };
}
