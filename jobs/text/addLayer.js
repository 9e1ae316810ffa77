import { UserError, throwIfCancelled } from '../../lib/errors';
import { fileOf, inCopy } from '../../lib/locations';
import { isImagePage, isPdfPage, pagesOf, relocated } from '../../lib/pages/pageList';
import { pauses } from '../../lib/pause';
import { editRulesOf, throwIfRefused } from '../../lib/protection';
import { fittedTitle } from '../../lib/titles';
import { isUnlaid, turnedBy } from '../../lib/words/pageWords';
import { isUnfinished } from '../../lib/words/textState';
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

const withLayeredBase = (document, signal, work) =>
  withScratchFolder(async (folder) => work(await baseWithLayer(document, folder, signal)));

/** Gives the Document, which keeps its date; or null, where it would grow beyond what it was fitted under. */
const publishInPlace = (base, { id, marks, fitBytes }, signal) =>
  publish(base, marks, { id, signal, keepsDate: true, maxBytes: fitBytes });

const leaveUnlaid = ({ id }) =>
  documents.update(id, ({ text }) => ({ text: { ...text, wantsLayer: false } }));

/** Keeps a layer that is still to come from taking a Document over a size that it was said to fit under. */
export async function keepLayerUnder(id, fitBytes) {
  const document = documents.get(id);
  const isToCome = document.text?.wantsLayer && isUnfinished(document);
  if (isToCome && fitBytes < (document.fitBytes ?? Infinity)) await documents.update(id, { fitBytes });
}

/** Adds a scan's layer unasked. The Document's queue is held only for the switch, so that Share need not wait. */
export function addWantedLayer(document, { signal }) {
  if (editRulesOf(document, 'text').refusal) return leaveUnlaid(document);
  return withLayeredBase(document, signal, (base) =>
    workOn(document, async (current) => {
      throwIfCancelled(signal);
      if (current.fileUri !== document.fileUri) return;
      if (!(await publishInPlace(base, current, signal))) await leaveUnlaid(current);
    }),
  );
}

/** Gives the searchable Document: the same one, or a copy where that must stay as it is and the user agrees. */
export const makeSearchable = (wanted, { signal } = {}) =>
  workOn(wanted, (document) => {
    throwIfRefused(document, 'text');
    const { copyOnly, warning } = editRulesOf(document, 'text');
    const { question, overLimit, suffix } = strings.text.copy;
    const { source, folderId, title, marks } = document;
    return withLayeredBase(document, signal, async (base) => {
      const changed = !copyOnly && (await publishInPlace({ ...base, isSpare: false }, document, signal));
      if (changed) return changed;
      if (!(await confirm({ ...question, message: copyOnly ? warning : overLimit }))) return null;
      return publish(base, marks, {
        signal,
        fields: { source, folderId, title: fittedTitle(title, suffix) },
      });
    });
  });
