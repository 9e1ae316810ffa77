import { strings } from '../../../locales';
import { answerDialog, button, centreOf, dialog } from './controls';
import { documentDetailPage } from './documentDetail';
import { homePage } from './home';
import { chooseFiles } from './system';

const { common, scan } = strings;
const { review } = scan;

// A hundred large pages on a busy machine.
export const LONG_JOB = { timeout: 600_000 };

/** The text of the dialog that lists refused files, which it then closes; null when there is none. */
export async function takeRefusals(page) {
  const refusals = page.getByRole('dialog', { name: /left out/ });
  if (!(await refusals.isVisible())) return null;
  const message = await refusals.getByText(/: /).innerText();
  await answerDialog(page, common.ok);
  return message;
}

export function scanPage(page) {
  const saveButton = button(page, common.save);
  const tile = (number) => page.getByRole('button', { name: new RegExp(`^Page ${number} of`) });

  const actions = {
    saveButton,
    tile,
    /** From Home. Waits for Page review, or for the dialog that says why files were refused. */
    async pickPhotos(files) {
      await chooseFiles(page, () => homePage(page).add('scanPhotos'), files);
      await saveButton
        .or(page.getByRole('dialog', { name: /left out/ }))
        .first()
        .waitFor(LONG_JOB);
    },
    async keepWhole() {
      const control = button(page, scan.crop.keepWhole);
      // It goes by itself when the search ends without a crop, and a locator would then wait for ever.
      const [shown] = await control.elementHandles();
      await shown?.click().catch(() => {});
      await control.waitFor({ state: 'hidden' });
    },
    searchDone: () =>
      page
        .getByText(scan.crop.searching)
        .or(page.getByText(scan.crop.cropping))
        .waitFor({ state: 'hidden', ...LONG_JOB }),
    /** Opens pictures in Page review, whole. */
    scan: (files) => actions.pickPhotos(files).then(actions.keepWhole),
    setTitle: (title) => page.getByRole('textbox', { name: common.title }).fill(title),
    async setFilter(filter) {
      const name = scan.filters[filter];
      await page.getByRole('radio', { name }).click();
      await page.getByRole('radio', { name, checked: true }).waitFor();
    },
    // A tile holds a spinner until its picture is ready.
    previewsDone: () =>
      page.waitForFunction(() => !document.querySelector('[role=progressbar]'), null, LONG_JOB),
    rotate: (number) => button(page, review.rotatePage(number)).click(),
    async drag(number, onto) {
      const [from, to] = [await centreOf(tile(number)), await centreOf(tile(onto))];
      await page.mouse.move(...from);
      await page.mouse.down();
      // The page lifts after a hold, and the others make room frame by frame.
      await page.waitForTimeout(900);
      await page.mouse.move(...to, { steps: 20 });
      await page.waitForTimeout(500);
      await page.mouse.up();
    },
    async leave(answer) {
      await button(page, common.back).click();
      await dialog(page).getByText(scan.leave[answer], { exact: true }).click();
    },
    /** Waits for Document detail. */
    async save() {
      await saveButton.click();
      await documentDetailPage(page).shareButton.waitFor(LONG_JOB);
    },
    async scanAndSave(files, { filter, title } = {}) {
      await actions.scan(files);
      if (filter) await actions.setFilter(filter);
      if (title) await actions.setTitle(title);
      await actions.save();
    },
  };
  return actions;
}
