import { pageJpeg } from '../support/pageImages';
import { cornerMarks } from '../support/pdfPages';
import { readPdf } from '../support/readPdf';
import { compressPage } from './pages/compress';
import { button } from './pages/controls';
import { documentDetailPage } from './pages/documentDetail';
import { scanPage } from './pages/scan';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

test.use({ appOptions: { width: 320 } });

async function scanAndOpenSheet(page, colors) {
  const file = async (color) => ({
    name: `${color}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await pageJpeg({ color, width: 1654, height: 2339, grain: 10 }),
  });
  await scanPage(page).scanAndSave(await Promise.all(colors.map(file)));
  await documentDetailPage(page).openCompress();
  return compressPage(page);
}

test('a scan is compressed to its estimate, compared close up and shared', async ({ page }) => {
  const compress = await scanAndOpenSheet(page, ['red', 'blue']);
  const estimate = await compress.estimate('medium');
  await expect(compress.startButton('medium')).toBeInViewport({ ratio: 1 });
  await compress.bilevelSwitch.click({ trial: true });
  await expect(page.getByRole('heading', { name: 'Compress' })).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await compress.startButton('medium').click();

  const widthOf = async (version) => (await compress.picture(1, version).boundingBox()).width;
  const fitted = await widthOf('After');
  await expectAccessible(page);
  await compress.picture(1, 'After').dblclick({ delay: 30, force: true });
  await compress.showVersion('Before');
  await expect.poll(() => widthOf('Before')).toBeGreaterThan(fitted * 3);

  await compress.keepCopy();
  const { name, bytes } = await documentDetailPage(page).share();
  expect(name).toMatch(/\(compressed, Medium\)\.pdf$/);
  expect(Math.abs(bytes.length - estimate)).toBeLessThan(20);
  expect(cornerMarks(bytes)).toEqual(['red top left', 'blue top left']);
});

test('black and white replaces a scan with one-bit pages, which still preview', async ({ page }) => {
  const compress = await scanAndOpenSheet(page, ['red']);
  await compress.bilevelSwitch.click();
  await compress.startButton('medium').click();
  await compress.replaceOriginal();

  const detail = documentDetailPage(page);
  await expect(detail.preview(1, 1)).toBeVisible();
  const [{ height, images }] = readPdf((await detail.share()).bytes).pages;
  expect(images).toMatchObject([{ bitsPerComponent: 1 }]);
  expect(Math.round((images[0].height / height) * 72)).toBe(200);
});

test('a limit that colour cannot meet is met in black and white', async ({ page }) => {
  const compress = await scanAndOpenSheet(page, ['red']);
  const kilobytes = Math.round((await compress.estimate('strong')) / 2000);
  await compress.typeLimit(`${kilobytes} kb`);
  await compress.fitButton(kilobytes * 1000).click();
  await expect(compress.tooSmall).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await button(page, 'Try black and white').click();
  await compress.keepCopy();
  expect((await documentDetailPage(page).share()).bytes.length).toBeLessThanOrEqual(kilobytes * 1000);
});
