import { encodingOf } from '../../lib/compression/levels';
import { UserError } from '../../lib/errors';
import { strings } from '../../locales';
import { writePagesPdf } from '../pages/writePagesPdf';
import { encodeRenderedPage } from './encodeRenderedPage';

export const pageIndexesOf = ({ pageCount }) => Array.from({ length: pageCount }, (_, index) => index);

/** A page as a reader shows it, with its annotations and form values drawn in. */
export async function encodeShownPage({ fileUri }, index, encoding, signal) {
  const encoded = await encodeRenderedPage(fileUri, index, encoding, { signal });
  if (!encoded) throw new UserError(strings.pdfs.notDrawnWhole(index + 1));
  return encoded;
}

/** Writes a copy made of pictures of the pages, for an encrypted PDF, which pdf-lib cannot open. */
export const writeRenderedCopy = (
  document,
  toPath,
  { encoding = encodingOf('low', false), ...options } = {},
) =>
  writePagesPdf(
    toPath,
    pageIndexesOf(document),
    (index) => encodeShownPage(document, index, encoding, options.signal),
    options,
  );
