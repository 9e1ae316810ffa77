import { firstWhere } from '../firstWhere';
import { mapAtOnce } from '../mapAtOnce';
import { LAST_STEP, valueAt } from './steps';

// Shares of the budget. The aim leaves room for an estimate's error either way.
const AIM = 0.95;
const NEAR_AIM = 0.035;
const GOOD_ENOUGH = 0.88;
const MAX_TRIES = 8;

/** A function from step to bytes, bent so that it goes through `points`, `[step, bytes]`. */
export function bentThrough(points, curve) {
  const errors = points.map(([step, bytes]) => [step, Math.log(bytes / curve(step))]);
  return (step) => curve(step) * Math.exp(valueAt(step, errors));
}

/**
 * Finds the gentlest steps, one for each item, at which a file has at most `budget` bytes. All items get the
 * same step at first. If that misses, only as many are encoded again as it takes to make up for it.
 *
 * `curves` gives each item's expected bytes by step, and `measure(index, step)` its real ones, or null if it
 * stays as it is. `sizeWith(sizes, steps)` predicts the file's size, and `write(steps)` makes the file, as
 * `{ sizeBytes }`. Gives the best file that fits, or else the one at the last step.
 */
export async function fitUnder(budget, { curves, measure, sizeWith, write, atOnce = 1 }, options = {}) {
  const items = curves.map((expected, index) => ({ index, expected, curve: expected, measured: new Map() }));
  const tries = [];
  let unforeseen = 0;

  const allAt = (step) => items.map(() => step);
  const sizesAt = (steps) => items.map(({ curve, index }) => curve(steps[index]));
  const shareAt = (steps) => Math.round(sizeWith(sizesAt(steps), steps)) / budget + unforeseen;
  const triedAt = (steps) => tries.find((tried) => String(tried.steps) === String(steps));

  function nextSteps(last) {
    const step = shareAt(allAt(0)) <= 1 ? 0 : firstWhere(LAST_STEP, (each) => shareAt(allAt(each)) <= AIM);
    if (!last) return allAt(step);
    const side = Math.sign(shareAt(last) - AIM);
    const isNear = (steps) => (shareAt(steps) - AIM) * side <= NEAR_AIM;
    // Sizes jump where items start to change at all, so the budget may lie between two steps.
    const target = side < 0 && !isNear(allAt(step)) ? Math.max(0, step - 1) : step;
    // The first pages are the likeliest to be read, so they get the gentler step.
    const placeOf = (index) => (side > 0 ? last.length - 1 - index : index);
    const moving = (count) => last.map((before, index) => (placeOf(index) < count ? target : before));
    const count = firstWhere(last.length, (each) => isNear(moving(each)));
    return moving(side < 0 && shareAt(moving(count)) > 1 ? count - 1 : count);
  }

  async function learn(item, step) {
    const bytes = await measure(item.index, step);
    if (bytes) item.curve = bentThrough([...item.measured.set(step, bytes)], item.expected);
  }

  async function attempt(steps) {
    const unknown = items.filter(({ measured, index }) => !measured.has(steps[index]));
    // Each try fills four fifths of what is left of the bar, since most fits need only one.
    const left = 0.2 ** tries.length;
    const onProgress = (done, total) => options.onProgress?.(1 - left + (0.8 * left * done) / total, 1);
    await mapAtOnce(unknown, atOnce, (item) => learn(item, steps[item.index]), { ...options, onProgress });
    tries.push({ steps, share: shareAt(steps) });
    return tries.at(-1);
  }

  for (;;) {
    const [fitting] = tries.filter(({ share }) => share <= 1).sort((a, b) => b.share - a.share);
    const isSettled = fitting?.share >= GOOD_ENOUGH || tries.length >= MAX_TRIES;
    const steps = !isSettled && nextSteps(tries.at(-1)?.steps);
    if (steps && !triedAt(steps)) {
      await attempt(steps);
      continue;
    }
    const best = fitting ?? triedAt(allAt(LAST_STEP)) ?? (await attempt(allAt(LAST_STEP)));
    if (best.file) return best.file;
    best.file = await write(best.steps);
    best.share = best.file.sizeBytes / budget;
    unforeseen += best.share - shareAt(best.steps);
  }
}
