import { strings } from '../../../locales';
import { answerDialog, button, dialog, fillDialog } from './controls';
import { receiveShare } from './system';

const { common, library } = strings;
const text = library.document;

export function documentDetailPage(page) {
  const shareButton = button(page, text.share);
  return {
    shareButton,
    title: (title) => page.getByRole('heading', { name: title, exact: true }),
    id: () => new URL(page.url()).pathname.split('/').at(-1),
    readTitle: () => shareButton.waitFor().then(() => page.getByRole('heading').innerText()),
    preview: (number, count) => page.getByRole('img', { name: text.page(number, count), exact: true }),
    nextPage: () => button(page, text.nextPage).click(),
    openCompress: () => button(page, text.compress).click(),
    openWatermark: () => button(page, text.watermark).click(),
    share: () => receiveShare(page, () => shareButton.click()),
    /** Gives null once the Document is open, with `password` if it needs one, or else the app's message. */
    async unlock(password) {
      const { enter, question } = strings.protection.password;
      await shareButton.waitFor();
      if (!(await button(page, enter).isVisible())) return null;
      await button(page, enter).click();
      const [field, opened] = [
        page.getByLabel(question.label, { exact: true }),
        button(page, text.enlargePage(1)),
      ];
      await field.or(opened).waitFor();
      if (await opened.isVisible()) return null;
      await field.fill(password ?? '');
      await answerDialog(page, question.confirmLabel);
      const problem = dialog(page).getByRole('alert');
      await problem.or(opened).waitFor();
      if (await opened.isVisible()) return null;
      const message = await problem.innerText();
      await answerDialog(page, common.cancel);
      return message;
    },
    async rename(title) {
      await button(page, common.rename).click();
      await fillDialog(page, title);
    },
    async moveTo(folder) {
      await button(page, text.move).click();
      await dialog(page).getByRole('radio').filter({ hasText: folder }).click();
    },
    async moveToNewFolder(name) {
      await button(page, text.move).click();
      await dialog(page).getByText(library.folders.new).click();
      await fillDialog(page, name, library.folders.create);
    },
    async remove(answer = common.delete) {
      await button(page, common.delete).click();
      await answerDialog(page, answer);
    },
  };
}
