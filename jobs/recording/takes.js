// A take is a recording that is not saved yet: a folder of parts, one for each stretch between pauses.
// Its name is all that is needed to save it, so whatever a kill leaves behind is saved at launch.
import { RESERVE_BYTES } from '../../config/recording';
import { extensionOf } from '../../lib/locations';
import { listFolder, moveFile, removeFile, writeFile } from '../../services/files';
import { newId } from '../../services/ids';
import { RECORDER_FOLDER } from '../../services/microphone';
import { pathsIn } from '../../stores/recordFiles';

const TAKES_FOLDER = 'takes';

const folderOfTake = ({ startedAt, id }) => `${TAKES_FOLDER}/${startedAt}_${id}`;

const reserveOf = (take) => `${folderOfTake(take)}/reserve`;

export const newTake = (startedAt = Date.now()) => ({ id: newId(), startedAt });

export const holdReserve = (take) => writeFile(reserveOf(take), new Uint8Array(RESERVE_BYTES));

export const releaseReserve = (take) => removeFile(reserveOf(take));

export const removeTake = (take) => removeFile(folderOfTake(take));

/** Oldest first. */
export async function listTakes() {
  const names = (await listFolder(TAKES_FOLDER)).sort().map((name) => name.match(/^(\d+)_(.+)$/));
  return names.filter(Boolean).map(([, startedAt, id]) => ({ id, startedAt: Number(startedAt) }));
}

export const partsOf = async (take) =>
  (await pathsIn(folderOfTake(take))).filter((path) => path !== reserveOf(take));

export async function moveIntoTake(path, take) {
  const number = String((await partsOf(take)).length).padStart(5, '0');
  const part = `${folderOfTake(take)}/${number}.${extensionOf(path)}`;
  await moveFile(path, part);
  return part;
}

/** Moves what the recorder has written into the take, and gives the new parts. */
export async function collectParts(take) {
  const parts = [];
  for (const path of await pathsIn(RECORDER_FOLDER)) parts.push(await moveIntoTake(path, take));
  return parts;
}
