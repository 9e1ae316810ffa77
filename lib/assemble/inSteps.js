const ITEMS_PER_STEP = 250;

/** Calls `visit` for each item, with pauses. Waiting after every one would cost more than the work. */
export async function inSteps(items, pause, visit) {
  for (let at = 0; at < items.length; at += ITEMS_PER_STEP) {
    items.slice(at, at + ITEMS_PER_STEP).forEach((item) => visit(item));
    await pause();
  }
}
