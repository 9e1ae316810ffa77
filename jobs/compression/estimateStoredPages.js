import { EXACT_ESTIMATE_PAGES, SMALL_PAGES_AT_ONCE } from '../../config/compression';
import { estimateSizes } from '../../lib/compression/estimateSizes';
import { encodingOf } from '../../lib/compression/levels';
import { describeStoredPages } from '../../lib/compression/storedPages';
import { encodePage } from '../pages/encodePage';

export function estimateStoredPages(document, { bilevel }, options) {
  const problem = describeStoredPages(document, bilevel);
  const measure = async (index, level) =>
    (await encodePage(problem.pages[index].page, encodingOf(level, bilevel))).bytes.length;
  return estimateSizes(
    { ...problem, measure, maxExact: EXACT_ESTIMATE_PAGES, atOnce: SMALL_PAGES_AT_ONCE },
    options,
  );
}
