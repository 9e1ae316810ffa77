import { estimateSizes } from '../../lib/compression/estimateSizes';
import { encodingOf } from '../../lib/compression/levels';
import { describeStoredPages } from '../../lib/compression/storedPages';
import { encodePage } from '../pages/encodePage';

export function estimateStoredPages(document, { bilevel }, options) {
  const problem = describeStoredPages(document, bilevel);
  const measure = async (index, level) =>
    (await encodePage(problem.pages[index].page, encodingOf(level, bilevel))).bytes.length;
  return estimateSizes({ ...problem, measure }, options);
}
