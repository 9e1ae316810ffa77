import { PDFRawStream } from 'pdf-lib';
import { SHRINK } from '../../config/shrink';
import { isImage, masksOf, numberOf, valueAt } from '../pdf/objects';
import { describeImage } from './describeImage';
import { pictureOf } from './picture';
import { largest } from './stretch';

/** A soft mask of the image's own size, which is scaled with it. Other masks are pictures of their own. */
function alphaOf(image) {
  const mask = valueAt(image, 'SMask');
  const isSame = (key) => numberOf(valueAt(mask, key)) === numberOf(valueAt(image, key));
  const hasShades = (stream) => numberOf(valueAt(stream, 'BitsPerComponent')) !== 1;
  return mask instanceof PDFRawStream && isSame('Width') && isSame('Height') && [image, mask].every(hasShades)
    ? mask
    : undefined;
}

/** Null unless the mask is plain grey, since readers differ on any other. */
function describeMask(mask) {
  const described = describeImage(mask);
  return described?.format.components === 1 && !described.files.palette ? described : null;
}

/**
 * A Map from each image and mask to `{ points, pages, pageShare, isNearText, isMask, isAttached }`. An attached
 * mask is an image's own; others are drawn into the mask of a graphics state.
 */
function placementsIn(pages) {
  const placements = new Map();
  pages.forEach(({ drawn, masking, size, hasText }, index) => {
    for (const [image, points] of drawn) {
      if (!isImage(image)) continue;
      for (const stream of [image, ...masksOf(image).filter((mask) => mask !== alphaOf(image))]) {
        const known = placements.get(stream);
        placements.set(stream, {
          points: largest(points, known?.points),
          pages: (known?.pages ?? new Set()).add(index),
          pageShare: Math.max((points[0] * points[1]) / (size.width * size.height), known?.pageShare ?? 0),
          isNearText: known?.isNearText || hasText,
          isMask: known?.isMask || stream !== image || masking.has(image),
          isAttached: known?.isAttached || stream !== image,
        });
      }
    }
  });
  return placements;
}

/** The pictures that only the pages in the set `changeable` show, given the `pages` of `surveyPages`. */
export async function listPictures({ context }, pages, changeable, { run, pause }) {
  const placements = placementsIn(pages);
  const sharers = new Map();
  for (const mask of [...placements.keys()].flatMap(masksOf)) sharers.set(mask, (sharers.get(mask) ?? 0) + 1);
  const pictures = [];
  for (const [ref, image] of context.enumerateIndirectObjects()) {
    const placement = placements.get(image);
    if (!placement?.points.every((side) => side > 0 && side < Infinity)) continue;
    if (!(image instanceof PDFRawStream) || ![...placement.pages].every((index) => changeable.has(index)))
      continue;
    const mask = alphaOf(image);
    // Its colours are mixed with its mask, pixel for pixel.
    if (valueAt(image, 'Matte') || (!mask && valueAt(image, 'SMask', 'Matte'))) continue;
    const bytes = image.contents.length + (sharers.get(mask) === 1 ? mask.contents.length : 0);
    if (bytes < SHRINK.minPictureBytes) continue;
    const source = placement.isAttached ? describeMask(image) : describeImage(image);
    const alpha = mask && describeMask(mask);
    if (source && alpha !== null)
      pictures.push(pictureOf({ ...placement, ref, image, mask, source, alpha, bytes }, run));
    await pause();
  }
  return pictures;
}
