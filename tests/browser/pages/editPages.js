import { strings } from '../../../locales';
import { answerDialog, button, dialog, fillDialog } from './controls';
import { documentDetailPage } from './documentDetail';
import { LONG_JOB, scanPage, takeRefusals } from './scan';
import { chooseFiles } from './system';

const { common, library } = strings;
const { review, addFrom, merge } = strings.scan;

/** Page review on a saved Document. A step gives the app's message if it refused, and otherwise null. */
export function editPagesPage(page) {
  const { tile, leave, keepWhole } = scanPage(page);
  const saveAsNew = button(page, review.saveAsNew);
  const problem = page.getByRole('alert');
  const isIdle = () =>
    saveAsNew
      .and(page.locator(':not([aria-disabled=true])'))
      .or(button(page, common.ok))
      .first()
      .waitFor(LONG_JOB);

  async function outcomeOf(start, success) {
    await problem.waitFor({ state: 'hidden', timeout: 15_000 });
    const began = performance.now();
    await start();
    await success.or(problem).first().waitFor(LONG_JOB);
    const ms = Math.round(performance.now() - began);
    return { ms, message: (await success.isVisible()) ? null : await problem.innerText() };
  }

  async function chooseSource(name) {
    await button(page, review.addPages).click();
    await dialog(page).getByText(addFrom[name].label, { exact: true }).click();
  }

  /** The number of the last page that has a tile, and the number of pages. */
  async function lastTile() {
    const label = await page
      .getByRole('button', { name: /^Page \d+ of/ })
      .last()
      .getAttribute('aria-label');
    return label.match(/\d+/g).map(Number);
  }

  /** A long Document has tiles only for the pages in view. */
  async function reveal(number) {
    while ((await tile(number).count()) === 0) {
      const [shown] = await lastTile();
      await page.mouse.move(5, 300);
      await page.mouse.wheel(0, (number - shown) * 100);
      await page.waitForTimeout(150);
    }
  }

  return {
    open: async () =>
      (await documentDetailPage(page).unlock()) ??
      (await outcomeOf(() => button(page, library.document.edit).click(), saveAsNew)).message,
    pageCount: async () => (await lastTile())[1],
    rotate: (number) => reveal(number).then(() => button(page, review.rotatePage(number)).click()),
    async remove(number) {
      await reveal(number);
      await button(page, review.deletePage(number)).click();
      const refusal = page.getByText(review.lastPage.title);
      await button(page, review.undo).or(refusal).waitFor();
      if (!(await refusal.isVisible())) return null;
      await answerDialog(page, common.ok);
      return `${review.lastPage.title}. ${review.lastPage.message}`;
    },
    async move(number, to) {
      await reveal(number);
      await tile(number).click();
      await answerDialog(page, review.moveTo.open);
      await dialog(page).getByText(review.moveTo.number).click();
      await fillDialog(page, String(to), review.moveTo.confirm);
      await page.getByRole('heading', { name: review.page(to), exact: true }).waitFor();
      await answerDialog(page, common.close);
    },
    async addFiles(files) {
      await chooseFiles(page, () => chooseSource('files'), files);
      await isIdle();
      const message = await takeRefusals(page);
      await keepWhole();
      return message;
    },
    /** Of Documents with one title, the oldest comes first. */
    async addDocuments(titles) {
      await chooseSource('documents');
      for (const title of titles) {
        await page.getByRole('searchbox', { name: merge.search }).fill(title);
        await page
          .getByRole('checkbox', { checked: false })
          .filter({ has: page.getByText(title, { exact: true }) })
          .last()
          .click();
      }
      await button(page, merge.add(titles.length)).click();
      await isIdle();
      return takeRefusals(page);
    },
    /** Saves, as a copy where that is all there is. Gives `{ message, ms }`, and ends on Document detail. */
    async save() {
      const inPlace = button(page, common.save);
      const chosen = (await inPlace.isVisible()) ? inPlace : saveAsNew;
      const outcome = await outcomeOf(() => chosen.click(), documentDetailPage(page).shareButton);
      if (outcome.message) await leave('discardChanges');
      return outcome;
    },
  };
}
