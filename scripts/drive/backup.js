import fs from 'node:fs/promises';
import path from 'node:path';
import { strings } from '../../locales';
import { backupPage } from '../../tests/browser/pages/backup';
import { goBack, openTab } from '../../tests/browser/pages/controls';
import { documentDetailPage } from '../../tests/browser/pages/documentDetail';
import { homePage } from '../../tests/browser/pages/home';
import { importPage } from '../../tests/browser/pages/importing';
import { withApp } from '../../tests/browser/support/openApp';

export const usage = '--out DIR FILE...';
export const options = {};

const shareTo = async (page, file) => fs.writeFile(file, (await documentDetailPage(page).share()).bytes);

// Home has cards only for the Documents in view.
const listedIds = (page) =>
  page.evaluate(() => Object.keys(localStorage).flatMap((key) => key.match(/^document:(.*)/)?.[1] ?? []));

export async function run({ files, out, report }) {
  const zip = path.join(out, 'backup.zip');
  const names = new Map();
  await withApp({}, async ({ page }) => {
    for (const file of files) {
      const refusal = await importPage(page).importFiles([file]);
      if (refusal) {
        console.error(refusal);
        continue;
      }
      const { name } = path.parse(file);
      await homePage(page).documents.first().click();
      await shareTo(page, path.join(out, `${name}.before.pdf`));
      names.set(documentDetailPage(page).id(), name);
      await goBack(page);
    }
    await openTab(page, strings.settings.title);
    await backupPage(page).backUpTo(zip);
  });

  await withApp({ path: '/settings' }, async ({ page }) => {
    const refusal = (await backupPage(page).restore(zip)) ?? (await backupPage(page).restore(zip));
    if (refusal) throw new Error(refusal);
    for (const id of await listedIds(page)) {
      await page.goto(`/document/${id}`);
      const name = names.get(id) ?? (await documentDetailPage(page).readTitle());
      await shareTo(page, path.join(out, `${name}.after.pdf`));
      report({ name, outcome: 'restored' });
    }
  });
}
