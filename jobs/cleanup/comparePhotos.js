import { COMPARING_SIDE, MAX_COMPARED_PIXELS } from '../../config/cleanup';
import { pixelsOf, withDisposal } from '../../lib/images/drawing';
import { longSideOf } from '../../lib/pixels/resize';
import { digestOf } from '../../services/digest';
import { runInEngine } from '../../services/engine';
import { readBytes } from '../../services/files';
import { decodeImage, encodeJpeg } from '../../services/images';
import { fileOf } from '../../services/photoLibrary';
import { loadSkia } from '../../services/skia';
import { mayBeAnimated } from './examineAsset';

/** Whether `photo` can go in favour of `best` with no word or figure lost. */
export async function isRepeatOf(best, photo, signal) {
  const agreeOn = async (digest) => (await digest(best)) === (await digest(photo));
  const isDuplicate = photo.digest === best.digest;
  if (isDuplicate && photo.bytes === best.bytes && (await agreeOn(fileDigest))) return true;
  if (mayBeAnimated(photo)) return false;
  // Android gives no size for some files, and without one there is no telling which is the better.
  if (longSideOf(photo) === 0 || longSideOf(best) === 0) return false;
  if (isDuplicate) return agreeOn(pixelDigest);
  return !photo.isScreenshot && !best.isScreenshot && readAlike(best, photo, signal);
}

const fileDigest = async (photo) => digestOf(await readBytes(await fileOf(photo)));

async function pixelDigest(photo) {
  const skia = await loadSkia();
  const scale = Math.min(1, Math.sqrt(MAX_COMPARED_PIXELS / (photo.width * photo.height)));
  const longSide = Math.round(scale * longSideOf(photo));
  const image = await decodeImage(await fileOf(photo), { longSide, transparent: true });
  return digestOf(withDisposal((keep) => pixelsOf(skia, keep(image))));
}

async function readAlike(best, photo, signal) {
  // The system scales roughly, which would make two sizes of one picture differ. The engine does the rest.
  const limit = COMPARING_SIDE * (longSideOf(best) === longSideOf(photo) ? 1 : 2);
  async function scaled(each) {
    const longSide = Math.min(limit, longSideOf(each));
    return (await encodeJpeg(await fileOf(each), { longSide, quality: 1, transparent: true })).bytes;
  }
  const files = { first: await scaled(best), second: await scaled(photo) };
  return (await runInEngine('compareWriting', {}, { files, signal, background: true })).isSame;
}
