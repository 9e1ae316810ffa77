import { UNMARKED_EXTENSION } from '../../config/watermark';
import { throwIfCancelled, UserError } from '../../lib/errors';
import { editRulesOf, throwIfRefused } from '../../lib/protection';
import { singleLine } from '../../lib/text';
import { fittedTitle } from '../../lib/titles';
import { markTextProblem } from '../../lib/watermark/markText';
import { strings } from '../../locales';
import { copyFile, sizeOf } from '../../services/files';
import { createDocument } from '../documents/createDocument';
import { reviseDocument } from '../documents/reviseDocument';
import { writeRenderedCopy } from '../pdfs/writeRenderedCopy';
import { countAction } from '../premium/freeActions';
import { drawMarks, drawMarksOnAnyPdf } from './drawMarks';

/** A Document as it was before its first mark. Only for one that has an `unmarkedUri`. */
export const unmarkedVersionOf = (document) => ({ ...document, fileUri: document.unmarkedUri, marks: [] });

async function writeMarkedFile(document, toPath, mark, options) {
  // An encrypted file is marked on its rendered copy, which is written as a scan is.
  const draw =
    document.pages.length > 0 || document.protection === 'encrypted' ? drawMarks : drawMarksOnAnyPdf;
  await draw(document.fileUri, toPath, [mark]);
  throwIfCancelled(options.signal);
  return { watermark: mark.text, marks: [...document.marks, mark] };
}

const markInPlace = (document, mark, options) =>
  reviseDocument(document.id, async ({ fileUri }) => ({
    ...(await writeMarkedFile(document, fileUri, mark, options)),
    unmarkedUri: document.marks.length === 0 ? document.fileUri : document.unmarkedUri,
  }));

function markCopy(document, mark, options) {
  const { source, folderId, pageCount } = document;
  const title = fittedTitle(document.title, strings.watermark.copySuffix);
  return createDocument({ title, source, folderId, pageCount }, async ({ fileUri, newPath }) => {
    const unmarkedUri = newPath(UNMARKED_EXTENSION);
    if (document.protection === 'encrypted') await writeRenderedCopy(document, unmarkedUri, options);
    else await copyFile(document.fileUri, unmarkedUri);
    return {
      ...(await writeMarkedFile({ ...document, fileUri: unmarkedUri }, fileUri, mark, options)),
      unmarkedUri,
    };
  });
}

/**
 * Draws `{ text, opacity, angle, color }` over a Document, or over its `unmarkedVersionOf`, and gives the
 * marked Document: the same one, or a copy where the original is encrypted or signed.
 */
export async function applyWatermark(document, { text, opacity, angle, color }, options = {}) {
  throwIfRefused(document, 'watermark');
  const problem = markTextProblem(text);
  if (problem) throw new UserError(problem);
  if ((await sizeOf(document.fileUri)) === null) throw new UserError(strings.common.errors.fileMissing);

  const write = editRulesOf(document, 'watermark').copyOnly ? markCopy : markInPlace;
  const marked = await write(document, { text: singleLine(text), opacity, angle, color }, options);
  await countAction();
  return marked;
}
