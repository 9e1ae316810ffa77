const MOST_DEGREES = 15;
const MOST_POINTS = 60_000;
const INK = 150;
const BAND_PIXELS = 3;

const radians = (degrees) => (degrees * Math.PI) / 180;

/** Places where paper turns into ink, so that a photograph or a desk weighs no more than its outline. */
function inkEdges({ data, width, height }) {
  const edges = [];
  for (let y = 2; y < height; y += 2) {
    for (let x = 2, at = y * width + x; x < width; x += 2, at += 2) {
      if (data[at] < INK && data[at - 2] >= INK && data[at - 2 * width] >= INK) edges.push(at);
    }
  }
  const step = Math.ceil(edges.length / MOST_POINTS);
  // Off the grid of pixels, or that would itself look like level lines.
  const offGrid = (place, index) => place + 2 * ((index * 0.618) % 1);
  const kept = edges.filter((_, index) => index % step === 0);
  return [kept.map((at) => at % width).map(offGrid), kept.map((at) => Math.floor(at / width)).map(offGrid)];
}

/** How unevenly the points fall into bands at an angle: most so when the bands run along lines of print. */
function stripesAt(degrees, along, across, reach) {
  const [sin, cos] = [Math.sin(radians(degrees)), Math.cos(radians(degrees))];
  const bands = new Int32Array(Math.ceil((3 * reach) / BAND_PIXELS));
  for (let at = 0; at < along.length; at++)
    bands[((across[at] * cos - along[at] * sin + reach) / BAND_PIXELS) | 0]++;
  let sum = 0;
  for (let band = 3; band < bands.length; band++) sum += (bands[band] - bands[band - 3]) ** 2;
  return sum;
}

function bestAround(middle, span, step, measure) {
  let best = { degrees: middle, stripes: measure(middle) };
  for (let degrees = middle - span; degrees <= middle + span; degrees += step) {
    const stripes = measure(degrees);
    if (stripes > best.stripes) best = { degrees, stripes };
  }
  return best;
}

/**
 * How the lines of print fall on a grey picture of white paper, if they run `across` it and if they run
 * `down`: clockwise, in radians.
 */
export function findSlant(picture) {
  const [xs, ys] = inkEdges(picture);
  const reach = Math.max(picture.width, picture.height);
  function search(along, across, sign) {
    const measure = (degrees) => stripesAt(degrees, along, across, reach);
    const { degrees } = bestAround(bestAround(0, MOST_DEGREES, 0.5, measure).degrees, 0.4, 0.1, measure);
    return sign * radians(degrees);
  }
  return { across: search(xs, ys, 1), down: search(ys, xs, -1) };
}
