import { PDFName, PDFRawStream } from 'pdf-lib';
import { totalOf } from '../numbers';
import { listOf, reachable, refsIn, valueAt } from '../pdf/objects';

const CONTENT_KEYS = [PDFName.Contents, PDFName.Resources];
// Tags point into page content, but let go of it when the page is replaced.
const STRUCTURE = PDFName.of('StructTreeRoot');
const STREAM_FRAME_BYTES = 25;
// Objects other than streams are saved deflated.
const PACKED_SHARE = 0.25;

const refsUnder = (dict, wanted) =>
  dict.entries().flatMap(([key, value]) => (wanted(key) ? refsIn(value) : []));

function bytesOf(object) {
  if (object instanceof PDFRawStream) return object.sizeInBytes() + STREAM_FRAME_BYTES;
  return (object?.sizeInBytes() ?? 0) * PACKED_SHARE;
}

/** What the file needs whatever becomes of its pages' content: annotations, form fonts, attachments. */
function neededElsewhere(pdf) {
  const pages = new Set(pdf.getPages().map((page) => page.node));
  const starts = refsUnder(pdf.catalog, (key) => key !== STRUCTURE);
  return reachable(starts, (ref) => {
    const object = pdf.context.lookup(ref);
    return pages.has(object) ? refsUnder(object, (key) => !CONTENT_KEYS.includes(key)) : refsIn(object);
  });
}

function drawingBytesOf({ node }, streams) {
  const forms = streams.filter((stream) => valueAt(stream, 'BBox'));
  return totalOf([...listOf(valueAt(node, 'Contents')), ...forms].map(bytesOf));
}

/**
 * Finds which bytes of a file belong to which pages. Gives `pages`, each with its `drawingBytes`, and
 * `parts`, each `{ bytes, users }`: bytes that go only when all the pages in `users` are replaced.
 */
export function weighPages(pdf) {
  const { context } = pdf;
  const kept = neededElsewhere(pdf);
  const onlyContent = (refs) => refs.filter((ref) => !kept.has(ref));
  const children = new Map();
  const childrenOf = (ref) =>
    (children.has(ref) ? children : children.set(ref, onlyContent(refsIn(context.lookup(ref))))).get(ref);
  const usersOf = new Map();

  const pages = pdf.getPages().map((page, index) => {
    const refs = [
      ...reachable(onlyContent(refsUnder(page.node, (key) => CONTENT_KEYS.includes(key))), childrenOf),
    ];
    for (const ref of refs) (usersOf.has(ref) ? usersOf : usersOf.set(ref, [])).get(ref).push(index);
    const streams = refs.map((ref) => context.lookup(ref)).filter((object) => object instanceof PDFRawStream);
    return { drawingBytes: drawingBytesOf(page, streams) };
  });

  const parts = new Map();
  for (const [ref, users] of usersOf) {
    const key = users.join();
    parts.set(key, { users, bytes: (parts.get(key)?.bytes ?? 0) + bytesOf(context.lookup(ref)) });
  }
  return { pages, parts: [...parts.values()] };
}
