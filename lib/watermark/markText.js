import { MAX_MARK_LENGTH } from '../../config/watermark';
import { strings } from '../../locales';
import { UserError } from '../errors';
import { inkBoxOf } from '../pdfText/outline';
import { countCharacters, singleLine } from '../text';
import { marksOf } from './marksOf';

/** The text of each mark that a Document shows. One that is baked into its pages is only in `watermark`. */
export function markTextsOf(document) {
  const texts = [...marksOf(document).map(({ text }) => text), document.watermark];
  return [...new Set(texts.filter(Boolean))];
}

/** Why `typed` cannot be a watermark, or null. */
export function markTextProblem(typed) {
  const text = singleLine(typed);
  if (!text) return strings.watermark.errors.empty;
  return countCharacters(text) > MAX_MARK_LENGTH ? strings.watermark.errors.tooLong(MAX_MARK_LENGTH) : null;
}

/** Refuses text that would be saved as boxes, and names the characters. */
export async function throwIfUndrawable(typeface, text) {
  const missing = await typeface.undrawableIn(text);
  if (missing.length > 0) throw new UserError(strings.watermark.errors.noFont(missing));
}

/**
 * Sets a mark's text and finds its ink. A mask is at most `pixels` long, and finer than a sixth of that to
 * the em would be wasted, since a short mark does not span the page.
 */
export async function setMarkText(typeface, text, pixels) {
  const line = await typeface.setLine(text, (width) => pixels / Math.max(width, 6));
  const ink = inkBoxOf(typeface, line);
  if (!ink) throw new UserError(strings.watermark.errors.empty);
  return { line, ink };
}
