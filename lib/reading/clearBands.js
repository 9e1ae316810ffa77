import { totalOf } from '../numbers';

const DARK = 150;
// In shares of the picture's longer side, and of the band. A desk around a sheet is neither so flat nor so low.
const BAND = { width: 0.1, thickness: 0.008, height: 0.2, flatness: 2.5, leastPrint: 0.001, mostPrint: 0.3 };

/** The dark patch around a pixel, which it marks as `seen`: the `spans` of its rows, its `pixels` and `tone`. */
function patchAt(start, { data, width }, seen) {
  const [spans, waiting] = [[], [start]];
  const top = Math.floor(start / width);
  const isNew = (at) => data[at] < DARK && !seen[at];
  let [pixels, sum] = [0, 0];
  while (waiting.length > 0) {
    let from = waiting.pop();
    if (seen[from]) continue;
    const row = Math.floor(from / width);
    while (from > row * width && isNew(from - 1)) from--;
    let to = from;
    for (; to < (row + 1) * width && isNew(to); to++) {
      seen[to] = 1;
      sum += data[to];
      if (isNew(to - width) && (to === from || !isNew(to - width - 1))) waiting.push(to - width);
      if (isNew(to + width) && (to === from || !isNew(to + width - 1))) waiting.push(to + width);
    }
    pixels += to - from;
    const span = spans[row - top] ?? { from, to };
    spans[row - top] = { from: Math.min(from, span.from), to: Math.max(to, span.to) };
  }
  return { spans, pixels, tone: sum / pixels };
}

function isBandWithPrint({ spans, pixels }, side) {
  const length = spans.reduce((longest, { from, to }) => Math.max(longest, to - from), 0);
  if (length < BAND.width * side || spans.length > BAND.height * side) return false;
  const area = totalOf(spans, ({ from, to }) => to - from);
  const print = 1 - pixels / area;
  const isShaped = area / length >= BAND.thickness * side && length >= BAND.flatness * spans.length;
  return isShaped && print >= BAND.leastPrint && print <= BAND.mostPrint;
}

/**
 * A copy of a grey picture of white paper, in which each dark band across it that has light print is white,
 * with dark print. Tesseract mostly takes such a band for a picture.
 */
export function clearBands(picture) {
  const { data, width, height } = picture;
  const [cleared, seen] = [data.slice(), new Uint8Array(data.length)];
  for (let start = 0; start < data.length; start++) {
    if (data[start] >= DARK || seen[start]) continue;
    const patch = patchAt(start, picture, seen);
    if (!isBandWithPrint(patch, Math.max(width, height))) continue;
    const gain = 255 / (255 - patch.tone);
    for (const { from, to } of patch.spans) {
      for (let at = from; at < to; at++)
        cleared[at] = Math.max(0, 255 - gain * Math.abs(data[at] - patch.tone));
    }
  }
  return { ...picture, data: cleared };
}
