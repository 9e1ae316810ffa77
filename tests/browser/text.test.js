import { photographed, printPage } from '../support/printedPages';
import { readPdf } from '../support/readPdf';
import { goBack } from './pages/controls';
import { documentDetailPage } from './pages/documentDetail';
import { scanPage } from './pages/scan';
import { textPage } from './pages/text';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

test('a scan is read in the device’s language, shared with its text, and found by a word', async ({
  launch,
}) => {
  const line = 'Größere Schäden müssen gemeldet werden';
  const { image, words } = printPage([{ text: line }], { width: 230, height: 120, dpi: 250 });
  const models = [];
  const noteModels = (blank) =>
    blank.on('request', (request) => models.push(...(request.url().match(/(?<=\/models\/)\w+/) ?? [])));
  const { page } = await launch({
    readsText: true,
    locale: 'de-AT',
    dark: true,
    width: 320,
    before: noteModels,
  });
  const [detail, text] = [documentDetailPage(page), textPage(page)];
  await scanPage(page).scan([
    { name: 'letter.jpg', mimeType: 'image/jpeg', buffer: await photographed(image) },
  ]);
  expect(models).toEqual([]);
  await scanPage(page).save();
  await text.timeReading();
  await expectAccessible(page);
  expect(readPdf((await detail.share()).bytes).pages[0].text).toBe(line);
  expect(models).toEqual(['deu']);

  await goBack(page);
  await text.search('schad');
  await page.getByText(line).waitFor();
  await expectAccessible(page);
  await page.getByText(line).click();
  const [mark, picture] = [
    await text.marked('Schäden').boundingBox(),
    await detail.preview(1, 1).boundingBox(),
  ];
  expect((mark.x + mark.width / 2 - picture.x) / picture.width).toBeCloseTo(
    words[1].x + words[1].width / 2,
    1,
  );
});
