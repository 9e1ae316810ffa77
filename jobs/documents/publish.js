import { UNMARKED_EXTENSION } from '../../config/watermark';
import { throwIfCancelled } from '../../lib/errors';
import { fileOf, inCopy, isPart, parentOf, partOf } from '../../lib/locations';
import { isImagePage, pagesOf, relocated } from '../../lib/pages/pageList';
import { marksOf, marksOn } from '../../lib/watermark/marksOf';
import { copyFile, moveFile, sizeOf } from '../../services/files';
import { newId } from '../../services/ids';
import { commit } from '../../stores/commit';
import { documents } from '../../stores/library';
import { documentChange } from './changeDocument';
import { appendMarks, writeMarkedCopy } from './drawMarks';
import { newDocumentRecord } from './newDocumentRecord';

const liesBeside = (location, path) => !isPart(location) && parentOf(location) === parentOf(path);

/** The base's pages, with its PDF at `pdfPath` and beside it each source that is not in that PDF. */
async function storePages({ baseUri, pages }, pdfPath, newPath) {
  const stored = [];
  for (const page of pages) {
    const moved = relocated(page, (location) => inCopy(location, pdfPath));
    if (isImagePage(page) && fileOf(page.imageUri) !== fileOf(baseUri)) {
      moved.imageUri = liesBeside(page.imageUri, pdfPath) ? page.imageUri : newPath('jpg');
      if (moved.imageUri !== page.imageUri) await copyFile(page.imageUri, moved.imageUri);
    }
    stored.push(moved);
  }
  return stored;
}

async function storeText({ text = null }, pdfPath, newPath) {
  if (!text?.uri || liesBeside(text.uri, pdfPath)) return text;
  if (!(await sizeOf(text.uri))) return null;
  const uri = newPath('json');
  await copyFile(text.uri, uri);
  return { ...text, uri };
}

/** Writes the files of `publish` to `newPath(extension)`, and gives the Document's fields that describe them. */
export async function writeVersion(base, marks, newPath) {
  const marksByPage = pagesOf(base).map((page) => marksOn(page, marks));
  const watermark = marksOf({ pages: base.pages, marks }).at(-1)?.text ?? null;
  const appends = watermark && base.pages.every(isImagePage);
  const copies = watermark && !appends;

  let baseUri = newPath(copies ? UNMARKED_EXTENSION : 'pdf');
  if (!appends && liesBeside(base.baseUri, baseUri)) baseUri = base.baseUri;
  else await (base.isSpare ? moveFile : copyFile)(base.baseUri, baseUri);
  const pages = await storePages(base, baseUri, newPath);
  const text = await storeText(base, baseUri, newPath);

  const fileUri = copies ? newPath('pdf') : baseUri;
  if (copies) await writeMarkedCopy(baseUri, fileUri, marksByPage);
  if (appends) {
    baseUri = partOf(fileUri, 0, await sizeOf(fileUri));
    await appendMarks(fileUri, marksByPage);
  }
  const sizeBytes = await sizeOf(fileUri);
  const { protection = null } = base;
  return {
    fileUri,
    baseUri,
    sizeBytes,
    pages,
    pageCount: marksByPage.length,
    marks,
    watermark,
    protection,
    text,
  };
}

function numbered(pages, documentId) {
  let next = 0;
  return pages.map((page) => {
    const index = next;
    next += page.count ?? 1;
    return { ...page, id: page.documentId === documentId ? page.id : newId(), documentId, index };
  });
}

/** Writes the files of `publish`, and gives what `finish` makes of the change that would show them. */
function withVersion(base, marks, { id, fields, signal, keepsDate, maxBytes }, finish) {
  const documentId = id ?? newId();
  return documents.withFiles(documentId, async (newPath) => {
    const version = await writeVersion(base, marks, newPath);
    throwIfCancelled(signal);
    if (version.sizeBytes > (maxBytes ?? Infinity)) return null;
    const record = { ...fields, ...version, id: documentId, pages: numbered(version.pages, documentId) };
    // A Document keeps the limit that it was fitted under only while it is under it.
    if (version.sizeBytes > (record.fitBytes ?? documents.get(id)?.fitBytes)) record.fitBytes = undefined;
    const change = keepsDate ? documents.changeFields : documentChange;
    return finish(id ? change(id, record) : documents.change(documentId, () => newDocumentRecord(record)));
  });
}

/**
 * Makes a base, `{ baseUri, pages, protection, text }`, with `marks` over it, the file of the Document `id`,
 * or of a new one, and gives its record. A base that `isSpare` is moved and not copied. `fields` are set as
 * well, and the changes `alongside` are made in the same step. A file of over `maxBytes` changes nothing,
 * and gives null.
 */
export const publish = (base, marks, { alongside = [], ...target }) =>
  withVersion(base, marks, target, (change) => commit(change, ...alongside));

/** Publishes each `{ base, marks, fields }` as a new Document, all or none. */
export function publishTogether([{ base, marks, fields }, ...others], alongside) {
  const finish = (changes) => (others.length > 0 ? publishTogether(others, changes) : commit(...changes));
  return withVersion(base, marks, { fields }, (change) => finish([change, ...alongside]));
}
