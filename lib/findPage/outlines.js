import { isValidCrop, intoPicture } from '../crop/editCrop';
import { areaOf, cornersOf, crossingOn, depthOf, dot, edgesOf, inFractions } from '../crop/geometry';
import { supportOn } from './straightLines';

// Cosines: corners are within 45° of square, and opposite edges within 45° of parallel.
const MAX_SLANT = 0.7;
const MIN_EDGE = 20;
const MIN_SUPPORT = 0.15;
// What a pixel of outline costs, so that one with less support than this counts against it.
const COST = 0.22;
const BY_CORNER = { from: 2, to: 10 };
const ENDING_WORTH = 0.4;
const MIN_SCORE = 40;
const MAX_OUTSIDE = 0.25;
const NEARLY_AS_GOOD = 0.9;
// The least that a second sheet has. Its score and area are shares of the first's.
const SECOND_SHEET = { score: 0.4, area: 0.55, closure: 0.45 };
const TOUCHING = 0.02;

/** Clockwise, starting with the edge that runs most nearly to the right. */
function inOrder(corners) {
  const clockwise = areaOf(corners) > 0 ? corners : [...corners].reverse();
  const rightwards = edgesOf(clockwise).map(({ along }) => along[0]);
  const first = rightwards.indexOf(Math.max(...rightwards));
  return clockwise.map((_, at) => clockwise[(first + at) % 4]);
}

function scoreOfEdge(line, oneEnd, otherEnd) {
  const length = Math.abs(oneEnd - otherEnd);
  const support = supportOn(line, Math.min(oneEnd, otherEnd), Math.max(oneEnd, otherEnd));
  return length < MIN_EDGE || support < MIN_SUPPORT * length ? -Infinity : support - COST * length;
}

/** Near 1 if a line's edge ends at a place, near -1 if it starts there, and 0 if nothing changes. */
function endingAt(line, place) {
  const before = supportOn(line, place - BY_CORNER.to, place - BY_CORNER.from);
  const after = supportOn(line, place + BY_CORNER.from, place + BY_CORNER.to);
  return (before - after) / (before + after + 1);
}

function scoreAll(lines) {
  const crossings = lines.map((line) => lines.map((other) => crossingOn(line, other)));
  const endings = lines.map((line, on) => crossings[on].map((place) => endingAt(line, place)));
  const meets = lines.map((line) => lines.map((other) => Math.abs(dot(line.along, other.along)) < MAX_SLANT));
  const edge = (on, from, to) => scoreOfEdge(lines[on], crossings[on][from], crossings[on][to]);
  const ending = (on, from, to) => (crossings[on][to] > crossings[on][from] ? 1 : -1) * endings[on][to];
  // The edges beside a sheet's edge end at it. They run past a printed line, and stop short of a plank.
  const worth = (on, opposite, one, other) =>
    1 + ENDING_WORTH * (ending(one, opposite, on) + ending(other, opposite, on));

  const scored = [];
  for (let a = 0; a < lines.length; a++) {
    for (let c = a + 1; c < lines.length; c++) {
      if (meets[a][c]) continue;
      const rungs = [];
      for (let b = a + 1; b < lines.length; b++) {
        const onB = meets[a][b] && meets[c][b] ? edge(b, a, c) : -Infinity;
        if (onB === -Infinity) continue;
        for (const { d, onD } of rungs) {
          const rails = edge(a, b, d) * worth(a, c, b, d) + edge(c, b, d) * worth(c, a, b, d);
          const score = rails + onB * worth(b, d, a, c) + onD * worth(d, b, a, c);
          if (score > MIN_SCORE && !meets[b][d]) scored.push({ score, edges: [a, b, c, d] });
        }
        rungs.push({ d: b, onD: onB });
      }
    }
  }
  return scored;
}

/** How plainly the edges beside each of four lines end at it, at the line where that is least plain. */
function closureOf(sides) {
  const closures = sides.map((side, at) => {
    const endings = [sides.at(at - 1), sides.at(at - 3)].map((beside) => {
      const [from, to] = [sides.at(at - 2), side].map((other) => crossingOn(beside, other));
      return Math.sign(to - from) * endingAt(beside, to);
    });
    return Math.max(...endings);
  });
  return Math.min(...closures);
}

function outlineOf({ score, edges }, lines, size) {
  const sides = edges.map((index) => lines[index]);
  const crop = inFractions(inOrder(cornersOf(sides)), size);
  const isNear = crop.flat().every((part) => part > -MAX_OUTSIDE && part < 1 + MAX_OUTSIDE);
  return isNear && isValidCrop(crop.map(intoPicture)) ? { crop, score, closure: closureOf(sides) } : null;
}

const isApart = (crop, other) =>
  edgesOf(other).some((edge) => crop.every((corner) => depthOf(corner, edge) < TOUCHING));

/**
 * The best quadrilateral that the lines close, as `{ crop, closure }`, or null. Its `rivals` are the crops of
 * those that are nearly as good, and of any that may be a second sheet beside it.
 */
export function bestOutline(lines, size) {
  let best = null;
  const rivals = [];
  for (const scored of scoreAll(lines).sort((a, b) => b.score - a.score)) {
    if (scored.score < best?.score * SECOND_SHEET.score) break;
    const outline = outlineOf(scored, lines, size);
    if (!outline) continue;
    best ??= outline;
    const isSecondSheet =
      outline.closure > SECOND_SHEET.closure &&
      areaOf(outline.crop) > SECOND_SHEET.area * areaOf(best.crop) &&
      isApart(outline.crop, best.crop);
    if (outline !== best && (isSecondSheet || outline.score > best.score * NEARLY_AS_GOOD))
      rivals.push(outline.crop);
    if (isSecondSheet) break;
  }
  return best && { ...best, rivals };
}
