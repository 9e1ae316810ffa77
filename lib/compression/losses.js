import { pagesOf } from '../pages/pageList';
import { isWorthKeeping, levelThatFits } from './levels';

/** What goes for good if a compression result replaces its original. */
export function lossesOf({ original, bilevel, changedPages, losesText }) {
  if (changedPages.length === 0) return [];
  // Until now such a filter could be taken off again.
  const hidesColour = (index) => ['gray', 'bw'].includes(pagesOf(original)[index].filter);
  const losesColour = bilevel || changedPages.some(hidesColour);
  return ['detail', losesColour && 'colour', losesText && 'text'].filter(Boolean);
}

/** Whether the `estimates`, if there are any yet, say that a choice gives a result without some of its text. */
export function wouldLoseText({ aim, level, fitBytes }, bytesBefore, estimates) {
  if (!estimates || (aim === 'fit' && bytesBefore <= fitBytes)) return false;
  const nearest = aim === 'fit' ? (levelThatFits(fitBytes, bytesBefore, estimates) ?? 'strong') : level;
  return estimates[nearest].losesText && isWorthKeeping(bytesBefore, estimates[nearest].sizeBytes);
}
