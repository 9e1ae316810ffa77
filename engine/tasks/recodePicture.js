import { SHRINK } from '../../config/shrink';
import { blackAndWhite } from '../../lib/bilevel/blackAndWhite';
import { gentlerQuality } from '../../lib/pages/resolution';
import { predictFromAbove } from '../../lib/pdf/predictor';
import { legibleSize } from '../../lib/pixels/legibleSize';
import { longSideOf, resize } from '../../lib/pixels/resize';
import { joinComponents } from '../../lib/shrink/bytes/jpegSegments';
import { withPalette } from '../../lib/shrink/pixels/palette';
import { grayOfPlates } from '../../lib/shrink/pixels/plates';
import { spreadColours } from '../../lib/shrink/pixels/spreadColours';
import { deflate } from '../deflate';
import { decodePlates } from '../pictures/decodePdfImage';
import { encodeJpeg } from '../pictures/encodeJpeg';
import { ENCODERS } from '../pictures/encoders';
import { asJbig2 } from './recodeBilevel';

const PAPER = { shade: 150, share: 0.7 };
// JPEG's noise in a mask lets hidden colours through, so it has to save most of the bytes.
const MASK_JPEG = { quality: 0.85, fromBytes: 8000, share: 0.4 };

const entriesOf = ({ width, height }, Filter) => ({
  Width: width,
  Height: height,
  BitsPerComponent: 8,
  Filter,
});

async function asJpeg(plates, quality) {
  const hasMozjpeg = typeof WebAssembly === 'object';
  // The canvas can stand in, but always writes three channels.
  if (!hasMozjpeg && plates[0].channels === 1) return null;
  const encode = hasMozjpeg ? encodeJpeg : ENCODERS.quickJpeg.encode;
  const jpegs = [];
  for (const plate of plates) jpegs.push(await encode(plate, { quality }));
  return {
    bytes: jpegs.length > 1 ? joinComponents(jpegs) : jpegs[0],
    entries: entriesOf(plates[0], 'DCTDecode'),
  };
}

/** Charts, drawings and screenshots of few colours are often smallest with every pixel kept. */
function asIndexed(picture) {
  const indexed = withPalette(picture);
  if (!indexed) return null;
  const { rows, depth, palette, colours } = indexed;
  const entries = { ...entriesOf(picture, 'FlateDecode'), BitsPerComponent: depth };
  return { bytes: deflate(rows), entries, palette, colours };
}

async function asMask(picture) {
  const { rows, parameters } = predictFromAbove(picture.data, picture.width);
  const exact = {
    bytes: deflate(rows),
    entries: { ...entriesOf(picture, 'FlateDecode'), DecodeParms: parameters },
  };
  const jpeg = exact.bytes.length >= MASK_JPEG.fromBytes && (await asJpeg([picture], MASK_JPEG.quality));
  return jpeg && jpeg.bytes.length <= exact.bytes.length * MASK_JPEG.share ? jpeg : exact;
}

const isMostlyPaper = ({ data }) =>
  data.reduce((count, shade) => count + (shade >= PAPER.shade), 0) > data.length * PAPER.share;

async function withLoss(plates, plan, read) {
  const { format, alpha, isMixed, presentMaskBytes } = plan;
  const size = legibleSize(plates.at(-1), plan.size);
  let mask;
  if (alpha) {
    const [opacity] = await decodePlates(alpha, (name) => read(`alpha.${name}`));
    if (!isMixed) for (const plate of plates) spreadColours(plate, opacity.data);
    const smaller = resize(opacity, size);
    mask = await asMask(smaller);
    if (smaller === opacity && mask.bytes.length >= presentMaskBytes) mask = undefined;
  }
  // What was stored without loss is often a screenshot, whose thin letters cannot spare any sharpness.
  const spread = format.codec && !isMixed && size === plan.size ? ENCODERS.smallJpeg.spread : 1;
  const scaled = plates.map((plate) => resize(plate, size, spread));
  const jpeg = await asJpeg(scaled, gentlerQuality(plan));
  return { ...jpeg, alphaBytes: mask?.bytes, alphaEntries: mask?.entries };
}

function neededLongSide({ format, alpha, size, scanSize = size }) {
  if (alpha) return Infinity;
  const { width, height, smallPrint } = scanSize;
  return (
    smallPrint?.maxLongSide ?? longSideOf(format) * Math.max(width / format.width, height / format.height)
  );
}

/** A PDF's image as lib/shrink/picture plans it: new `bytes` and dictionary `entries`, unless none are smaller. */
export async function recodePicture(plan, { read }) {
  const { format, asGray, scanSize, isNearText, isMixed, presentBytes, presentMaskBytes } = plan;
  const decoded = await decodePlates(format, read, neededLongSide(plan));
  const plates = asGray ? [grayOfPlates(decoded)] : decoded;
  // Made white, a dark picture would hide light text that lies over it.
  if (scanSize && (!isNearText || isMostlyPaper(plates[0]))) {
    const scan = asJbig2(blackAndWhite(resize(plates[0], legibleSize(plates[0], scanSize))));
    if (scan.bytes.length < presentBytes) return { ...scan, isGray: true };
  }

  const indexed = !format.codec && !isMixed && plates.length === 1 ? asIndexed(plates[0]) : null;
  const exactBytes = Math.min(presentBytes, (indexed?.bytes.length ?? Infinity) + presentMaskBytes);
  const lossy = await withLoss(plates, plan, read);
  const lossyBytes = (lossy.bytes?.length ?? Infinity) + (lossy.alphaBytes?.length ?? presentMaskBytes);
  if (lossyBytes <= exactBytes * SHRINK.lossyShare) return { ...lossy, isGray: asGray };
  return { ...indexed, isGray: asGray, isLossless: !asGray };
}

/** The same for a soft mask that is scaled apart from its image. Readers refuse one that has a palette. */
export async function recodeMask({ format, size, presentBytes }, { read }) {
  const [opacity] = await decodePlates(format, read);
  const mask = await asMask(resize(opacity, legibleSize(opacity, size)));
  return mask.bytes.length <= presentBytes * SHRINK.lossyShare ? mask : {};
}
