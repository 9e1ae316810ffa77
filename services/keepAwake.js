import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lastHold = 0;

/** Keeps the screen on during `work`. A refusal, as from a browser, must not stop the work. */
export async function whileAwake(work) {
  const tag = `work-${++lastHold}`;
  await activateKeepAwakeAsync(tag).catch(() => {});
  try {
    return await work();
  } finally {
    await deactivateKeepAwake(tag).catch(() => {});
  }
}
