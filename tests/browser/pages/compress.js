import { formatLimit } from '../../../lib/format';
import { strings } from '../../../locales';
import { answerDialog, button, fillDialog } from './controls';
import { LONG_JOB } from './scan';

const text = strings.compression;

export function compressPage(page) {
  const card = (level) => page.getByRole('radio', { name: new RegExp(`^${text.levels[level].name}`) });
  const keepButton = button(page, text.result.keepCopy);
  const tooLittleSaved = page.getByText(/would save less than/);
  const dismissToast = () => button(page, strings.common.dismiss).click();
  const spinners = page.getByRole('dialog', { name: text.result.title }).locator('[role=progressbar]');
  const lookAtResult = () =>
    keepButton.waitFor(LONG_JOB).then(() => spinners.first().waitFor({ state: 'detached', ...LONG_JOB }));
  return {
    card,
    keepButton,
    tooLittleSaved,
    sheet: page.getByRole('radiogroup', { name: text.level }),
    bilevelSwitch: page.getByRole('switch', { name: text.switches.bilevel.label }),
    keepTextSwitch: page.getByRole('switch', { name: text.switches.keepText.label }),
    fitButton: (bytes) => button(page, text.fit.start(formatLimit(bytes))),
    fitsAlready: (bytes) => page.getByText(text.fit.fitsAlready(formatLimit(bytes))),
    tooSmall: page.locator('[data-smallest]'),
    async typeLimit(typed) {
      await page.getByRole('radio', { name: text.aims.fit }).click();
      await page.getByRole('radiogroup', { name: text.fit.sizes }).getByRole('radio').last().click();
      await page.getByLabel(text.fit.question.label).waitFor();
      await fillDialog(page, typed, text.fit.question.confirmLabel);
    },
    startButton: (level) => button(page, text.start(text.levels[level].name)),
    picture: (number, version) => page.getByRole('img', { name: text.result.picture(number, version) }),
    showVersion: (version) => page.getByRole('radio', { name: version, exact: true }).click(),
    /** The settled estimate on a card, in bytes; null where none could be made. */
    async estimate(level) {
      const settled = card(level).and(page.locator('[aria-busy=false]'));
      return Number(await settled.getAttribute('data-estimate', LONG_JOB)) || null;
    },
    /** Ends on the copy's Document detail. */
    async keepCopy() {
      await lookAtResult();
      await keepButton.click();
      await page.getByText(text.result.kept).waitFor(LONG_JOB);
      await dismissToast();
    },
    async replaceOriginal() {
      await lookAtResult();
      await button(page, text.result.replace).click();
      await answerDialog(page, text.result.replaceConfirm);
      await page.getByText(text.result.replaced).waitFor(LONG_JOB);
      await dismissToast();
    },
  };
}
