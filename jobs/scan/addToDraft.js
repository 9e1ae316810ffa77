import { Cancelled, describeError, isDiskFull } from '../../lib/errors';
import { nameOf } from '../../lib/locations';
import { isImagePage, pdfRun } from '../../lib/pages/pageList';
import { pauses } from '../../lib/pause';
import { copyFile, sizeOf } from '../../services/files';
import { newId } from '../../services/ids';
import { drafts } from '../../stores/drafts';
import { settings } from '../../stores/settings';
import { damageNoticeFor } from '../importing/findDamage';
import { reportRefusals } from '../importing/reportRefusals';
import { discardPicked, sortFiles } from '../importing/sortFiles';
import { inspectPdf } from '../pdfs/inspectPdf';
import { unlockPdf } from '../pdfs/unlock';
import { newDraft, throwIfNoRoom, withAdded } from './draftRecord';

async function takeImage({ uri, type, isScanned }, filter, newPath) {
  const imageUri = newPath(type);
  await copyFile(uri, imageUri);
  const page = { id: newId(), imageUri, rotation: 0, filter, scannedAs: nameOf(uri) };
  // The system's scanner has cropped its pages already.
  return { pages: [isScanned ? page : { ...page, awaitsSearch: true }] };
}

async function takePdf({ uri, name }, draft, newPath, options) {
  const pdfBytes = await sizeOf(uri);
  throwIfNoRoom(draft, pdfBytes);
  const fileUri = newPath('pdf');
  await copyFile(uri, fileUri);
  const { protection, ...facts } = await inspectPdf(fileUri, options);
  const { pageCount, signed } = protection === 'password' ? await unlockPdf(fileUri, name) : facts;
  const damage = await damageNoticeFor({ fileUri, protection }, options);
  return { pages: [pdfRun(fileUri, pageCount)], name, protection, isSigned: signed, pdfBytes, damage };
}

function filterFor({ pages }, replacing) {
  const images = pages.filter(isImagePage);
  return (images.find(({ id }) => id === replacing) ?? images.at(-1))?.filter ?? settings.get().scanFilter;
}

// The originals go only once the draft names its copies, so that a kill loses no page.
async function takeFiles(draft, files, { replacing, signal, onProgress }) {
  const filter = filterFor(draft, replacing);
  const refusals = [];
  const damaged = [];
  const additions = [];

  async function take(file, newPath) {
    if (file.type !== 'pdf') return additions.push(await takeImage(file, filter, newPath));
    try {
      const { damage, ...addition } = await takePdf(file, withAdded(draft, additions), newPath, { signal });
      if (damage) damaged.push({ name: file.name, cause: damage });
      additions.push(addition);
    } catch (error) {
      if (error instanceof Cancelled || isDiskFull(error)) throw error;
      refusals.push({ name: file.name, cause: describeError(error) });
    }
  }

  async function copyAndCommit(newPath) {
    const pause = pauses(signal);
    for (const [index, file] of files.entries()) {
      onProgress?.(index, files.length);
      const sorted = await sortFiles([file], { withPdfs: draft.pages.length > 0, signal });
      refusals.push(...sorted.refusals);
      for (const usable of [...sorted.images, ...sorted.pdfs]) await take(usable, newPath);
      await pause();
    }
    if (additions.length === 0) return null;
    const add = (current) => withAdded(current, additions, replacing);
    return draft.pages.length > 0 ? drafts.update(draft.id, add) : drafts.add(add(draft));
  }

  const changed = files.length > 0 ? await drafts.withFiles(draft.id, copyAndCommit) : null;
  await discardPicked(files);
  reportRefusals(refusals, damaged);
  return changed;
}

/** Puts scanned pages on disk as a new draft, and gives it. With no usable page there is none. */
export const startDraft = (files, folderId = null, options = {}) =>
  takeFiles(newDraft(newId(), { folderId }), files, options);

/**
 * Appends picked or scanned files, or puts them in the place of the page whose id is `replacing`. Images
 * take the filter of that page, or else of the draft's last one.
 */
export const addToDraft = (id, files, options = {}) => takeFiles(drafts.get(id), files, options);
