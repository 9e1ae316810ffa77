import { strings } from '../../../locales';
import { answerDialog, dialog } from './controls';
import { homePage } from './home';
import { LONG_JOB, takeRefusals } from './scan';
import { chooseFiles } from './system';

export function importPage(page) {
  const toast = page.getByText(/^Imported \d/);
  return {
    /** From Home; `from` is files or photos. Gives the message about refused files, or null. */
    async importFiles(files, from = 'files') {
      await homePage(page).add('import');
      if (await toast.isVisible()) await toast.waitFor({ state: 'hidden', timeout: 10_000 });
      const source = dialog(page).getByText(strings.scan.importing[from], { exact: true });
      await chooseFiles(page, () => source.click(), files);
      await toast
        .or(page.getByRole('dialog', { name: /left out/ }))
        .first()
        .waitFor(LONG_JOB);
      const damageNotice = page.getByRole('dialog', { name: /^\d+ PDFs? .* damaged/ });
      if (await damageNotice.isVisible()) await answerDialog(page, strings.common.ok);
      return takeRefusals(page);
    },
  };
}
