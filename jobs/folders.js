import { MAX_FOLDER_NAME_LENGTH } from '../config/library';
import { UserError } from '../lib/errors';
import { countCharacters, singleLine } from '../lib/text';
import { strings } from '../locales';
import { newId } from '../services/ids';
import { folders } from '../stores/library';

const { all, none, nameEmpty, nameTooLong, nameTaken, nameReserved } = strings.library.folders;

const tidied = (text) => singleLine(text).replace(/\s+/g, ' ');

const lookOf = (name) =>
  tidied(name.normalize('NFKC').replace(/\p{Default_Ignorable_Code_Point}/gu, '')).toLowerCase();

export const folderCalled = (name, exceptId) =>
  folders.all().find((other) => other.id !== exceptId && lookOf(other.name) === lookOf(name));

function checkedName(text, id) {
  if (text === folders.get(id)?.name) return text;
  const name = tidied(text);
  if (!name) throw new UserError(nameEmpty);
  if (countCharacters(name) > MAX_FOLDER_NAME_LENGTH)
    throw new UserError(nameTooLong(MAX_FOLDER_NAME_LENGTH));
  const reserved = [all, none].find((label) => lookOf(label) === lookOf(name));
  if (reserved) throw new UserError(nameReserved(reserved));
  const twin = folderCalled(name, id);
  if (twin) throw new UserError(nameTaken(twin.name));
  return name;
}

// Names are checked inside the write, so that two at once cannot both take the same one.
export function createFolder(text) {
  const id = newId();
  return folders.write(id, () => ({ id, name: checkedName(text, id), createdAt: new Date().toISOString() }));
}

export const renameFolder = ({ id }, text) => folders.update(id, () => ({ name: checkedName(text, id) }));

/** One write: a Document whose folder is gone counts as being in none. */
export const deleteFolder = ({ id }) => folders.remove(id);
