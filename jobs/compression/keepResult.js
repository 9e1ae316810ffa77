import { UNMARKED_EXTENSION } from '../../config/watermark';
import { UserError } from '../../lib/errors';
import { editRulesOf } from '../../lib/protection';
import { fittedTitle } from '../../lib/titles';
import { strings } from '../../locales';
import { copyFile } from '../../services/files';
import { newId } from '../../services/ids';
import { createDocument } from '../documents/createDocument';
import { reviseDocument } from '../documents/reviseDocument';
import { countAction } from '../premium/freeActions';
import { currentRecordOf, discardResult } from './compressDocument';

// Copied, not moved: after a failure the result is still whole, and the user can try again.
async function storeFiles({ compressed, original }, { id, fileUri, newPath }) {
  async function stored(path, extension) {
    const copy = newPath(extension);
    await copyFile(path, copy);
    return copy;
  }

  const pages = [];
  for (const page of compressed.pages) {
    const isOwn = id === original.id && page === original.pages[page.index];
    const pageId = id === original.id ? page.id : newId();
    pages.push(
      isOwn ? page : { ...page, id: pageId, documentId: id, imageUri: await stored(page.imageUri, 'jpg') },
    );
  }
  const unmarkedUri = compressed.unmarkedUri && (await stored(compressed.unmarkedUri, UNMARKED_EXTENSION));
  await copyFile(compressed.fileUri, fileUri);
  return { pages, unmarkedUri, pageCount: compressed.pageCount };
}

async function finish(result, saving) {
  const document = await saving;
  await countAction();
  await discardResult(result);
  return document;
}

/** Saves a result as a new Document beside the original, and gives its record. */
export async function keepCopy(result) {
  const { id, title, folderId, source } = currentRecordOf(result.original);
  const { watermark, marks } = result.compressed;
  const fields = {
    title: fittedTitle(title, strings.compression.copySuffix),
    compressedFrom: id,
    folderId,
    source,
    watermark,
    marks,
  };
  return finish(
    result,
    createDocument(fields, (target) => storeFiles(result, target)),
  );
}

/** Puts a result in the original's place, stored pages too, and gives its record. */
export async function replaceOriginal(result) {
  const current = currentRecordOf(result.original);
  const { copyOnly, warning } = editRulesOf(current, 'compress');
  if (copyOnly) throw new UserError(warning);
  if (current.fileUri !== result.original.fileUri) throw new UserError(strings.compression.changedMeanwhile);
  return finish(
    result,
    reviseDocument(current.id, (target) => storeFiles(result, target)),
  );
}
