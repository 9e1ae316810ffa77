import { Cancelled, describeError, isDiskFull } from '../../lib/errors';
import { splitIntoParts } from '../../lib/scan/pageOrder';
import { partTitle } from '../../lib/scan/partTitle';
import { defaultTitle } from '../../lib/titles';
import { strings } from '../../locales';
import { newId } from '../../services/ids';
import { createPagesDocument } from '../pages/createPagesDocument';
import { importPdf } from '../pdfs/importPdf';
import { damageNoticeFor } from './findDamage';
import { discardPicked, sortFiles } from './sortFiles';

const withoutExtension = (name) => name.replace(/\.(jpe?g|png|hei[cf]|webp|avif|dng)$/i, '');
const asPage = ({ uri, name }) => ({ id: newId(), imageUri: uri, rotation: 0, filter: 'original', name });

/**
 * Imports picked files: the images as one Document in their order, and each PDF as its own. A bad file
 * becomes a refusal and the rest carry on; a PDF that is partly readable is imported and listed in
 * `damaged`. Gives `{ documents, refusals, damaged, imageParts }`, also after Cancel.
 */
export async function importFiles(files, { folderId = null, signal, onProgress } = {}) {
  const documents = [];
  const refusals = [];
  const damaged = [];
  let imageParts = 0;
  let done = 0;
  const report = (more = 0) => onProgress?.(done + more, files.length);

  async function importImages(images) {
    const title = images.length === 1 ? withoutExtension(images[0].name) : defaultTitle();
    const parts = splitIntoParts(images.map(asPage));
    for (const [index, pages] of parts.entries()) {
      const fields = { title: partTitle(title, index, parts.length), source: 'import', folderId };
      const onUndecodable = ({ name }) => refusals.push({ name, cause: strings.scan.undecodable });
      const document = await createPagesDocument(fields, pages, {
        signal,
        onProgress: report,
        onUndecodable,
      });
      if (document) imageParts = documents.push(document);
      done += pages.length;
    }
  }

  async function importOnePdf(file) {
    report();
    try {
      const document = await importPdf(file, { folderId, signal });
      documents.push(document);
      const cause = await damageNoticeFor(document, { signal });
      if (cause) damaged.push({ name: file.name, cause });
    } catch (error) {
      if (error instanceof Cancelled || isDiskFull(error)) throw error;
      refusals.push({ name: file.name, cause: describeError(error) });
    }
    done++;
  }

  try {
    report();
    const sorted = await sortFiles(files, { withPdfs: true, signal });
    done = refusals.push(...sorted.refusals);
    await importImages(sorted.images);
    for (const file of sorted.pdfs) await importOnePdf(file);
  } catch (error) {
    if (!(error instanceof Cancelled)) throw error;
  } finally {
    await discardPicked(files);
  }
  return { documents, refusals, damaged, imageParts };
}
