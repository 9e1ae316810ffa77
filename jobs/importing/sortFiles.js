import { MAX_IMAGE_PIXELS } from '../../config/scan';
import { UndecodableImage } from '../../lib/images/UndecodableImage';
import { strings } from '../../locales';
import { removeFile } from '../../services/files';
import { encodePage } from '../pages/encodePage';
import { inspectFile } from '../pages/inspectFile';

const { refused } = strings.scan;

// Most browsers and older Android phones have no HEIC decoder, and only trying tells.
const canDecode = (imageUri) =>
  encodePage({ imageUri }, { dpi: 10, quality: 0.5 }).then(
    () => true,
    (error) => {
      if (error instanceof UndecodableImage) return false;
      throw error;
    },
  );

async function causeOfRefusal(uri, header, withPdfs) {
  if (!header) return strings.common.errors.fileMissing;
  if (header.size === 0) return refused.empty;
  if (header.type === 'pdf' && withPdfs) return null;
  if (header.type === 'pdf' || !header.type) return withPdfs ? refused.unknownType : refused.notAnImage;
  const pixels = header.width * header.height;
  if (pixels > MAX_IMAGE_PIXELS) return refused.tooLarge(MAX_IMAGE_PIXELS / 1e6);
  if (!header.isWhole) return refused.cutOff;
  if (!pixels) return strings.scan.undecodable;
  return header.type === 'heic' && !(await canDecode(uri)) ? refused.heic : null;
}

/** Sorts picked files by what they really are, into `images`, `pdfs` and `refusals` (`{ name, cause }`). */
export async function sortFiles(files, { withPdfs = false } = {}) {
  const sorted = { images: [], pdfs: [], refusals: [] };
  for (const file of files) {
    const header = await inspectFile(file.uri);
    const cause = await causeOfRefusal(file.uri, header, withPdfs);
    if (cause) sorted.refusals.push({ name: file.name, cause });
    else sorted[header.type === 'pdf' ? 'pdfs' : 'images'].push({ ...file, type: header.type });
  }
  return sorted;
}

/** Removes the copies that a picker or the scanner made. Any that remain go at the next launch. */
export const discardPicked = (files) => Promise.allSettled(files.map(({ uri }) => removeFile(uri)));
