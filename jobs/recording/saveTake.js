import { repairsOf, storedExtensionOf } from '../../lib/audio/tracks';
import { isDiskFull } from '../../lib/errors';
import { extensionOf } from '../../lib/locations';
import { moveFile, overwriteRange, sizeOf } from '../../services/files';
import { recordings } from '../../stores/recordings';
import { readTracks, saveTracks } from './audioFiles';
import { newRecordingRecord } from './newRecordingRecord';
import { collectParts, listTakes, moveIntoTake, newTake, partsOf, releaseReserve, removeTake } from './takes';

const saveJoined = (take, tracks) =>
  recordings.withFiles(take.id, async (newPath) => {
    const audioUri = newPath(storedExtensionOf(tracks[0]));
    await saveTracks(tracks, audioUri);
    return recordings.add(
      newRecordingRecord({ ...take, tracks, audioUri, sizeBytes: await sizeOf(audioUri) }),
    );
  });

// Takes no room. The record goes first, since a file that no record names would be deleted.
const saveByMoving = (take, track) =>
  recordings.withFiles(take.id, async (newPath) => {
    for (const { offset, bytes } of repairsOf(track)) await overwriteRange(track.path, offset, bytes);
    const audioUri = newPath(extensionOf(track.path));
    const fields = { ...take, tracks: [track], audioUri, sizeBytes: track.source.size };
    const recording = await recordings.add(newRecordingRecord(fields));
    await moveFile(track.path, audioUri).catch(async (error) => {
      await recordings.remove(take.id);
      throw error;
    });
    return recording;
  });

async function saveEachPart(take, [first, ...others]) {
  const otherTakes = others.map((_, index) => newTake(take.startedAt + index + 1));
  for (const [index, track] of others.entries()) await moveIntoTake(track.path, otherTakes[index]);
  const saved = [await saveByMoving(take, first)];
  for (const other of otherTakes) saved.push(...(await saveTake(other)));
  return saved;
}

async function saveParts(take) {
  const tracks = await readTracks(await partsOf(take));
  if (tracks.length === 0) return [];
  const isFinished = tracks.length === 1 && storedExtensionOf(tracks[0]) === extensionOf(tracks[0].path);
  if (isFinished) return [await saveByMoving(take, tracks[0])];
  try {
    return [await saveJoined(take, tracks)];
  } catch (error) {
    if (!isDiskFull(error)) throw error;
    return saveEachPart(take, tracks);
  }
}

/**
 * Resolves to the take's Recordings: none if it holds no sound, and one for each part if there is no
 * room to join them. It can be repeated after a failure or a kill at any point.
 */
export async function saveTake(take) {
  await releaseReserve(take);
  const earlier = recordings.get(take.id);
  const saved = earlier && (await sizeOf(earlier.audioUri)) !== null ? [earlier] : await saveParts(take);
  // If this fails the recording is still saved, and the next launch tidies up.
  await removeTake(take).catch(() => {});
  return saved;
}

/** Saves what earlier recordings left behind: `{ saved, errors }`. Not to be called while recording. */
export async function saveLeftoverTakes() {
  await collectParts((await listTakes()).pop() ?? newTake());
  const outcome = { saved: [], errors: [] };
  for (const take of await listTakes()) {
    await saveTake(take).then(
      (saved) => outcome.saved.push(...saved),
      (error) => outcome.errors.push(error),
    );
  }
  return outcome;
}
