import { UserError } from '../../lib/errors';
import { fileOf, inCopy } from '../../lib/locations';
import { isImagePage, isPdfPage, pagesOf, relocated } from '../../lib/pages/pageList';
import { pauses } from '../../lib/pause';
import { editRulesOf, throwIfRefused } from '../../lib/protection';
import { fittedTitle } from '../../lib/titles';
import { isUnlaid, turnedBy } from '../../lib/words/pageWords';
import { strings } from '../../locales';
import { copyFile } from '../../services/files';
import { documents } from '../../stores/library';
import { confirm } from '../../stores/overlays';
import { workOn } from '../documents/documentQueue';
import { publish } from '../documents/publish';
import { compose } from '../pages/compose';
import { openStoredPdf } from '../pdfs/storedPdf';
import { withScratchFolder } from '../scratch';
import { appendLayer, withLayer } from './drawLayer';
import { readWords, writeWords } from './wordsFile';

/** A Document's base in a scratch `folder`, with all the words that were read on it in its layer. */
async function baseWithLayer(document, folder, signal) {
  const pages = pagesOf(document);
  const stored = await readWords(document.text.uri);
  const missing = pages.map(
    (page, index) => isUnlaid(stored[index]) && turnedBy(stored[index], page.rotation),
  );
  const words = pages.map((_, index) =>
    missing[index] ? { ...stored[index], isLaid: true } : stored[index],
  );
  const pause = pauses(signal);

  async function openPdf(location) {
    const pdf = await openStoredPdf(location);
    // Unless pdf-lib and the renderer agree on the pages, one page's words could land on another.
    if (pdf.getPageCount() !== pages.length) throw new UserError(strings.pdfs.cannotRewrite);
    const onPdfPages = pages.map((page, index) => isPdfPage(page) && missing[index]);
    return withLayer(pdf, onPdfPages, pause);
  }
  if (!pages.every(isImagePage)) return compose(pages, folder, { openPdf, words, signal });

  const baseUri = `${folder}/base.pdf`;
  await copyFile(document.baseUri, baseUri);
  await appendLayer(baseUri, missing, pause);
  const moved = (location) => (fileOf(location) === document.fileUri ? inCopy(location, baseUri) : location);
  return {
    baseUri,
    pages: pages.map((page) => relocated(page, moved)),
    text: await writeWords(`${folder}/words.json`, words),
    isSpare: true,
  };
}

const publishWithLayer = (document, target) =>
  withScratchFolder(async (folder) =>
    publish(await baseWithLayer(document, folder, target.signal), document.marks, target),
  );

/** Gives the Document, which keeps its date; or null, where it would grow beyond what it was fitted under. */
function addInPlace(document, signal) {
  const { id, fitBytes } = document;
  return publishWithLayer(document, { id, signal, keepsDate: true, maxBytes: fitBytes });
}

/** For a scan, unasked. One that cannot take the layer is not tried again. */
export const addWantedLayer = (wanted, { signal }) =>
  workOn(wanted, async (document) => {
    if (!editRulesOf(document, 'text').refusal && (await addInPlace(document, signal))) return;
    await documents.update(document.id, { text: { ...document.text, wantsLayer: false } });
  });

/** Gives the searchable Document: the same one, or a copy where that must stay as it is and the user agrees. */
export const makeSearchable = (wanted, { signal } = {}) =>
  workOn(wanted, async (document) => {
    throwIfRefused(document, 'text');
    const { copyOnly, warning } = editRulesOf(document, 'text');
    const changed = !copyOnly && (await addInPlace(document, signal));
    if (changed) return changed;

    const { question, overLimit, suffix } = strings.text.copy;
    if (!(await confirm({ ...question, message: copyOnly ? warning : overLimit }))) return null;
    const { source, folderId, title } = document;
    return publishWithLayer(document, {
      signal,
      fields: { source, folderId, title: fittedTitle(title, suffix) },
    });
  });
