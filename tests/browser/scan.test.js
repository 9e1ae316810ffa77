import { awkwardImages, GPS_MARK } from '../support/awkwardImages';
import { coloredPages, colorName, pageHeic, pageJpeg } from '../support/pageImages';
import { cornerMarks } from '../support/pdfPages';
import { readPdf, renderPdf } from '../support/readPdf';
import { button } from './pages/controls';
import { documentDetailPage } from './pages/documentDetail';
import { homePage } from './pages/home';
import { importPage } from './pages/importing';
import { scanPage } from './pages/scan';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

const asFile = ({ name, bytes }) => ({ name, mimeType: 'application/octet-stream', buffer: bytes });
const pageFiles = async (...colors) =>
  (await coloredPages(...colors)).map((bytes, at) => asFile({ name: `${colors[at]}.jpg`, bytes }));

test('acceptance 2: three scanned pages are saved with the third dragged first', async ({ page }) => {
  const review = scanPage(page);
  await review.scan(await pageFiles('red', 'green', 'blue'));
  await expectAccessible(page);
  await review.tile(3).scrollIntoViewIfNeeded();
  await review.drag(3, 1);
  await review.save();
  const { bytes } = await documentDetailPage(page).share();
  expect(cornerMarks(bytes)).toEqual(['blue top left', 'red top left', 'green top left']);
});

test('acceptance 3: with the camera denied, Scan offers Open Settings and makes nothing', async ({
  launch,
}) => {
  const { page } = await launch({ permissions: [] });
  await button(page, 'Scan').click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(button(page, 'Open Settings')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(homePage(page).emptyState).toBeVisible();
});

test('a draft outlives a reload, and is saved turned and at one bit a pixel', async ({ page, app }) => {
  const review = scanPage(page);
  const drawing = '<rect x="400" y="50" width="200" height="100"/>';
  await review.scan([asFile({ name: 'page.jpg', bytes: await pageJpeg({ drawing }) })]);
  await review.setTitle('W'.repeat(80));
  await review.rotate(1);
  await review.setFilter('bw');
  await review.tile(1).click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Preview of page 1' })).toBeVisible();
  await expectAccessible(page);

  await page.goto(app.origin);
  await button(page, 'Resume').waitFor();
  await expectAccessible(page);
  await button(page, 'Resume').click();
  await review.save();
  const { bytes } = await documentDetailPage(page).share();
  expect(readPdf(bytes).pages[0].images).toMatchObject([
    { filter: 'CCITTFaxDecode', width: 1680, height: 2376 },
  ]);
  // The black box was at the top.
  const [{ colorAt }] = renderPdf(bytes);
  expect([colorAt(0.93, 0.5), colorAt(0.93, 0.3)].map(colorName)).toEqual(['black', 'white']);
});

test('images of every ordinary kind import upright, and HEIC is refused by name', async ({ page }) => {
  const heic = await pageHeic();
  // With its picture blanked, no browser can decode it.
  heic.fill(0, heic.indexOf('mdat') + 4);
  const files = [{ name: 'IMG_1.HEIC', bytes: heic }, ...(await awkwardImages())].map(asFile);
  expect(await importPage(page).importFiles(files, 'photos')).toMatch(/^IMG_1.HEIC: This browser .* HEIC/);
  await homePage(page).documents.click();
  const { bytes } = await documentDetailPage(page).share();
  expect(cornerMarks(bytes)).toEqual(Array(15).fill('red top left'));
  expect(bytes.includes(GPS_MARK)).toBe(false);
});
