import { samplePdf } from '../support/samplePdfs';
import { backupPage } from './pages/backup';
import { openTab } from './pages/controls';
import { documentDetailPage } from './pages/documentDetail';
import { homePage } from './pages/home';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

test('a PDF dropped on Home is imported, and comes back from a backup once deleted', async ({
  page,
}, info) => {
  const pdf = Buffer.from(await samplePdf([{ text: 'Terms' }]));
  const [home, detail] = [homePage(page), documentDetailPage(page)];
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const dragged = new DataTransfer();
      dragged.items.add(new File([new Uint8Array(bytes)], 'Umowa Łódź.pdf'));
      return dragged;
    },
    [...pdf],
  );
  // As in a real drag, the drop follows once the page has accepted the files.
  await page.waitForFunction(
    (files) => !dispatchEvent(new DragEvent('dragover', { dataTransfer: files, cancelable: true })),
    dataTransfer,
  );
  await home.emptyState.dispatchEvent('drop', { dataTransfer });
  await home.document('Umowa Łódź').waitFor();

  const zip = info.outputPath('backup.zip');
  await openTab(page, 'Settings');
  await backupPage(page).backUpTo(zip);
  await expectAccessible(page);
  await openTab(page, 'Home');
  await home.open('Umowa Łódź');
  await detail.remove();
  await openTab(page, 'Settings');
  expect(await backupPage(page).restore(zip)).toBeNull();
  await openTab(page, 'Home');
  await home.open('Umowa Łódź');
  expect((await detail.share()).bytes).toEqual(pdf);
});
