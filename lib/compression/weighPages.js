import { PDFName, PDFRawStream } from 'pdf-lib';
import { dictAt, isImage, listOf, numberOf, reachable, refsIn, valueAt } from '../pdf/objects';
import { pageGeometry } from '../pdf/pageGeometry';

const CONTENT_KEYS = [PDFName.Contents, PDFName.Resources];
// Tags point into page content, but let go of it when the page is replaced.
const STRUCTURE = PDFName.of('StructTreeRoot');
const STREAM_FRAME_BYTES = 25;
// Objects other than streams are saved deflated.
const PACKED_SHARE = 0.25;
// Enough to place and clip a picture, and too little to draw anything beside it.
const MAX_PLACING_BYTES = 500;
const SHAPE_TOLERANCE = 0.02;

const sum = (values) => values.reduce((total, value) => total + value, 0);
const refsUnder = (dict, wanted) =>
  dict.entries().flatMap(([key, value]) => (wanted(key) ? refsIn(value) : []));
const sidesOf = (image) => ['Width', 'Height'].map((key) => numberOf(valueAt(image, key)) ?? 0);
const shapeOf = (sides) => Math.max(...sides) / Math.min(...sides);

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

/** The resolution of the image that has the page's own shape, and so is taken to fill it, or else null. */
function pictureDpiOf(size, images) {
  const points = [size.width, size.height];
  const longSides = images
    .map(sidesOf)
    .filter((pixels) => Math.abs(shapeOf(pixels) / shapeOf(points) - 1) <= SHAPE_TOLERANCE)
    .map((pixels) => Math.max(...pixels));
  const longest = longSides.reduce((most, side) => Math.max(most, side), 0);
  return longest > 0 ? (72 * longest) / Math.max(...points) : null;
}

function describePage(page, streams) {
  const { width, height, userUnit } = pageGeometry(page);
  const size = { width: width * userUnit, height: height * userUnit };
  const images = streams.filter(isImage);
  const forms = streams.filter((stream) => valueAt(stream, 'BBox'));
  const drawingBytes = sum([...listOf(valueAt(page.node, 'Contents')), ...forms].map(bytesOf));
  const hasFonts = [page.node, ...forms].some((owner) => dictAt(owner, 'Resources', 'Font')?.keys().length);
  return {
    size,
    drawingBytes,
    pictureDpi: pictureDpiOf(size, images),
    isPictureAlone: images.length === 1 && !hasFonts && drawingBytes <= MAX_PLACING_BYTES,
  };
}

/**
 * Finds which bytes of a file belong to which pages. Gives `pages`, as `describePage` has them, and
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
    return describePage(page, streams);
  });

  const parts = new Map();
  for (const [ref, users] of usersOf) {
    const key = users.join();
    parts.set(key, { users, bytes: (parts.get(key)?.bytes ?? 0) + bytesOf(context.lookup(ref)) });
  }
  return { pages, parts: [...parts.values()] };
}
