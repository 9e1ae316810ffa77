// The acceptance checks that need the demo, done as a person would: the browser is given no camera,
// microphone, permission or file.
import { buildDemo, DEMO_FOLDER } from '../../scripts/demo/buildDemo';
import { cleanupPage } from './pages/cleanup';
import { codesPage } from './pages/codes';
import { button, openTab } from './pages/controls';
import { demoPage } from './pages/demo';
import { documentDetailPage } from './pages/documentDetail';
import { homePage } from './pages/home';
import { paywallPage } from './pages/paywall';
import { recorderPage, recordingPage } from './pages/recording';
import { scanPage } from './pages/scan';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

test.beforeAll(() => buildDemo());
test.use({ appOptions: { build: DEMO_FOLDER, permissions: [], readsText: true } });

test('the camera can be denied, or sees three pages, or a QR code', async ({ page }) => {
  const demo = demoPage(page);
  await expect(page.getByText(/^Demo\. .* stand-ins/)).toBeVisible();
  expect((await demo.downloadScan()).bytes.length).toBeGreaterThan(5e6);
  await demo.choose('Camera', 'Denied');
  await button(page, 'Scan').click();
  await expect(button(page, 'Open Settings')).toBeVisible();
  await button(page, 'Cancel').click();

  await demo.choose('Camera', 'Sees three pages, or a QR code');
  await button(page, 'Scan').click();
  await scanPage(page).save();
  const [{ record }] = (await demo.stored(/^document:/)).map((text) => JSON.parse(text));
  expect(record.pageCount).toBe(3);
  expect(await demo.stored(/^Files/)).toEqual([expect.stringContaining(record.fileUri)]);
  await documentDetailPage(page).remove();
  await expect.poll(() => demo.stored(/^Files/)).toEqual(['']);

  await homePage(page).add('qr');
  await expect(codesPage(page).result.getByText('https://example.com/menu')).toBeVisible();
});

test('a tune is recorded and transcribed, and a purchase elsewhere is restored once online', async ({
  page,
}) => {
  const [demo, recorder, recording] = [demoPage(page), recorderPage(page), recordingPage(page)];
  await demo.choose('Subscription', 'Yearly');
  await demo.choose('Store', 'Offline');
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Get Premium' }).click();
  await paywallPage(page).restore();
  await expect(page.getByRole('alert')).toHaveText('Store unavailable, try again.');
  await demo.choose('Store', 'Online');
  await paywallPage(page).restore();
  await expect(page.getByText(/^Yearly plan, until/)).toBeVisible();

  await openTab(page, 'Home');
  await button(page, 'Record').click();
  await expect(recorder.meter).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await recorder.reach(1);
  await recorder.stop();
  await recording.transcribe();
  await expect(recording.text).toHaveValue(/fixed text of the speech stand-in/);
  await expect(recording.text).toBeEditable();
});

test('the photos fill every group, stay deleted over a reload, and come back with a fresh start', async ({
  page,
}) => {
  const [demo, cleanup] = [demoPage(page), cleanupPage(page)];
  const hasCopy = async () => (await demo.stored(/^Photo library/))[0].includes('Hills copy.jpg');
  await openTab(page, 'Cleanup');
  await cleanup.scan();
  const counts = ['duplicate', 'similar', 'largeVideo', 'screenshot'].map(cleanup.countIn);
  expect(await Promise.all(counts)).toEqual([2, 3, 1, 2]);
  await cleanup.group('duplicate').click();
  await cleanup.tile('Hills copy.jpg').click();
  await cleanup.deleteSelected('accept');
  await expect(page.getByText(/B freed$/)).toBeVisible();

  await page.goto('/');
  expect(await hasCopy()).toBe(false);
  await demo.inControls(() => expectAccessible(page));
  await button(page, 'Scan').click();
  await scanPage(page).saveButton.waitFor();
  await demo.startAfresh();
  await expect(homePage(page).emptyState).toBeVisible();
  expect(await demo.stored(/^(Files|draft)/)).toEqual(['']);
  expect(await hasCopy()).toBe(true);
});

test('the demo does not start on a library that it did not make', async ({ launch }) => {
  const { page } = await launch({
    readsText: true,
    before: (blank) => blank.addInitScript(() => localStorage.setItem('document:mine', '{}')),
  });
  await expect(page.getByText('holds data that is not the demo’s')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['document:mine']);
});
