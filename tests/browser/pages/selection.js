import { strings } from '../../../locales';
import { button } from './controls';
import { homePage } from './home';
import { receiveShare } from './system';

const { common, selection: text } = strings;

export function selectionPage(page) {
  return {
    card: (title) => page.getByRole('checkbox').filter({ has: page.getByText(title, { exact: true }) }),
    /** Starts selecting by a long press on a Document. */
    async hold(title) {
      await homePage(page).document(title).hover();
      await page.mouse.down();
      await button(page, text.done).waitFor();
      await page.mouse.up();
    },
    async selectAll() {
      await button(page, text.select).click();
      await button(page, text.selectAll).click();
    },
    share: () => receiveShare(page, () => button(page, common.share).click()),
  };
}
