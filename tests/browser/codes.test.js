import { codePicture, decodeTwice } from '../support/barcodes';
import { codesPage } from './pages/codes';
import { button } from './pages/controls';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

const LINK = 'https://example.com/flat?rooms=3';

test('acceptance 8: a QR code before the camera is decoded offline, opened and saved', async ({ launch }) => {
  const { page } = await launch({
    path: '/qr',
    camera: await codePicture(LINK),
    before: (tab) =>
      tab.addInitScript(() => {
        window.opened = [];
        window.open = (url) => window.opened.push(url);
      }),
  });
  const codes = codesPage(page);
  const opened = () => page.evaluate(() => window.opened);

  await expect(codes.result.getByText(LINK)).toBeVisible();
  expect(await opened()).toEqual([]);
  await button(page, 'Open link').click();
  await expect.poll(opened).toEqual([LINK]);
  await button(page, 'Save to history').dblclick();
  await button(page, 'Saved to history').waitFor();
  await expectAccessible(page);
  await button(page, 'Copy').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(LINK);

  await codes.closeResult();
  await codes.show('history');
  await expect(codes.historyCard(LINK)).toHaveText(/Scanned/);
  await expect(page.locator('video')).toHaveCount(0);
});

test('acceptance 9: 1,001 characters are refused; a shorter text is drawn, saved and swiped away', async ({
  launch,
}) => {
  const { page } = await launch({ path: '/qr', permissions: [] });
  const codes = codesPage(page);
  await expect(button(page, 'Open Settings')).toBeVisible();
  await expectAccessible(page);

  await codes.show('create');
  await codes.type('a'.repeat(1001));
  await expect(page.getByRole('alert')).toHaveText(/Too long: 1,001 characters/);
  await expect(button(page, 'Save as image')).toBeDisabled();

  const text = 'Café Квартира 公寓 🏠';
  await codes.type(text);
  const preview = await page.getByRole('img', { name: 'Your QR code' }).screenshot();
  expect(await decodeTwice(preview)).toEqual([text, text]);
  await expectAccessible(page);
  expect(await decodeTwice((await codes.saveImage()).bytes)).toEqual([text, text]);
  const toast = await page.getByRole('status').filter({ hasText: 'Image saved' }).boundingBox();
  expect(toast.y + toast.height).toBeLessThan((await button(page, 'Add to PDF').boundingBox()).y);

  await codes.show('history');
  const { x, y, width, height } = await codes.historyCard(text).boundingBox();
  await expectAccessible(page);
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 160, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await button(page, `Delete ${text}`).click();
  await expect(page.getByText('No codes yet')).toBeVisible();
});
