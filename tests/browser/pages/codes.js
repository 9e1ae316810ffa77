import { strings } from '../../../locales';
import { button, dialog } from './controls';
import { receiveShare } from './system';

const words = strings.codes;

export function codesPage(page) {
  return {
    result: dialog(page),
    show: (pane) => page.getByRole('radio', { name: words.panes[pane] }).click(),
    type: (text) => page.getByRole('textbox', { name: words.create.label }).fill(text),
    saveImage: () => receiveShare(page, () => button(page, words.create.saveImage).click()),
    addToPdf: () => button(page, words.create.addToPdf).click(),
    closeResult: () => button(dialog(page), strings.common.close).click(),
    historyCard: (value) => page.getByRole('button').filter({ hasText: value }),
  };
}
