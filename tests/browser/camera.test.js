import { photographedPage } from '../support/photographedPage';
import { cornerMarks } from '../support/pdfPages';
import { readPdf } from '../support/readPdf';
import { button, centreOf } from './pages/controls';
import { cropPage } from './pages/crop';
import { documentDetailPage } from './pages/documentDetail';
import { scanPage } from './pages/scan';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

async function saveAndShare(page) {
  await scanPage(page).save();
  return (await documentDetailPage(page).share()).bytes;
}

test('the camera outlines the page, takes page after page, and is then let go', async ({ launch }) => {
  const { page } = await launch({ camera: (await photographedPage('red')).jpeg });
  await button(page, 'Scan').click();
  await expect(page.getByText('Page found')).toBeVisible();
  const stream = await page.locator('video').evaluateHandle((video) => video.srcObject);
  await button(page, 'Take picture').click();
  await button(page, 'Review 1 page').waitFor();
  await expectAccessible(page);
  await button(page, 'Take picture').click();
  await button(page, 'Review 2 pages').click();
  await expect(page.getByText('2 pages cropped')).toBeVisible();
  await expectAccessible(page);
  expect(await stream.evaluate(({ active }) => active)).toBe(false);
  expect(cornerMarks(await saveAndShare(page))).toEqual(['red top left', 'red top left']);
});

test('without a camera, the sample photos become three pages of A4', async ({ launch }) => {
  const unplug = () => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotFoundError'));
  };
  const { page } = await launch({ width: 320, before: (blank) => blank.addInitScript(unplug) });
  await button(page, 'Scan').click();
  await button(page, 'Scan the sample photos').waitFor();
  await expectAccessible(page);
  await button(page, 'Scan the sample photos').click();
  await expect(page.getByText('3 pages cropped')).toBeVisible();
  const { pages } = readPdf(await saveAndShare(page));
  expect(pages.map(({ width, height }) => [width, height].map(Math.round))).toEqual(
    Array(3).fill([595, 842]),
  );
});

test('a crop is dragged under a magnifier and stepped by keys, and its corners cannot cross', async ({
  launch,
}) => {
  const { page } = await launch({ width: 320, dark: true });
  const crop = cropPage(page);
  const { jpeg: buffer } = await photographedPage('red');
  await scanPage(page).scan([{ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }]);
  await crop.open(1);
  await expectAccessible(page);
  await crop.handle('right').press('Shift+ArrowLeft');
  await expect(crop.handle('topRight')).toHaveAttribute(
    'aria-valuetext',
    '95% from the left, 0% from the top',
  );

  await crop.drag('topLeft', [10, 10], async ([fingerX]) => {
    await expect(crop.magnifier).toHaveCSS('opacity', '1');
    expect((await crop.magnifier.boundingBox()).x).toBeGreaterThan(fingerX + 44);
  });
  await expect(crop.magnifier).toHaveCSS('opacity', '0');
  const [before] = await centreOf(crop.handle('topLeft'));
  await crop.drag('topLeft', [250, 0]);
  const [[left], [right]] = await Promise.all(['topLeft', 'topRight'].map(crop.handle).map(centreOf));
  expect(left).toBeGreaterThan(before + 100);
  expect(left).toBeLessThan(right);
  await crop.done();
  await expect(page.getByText('Cropped', { exact: true })).toBeVisible();
});
