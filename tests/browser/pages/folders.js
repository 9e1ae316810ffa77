import { strings } from '../../../locales';
import { answerDialog, button, fillDialog } from './controls';

const text = strings.library.folders;

export function foldersPage(page) {
  return {
    async create(name) {
      await button(page, text.new).click();
      await fillDialog(page, name, text.create);
    },
    async rename(name, newName) {
      await button(page, text.rename(name)).click();
      await fillDialog(page, newName);
    },
    async remove(name) {
      await button(page, text.delete(name)).click();
      await answerDialog(page, strings.common.delete);
    },
  };
}
