import fs from 'node:fs/promises';
import path from 'node:path';
import { FILTERS, MAX_PAGES } from '../../config/scan';
import { goBack } from '../../tests/browser/pages/controls';
import { documentDetailPage } from '../../tests/browser/pages/documentDetail';
import { scanPage, takeRefusals } from '../../tests/browser/pages/scan';
import { storedBytes } from '../../tests/browser/pages/system';
import { textPage } from '../../tests/browser/pages/text';
import { withApp } from '../../tests/browser/support/openApp';

export const usage = `--out DIR [--filter ${FILTERS.join('|')}] [--crop] [--text] [--each] IMAGE...
      --crop accepts the crops that the app proposes. "corners" is the first page's: four [x, y] fractions of
      the upright picture, clockwise from top left, or null. "cornersByPage" has the same for every page.
      --text waits until the text is in the PDF. "textMs" runs from the end of Save until then.`;
export const options = {
  filter: { type: 'string', default: 'original' },
  crop: { type: 'boolean' },
  text: { type: 'boolean' },
  each: { type: 'boolean' },
};

async function cornersSaved(page) {
  const stored = await page.evaluate(
    (key) => localStorage.getItem(key),
    `document:${documentDetailPage(page).id()}`,
  );
  const cornersByPage = JSON.parse(stored).record.pages.map(({ crop }) => crop ?? null);
  return { corners: cornersByPage[0], cornersByPage };
}

/** What the files of the Document on screen occupy outside the cache. */
const bytesStoredFor = (page) => storedBytes(page, `document/documents/${documentDetailPage(page).id()}/`);

/** `ms` runs from the tap on Save until the Document is on screen. */
async function scanAndShare(page, images, { filter, crop, text }, output) {
  const review = scanPage(page);
  await review.pickPhotos(images);
  const message = await takeRefusals(page);
  if (message?.split('\n\n').length === images.length)
    return { output: null, outcome: 'refused', message, ms: 0, ...(crop && { corners: null }) };
  await (crop ? review.searchDone() : review.keepWhole());
  await review.setFilter(filter);
  const start = performance.now();
  await review.save();
  const ms = Math.round(performance.now() - start);
  const textMs = text && (await textPage(page).timeReading());
  await fs.writeFile(output, (await documentDetailPage(page).share()).bytes);
  const bytesStored = await bytesStoredFor(page);
  const corners = crop && (await cornersSaved(page));
  await goBack(page);
  return { output, outcome: 'saved', message, ms, textMs, bytesStored, ...corners };
}

export async function run({ values: { filter, crop, text, each }, files, out, report }) {
  if (!FILTERS.includes(filter)) throw new Error(`--filter is one of ${FILTERS.join(', ')}`);
  if (files.length === 0) throw new Error('Name at least one image.');
  if (!each && files.length > MAX_PAGES) throw new Error(`One PDF holds up to ${MAX_PAGES} images.`);
  const scans = each ? files.map((file) => [path.parse(file).name, [file]]) : [['scan', files]];
  await withApp({ readsText: text }, async ({ page }) => {
    for (const [name, images] of scans) {
      report({
        name,
        ...(await scanAndShare(page, images, { filter, crop, text }, path.join(out, `${name}.pdf`))),
      });
    }
  });
}
