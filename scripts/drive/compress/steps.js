import fs from 'node:fs/promises';
import { strings } from '../../../locales';
import { compressPage } from '../../../tests/browser/pages/compress';
import { answerDialog, button, dialog } from '../../../tests/browser/pages/controls';
import { documentDetailPage } from '../../../tests/browser/pages/documentDetail';
import { homePage } from '../../../tests/browser/pages/home';
import { importPage } from '../../../tests/browser/pages/importing';
import { scanPage, takeRefusals } from '../../../tests/browser/pages/scan';

const { common, compression } = strings;

const SETTLED = '[role=radio][aria-busy=false]';
const FIRST_FIGURE = `[data-estimate], ${SETTLED}`;
const OUTCOME = `[role=dialog][aria-label=${compression.result.title}], [role=alert]`;

/** Milliseconds from the click that `tap` makes until each selector matches, by the page's own clock. */
async function timeFromTap(page, tap, selectors) {
  const watch = await page.evaluateHandle((wanted) => {
    const timeOf = (selector, { timeStamp }) =>
      new Promise((resolve) => {
        const observer = new MutationObserver(() => {
          if (!document.querySelector(selector)) return;
          observer.disconnect();
          resolve(Math.round(performance.now() - timeStamp));
        });
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      });
    const clicked = new Promise((resolve) =>
      addEventListener('click', resolve, { capture: true, once: true }),
    );
    return { times: clicked.then((click) => Promise.all(wanted.map((selector) => timeOf(selector, click)))) };
  }, selectors);
  await tap();
  return watch.evaluate(({ times }) => times);
}

/** From Home to the Document of a PDF. Gives `{ added, message }`, the message naming what was refused. */
export async function addPdf(page, file) {
  const message = await importPage(page).importFiles([file]);
  if (message) return { added: false, message };
  await button(page, common.dismiss).click();
  await homePage(page).documents.first().click();
  await documentDetailPage(page).shareButton.waitFor();
  return { added: true, message };
}

/** The same for a scan of images. */
export async function addScan(page, images, title) {
  const review = scanPage(page);
  await review.scan(images);
  const message = await takeRefusals(page);
  const added = message?.split('\n\n').length !== images.length;
  if (added && title) await review.setTitle(title);
  if (added) await review.save();
  return { added, message };
}

/** Opens the sheet and waits for its estimates. Gives their timings, or why the Document is `refused`. */
export async function openSheet(page, { bilevel, rasterize }) {
  const compress = compressPage(page);
  const refusal = '[role=dialog]:not(:has([role=radio]))';
  const either = (selector) => `${selector}, ${refusal}`;
  const open = () => documentDetailPage(page).openCompress();
  const awaited = bilevel ? ['[role=dialog]'] : [FIRST_FIGURE, SETTLED].map(either);
  let times = await timeFromTap(page, open, awaited);
  if (!(await compress.sheet.count())) {
    const refused = await dialog(page).getByText(/\.$/).innerText();
    await answerDialog(page, common.ok);
    return { refused };
  }
  function flip(control, flipped) {
    const once = (selector) => `[role=dialog]:has([role=switch]${flipped}) :is(${selector})`;
    return timeFromTap(page, () => control.click(), [FIRST_FIGURE, SETTLED].map(once));
  }
  // A scan has no such switch.
  if (rasterize && (await compress.keepTextSwitch.count())) {
    times = await flip(compress.keepTextSwitch, ':last-child[aria-checked=false]');
  }
  if (bilevel) times = await flip(compress.bilevelSwitch, ':first-child[aria-checked=true]');
  return { firstFigureMs: times[0], estimateMs: times[1] };
}

/** Taps a button that starts compressing. `outcome` is compressed, already-optimized, too-small or refused. */
async function runWith(page, startButton) {
  const compress = compressPage(page);
  // A failed estimate is an alert too, and is not the outcome.
  await page
    .getByRole('alert')
    .evaluateAll((alerts) => alerts.forEach((alert) => alert.removeAttribute('role')));
  const [ms] = await timeFromTap(page, () => startButton.click(), [OUTCOME]);
  if (await compress.keepButton.isVisible()) return { outcome: 'compressed', ms };
  if (await compress.tooLittleSaved.isVisible()) {
    return { outcome: 'already-optimized', message: compression.alreadyOptimized, ms };
  }
  const message = await page.getByRole('alert').innerText();
  if (await compress.tooSmall.isVisible()) {
    const smallest = Number(await compress.tooSmall.getAttribute('data-smallest'));
    return { outcome: 'too-small', message, ms, smallest };
  }
  await button(page, common.dismiss).click();
  return { outcome: 'refused', message, ms };
}

/** Compresses at a level from the open sheet. */
async function runLevel(page, level) {
  const compress = compressPage(page);
  await compress.card(level).click();
  const estimate = await compress.estimate(level);
  return { estimate, ...(await runWith(page, compress.startButton(level))) };
}

/** Fits under so many bytes from the open sheet. The outcome may also be already-fits. */
async function runFit(page, bytes) {
  const compress = compressPage(page);
  await compress.typeLimit(`${bytes} B`);
  const [fitButton, fitsAlready] = [compress.fitButton(bytes), compress.fitsAlready(bytes)];
  await fitButton.or(fitsAlready).waitFor();
  if (await fitButton.isVisible()) return runWith(page, fitButton);
  return { outcome: 'already-fits', message: await fitsAlready.innerText() };
}

/** Saves what Share delivers, and gives its size. */
export async function shareTo(page, output) {
  const { bytes } = await documentDetailPage(page).share();
  await fs.writeFile(output, bytes);
  return bytes.length;
}

/** From Document detail to the kept copy's, or back to the same one when there is nothing to keep. */
export async function compressAndShare(page, { level, fitBytes, password, ...switches }, output) {
  const locked = await documentDetailPage(page).unlock(password);
  if (locked) return { outcome: 'refused', message: locked };
  const { refused, ...times } = await openSheet(page, switches);
  if (refused) return { outcome: 'refused', message: refused };
  const figures = { ...times, ...(await (fitBytes ? runFit(page, fitBytes) : runLevel(page, level))) };
  if (figures.outcome !== 'compressed') {
    await answerDialog(page, common.close);
    return figures;
  }
  await compressPage(page).keepCopy();
  return { ...figures, outcome: 'kept', bytesAfter: await shareTo(page, output) };
}
