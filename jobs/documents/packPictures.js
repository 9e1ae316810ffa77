import { SHARED_PICTURE } from '../../config/library';
import { Cancelled, UserError } from '../../lib/errors';
import { uniqueNames } from '../../lib/fileNames';
import { formatRanges } from '../../lib/format';
import { mapAtOnce } from '../../lib/mapAtOnce';
import { isImagePage, pagesOf } from '../../lib/pages/pageList';
import { savedPictureOf } from '../../lib/pages/savedPicture';
import { fittedTitle } from '../../lib/titles';
import { strings } from '../../locales';
import { renderPdfPage } from '../../services/pdfRenderer';
import { withPassword } from '../pdfs/withPassword';
import { withScratchFolder } from '../scratch';
import { writeOutgoing } from '../shareFile';
import { fillZip } from '../zip/writeZip';
import { workOn } from './documentQueue';

const text = strings.sharing.pictures;
const { dpi, quality } = SHARED_PICTURE;

/** A scanned page keeps the pixels that it has. */
function sizeFor(page) {
  const picture = isImagePage(page) && savedPictureOf(page);
  return picture ? { longSide: Math.max(picture.width, picture.height) } : { dpi };
}

/** Draws the page as the shared PDF shows it, and gives whether it came out whole. */
async function drawPicture(document, index, toPath, signal) {
  const settings = { ...sizeFor(pagesOf(document)[index]), quality };
  const drawn = await withPassword(document.fileUri, (password) =>
    renderPdfPage(document.fileUri, index, settings, toPath, { signal, password }),
  );
  return Boolean(drawn?.whole);
}

/** Gives for each page whether it is in the ZIP. */
const zipPictures = (document, toPath, options) =>
  withScratchFolder(async (folder) => {
    const { title, pageCount, updatedAt: date } = document;
    const location = `${folder}/page.jpg`;
    const nameFor = uniqueNames();
    const areWhole = [];

    async function addPage(add, index) {
      areWhole[index] = await drawPicture(document, index, location, options.signal);
      const number = String(index + 1).padStart(String(pageCount).length, '0');
      if (areWhole[index])
        await add({ name: nameFor(fittedTitle(title, text.suffix(number)), 'jpg'), location, date });
    }

    const addAll = (add) => mapAtOnce(pagesOf(document), 1, (_, index) => addPage(add, index), options);
    await fillZip(toPath, addAll, options);
    return areWhole;
  });

/**
 * Gives a file for `shareOutgoing`: a Document's one page as a JPEG, or a ZIP of several. A page that cannot
 * be drawn whole is never in it, and the rest are only if `goOnWithout(cause, how many remain)` agrees.
 */
export const packPictures = (wanted, { goOnWithout, ...options }) =>
  workOn(wanted, (document) => {
    const { id: ownerId, title, pageCount } = document;
    const { signal, onProgress } = options;
    onProgress?.(0, pageCount);
    return writeOutgoing(
      { title, extension: pageCount > 1 ? 'zip' : 'jpg', ownerId, signal },
      async (path) => {
        const areWhole =
          pageCount > 1
            ? await zipPictures(document, path, options)
            : [await drawPicture(document, 0, path, signal)];
        const refused = areWhole.flatMap((isWhole, index) => (isWhole ? [] : index + 1));
        if (refused.length === 0) return;
        const cause = text.notWhole(formatRanges(refused), refused.length);
        if (refused.length === pageCount) throw new UserError(`${cause} ${text.sharePdf}`);
        if (!(await goOnWithout(cause, pageCount - refused.length))) throw new Cancelled();
      },
    );
  });
