import { strings } from '../../locales';
import { choose } from '../../stores/overlays';
import { askForNewFolder } from './askForFolder';

const text = strings.library.folders;

export const folderNameOf = (folderId, folders) =>
  folders.find(({ id }) => id === folderId)?.name ?? text.none;

/**
 * Offers no folder, `folders` and a new one. Gives `{ id }`, or null unless the place changes. `folderId` is
 * undefined for Documents that are in several places.
 */
export async function askForPlace(title, folderId, folders) {
  const currentId = folderId && (folders.find(({ id }) => id === folderId)?.id ?? null);
  const places = [{ id: null, name: text.none }, ...folders].map(({ id, name }) => ({
    id,
    label: name,
    icon: id ? 'folder-outline' : 'documents-outline',
    selected: id === currentId,
  }));
  const newFolder = { label: text.new, icon: 'add', tone: 'primary' };
  const choice = await choose({ title, options: [...places, newFolder] });
  const place = choice === newFolder ? await askForNewFolder() : choice;
  return place && place.id !== currentId ? place : null;
}
