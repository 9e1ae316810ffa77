import { pagesOf } from '../pages/pageList';

/** What goes for good if a compression result replaces its original. */
export function lossesOf({ original, bilevel, renderedPages, losesText }) {
  if (renderedPages.length === 0) return [];
  // Until now such a filter could be taken off again.
  const hidesColour = (index) => ['gray', 'bw'].includes(pagesOf(original)[index].filter);
  const losesColour = bilevel || renderedPages.some(hidesColour);
  return ['detail', losesColour && 'colour', losesText && 'text'].filter(Boolean);
}
