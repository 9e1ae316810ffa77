import { strings } from '../../../locales';
import { answerDialog, button } from './controls';

const { home, folders } = strings.library;

export function homePage(page) {
  // A card's text is its title, its badges (the size among them) and its date.
  const documents = page.getByRole('button').filter({ hasText: /\d\s?[kMG]?B/ });
  const document = (title) => documents.filter({ has: page.getByText(title, { exact: true }) });
  return {
    documents,
    document,
    emptyState: page.getByText(home.empty),
    folderChip: (name) => page.getByRole('radio').filter({ has: page.getByText(name, { exact: true }) }),
    open: (title) => document(title).click(),
    search: (query) => page.getByRole('searchbox', { name: home.search }).fill(query),
    openFolders: () => button(page, folders.title).click(),
    /** Chooses scan, record, import, qr or cleanup from the floating button. */
    async add(action) {
      await button(page, home.add).click();
      await answerDialog(page, home.actions[action]);
    },
  };
}
