import { unzipSync } from 'fflate';
import { samplePdf } from '../support/samplePdfs';
import { button } from './pages/controls';
import { homePage } from './pages/home';
import { importPage } from './pages/importing';
import { selectionPage } from './pages/selection';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

const LONG_TITLE = 'Tenancy agreement for the flat at 14 Elm Road (1 of 2)';

test('a long press selects, and the selection is shared as a ZIP, on a small dark phone', async ({
  launch,
}) => {
  const { page } = await launch({ width: 320, dark: true });
  const selection = selectionPage(page);
  const buffer = Buffer.from(await samplePdf([{ text: 'Terms' }]));
  const names = ['Счёт.pdf', `${LONG_TITLE}.pdf`];
  await importPage(page).importFiles(names.map((name) => ({ name, mimeType: 'application/pdf', buffer })));
  await expect(button(page, 'Scan')).toBeInViewport({ ratio: 1 });
  const isCut = (line) => line.scrollWidth > line.clientWidth || line.scrollHeight > line.clientHeight;
  expect(await page.getByText('(1 of 2)').evaluate(isCut)).toBe(false);

  const search = page.getByRole('searchbox');
  const place = await search.boundingBox();
  await search.fill('passport');
  await expect(button(page, 'Select')).toBeHidden();
  expect((await search.boundingBox()).y).toBe(place.y);
  await search.clear();

  await selection.hold(LONG_TITLE);
  await expect(selection.card(LONG_TITLE)).toBeChecked();
  await selection.card('Счёт').press('Enter');
  await expectAccessible(page);
  expect(Object.keys(unzipSync((await selection.share()).bytes))).toEqual(names.toReversed());

  await button(page, 'Compress').click();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Select')).toBeVisible();
});

test('what is added, and a search’s best match, are in view however far the list was scrolled', async ({
  launch,
}) => {
  const { page } = await launch({ width: 320 });
  const home = homePage(page);
  const buffer = Buffer.from(await samplePdf([{ text: 'Terms' }]));
  const files = [...'123456'].map((n) => ({ name: `Taxi ${n}.pdf`, mimeType: 'application/pdf', buffer }));
  await importPage(page).importFiles(files);
  for (const change of [() => importPage(page).importFiles([files[0]]), () => home.search('taxi')]) {
    await home.documents.last().scrollIntoViewIfNeeded();
    await expect(home.documents.first()).not.toBeInViewport();
    await change();
    await expect(home.documents.first()).toBeInViewport();
  }
});
