// Every function's `options` are `{ signal, password, background }`.
import { RENDERER } from '../../config/pdfs';
import { toBase64 } from '../../lib/base64';
import { UserError } from '../../lib/errors';
import { PasswordError } from '../../lib/pdf/PasswordError';
import { strings } from '../../locales';
import { readRange, sizeOf, writeBase64 } from '../files';
import { connectToView } from '../hiddenViews/connection';

const askRenderer = connectToView('pdfRenderer', RENDERER, strings.pdfs.renderer);

const read = async (location, start, length) => toBase64(await readRange(location, start, length));

async function ask(location, request, { password, ...options } = {}) {
  const size = await sizeOf(location);
  if (size === null) throw new UserError(strings.common.errors.fileMissing);
  const answer = await askRenderer({ ...request, file: { location, size, password } }, { ...options, read });
  if (answer.failure === 'read') throw new Error(answer.message);
  return answer;
}

/** Null where the file is too damaged to give any. */
async function resultOf(location, request, options) {
  const { result = null, failure } = await ask(location, request, options);
  if (failure === 'password' || failure === 'wrongPassword') throw new PasswordError(failure !== 'password');
  return result;
}

/** Gives `{ pageCount, encrypted, signed, repaired }` or `{ failure: 'password' | 'wrongPassword' | 'damaged' }`. */
export async function describePdf(location, options) {
  const { result, failure } = await ask(location, { task: 'describe' }, options);
  return result ?? { failure };
}

/**
 * Draws a page at `dpi`, or with `longSide` pixels. A page too large for a canvas comes out smaller. Without
 * `upright`, the page's rotation is not applied; with it, `turn` is added.
 *
 * Gives `{ jpeg, whole, width, height, dpi, size, box }`: the picture in base64, whether nothing was left
 * out, the pixels and the dpi reached, the size in points, and the visible box in the page's coordinates.
 * Gives null when the page cannot be drawn at all.
 */
export const drawPdfPage = (location, index, settings, options) =>
  resultOf(
    location,
    { task: 'render', index, annotations: true, upright: true, quality: 1, ...settings },
    options,
  );

/** The same, with the JPEG written to `toPath`. */
export async function renderPdfPage(location, index, settings, toPath, options) {
  const result = await drawPdfPage(location, index, settings, options);
  if (!result) return null;
  const { jpeg, ...page } = result;
  await writeBase64(toPath, jpeg);
  return page;
}

/**
 * The text of the pages from index `start` up to `end`, or to the last. A page is a list of lines, and a line
 * a list of `{ text, x, y, width, height }`: words, with boxes in fractions of the page as it is shown, from
 * its top left. A page that cannot be read has no lines. Ask for a few dozen pages at a time.
 */
export async function readPdfText(location, { start, end }, options) {
  const pages = await resultOf(location, { task: 'text', start, end }, options);
  if (!pages) throw new UserError(strings.pdfs.damaged);
  return pages;
}

/** Whether a 'jpeg' or 'png' decodes as it should in spite of its `runs` of zeros, each `{ start, end }`. */
export const isSoundImage = (location, type, runs, options) =>
  resultOf(location, { task: 'checkImage', type, runs }, options);

/** The numbers of the objects that a PDF's `runs` of zeros have overwritten. */
export const findDamagedObjects = (location, runs, options) =>
  resultOf(location, { task: 'damagedObjects', runs }, options);

/** The indices of the pages that need any of the `objects`. */
export const findPagesUsing = (location, objects, options) =>
  resultOf(location, { task: 'pagesUsing', objects }, options);
