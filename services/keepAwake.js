import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on during `work`. A refusal, as from a browser, must not stop the work. */
export async function whileAwake(tag, work) {
  await activateKeepAwakeAsync(tag).catch(() => {});
  try {
    return await work();
  } finally {
    await deactivateKeepAwake(tag).catch(() => {});
  }
}
