import { throwIfCancelled } from './errors';

const LONGEST_BLOCK_MS = 50;

/** With no time given, it waits just long enough for the screen to draw and a tap on Cancel to arrive. */
export const pause = (milliseconds = 0) => new Promise((resolve) => setTimeout(resolve, milliseconds));

/** A function for a long loop to await at each step. It pauses now and then, and throws once cancelled. */
export function pauses(signal) {
  let since = Date.now();
  return async () => {
    throwIfCancelled(signal);
    if (Date.now() - since < LONGEST_BLOCK_MS) return;
    await pause();
    since = Date.now();
  };
}
