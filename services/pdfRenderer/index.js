import { RENDERER } from '../../config/pdfs';
import { toBase64 } from '../../lib/base64';
import { UserError } from '../../lib/errors';
import { strings } from '../../locales';
import { readRange, sizeOf, writeBase64 } from '../files';
import { connectToView } from '../hiddenViews/connection';

const askRenderer = connectToView('pdfRenderer', RENDERER, strings.pdfs.renderer);

const read = async (location, start, length) => toBase64(await readRange(location, start, length));

async function ask(location, request, signal) {
  const size = await sizeOf(location);
  if (size === null) throw new UserError(strings.common.errors.fileMissing);
  const answer = await askRenderer({ ...request, file: { location, size } }, { read, signal });
  if (answer.failure === 'read') throw new Error(answer.message);
  return answer;
}

/** Gives `{ pageCount, encrypted, signed, repaired }`, or `{ failure: 'password' | 'damaged' }`. */
export async function describePdf(location, { signal } = {}) {
  const { result, failure } = await ask(location, { task: 'describe' }, signal);
  return result ?? { failure };
}

/**
 * Draws a page at `dpi`, or with `longSide` pixels, and writes it to `toPath` as a JPEG. A page too
 * large for a canvas comes out smaller. Without `upright`, the page's rotation is not applied.
 *
 * Gives `{ whole, width, height, dpi, size, box }`: whether nothing was left out, the pixels and the dpi
 * reached, the size in points, and the visible box in the page's coordinates. Gives null, and writes
 * nothing, when the page cannot be drawn at all.
 */
export async function renderPdfPage(location, index, settings, toPath, { signal } = {}) {
  const request = { task: 'render', index, annotations: true, upright: true, quality: 1, ...settings };
  const { result } = await ask(location, request, signal);
  if (!result) return null;
  const { jpeg, ...page } = result;
  await writeBase64(toPath, jpeg);
  return page;
}
