import { moveDocument, renameDocument } from '../../jobs/documents/organizeDocument';
import { strings } from '../../locales';
import { askText } from '../../stores/overlays';
import { askForPlace } from '../folders/askForPlace';

const { common, library } = strings;

export const askForTitle = (document) =>
  askText({
    title: library.document.renameTitle,
    label: common.title,
    initialValue: document.title,
    onSubmit: (title) => renameDocument(document, title),
  });

export async function askWhereToMove(document, folders) {
  const place = await askForPlace(library.document.move, document.folderId, folders);
  if (place) await moveDocument(document, place.id);
}
