const ROWS_SAMPLED = 600;
// A smaller step between neighbours is noise, and a slope that is less deep in all is no edge of print.
const MIN_STEP = 6;
const MIN_DEPTH = 48;
const MIN_STROKES = 200;

/** Adds the distances between each edge in a row and the next that goes the other way. */
function measureRow({ data, width, channels }, y, distances) {
  // Green stands for brightness.
  const shadeAt = (x) => data[(y * width + x) * channels + (channels >> 2)];
  let last = null;
  for (let x = 1, depth = 0, moment = 0; x < width; x++) {
    const step = shadeAt(x) - shadeAt(x - 1);
    const isSlope = Math.abs(step) >= MIN_STEP;
    if (!isSlope || step * depth < 0) {
      if (Math.abs(depth) >= MIN_DEPTH) {
        if (last?.depth * depth < 0) distances.push(moment / depth - last.middle);
        last = { depth, middle: moment / depth };
      }
      depth = moment = 0;
    }
    if (!isSlope) continue;
    depth += step;
    moment += step * x;
  }
}

/** The width in pixels of a picture's finer strokes, dark or light. Infinity when it shows no print. */
export function strokeWidthOf(picture) {
  const distances = [];
  for (let y = 0; y < picture.height; y += Math.ceil(picture.height / ROWS_SAMPLED))
    measureRow(picture, y, distances);
  // Half of the distances are the gaps between strokes.
  return distances.length < MIN_STROKES
    ? Infinity
    : Float32Array.from(distances).sort()[distances.length >> 2];
}
