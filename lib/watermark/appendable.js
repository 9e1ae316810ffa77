// Changes the pages of a PDF that Sheaf wrote, by an update appended to it. No image is read.
import {
  PDFContext,
  PDFCrossRefSection,
  PDFName,
  PDFObjectParser,
  PDFRef,
  PDFTrailer,
  PDFTrailerDict,
  mergeIntoTypedArray,
} from 'pdf-lib';
import { strings } from '../../locales';
import { toLatin1 } from '../base64';
import { UserError } from '../errors';
import { bytesOf, numberOf } from '../pdf/objects';

const TAIL_LENGTH = 40;

function parseAfter(keyword, bytes, context) {
  const start = toLatin1(bytes).indexOf(keyword) + keyword.length;
  return PDFObjectParser.forBytes(bytes.subarray(start), context).parseObject();
}

/** Reads the cross-reference tables from `start` back to the first. Each is followed by its update's end. */
async function readTables(read, start, size, context) {
  const offsets = new Map();
  const trailers = [];
  for (let at = start; at !== undefined; at = numberOf(trailers.at(-1).get(PDFName.of('Prev')))) {
    const bytes = await read(at, size - at);
    const [table] = toLatin1(bytes).split('trailer', 1);
    let number;
    for (const [, first, , kind] of table.matchAll(/(\d+) (\d+)(?: ([nf]))?/g)) {
      if (!kind) number = Number(first);
      else if (!offsets.has(number++) && kind === 'n') offsets.set(number - 1, Number(first));
    }
    trailers.push(parseAfter('trailer', bytes, context));
  }
  return { offsets, trailer: trailers[0] };
}

async function readPages(read, size) {
  const context = PDFContext.create();
  const tail = toLatin1(await read(size - TAIL_LENGTH, TAIL_LENGTH));
  const tableAt = Number(/startxref\s+(\d+)\s+%%EOF\s*$/.exec(tail)[1]);
  const { offsets, trailer } = await readTables(read, tableAt, size, context);

  async function load(ref) {
    const start = offsets.get(ref.objectNumber);
    let bytes;
    let length = 512;
    do bytes = await read(start, (length *= 2));
    while (bytes.length === length && !toLatin1(bytes).includes('endobj'));
    context.assign(ref, parseAfter('obj', bytes, context));
    return context.lookup(ref);
  }

  const catalog = await load(trailer.get(PDFName.of('Root')));
  const refs = (await load(catalog.get(PDFName.of('Pages')))).Kids().asArray();
  const pages = [];
  for (const ref of refs) pages.push(await load(ref));
  return { context, trailer, tableAt, refs, pages };
}

/**
 * Gives the file's `pages`, in a pdf-lib `context`. After they are changed, `update()` gives the bytes to
 * append. `read(start, length)` reads from the file, which is `size` bytes long.
 */
export async function openAppendable(read, size) {
  const { context, trailer, tableAt, refs, pages } = await readPages(read, size).catch((cause) => {
    throw new UserError(strings.pdfs.cannotRewrite, { cause });
  });
  const firstNew = numberOf(trailer.get(PDFName.of('Size')));
  context.largestObjectNumber = firstNew - 1;

  function update() {
    const count = context.largestObjectNumber + 1;
    const added = Array.from({ length: count - firstNew }, (_, index) => PDFRef.of(firstNew + index));
    const table = PDFCrossRefSection.create();
    const parts = [];
    let offset = size;
    for (const ref of [...refs, ...added].sort((a, b) => a.objectNumber - b.objectNumber)) {
      const part = mergeIntoTypedArray(
        `${ref.objectNumber} 0 obj\n`,
        bytesOf(context.lookup(ref)),
        '\nendobj\n',
      );
      table.addEntry(ref, offset);
      parts.push(part);
      offset += part.length;
    }
    trailer.set(PDFName.of('Size'), context.obj(count));
    trailer.set(PDFName.of('Prev'), context.obj(tableAt));
    const [newTrailer, end] = [PDFTrailerDict.of(trailer), PDFTrailer.forLastCrossRefSectionOffset(offset)];
    return mergeIntoTypedArray(...parts, bytesOf(table), bytesOf(newTrailer), '\n', bytesOf(end), '\n');
  }

  return { context, pages, update };
}
