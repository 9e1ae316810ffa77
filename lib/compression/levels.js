import { LEVEL_NAMES, MIN_SAVING_PERCENT } from '../../config/compression';

/** `{ low, medium, strong }`, each made by `valueOf(level)`. */
export const byLevel = (valueOf) => Object.fromEntries(LEVEL_NAMES.map((level) => [level, valueOf(level)]));

export const largestWorthKeeping = (bytesBefore) =>
  Math.floor((bytesBefore * (100 - MIN_SAVING_PERCENT)) / 100);

export const isWorthKeeping = (bytesBefore, bytesAfter) => bytesAfter <= largestWorthKeeping(bytesBefore);

/** Rounded down, so that a saving is never overstated. */
export const percentSaved = (bytesBefore, bytesAfter) =>
  Math.floor(((bytesBefore - bytesAfter) * 100) / bytesBefore);

/** The gentlest level beyond `level` whose estimate would be worth keeping, if there is one. */
export const strongerLevelWorthTrying = (level, bytesBefore, estimates) =>
  LEVEL_NAMES.slice(LEVEL_NAMES.indexOf(level) + 1).find((name) =>
    isWorthKeeping(bytesBefore, estimates[name].sizeBytes),
  );

/** The gentlest level that is estimated to fit, if there is one. */
export const levelThatFits = (fitBytes, bytesBefore, estimates) =>
  LEVEL_NAMES.find(
    (name) => estimates[name].sizeBytes <= Math.min(fitBytes, largestWorthKeeping(bytesBefore)),
  );
