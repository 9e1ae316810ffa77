import { PDFBool, PDFDocument } from 'pdf-lib';
import { strings } from '../../locales';
import { UserError } from '../errors';
import { passwordOf, setPassword } from '../pdf/encryption';
import { numberOf, valueAt } from '../pdf/objects';
import { adoptSource } from './adoptSource';
import { deletePages } from './deleting/deletePages';
import { resolveDestinations } from './destinations';
import { entryOf, setEntries } from './entries';
import { inSteps } from './inSteps';
import { mergeCatalogs } from './mergeCatalogs';
import { repeatPage } from './repeatPage';

const versionOf = (header) => Number(header.getVersionString());

/** Such a file's pages are a placeholder: Acrobat lays out the real ones from its XFA. */
export const isDynamicForm = ({ catalog }) => valueAt(catalog, 'NeedsRendering') === PDFBool.True;

function turn(node, rotation) {
  const written = numberOf(valueAt(node, 'Rotate'));
  // The renderer ignores an angle that is no quarter turn, so the user saw such a page upright.
  const own = written % 90 === 0 ? written : 0;
  setEntries(node, { Rotate: (((own + rotation) % 360) + 360) % 360 });
}

/**
 * Makes one document for `savePdf` out of `pages`: `[{ pdf, index, rotation }]`, with `pdf` from `loadPdf`
 * and `rotation` added clockwise. The sources are used up, and their streams move over as they are. A page
 * that is not listed is deleted, with every trace of it. `pause()` is awaited often, and may throw to cancel.
 * If any source needs a password, the result needs the same.
 */
export async function assemblePdf(pages, { pause = () => {} } = {}) {
  if (pages.length === 0) throw new RangeError('A PDF needs a page');
  const result = await PDFDocument.create({ updateMetadata: false });
  const { context, catalog } = result;

  const sources = new Map();
  const order = [];
  for (const { pdf, index, rotation } of pages) {
    if (!sources.has(pdf)) sources.set(pdf, await adoptSource(pdf, context, pause));
    const source = sources.get(pdf);
    if (!source.pages[index]) throw new RangeError(`No page at index ${index}`);
    order.push({ source, index, rotation, page: source.pages[index] });
  }

  const [password, another] = new Set([...sources.keys()].map(passwordOf).filter(Boolean));
  // Either one would open pages that needed the other.
  if (another) throw new UserError(strings.protection.password.different);
  setPassword(result, password);
  for (const pdf of sources.keys()) {
    if (versionOf(pdf.context.header) > versionOf(context.header)) context.header = pdf.context.header;
  }

  const kept = new Set(order.map(({ page }) => page.node));
  for (const source of sources.values()) {
    await resolveDestinations(source, pause);
    await deletePages(source, kept, pause);
  }
  await mergeCatalogs(result, [...sources.values()], order, pause);

  // Pages are repeated once their fields have their final names, and before any of them is turned.
  const unplaced = new Set(kept);
  const placed = [];
  await inSteps(order, pause, ({ page, rotation }) =>
    placed.push({ ...(unplaced.delete(page.node) ? page : repeatPage(page, result)), rotation }),
  );
  for (const { node, rotation } of placed) {
    node.setParent(entryOf(catalog, 'Pages'));
    if (rotation) turn(node, rotation);
  }
  setEntries(catalog.Pages(), { Kids: placed.map(({ ref }) => ref), Count: placed.length });
  return result;
}
