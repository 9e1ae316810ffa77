// A phone that locks itself suspends the app, and with it any long job.
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lastHold = 0;

/** Keeps the screen on until the function that it gives is called. A browser may refuse. */
export function holdScreenOn() {
  const tag = `hold-${++lastHold}`;
  const held = activateKeepAwakeAsync(tag).catch(() => {});
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
}

/** For work that goes on when its screen closes. */
export const whileAwake = (work) => work().finally(holdScreenOn());
