import { isPdfPage } from '../pages/pageList';

export const mayHaveText = ({ pages }) => pages.some(isPdfPage);

/** What goes for good if a compression result replaces its original. */
export function lossesOf({ original, bilevel, renderedPages }) {
  if (renderedPages.length === 0) return [];
  return ['detail', bilevel && 'colour', mayHaveText(original) && 'text'].filter(Boolean);
}
