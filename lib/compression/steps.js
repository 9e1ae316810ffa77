// Steps are a fine scale of encodings, from Low at 0 through the other levels to the floor of readability.
import { LEVEL_NAMES, LEVELS, READABLE_FLOOR } from '../../config/compression';

const STEPS_BETWEEN_STOPS = 50;
const STOPS = [...Object.values(LEVELS), READABLE_FLOOR];

export const LAST_STEP = STEPS_BETWEEN_STOPS * LEVEL_NAMES.length;

export const stepOf = (level) => STEPS_BETWEEN_STOPS * LEVEL_NAMES.indexOf(level);

/** The value at `step` on straight lines through `points`, `[step, value]`, and level beyond their ends. */
export function valueAt(step, points) {
  const sorted = [...points].sort(([a], [b]) => a - b);
  const [from, first] = sorted.filter(([at]) => at <= step).at(-1) ?? sorted[0];
  const [to, last] = sorted.find(([at]) => at >= step) ?? sorted.at(-1);
  return from === to ? first : first + ((last - first) * (step - from)) / (to - from);
}

function settingsAt(step, bilevel) {
  const along = (key) =>
    valueAt(
      step,
      STOPS.map((stop, at) => [at * STEPS_BETWEEN_STOPS, stop[key]]),
    );
  return {
    quality: Math.round(along('quality') * 100) / 100,
    dpi: Math.round(along(bilevel ? 'bilevelDpi' : 'dpi')),
    bilevelDpi: Math.round(along('bilevelDpi')),
    bilevel,
    smallest: true,
  };
}

const encodings = {};

/** What the page encoder needs. Always the same object for the same step, so that it can be a key. */
export const encodingAt = (step, bilevel = false) =>
  (encodings[[step, bilevel]] ??= settingsAt(step, bilevel));

export const encodingOf = (level, bilevel) => encodingAt(stepOf(level), bilevel);
