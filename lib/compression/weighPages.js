import { PDFName, PDFRawStream } from 'pdf-lib';
import { dictAt, isNamed, listOf, numberOf, reachable, refsIn, valueAt } from '../pdf/objects';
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
const isImage = (object) => object instanceof PDFRawStream && isNamed(valueAt(object, 'Subtype'), 'Image');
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

/** The resolution of a page that is nothing but one picture filling it, or else null. */
function pictureDpiOf({ node }, size, objects) {
  const images = objects.filter(isImage);
  const drawings = [
    ...listOf(valueAt(node, 'Contents')),
    ...objects.filter((object) => valueAt(object, 'BBox')),
  ];
  const hasFonts = dictAt(node, 'Resources', 'Font')?.keys().length > 0;
  if (images.length !== 1 || hasFonts || sum(drawings.map(bytesOf)) > MAX_PLACING_BYTES) return null;
  const [pixels, points] = [sidesOf(images[0]), [size.width, size.height]];
  const fills = Math.abs(shapeOf(pixels) / shapeOf(points) - 1) <= SHAPE_TOLERANCE;
  return fills ? (72 * Math.max(...pixels)) / Math.max(...points) : null;
}

/**
 * Finds which bytes of a file belong to which pages. Gives `pages`, each `{ size, imageBytes, pictureDpi }`,
 * and `parts`, each `{ bytes, users }`: bytes that go only when all the pages in `users` are replaced.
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
    const { width, height, userUnit } = pageGeometry(page);
    const size = { width: width * userUnit, height: height * userUnit };
    const streams = refs.map((ref) => context.lookup(ref)).filter((object) => object instanceof PDFRawStream);
    const imageBytes = sum(streams.filter(isImage).map((image) => image.contents.length));
    return { size, imageBytes, pictureDpi: pictureDpiOf(page, size, streams) };
  });

  const parts = new Map();
  for (const [ref, users] of usersOf) {
    const key = users.join();
    parts.set(key, { users, bytes: (parts.get(key)?.bytes ?? 0) + bytesOf(context.lookup(ref)) });
  }
  return { pages, parts: [...parts.values()] };
}
