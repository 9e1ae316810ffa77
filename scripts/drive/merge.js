import fs from 'node:fs/promises';
import path from 'node:path';
import { goBack } from '../../tests/browser/pages/controls';
import { documentDetailPage } from '../../tests/browser/pages/documentDetail';
import { editPagesPage } from '../../tests/browser/pages/editPages';
import { homePage } from '../../tests/browser/pages/home';
import { importPage } from '../../tests/browser/pages/importing';
import { withApp } from '../../tests/browser/support/openApp';

export const usage = '--out DIR FILE...';
export const options = {};

/** Gives `{ message, ms }`, where `ms` runs from the tap on Save until the Document is on screen. */
async function merge(page, [first, ...others]) {
  const titles = [];
  for (const file of [...others, first]) {
    if (titles.length > 0) await goBack(page);
    const message = await importPage(page).importFiles([file]);
    if (message) return { message, ms: 0 };
    await homePage(page).documents.first().click();
    titles.push(await documentDetailPage(page).readTitle());
  }
  const editor = editPagesPage(page);
  const message =
    (await editor.open()) ?? (others.length > 0 ? await editor.addDocuments(titles.slice(0, -1)) : null);
  return message ? { message, ms: 0 } : editor.save();
}

export async function run({ files, out, report }) {
  if (files.length === 0) throw new Error('Name at least one file.');
  await withApp({}, async ({ page }) => {
    const { message, ms } = await merge(page, files);
    if (!message)
      await fs.writeFile(path.join(out, 'merged.pdf'), (await documentDetailPage(page).share()).bytes);
    report({ name: 'merged', outcome: message ? 'refused' : 'saved', message, ms });
  });
}
