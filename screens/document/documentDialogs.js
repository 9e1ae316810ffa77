import { moveDocument, renameDocument } from '../../jobs/documents/organizeDocument';
import { strings } from '../../locales';
import { askText, choose } from '../../stores/overlays';
import { askForNewFolder } from '../folders/askForFolder';

const { common, library } = strings;

export const askForTitle = (document) =>
  askText({
    title: library.document.renameTitle,
    label: common.title,
    initialValue: document.title,
    onSubmit: (title) => renameDocument(document, title),
  });

export async function askWhereToMove(document, folders) {
  const currentId = folders.find(({ id }) => id === document.folderId)?.id ?? null;
  const places = [{ id: null, name: library.folders.none }, ...folders].map(({ id, name }) => ({
    id,
    label: name,
    icon: id ? 'folder-outline' : 'documents-outline',
    selected: id === currentId,
  }));
  const newFolder = { label: library.folders.new, icon: 'add', tone: 'primary' };
  const choice = await choose({ title: library.document.move, options: [...places, newFolder] });
  const place = choice === newFolder ? await askForNewFolder() : choice;
  if (place && place.id !== currentId) await moveDocument(document, place.id);
}
