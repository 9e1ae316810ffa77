import { depthOf, moved } from '../crop/geometry';
import { fitLine } from './straightLines';
import { difference, isWithin, toneAlong } from './tones';

const STATIONS = 40;
const REACH = 8;
const MIN_STEP = 1.5;
// Paper is seldom quite flat: the share of its length by which an edge may stray.
const WAVINESS = 0.005;

export const stationsOn = ({ from, along, length }) =>
  Array.from({ length: STATIONS }, (_, at) => moved(from, along, (length * (at + 0.5)) / STATIONS));

/** The step in tone at each distance from -REACH to REACH across an edge. */
function stepsAcross(picture, { along, inward }, station) {
  const profile = Array.from({ length: 2 * REACH + 3 }, (_, at) =>
    toneAlong(picture, moved(station, inward, at - REACH - 1), along),
  );
  return profile.slice(2).map((tone, at) => difference(tone, profile[at]));
}

/** For each station, the place in its steps of the straight path that gathers the most. */
function bestPath(steps) {
  const worths = steps.map((row) => row.map(Math.sqrt));
  const placeAt = (first, last, at) => Math.round(first + ((last - first) * at) / (STATIONS - 1));
  let best = { worth: -1 };
  for (let first = 0; first <= 2 * REACH; first++) {
    for (let last = 0; last <= 2 * REACH; last++) {
      const worth = worths.reduce((sum, row, at) => sum + row[placeAt(first, last, at)], 0);
      if (worth > best.worth) best = { worth, first, last };
    }
  }
  return steps.map((_, at) => placeAt(best.first, best.last, at));
}

/** The line of the real edge near a rough one, and the share of it that is `seen`. */
export function traceEdge(picture, rough) {
  const stations = stationsOn(rough);
  const steps = stations.map((station) => stepsAcross(picture, rough, station));
  const stray = Math.max(2, Math.round(rough.length * WAVINESS));
  const crests = bestPath(steps).flatMap((place, at) => {
    const start = Math.max(place - stray, 0);
    const step = Math.max(...steps[at].slice(start, place + stray + 1));
    const calm = [...steps[at]].sort((a, b) => a - b)[REACH >> 1];
    const [x, y] = moved(stations[at], rough.inward, steps[at].indexOf(step, start) - REACH);
    return step > MIN_STEP + 2 * calm && isWithin(picture, [x, y], 2) ? { x, y, weight: 1 } : [];
  });
  const seen = crests.length / STATIONS;
  if (seen < 0.3) return { ...rough, seen };
  const loose = fitLine(crests, 1);
  const weighed = crests.map(({ x, y }) => ({ x, y, weight: 1 / (1 + depthOf([x, y], loose) ** 2) }));
  return { ...fitLine(weighed, 1), seen };
}
