import { lineThrough, moved } from '../crop/geometry';
import { clamp, totalOf } from '../numbers';

const ANGLES = 180;
const VOTE_SPREAD = 5;
// The grain of a desk, or lines of text, must not use up the lines that other directions need.
const DIRECTIONS = 6;
const LINES_A_DIRECTION = 14;
const MIN_VOTES = 12;
const MAX_TURN = 17;
const OWN_REACH = 1.5;
const SUPPORT_REACH = 2;

const COSINES = Float32Array.from({ length: ANGLES }, (_, step) => Math.cos((step * Math.PI) / ANGLES));
const SINES = Float32Array.from({ length: ANGLES }, (_, step) => Math.sin((step * Math.PI) / ANGLES));

const stepOf = (angle) => Math.round((angle * ANGLES) / Math.PI);

/** The line that weighted points lie closest to. It starts `reach` before their middle and ends as far after. */
export function fitLine(points, reach) {
  const total = totalOf(points, ({ weight }) => weight);
  const mean = (of) => totalOf(points, (point) => point.weight * of(point)) / total;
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

function placeOfMost(values, start, end) {
  let place = start;
  for (let at = start, most = 0; at < end; at++) if (values[at] > most) most = values[(place = at)];
  return place;
}

/** A Hough transform, in which a point votes only for lines that run about its own way. */
function startBallot([middleX, middleY], radius) {
  const distances = 2 * radius + 2;
  const votes = new Float32Array(ANGLES * distances);
  return {
    vote({ x, y, angle }, weight) {
      for (let turn = -VOTE_SPREAD; turn <= VOTE_SPREAD; turn++) {
        const step = (stepOf(angle) + turn + ANGLES) % ANGLES;
        const at =
          step * distances + (((x - middleX) * COSINES[step] + (y - middleY) * SINES[step] + radius) | 0);
        votes[at] += weight;
        votes[at + 1] += weight;
      }
    },
    winner(direction) {
      const share = votes.length / DIRECTIONS;
      const best = placeOfMost(votes, direction * share, (direction + 1) * share);
      if (votes[best] < MIN_VOTES) return null;
      const step = Math.floor(best / distances);
      const from = moved([middleX, middleY], [COSINES[step], SINES[step]], (best % distances) - radius);
      return lineThrough(from, moved(from, [SINES[step], -COSINES[step]]));
    },
  };
}

/** Gives a search for the points that lie along a line. */
function searchAmong(points) {
  const byAngle = Array.from({ length: ANGLES }, () => []);
  for (const point of points) byAngle[stepOf(point.angle) % ANGLES].push(point);
  const [xs, ys] = ['x', 'y'].map((part) =>
    byAngle.map((group) => new Float32Array(group.map((point) => point[part]))),
  );
  return ({ from: [fromX, fromY], inward: [acrossX, acrossY] }, reach) => {
    const near = [];
    const own = stepOf(Math.atan2(acrossY, acrossX)) + 2 * ANGLES;
    for (let turn = -MAX_TURN; turn <= MAX_TURN; turn++) {
      const step = (own + turn) % ANGLES;
      for (let at = 0, x = xs[step], y = ys[step]; at < x.length; at++) {
        if (Math.abs((x[at] - fromX) * acrossX + (y[at] - fromY) * acrossY) <= reach)
          near.push(byAngle[step][at]);
      }
    }
    return near;
  };
}

function withSupport(line, points) {
  const { from, along, inward, length } = line;
  const [weights, rises] = [0, 0].map(() => new Float32Array(Math.ceil(length) + 2));
  for (const { x, y, angle, weight } of points) {
    const place = Math.floor((x - from[0]) * along[0] + (y - from[1]) * along[1]);
    const way = Math.sign(Math.cos(angle) * inward[0] + Math.sin(angle) * inward[1]);
    // A slanting line has fewer points than it is long, so each covers two places.
    for (let at = place; at <= place + 1; at++)
      if (weight > weights[at]) rises[at] = way * (weights[at] = weight);
  }
  for (const sums of [weights, rises]) for (let at = 1; at < sums.length; at++) sums[at] += sums[at - 1];
  return { from, along, weights, rises };
}

/**
 * The weight of edge between two places on a line. It counts less where the lighter side keeps changing, as
 * it does along the checks of a cloth.
 */
export function supportOn({ weights, rises }, start, end) {
  const first = clamp(start | 0, 0, weights.length - 1);
  const last = clamp(end | 0, 0, weights.length - 1);
  return (weights[last] - weights[first] + Math.abs(rises[last] - rises[first])) / 2;
}

/** The lines that edge points form. */
export function straightLines(points, { width, height }) {
  const radius = Math.ceil(Math.hypot(width, height) / 2);
  const ballot = startBallot([width / 2, height / 2], radius);
  for (const point of points) ballot.vote(point, point.weight);
  const pointsAlong = searchAmong(points);

  const lines = [];
  const taken = new Set();
  for (let turn = 0; turn < DIRECTIONS * LINES_A_DIRECTION; turn++) {
    const winner = ballot.winner(turn % DIRECTIONS);
    if (!winner) continue;
    const own = pointsAlong(winner, OWN_REACH).filter((point) => !taken.has(point));
    const line = fitLine(own, 2 * radius);
    for (const point of [...own, ...pointsAlong(line, OWN_REACH)]) {
      if (!taken.has(point)) ballot.vote(point, -point.weight);
      taken.add(point);
    }
    lines.push(withSupport(line, pointsAlong(line, SUPPORT_REACH)));
  }
  return lines;
}
