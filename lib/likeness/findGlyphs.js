import { INK_RELIEF } from './relief';

const MIN_CONTRAST = 30;
const SIDES = { thinnest: 4, shortest: 6, longest: 400 };
const MARGIN = 2;
/** A ground is plain if this `share` of it is within this `spread` of the glyph's contrast. */
const PLAIN_GROUND = { share: 0.7, spread: 0.1 };
/** A page has `many` glyphs, or a `few` that make up this `share` of its shapes. */
const PAGE = { many: 30, few: 3, share: 0.2 };

/** Whether the picture is chiefly of writing: a receipt, a form, a screen. */
export function isPage(picture) {
  const { glyphs, shapeCount } = findGlyphs(picture);
  return glyphs.length >= Math.min(PAGE.many, Math.max(PAGE.few, PAGE.share * shapeCount));
}

/**
 * Shapes that could be a letter, a figure or a small word, in any script and at any angle: bent
 * strokes, dark or light, on a plain ground. Each is `{ left, top, right, bottom, contrast }`.
 */
export function findGlyphs(picture) {
  const { relief, width, height } = picture;
  const owners = new Int32Array(relief.length);
  const glyphs = [];
  let shapeCount = 0;
  for (let at = 1; at < relief.length; at++) {
    if (owners[at] || Math.abs(relief[at]) < INK_RELIEF) continue;
    const pixels = claimShape(picture, owners, at);
    if (pixels.length < SIDES.thinnest + SIDES.shortest) continue;
    shapeCount++;
    const box = boxAround(pixels, width);
    const isInside = box.left >= 0 && box.top >= 0 && box.right < width && box.bottom < height;
    if (!isInside || !isBentStroke(pixels, box, owners, width)) continue;
    const contrast = contrastOnPlainGround(picture, pixels, box);
    if (contrast >= MIN_CONTRAST) glyphs.push({ ...box, contrast });
  }
  return { glyphs, shapeCount };
}

/** The pixels joined to `start` that stand out as it does. */
function claimShape({ relief, width }, owners, start) {
  const sign = Math.sign(relief[start]);
  const steps = [-1, 1, -width, width];
  const pixels = [start];
  owners[start] = start;
  for (let index = 0; index < pixels.length; index++) {
    for (let step = 0; step < steps.length; step++) {
      const next = pixels[index] + steps[step];
      if (owners[next] !== 0 || sign * relief[next] < INK_RELIEF) continue;
      owners[next] = start;
      pixels.push(next);
    }
  }
  return pixels;
}

function boxAround(pixels, width) {
  let [left, right, last] = [width, 0, 0];
  for (const at of pixels) {
    left = Math.min(left, at % width);
    right = Math.max(right, at % width);
    last = Math.max(last, at);
  }
  const [top, bottom] = [pixels[0], last].map((at) => Math.floor(at / width));
  return { left: left - MARGIN, top: top - MARGIN, right: right + MARGIN, bottom: bottom + MARGIN };
}

/** A row or a column enters a spot or a straight edge once, and a bent stroke more often. */
function isBentStroke(pixels, { left, top, right, bottom }, owners, width) {
  const sides = [right - left, bottom - top].map((span) => span + 1 - 2 * MARGIN);
  const [short, long] = [Math.min(...sides), Math.max(...sides)];
  if (short < SIDES.thinnest || long < SIDES.shortest || long > SIDES.longest) return false;
  let entries = 0;
  for (const at of pixels) entries += (owners[at - 1] !== owners[at]) + (owners[at - width] !== owners[at]);
  return entries > 1.15 * (short + long);
}

/** Zero if the ground is not plain. */
function contrastOnPlainGround({ shades, width }, pixels, { left, top, right, bottom }) {
  const rim = [];
  for (let x = left; x <= right; x++) rim.push(shades[top * width + x], shades[bottom * width + x]);
  for (let y = top + 1; y < bottom; y++) rim.push(shades[y * width + left], shades[y * width + right]);
  const ground = Uint8Array.from(rim).sort()[rim.length >> 1];
  const contrast = pixels.reduce((most, at) => Math.max(most, Math.abs(shades[at] - ground)), 0);
  const plain = rim.filter((shade) => Math.abs(shade - ground) <= PLAIN_GROUND.spread * contrast);
  return plain.length >= PLAIN_GROUND.share * rim.length ? contrast : 0;
}
