import fs from 'node:fs/promises';
import path from 'node:path';
import { FILTERS, MAX_PAGES } from '../../config/scan';
import { goBack } from '../../tests/browser/pages/controls';
import { documentDetailPage } from '../../tests/browser/pages/documentDetail';
import { scanPage, takeRefusals } from '../../tests/browser/pages/scan';
import { storedBytes } from '../../tests/browser/pages/system';
import { withApp } from '../../tests/browser/support/openApp';

export const usage = `--out DIR [--filter ${FILTERS.join('|')}] [--each] IMAGE...`;
export const options = { filter: { type: 'string', default: 'original' }, each: { type: 'boolean' } };

/** What the files of the Document on screen occupy outside the cache. */
const bytesStoredFor = (page) => storedBytes(page, `document/documents/${documentDetailPage(page).id()}/`);

/** `ms` runs from the tap on Save until the Document is on screen. */
async function scanAndShare(page, images, filter, output) {
  const review = scanPage(page);
  await review.scan(images);
  const message = await takeRefusals(page);
  if (message?.split('\n\n').length === images.length)
    return { output: null, outcome: 'refused', message, ms: 0 };
  await review.setFilter(filter);
  const start = performance.now();
  await review.save();
  const ms = Math.round(performance.now() - start);
  await fs.writeFile(output, (await documentDetailPage(page).share()).bytes);
  const bytesStored = await bytesStoredFor(page);
  await goBack(page);
  return { output, outcome: 'saved', message, ms, bytesStored };
}

export async function run({ values: { filter, each }, files, out, report }) {
  if (!FILTERS.includes(filter)) throw new Error(`--filter is one of ${FILTERS.join(', ')}`);
  if (files.length === 0) throw new Error('Name at least one image.');
  if (!each && files.length > MAX_PAGES) throw new Error(`One PDF holds up to ${MAX_PAGES} images.`);
  const scans = each ? files.map((file) => [path.parse(file).name, [file]]) : [['scan', files]];
  await withApp({}, async ({ page }) => {
    for (const [name, images] of scans) {
      report({ name, ...(await scanAndShare(page, images, filter, path.join(out, `${name}.pdf`))) });
    }
  });
}
