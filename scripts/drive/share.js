import fs from 'node:fs/promises';
import path from 'node:path';
import { importPage } from '../../tests/browser/pages/importing';
import { LONG_JOB } from '../../tests/browser/pages/scan';
import { selectionPage } from '../../tests/browser/pages/selection';
import { withApp } from '../../tests/browser/support/openApp';

export const usage = '--out DIR FILE...';
export const options = {};

/** Saves `shared.zip`, or `shared.pdf` where there is only one Document. */
export async function run({ files, out, report }) {
  if (files.length === 0) throw new Error('Name at least one file.');
  await withApp({}, async ({ page }) => {
    let count = 0;
    for (const file of files) {
      const message = await importPage(page).importFiles([file]);
      if (message) report({ name: path.parse(file).name, outcome: 'refused', message });
      else count++;
    }
    if (count === 0) return;
    await selectionPage(page).selectAll();
    page.setDefaultTimeout(LONG_JOB.timeout);
    const began = performance.now();
    const { name, bytes } = await selectionPage(page).share();
    const ms = Math.round(performance.now() - began);
    const output = path.join(out, `shared${path.extname(name)}`);
    await fs.writeFile(output, bytes);
    report({ name: 'shared', outcome: 'saved', output, count, ms });
  });
}
