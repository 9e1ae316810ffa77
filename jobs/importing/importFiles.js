import { PAGES_AT_ONCE } from '../../config/scan';
import { Cancelled, describeError, isDiskFull } from '../../lib/errors';
import { UndecodableImage } from '../../lib/images/UndecodableImage';
import { mapAtOnce } from '../../lib/mapAtOnce';
import { splitIntoParts } from '../../lib/pages/pageOrder';
import { partTitle } from '../../lib/pages/partTitle';
import { defaultTitle } from '../../lib/titles';
import { strings } from '../../locales';
import { moveFile } from '../../services/files';
import { newId } from '../../services/ids';
import { publish } from '../documents/publish';
import { asSaved } from '../pages/cachedPicture';
import { compose } from '../pages/compose';
import { importPdf } from '../pdfs/importPdf';
import { withScratchFolder } from '../scratch';
import { damageNoticeFor } from './findDamage';
import { discardPicked, sortFiles } from './sortFiles';

const withoutExtension = (name) => name.replace(/\.(jpe?g|png|hei[cf]|webp|avif|dng)$/i, '');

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

  async function pageOf({ uri, name, type }, folder) {
    const id = newId();
    const imageUri = `${folder}/${id}.${type}`;
    await moveFile(uri, imageUri);
    return asSaved({ id, imageUri, rotation: 0, filter: 'original' }).catch((error) => {
      if (!(error instanceof UndecodableImage)) throw error;
      refusals.push({ name, cause: strings.scan.undecodable });
    });
  }

  async function importImages(images, folder) {
    const title = images.length === 1 ? withoutExtension(images[0].name) : defaultTitle();
    const options = { signal, onProgress: report };
    const pages = await mapAtOnce(images, PAGES_AT_ONCE, (image) => pageOf(image, folder), options);
    const parts = splitIntoParts(pages.filter(Boolean));
    for (const [index, part] of parts.entries()) {
      const fields = { title: partTitle(title, index, parts.length), source: 'import', folderId };
      imageParts = documents.push(
        await publish(await compose(part, folder, { signal }), [], { fields, signal }),
      );
    }
    done += images.length;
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
    await withScratchFolder((folder) => importImages(sorted.images, folder));
    for (const file of sorted.pdfs) await importOnePdf(file);
  } catch (error) {
    if (!(error instanceof Cancelled)) throw error;
  } finally {
    await discardPicked(files);
  }
  return { documents, refusals, damaged, imageParts };
}
