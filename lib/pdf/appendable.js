// Changes the pages of a PDF that Sheaf wrote, by an update appended to it. No image is read.
import { PDFContext, PDFName, PDFObjectParser, PDFRef } from 'pdf-lib';
import { strings } from '../../locales';
import { toLatin1 } from '../base64';
import { UserError } from '../errors';
import { dictAt, isNamed, numberOf, valueAt } from './objects';
import { objectWriter } from './objectWriter';

const TAIL_LENGTH = 40;
const STREAM = 'stream\n';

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

  async function pictureOf(index) {
    const offset = offsets.get(dictAt(pages[index], 'Resources', 'XObject').values()[0].objectNumber);
    const head = await read(offset, 512);
    const end = toLatin1(head).indexOf(STREAM);
    const image = parseAfter('obj', head.subarray(0, end), context);
    const [width, height, length] = ['Width', 'Height', 'Length'].map((key) => numberOf(valueAt(image, key)));
    const kind = isNamed(valueAt(image, 'Filter'), 'DCTDecode') ? 'jpeg' : 'bilevel';
    const { x, y, ...size } = pages[index].MediaBox().asRectangle();
    return { kind, width, height, size, start: offset + end + STREAM.length, length };
  }
  return { context, trailer, tableAt, refs, pages, pictureOf };
}

/**
 * Gives the file's `pages`, in a pdf-lib `context`. After they are changed, `update(write)` writes the bytes
 * to append. `pictureOf(index)` describes a page's picture, with the `start` and `length` of its bytes.
 * `read(start, length)` reads from the file, which is `size` bytes long.
 */
export async function openAppendable(read, size) {
  const { context, trailer, tableAt, refs, ...found } = await readPages(read, size).catch((cause) => {
    throw new UserError(strings.pdfs.cannotRewrite, { cause });
  });
  const [Size, Root, Info] = ['Size', 'Root', 'Info'].map((key) => trailer.get(PDFName.of(key)));
  const firstNew = numberOf(Size);
  context.largestObjectNumber = firstNew - 1;

  async function update(write) {
    const writer = objectWriter(write, size);
    const length = context.largestObjectNumber + 1 - firstNew;
    const added = Array.from({ length }, (_, index) => PDFRef.of(firstNew + index));
    for (const ref of [...refs, ...added]) await writer.putObject(ref, context.lookup(ref));
    await writer.finish(context, { Size: firstNew + length, Root, Info, Prev: tableAt });
  }

  return { context, ...found, update };
}
