import createBidi from 'bidi-js';
import { hasRightToLeft, startsRightToLeft } from './scripts';

const bidi = createBidi();

/** A line's characters as they appear from the left, which is how PDF readers expect them. */
export function inVisualOrder(line) {
  if (!hasRightToLeft(line)) return line;
  const levels = bidi.getEmbeddingLevels(line, startsRightToLeft(line) ? 'rtl' : 'ltr');
  const units = bidi.getReorderedIndices(line, levels).map((index) => line[index]);
  return units.join('').replace(/\p{Bidi_Control}/gu, '');
}
