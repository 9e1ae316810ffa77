import { coloredPages } from '../support/pageImages';
import { cornerMarks } from '../support/pdfPages';
import { readPdf } from '../support/readPdf';
import { samplePdf } from '../support/samplePdfs';
import { answerDialog, dialog } from './pages/controls';
import { documentDetailPage } from './pages/documentDetail';
import { editPagesPage } from './pages/editPages';
import { homePage } from './pages/home';
import { importPage } from './pages/importing';
import { scanPage } from './pages/scan';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

const asFile = (name, bytes) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });

test('a photographed page takes the place of one in a PDF, and a swipe turns pages', async ({ page }) => {
  const contract = await samplePdf([{ text: 'Terms' }, { text: 'Unsigned' }, { text: 'Annex' }]);
  await importPage(page).importFiles([asFile('Contract.pdf', contract)]);
  await homePage(page).open('Contract');
  const editor = editPagesPage(page);
  await editor.open();
  await editor.addFiles([asFile('signed.jpg', (await coloredPages('blue'))[0])]);
  await editor.remove(2);
  await editor.move(3, 2);
  await expectAccessible(page);

  await scanPage(page).tile(2).click();
  await dialog(page).getByRole('img', { name: 'Preview of page 2' }).hover();
  await page.mouse.down();
  await page.mouse.move(30, 330, { steps: 8 });
  await page.mouse.up();
  await expect(dialog(page).getByRole('img', { name: 'Preview of page 3' })).toBeVisible();
  await answerDialog(page, 'Rotate');
  await answerDialog(page, 'Close');
  await editor.save();

  const { bytes } = await documentDetailPage(page).share();
  expect(readPdf(bytes).pages).toMatchObject([
    { text: 'Terms' },
    { text: '' },
    { text: 'Annex', rotation: 90 },
  ]);
  expect(cornerMarks(bytes)[1]).toBe('blue top left');
});
