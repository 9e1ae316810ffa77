import { isValidCrop, intoPicture } from '../crop/editCrop';
import { areaOf, cornersOf, crossingOn, dot, edgesOf, inFractions } from '../crop/geometry';

// Cosines: corners are within 45° of square, and opposite edges within 45° of parallel.
const MAX_SLANT = 0.7;
const MIN_EDGE = 20;
const MIN_SUPPORT = 0.15;
// What a pixel of outline costs, so that one with less support than this counts against it.
const COST = 0.25;
// A sheet's edge stops at its corner.
const OVERRUN = { from: 3, to: 23, cost: 1.5 };
const MAX_OUTSIDE = 0.25;

/** Clockwise, starting with the edge that runs most nearly to the right. */
function inOrder(corners) {
  const clockwise = areaOf(corners) > 0 ? corners : [...corners].reverse();
  const rightwards = edgesOf(clockwise).map(({ along }) => along[0]);
  const first = rightwards.indexOf(Math.max(...rightwards));
  return clockwise.map((_, at) => clockwise[(first + at) % 4]);
}

function scoreOfEdge(line, oneEnd, otherEnd) {
  const [start, end] = [Math.min(oneEnd, otherEnd), Math.max(oneEnd, otherEnd)];
  const support = line.support(start, end);
  if (end - start < MIN_EDGE || support < MIN_SUPPORT * (end - start)) return -Infinity;
  const overrun =
    line.support(start - OVERRUN.to, start - OVERRUN.from) +
    line.support(end + OVERRUN.from, end + OVERRUN.to);
  return support - COST * (end - start) - OVERRUN.cost * overrun;
}

function scoreAll(lines) {
  const crossings = lines.map((line) => lines.map((other) => crossingOn(line, other)));
  const meets = lines.map((line) => lines.map((other) => Math.abs(dot(line.along, other.along)) < MAX_SLANT));
  const edge = (on, from, to) => scoreOfEdge(lines[on], crossings[on][from], crossings[on][to]);
  const scored = [];
  for (let a = 0; a < lines.length; a++) {
    for (let c = a + 1; c < lines.length; c++) {
      if (meets[a][c]) continue;
      const rungs = [];
      for (let b = a + 1; b < lines.length; b++) {
        const own = meets[a][b] && meets[c][b] ? edge(b, a, c) : -Infinity;
        if (own === -Infinity) continue;
        for (const { d, other } of rungs) {
          const score = own + other + edge(a, b, d) + edge(c, b, d);
          if (score > 0 && !meets[b][d]) scored.push({ score, edges: [a, b, c, d] });
        }
        rungs.push({ d: b, other: own });
      }
    }
  }
  return scored;
}

/** Up to `count` quadrilaterals that the lines close, as `{ corners, score }`, the best first. */
export function outlinesOf(lines, size, count) {
  const outlines = [];
  for (const { score, edges } of scoreAll(lines).sort((a, b) => b.score - a.score)) {
    const corners = inOrder(cornersOf(edges.map((index) => lines[index])));
    const crop = inFractions(corners, size);
    const isNear = crop.flat().every((part) => part > -MAX_OUTSIDE && part < 1 + MAX_OUTSIDE);
    if (isNear && isValidCrop(crop.map(intoPicture))) outlines.push({ crop, score });
    if (outlines.length === count) break;
  }
  return outlines;
}
