import { strings } from '../../locales';
import { colorName, coloredPages } from '../support/pageImages';
import { readPdf, renderPdf } from '../support/readPdf';
import { answerDialog, button, dialog, goBack, secondClick } from './pages/controls';
import { documentDetailPage } from './pages/documentDetail';
import { foldersPage } from './pages/folders';
import { homePage } from './pages/home';
import { scanPage } from './pages/scan';
import { storedFiles } from './pages/system';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

const { common, library } = strings;
const LONGEST_TITLE = 'Tenancy agreement for the flat at 14 Elm Road, signed by both sides, with annexe';

/** Scans a page of each colour, and ends on Document detail. */
async function scanDocument(page, title, colors = ['red']) {
  const images = await coloredPages(...colors);
  const files = images.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer }));
  await scanPage(page).scanAndSave(files, { title });
}

async function fillLibrary(page, titles) {
  for (const title of titles) {
    await scanDocument(page, title);
    await goBack(page);
  }
}

async function expectListed(page, titles) {
  const { documents } = homePage(page);
  await expect(documents).toHaveCount(titles.length);
  await expect(documents).toContainText(titles);
}

test('acceptance 1: an empty library offers Scan, Import and Record', async ({ launch }) => {
  const { page } = await launch({ width: 320 });
  await expect(page.getByText('No documents yet')).toBeVisible();
  for (const name of ['Scan', 'Import', 'Record'])
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await expect(page).toHaveTitle('Sheaf');
  await expectAccessible(page);

  await page.setViewportSize({ width: 1430, height: 900 });
  await expect.poll(() => page.getByRole('tablist').boundingBox()).toMatchObject({ x: 500, width: 430 });
});

test('acceptance 12: a deleted Document leaves Home, and its files are gone', async ({ page }) => {
  const [home, detail] = [homePage(page), documentDetailPage(page)];
  await scanDocument(page, 'Lease');
  await detail.share();

  await button(page, common.delete).click();
  await secondClick(page, button(dialog(page), common.delete));
  await answerDialog(page, common.cancel);
  expect((await storedFiles(page)).filter((file) => file.endsWith('.pdf'))).toHaveLength(2);

  await detail.remove();
  await expect(home.emptyState).toBeVisible();
  await expect.poll(() => storedFiles(page)).toEqual([]);
  await page.reload();
  await expect(home.emptyState).toBeVisible();
});

test('a renamed Document is shared under its new title, also after a reload', async ({ page }) => {
  const detail = documentDetailPage(page);
  await scanDocument(page, 'Lease', ['red', 'green']);

  await detail.rename('x'.repeat(81));
  await expect(dialog(page).getByRole('alert')).toHaveText(common.errors.titleTooLong(80));
  await answerDialog(page, common.cancel);
  await detail.rename('  Bail 3/4: été  ');
  await expect(detail.title('Bail 3/4: été')).toBeVisible();

  await page.reload();
  await expect(detail.preview(1, 2)).toBeInViewport();
  await detail.nextPage();
  await expect(detail.preview(2, 2)).toBeInViewport({ ratio: 0.9 });

  const { name, bytes } = await detail.share();
  expect(name).toBe('Bail 3-4- été.pdf');
  expect(readPdf(bytes)).toMatchObject({ pageCount: 2, repaired: false, warnings: [] });
  expect(renderPdf(bytes).map((render) => colorName(render.colorAt(0.1, 0.07)))).toEqual(['red', 'green']);

  await goBack(page);
  await expectListed(page, ['Bail 3/4: été']);
});

test('Home lists the newest first, and search ignores case and accents', async ({ page }) => {
  const home = homePage(page);
  await fillLibrary(page, ['Café receipt', 'Lease', 'Taxi receipt']);
  await expectListed(page, ['Taxi receipt', 'Lease', 'Café receipt']);

  await home.search('CAFE');
  await expectListed(page, ['Café receipt']);
  await home.search('receipt');
  await expectListed(page, ['Taxi receipt', 'Café receipt']);
  await home.search('passport');
  await expect(page.getByText(library.home.noMatches)).toBeVisible();
  await button(page, common.clearSearch).click();

  await home.open('Lease');
  await documentDetailPage(page).rename('Signed lease');
  await goBack(page);
  await expectListed(page, ['Signed lease', 'Taxi receipt', 'Café receipt']);
});

test('folders filter Home, and deleting one keeps its Documents', async ({ page }) => {
  const [home, detail, folders] = [homePage(page), documentDetailPage(page), foldersPage(page)];
  await fillLibrary(page, ['Receipt', 'Lease']);
  await home.open('Receipt');
  await detail.moveToNewFolder('Taxes');
  await goBack(page);

  await home.folderChip('Taxes').click();
  await expect(home.folderChip('Taxes')).toHaveAccessibleName('Taxes, 1');
  await expectListed(page, ['Receipt']);

  await home.openFolders();
  await folders.create('TAXES');
  await expect(dialog(page).getByRole('alert')).toContainText('already a folder');
  await answerDialog(page, common.cancel);
  await folders.create('Flat');
  await folders.rename('Taxes', 'Taxes 2027');
  await goBack(page);

  await home.open('Receipt');
  await detail.moveTo('Flat');
  await goBack(page);
  await expect(home.folderChip('Taxes 2027')).toBeChecked();
  await expect(page.getByText(library.home.emptyFolder)).toBeVisible();

  await home.folderChip('Flat').click();
  await home.openFolders();
  await folders.remove('Flat');
  await goBack(page);
  await expect(home.folderChip(library.folders.all)).toBeChecked();
  await expect(home.documents).toHaveCount(2);
});

test('the chosen folder and the way to Folders stay in view among many', async ({ launch }) => {
  const { page } = await launch({ width: 320 });
  const [home, folders] = [homePage(page), foldersPage(page)];
  await home.openFolders();
  await folders.create('Taxes');
  await goBack(page);
  await home.folderChip('Taxes').click();
  await home.openFolders();
  for (const name of ['Agreements', 'Bank statements', 'Warranties']) await folders.create(name);
  await goBack(page);
  await expect(home.folderChip('Taxes')).toBeInViewport({ ratio: 1 });
  await expect(button(page, library.folders.title)).toBeInViewport({ ratio: 1 });
});

for (const [look, options] of Object.entries({ light: { width: 430 }, dark: { dark: true, width: 320 } })) {
  test(`the library is accessible in ${look} mode, with the longest title`, async ({ launch }) => {
    const { page } = await launch(options);
    const [home, detail] = [homePage(page), documentDetailPage(page)];
    await scanDocument(page, LONGEST_TITLE, ['red', 'green']);
    await detail.moveToNewFolder('Tenancy agreements and their annexes, 14');
    for (const name of ['compress', 'watermark', 'move', 'share'])
      await expect(button(page, library.document[name])).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
    await button(page, library.document.enlargePage(1)).click();
    await expectAccessible(page);
    await goBack(page);

    for (const [opener, closer] of [
      [common.rename, common.cancel],
      [library.document.move, common.close],
      [common.delete, common.cancel],
    ]) {
      await button(page, opener).click();
      await expect(button(dialog(page), closer)).toBeInViewport({ ratio: 1 });
      await expectAccessible(page);
      await answerDialog(page, closer);
    }

    await goBack(page);
    await expect(home.document(LONGEST_TITLE)).toBeVisible();
    await expectAccessible(page);
    await home.openFolders();
    await expectAccessible(page);
  });
}
