import { COMPRESSED_AT_ONCE, ESTIMATE_SAMPLES } from '../../config/compression';
import { estimateSizes } from '../../lib/compression/estimateSizes';
import { byLevel } from '../../lib/compression/levels';
import { encodingOf } from '../../lib/compression/steps';
import { openContents } from './openContents';

const A4_SQUARE_INCHES = 97;

/** A PDF's small pictures differ more than pages do, and are quicker to encode, so more of them are tried. */
function samplesFor(items, encoding) {
  const usual = ESTIMATE_SAMPLES[encoding.bilevel ? 'bilevel' : 'colour'];
  const pagePixels = A4_SQUARE_INCHES * encoding.dpi ** 2;
  const pixels = items.reduce((total, { pixelsAt }) => total + (pixelsAt?.(encoding) ?? pagePixels), 1);
  const itemsToAPage = Math.max(1, (items.length * pagePixels) / pixels);
  return { ...usual, maxExact: Math.round(usual.maxExact * Math.sqrt(itemsToAPage)) };
}

/** `estimateSizes` for items of `openContents`. `samples` replace the usual numbers. */
export function estimateItems(items, { bilevel }, { signal, onSizes, samples }) {
  const encodings = byLevel((level) => encodingOf(level, bilevel));
  const sampling = {
    ...samplesFor(items, encodings.strong),
    ...samples,
    items: items.map(({ bytes, guess }) => ({ bytes, guess: byLevel((level) => guess(encodings[level])) })),
    measure: (at, level) => items[at].measure(encodings[level], signal),
    atOnce: COMPRESSED_AT_ONCE,
  };
  return estimateSizes(sampling, { signal, onSizes });
}

/**
 * Gives `{ low, medium, strong }`, each `{ sizeBytes, losesText }`, and tells `onEstimate` of rougher ones
 * on the way.
 */
export async function estimateDocument(document, choice, { open = openContents, signal, onEstimate } = {}) {
  const contents = await open(document, choice, signal);
  const canShrink = (item, level) => item.canShrink(encodingOf(level, choice.bilevel));
  const items = contents.items.filter((item) => canShrink(item, 'strong'));
  const pairsAt = (level, sizes) =>
    items.map((item, at) => [item, sizes[at]]).filter(([item]) => canShrink(item, level));
  const outcomesOf = (sizes) => byLevel((level) => contents.outcomeOf(pairsAt(level, sizes[level])));
  const onSizes = (sizes) => onEstimate?.(outcomesOf(sizes));
  return outcomesOf(await estimateItems(items, choice, { signal, onSizes }));
}
