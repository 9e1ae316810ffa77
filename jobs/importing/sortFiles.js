import { MAX_IMAGE_PIXELS } from '../../config/scan';
import { UndecodableImage } from '../../lib/images/UndecodableImage';
import { strings } from '../../locales';
import { removeFile } from '../../services/files';
import { encodePage } from '../pages/encodePage';
import { inspectFile } from '../pages/inspectFile';
import { isDamagedImage } from './findDamage';

const { refused } = strings.scan;

// Beyond JPEG and PNG, decoders differ from device to device, and only trying tells.
const canDecode = (imageUri) =>
  encodePage({ imageUri }, { dpi: 10, quality: 0.5 }).then(
    () => true,
    (error) => {
      if (error instanceof UndecodableImage) return false;
      throw error;
    },
  );

async function causeOfRefusal({ uri, isUnread, isScanned }, header, { withPdfs, signal }) {
  if (isUnread) return refused.notCopied;
  if (!header) return strings.common.errors.fileMissing;
  if (header.size === 0) return refused.empty;
  if (header.type === 'pdf' && withPdfs) return null;
  if (header.type === 'pdf' || !header.type) return withPdfs ? refused.unknownType : refused.notAnImage;
  const pixels = header.width * header.height;
  if (pixels > MAX_IMAGE_PIXELS) return refused.tooLarge(MAX_IMAGE_PIXELS / 1e6);
  if (!header.isWhole) return refused.cutOff;
  if (!pixels) return strings.scan.undecodable;
  if (header.isAnimated) return refused.animated;
  const format = refused.formats[header.type];
  if (format) return (await canDecode(uri)) ? null : refused.noDecoder(format);
  return !isScanned && (await isDamagedImage(uri, header.type, { signal })) ? refused.damaged : null;
}

/**
 * Sorts picked files by what they really are, into `images`, `pdfs` and `refusals` (`{ name, cause }`).
 * `options` are `{ withPdfs, signal }`.
 */
export async function sortFiles(files, options = {}) {
  const sorted = { images: [], pdfs: [], refusals: [] };
  for (const file of files) {
    const header = await inspectFile(file.uri);
    const cause = await causeOfRefusal(file, header, options);
    if (cause) sorted.refusals.push({ name: file.name, cause });
    else sorted[header.type === 'pdf' ? 'pdfs' : 'images'].push({ ...file, type: header.type });
  }
  return sorted;
}

/** Removes the copies that a picker or the scanner made. Any that remain go at the next launch. */
export const discardPicked = (files) => Promise.allSettled(files.map(({ uri }) => removeFile(uri)));
