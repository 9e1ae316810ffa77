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
    readTitle: () => shareButton.waitFor().then(() => page.getByRole('heading').innerText()),
    preview: (number, count) => page.getByRole('img', { name: text.page(number, count), exact: true }),
    nextPage: () => button(page, text.nextPage).click(),
    openCompress: () => button(page, text.compress).click(),
    openWatermark: () => button(page, text.watermark).click(),
    share: () => receiveShare(page, () => shareButton.click()),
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
