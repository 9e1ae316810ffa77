import { estimateSizes } from '../../lib/compression/estimateSizes';
import { encodingOf } from '../../lib/compression/levels';
import { describeStoredPages, paceOf } from '../../lib/compression/storedPages';
import { encodeStoredPage } from './encodeStoredPage';

export function estimateStoredPages(document, { bilevel }, options) {
  const problem = describeStoredPages(document, bilevel);
  const measure = async (index, level) =>
    (await encodeStoredPage(problem.pages[index].page, encodingOf(level, bilevel))).bytes.length;
  return estimateSizes({ ...problem, ...paceOf(bilevel), measure }, options);
}
