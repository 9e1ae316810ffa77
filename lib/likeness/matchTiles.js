import { blurred } from './relief';

const TILE = 32;
/** How far a hand moves the whole picture between shots, as a share of its long side. */
const SHAKE = 0.05;
/** How many pixels further a tile may lie, through a turn of the camera or its subject's own movement. */
const DRIFT = 8;

/**
 * Finds each tile of `picture` in `other`. Gives its box, the `gap` that is left at its worst pixel
 * and its `strength` of relief. Tiles that may have left the frame are omitted.
 */
export function matchTiles(picture, other) {
  const { width, height } = picture;
  // Softened, since a sharp edge falls differently on the pixels of each shot.
  const [from, to] = [picture, other].map(({ relief }) => ({ values: blurred(relief, picture, 1), width }));
  const inset = (by) => ({ left: by, top: by, right: width - by, bottom: height - by });

  const reach = Math.ceil(SHAKE * Math.max(width, height));
  const shake = bestShift(
    to,
    pointsOf(from, inset(reach + 2), Math.ceil(reach / 4)),
    { x: 0, y: 0 },
    reach,
    1,
  );

  const tiles = [];
  const frame = inset(Math.max(Math.abs(shake.x), Math.abs(shake.y)) + DRIFT + 2);
  for (let top = frame.top; top < frame.bottom; top += TILE) {
    for (let left = frame.left; left < frame.right; left += TILE) {
      const box = {
        left,
        top,
        right: Math.min(left + TILE, frame.right),
        bottom: Math.min(top + TILE, frame.bottom),
      };
      const points = pointsOf(from, box, 1);
      const rough = bestShift(to, pointsOf(from, box, 2), shake, DRIFT, 1);
      const { gap } = bestShift(to, points, rough, 2 / 3, 1 / 3);
      const strength = Math.abs(points[0].value);
      tiles.push({ ...box, gap, strength });
    }
  }
  return tiles;
}

/** Strongest first, so that a wrong shift shows early. */
function pointsOf({ values, width }, { left, top, right, bottom }, step) {
  const points = [];
  for (let y = top; y < bottom; y += step) {
    for (let x = left; x < right; x += step) points.push({ at: y * width + x, value: values[y * width + x] });
  }
  return points.sort((a, b) => Math.abs(b.value) - Math.abs(a.value));
}

function bestShift(to, points, around, reach, step) {
  let best = fitOf(to, points, around.x, around.y, Infinity);
  const steps = Math.round(reach / step);
  for (let y = -steps; y <= steps; y++) {
    for (let x = -steps; x <= steps; x++) {
      best = fitOf(to, points, around.x + x * step, around.y + y * step, best.error) ?? best;
    }
  }
  return best;
}

/** The points' squared `error` and worst `gap` at a shift, or null once the error reaches `limit`. */
function fitOf({ values, width }, points, x, y, limit) {
  const offset = Math.floor(y) * width + Math.floor(x);
  const across = x - Math.floor(x);
  const down = y - Math.floor(y);
  let error = 0;
  let gap = 0;
  for (let index = 0; index < points.length && error < limit; index++) {
    const at = points[index].at + offset;
    const upper = values[at] + across * (values[at + 1] - values[at]);
    const lower = values[at + width] + across * (values[at + width + 1] - values[at + width]);
    const miss = Math.abs(upper + down * (lower - upper) - points[index].value);
    error += miss * miss;
    if (miss > gap) gap = miss;
  }
  return error < limit ? { x, y, error, gap } : null;
}
