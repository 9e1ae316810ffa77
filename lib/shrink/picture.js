import { PDFRawStream } from 'pdf-lib';
import { SHRINK } from '../../config/shrink';
import { UndecodableImage } from '../images/UndecodableImage';
import { resolutionFor } from '../pages/resolution';
import { valueAt, withEntries } from '../pdf/objects';

const POINTS_PER_INCH = 72;
const A4_HEIGHT = 842;
const WHOLE_PAGE_SHARE = 0.7;
// Scaling by less than this would blur a picture for next to nothing.
const LEAST_SCALING = 0.97;
// Greys need fewer dots than one bit does, as in the levels.
const GRAY_DPI_SHARE = 2 / 3;

/** An image with the dictionary of `original`, and so its layer, tags and masks, but with other pixels. */
function restream(original, bytes, entries) {
  const cleared = { DecodeParms: undefined, DP: undefined, DL: undefined, Decode: undefined };
  return PDFRawStream.of(withEntries(original.dict, { ...cleared, ...entries }), bytes);
}

function colourEntries({ image, source }, { isGray, palette, colours }) {
  if (source.isBilevel) return { Decode: valueAt(image, 'Decode') };
  const space = isGray ? 'DeviceGray' : source.space;
  return { ColorSpace: palette ? ['Indexed', space, colours - 1, palette] : space };
}

function taskFor({ source, isAttached }) {
  if (source.isBilevel) return 'recodeBilevel';
  return isAttached ? 'recodeMask' : 'recodePicture';
}

/** One of `startShrinking`'s pictures. */
export function pictureOf(found, run) {
  const { ref, image, mask, source, alpha, bytes, points, pages, pageShare, isNearText, isMask } = found;
  const { format } = source;
  const presentMaskBytes = bytes - image.contents.length;
  const maskRef = mask && image.dict.context.nextRef();
  const mayLoseColour = !isMask && !format.isInk && !valueAt(mask, 'Matte');
  const mayBeScan =
    mayLoseColour &&
    !valueAt(image, 'SMask') &&
    !valueAt(image, 'Mask') &&
    pageShare >= SHRINK.scan.minPageShare &&
    Math.max(format.width, format.height) >= SHRINK.scan.minLongSide;
  // A page far larger than paper is mostly a scan saved at one pixel a point.
  const dpiOnPaper =
    (POINTS_PER_INCH * Math.max(format.width, format.height)) / Math.min(Math.max(...points), A4_HEIGHT);

  // A long screenshot is squeezed to the height of a page, however small that makes its print.
  const isTall = format.height > format.width && points[1] >= A4_HEIGHT / 2;
  const smallPrintAt = (dpi) =>
    resolutionFor(format, { dpi, size: { width: points[0], height: points[1] } }).smallPrint;

  function sizeAt(dpi) {
    const [width, height] = [format.width, format.height].map((side, axis) => {
      const wanted = Math.max(1, Math.round((points[axis] * dpi) / POINTS_PER_INCH));
      return wanted < side * LEAST_SCALING ? wanted : side;
    });
    return { width, height, smallPrint: isTall ? smallPrintAt(dpi) : undefined };
  }

  function planFor({ dpi, bilevelDpi, quality, bilevel }) {
    if (source.isBilevel) {
      return {
        size: sizeAt(format.width * format.height < SHRINK.minDownsampledBits ? Infinity : bilevelDpi),
      };
    }
    const shadesDpi = bilevel ? bilevelDpi * GRAY_DPI_SHARE : dpi;
    return {
      size: sizeAt(shadesDpi),
      quality,
      dpiScale: pageShare >= WHOLE_PAGE_SHARE ? shadesDpi / dpiOnPaper : 1,
      asGray: bilevel && mayLoseColour,
      scanSize: bilevel && mayBeScan ? sizeAt(bilevelDpi) : undefined,
    };
  }

  function pixelsAt(encoding) {
    const { size, scanSize = size } = planFor(encoding);
    return scanSize.width * scanSize.height;
  }

  async function recode(encoding, options) {
    const files = { ...source.files };
    for (const [name, content] of Object.entries(alpha?.files ?? {})) files[`alpha.${name}`] = content;
    const params = {
      ...planFor(encoding),
      format,
      alpha: alpha?.format,
      isMixed: Boolean(valueAt(mask, 'Matte')),
      isNearText,
      presentBytes: bytes,
      presentMaskBytes,
    };
    try {
      return await run(taskFor(found), params, { ...options, files });
    } catch (error) {
      if (error instanceof UndecodableImage) return {};
      throw error;
    }
  }

  async function encode(encoding, options) {
    const result = await recode(encoding, options);
    if (!result.bytes) return null;
    const entries = {
      ...result.entries,
      ...colourEntries(found, result),
      ...(result.alphaBytes && { SMask: maskRef }),
    };
    const objects = new Map([[ref, restream(image, result.bytes, entries)]]);
    if (result.alphaBytes) objects.set(maskRef, restream(mask, result.alphaBytes, result.alphaEntries));
    const growth =
      objects.get(ref).sizeInBytes() -
      image.sizeInBytes() +
      (result.alphaBytes?.length ?? presentMaskBytes) -
      presentMaskBytes;
    return growth < 0 ? { bytes: bytes + growth, objects, isLossless: Boolean(result.isLossless) } : null;
  }

  return {
    bytes,
    streams: [image, mask],
    pages: [...pages],
    pixels: format.width * format.height,
    isBilevel: source.isBilevel,
    pixelsAt,
    encode,
  };
}
