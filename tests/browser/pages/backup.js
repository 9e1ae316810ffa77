import { strings } from '../../../locales';
import { answerDialog, button } from './controls';
import { LONG_JOB } from './scan';
import { chooseFiles } from './system';

const { backup: text, common } = strings;

/** The backup rows of Settings. */
export function backupPage(page) {
  const row = (label) => page.getByRole('button').filter({ has: page.getByText(label, { exact: true }) });
  return {
    async backUpTo(file) {
      const [download] = await Promise.all([
        page.waitForEvent('download', LONG_JOB),
        row(text.backUp).click(),
      ]);
      await download.saveAs(file);
    },
    /** Gives why the backup was refused, or null. */
    async restore(file) {
      const refusal = page.getByRole('dialog', { name: text.notRestored });
      await chooseFiles(page, () => row(text.restore).click(), file);
      await page.getByText(text.restored).or(refusal).waitFor(LONG_JOB);
      const cause = (await refusal.isVisible()) ? await refusal.getByText(/\.$/).innerText() : null;
      await (cause ? answerDialog(page, common.ok) : button(page, common.dismiss).click());
      return cause;
    },
  };
}
