import { lineThrough, moved } from '../crop/geometry';

const ANGLES = 180;
const VOTE_SPREAD = 5;
// The grain of a desk, or lines of text, must not use up the lines that other directions need.
const DIRECTIONS = 6;
const LINES_A_DIRECTION = 14;
const MIN_VOTES = 12;
const MAX_TURN = 0.3;
const OWN_REACH = 1.5;
const SUPPORT_REACH = 2;

const COSINES = Float32Array.from({ length: ANGLES }, (_, step) => Math.cos((step * Math.PI) / ANGLES));
const SINES = Float32Array.from({ length: ANGLES }, (_, step) => Math.sin((step * Math.PI) / ANGLES));

const stepOf = (angle) => Math.round((angle * ANGLES) / Math.PI);

/** The line that weighted points lie closest to. It starts `reach` before their middle and ends as far after. */
export function fitLine(points, reach) {
  const total = points.reduce((sum, { weight }) => sum + weight, 0);
  const mean = (of) => points.reduce((sum, point) => sum + point.weight * of(point), 0) / total;
  const middle = [mean(({ x }) => x), mean(({ y }) => y)];
  const sine = mean(({ x, y }) => 2 * (x - middle[0]) * (y - middle[1]));
  const angle =
    Math.atan2(
      sine,
      mean(({ x, y }) => (x - middle[0]) ** 2 - (y - middle[1]) ** 2),
    ) / 2;
  const along = [Math.cos(angle), Math.sin(angle)];
  return lineThrough(moved(middle, along, -reach), moved(middle, along, reach));
}

/** A Hough transform, in which a point votes only for lines that run about its own way. */
function startBallot(diagonal) {
  const distances = 2 * diagonal + 2;
  const votes = new Float32Array(ANGLES * distances);
  return {
    vote({ x, y, angle }, weight) {
      for (let turn = -VOTE_SPREAD; turn <= VOTE_SPREAD; turn++) {
        const step = (stepOf(angle) + turn + ANGLES) % ANGLES;
        const at = step * distances + ((x * COSINES[step] + y * SINES[step] + diagonal) | 0);
        votes[at] += weight;
        votes[at + 1] += weight;
      }
    },
    winner(direction) {
      const share = votes.length / DIRECTIONS;
      let best = direction * share;
      for (let at = best, end = best + share; at < end; at++) if (votes[at] > votes[best]) best = at;
      if (votes[best] < MIN_VOTES) return null;
      const step = Math.floor(best / distances);
      const from = moved([0, 0], [COSINES[step], SINES[step]], (best % distances) - diagonal);
      return lineThrough(from, moved(from, [SINES[step], -COSINES[step]]));
    },
  };
}

function pointsNear({ from: [fromX, fromY], inward: [acrossX, acrossY] }, pointsByAngle, reach) {
  const near = [];
  const own = stepOf(Math.atan2(acrossY, acrossX)) + 2 * ANGLES;
  for (let step = own - stepOf(MAX_TURN); step <= own + stepOf(MAX_TURN); step++) {
    for (const point of pointsByAngle[step % ANGLES]) {
      if (Math.abs((point.x - fromX) * acrossX + (point.y - fromY) * acrossY) <= reach) near.push(point);
    }
  }
  return near;
}

function withSupport(line, points) {
  const { from, along, length } = line;
  const sums = new Float32Array(Math.ceil(length) + 2);
  for (const { x, y, weight } of points) {
    // A slanting line has fewer points than it is long.
    const at = Math.floor((x - from[0]) * along[0] + (y - from[1]) * along[1]);
    sums[at] = Math.max(sums[at], weight);
    sums[at + 1] = Math.max(sums[at + 1], weight);
  }
  for (let at = 1; at < sums.length; at++) sums[at] += sums[at - 1];
  const upTo = (place) => sums[Math.min(Math.max(Math.round(place), 0), sums.length - 1)];
  return { ...line, support: (start, end) => Math.abs(upTo(end) - upTo(start)) };
}

/** The lines that edge points form. `support(start, end)` is the weight of edge between two places on one. */
export function straightLines(points, { width, height }) {
  const diagonal = Math.ceil(Math.hypot(width, height));
  const ballot = startBallot(diagonal);
  const pointsByAngle = Array.from({ length: ANGLES }, () => []);
  for (const point of points) {
    ballot.vote(point, point.weight);
    pointsByAngle[stepOf(point.angle) % ANGLES].push(point);
  }

  const lines = [];
  const taken = new Set();
  for (let turn = 0; turn < DIRECTIONS * LINES_A_DIRECTION; turn++) {
    const winner = ballot.winner(turn % DIRECTIONS);
    if (!winner) continue;
    const own = pointsNear(winner, pointsByAngle, OWN_REACH).filter((point) => !taken.has(point));
    const line = fitLine(own, diagonal);
    const near = pointsNear(line, pointsByAngle, SUPPORT_REACH);
    for (const point of [...own, ...pointsNear(line, pointsByAngle, OWN_REACH)]) {
      if (!taken.has(point)) ballot.vote(point, -point.weight);
      taken.add(point);
    }
    lines.push(withSupport(line, near));
  }
  return lines;
}
