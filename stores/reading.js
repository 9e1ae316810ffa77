import { create } from 'zustand';

/**
 * What steers the reading of text: how many things the user is `busyWith`, the Document on screen, and why
 * Documents could not be read, by their id.
 */
export const useReading = create(() => ({ busyWith: 0, shownId: null, failures: {} }));

const count = (step) => useReading.setState(({ busyWith }) => ({ busyWith: busyWith + step }));

/** Reading stops at once, and changes no Document's file, until the function that this gives is called. */
export function holdReading() {
  count(1);
  return () => count(-1);
}

export const readFirst = (shownId) => useReading.setState({ shownId });

export const noteReadingFailure = (id, error) =>
  useReading.setState(({ failures }) => ({ failures: { ...failures, [id]: error } }));
