import { openTrack, writeTracks } from '../../lib/audio/tracks';
import { UserError } from '../../lib/errors';
import { strings } from '../../locales';
import { readRange, sizeOf, writeInPieces } from '../../services/files';

/** The track of a sound file, with its `path`; null when the file is missing or holds no sound. */
export async function readTrack(path) {
  const size = (await sizeOf(path)) ?? 0;
  const track = await openTrack({ size, read: (start, length) => readRange(path, start, length) });
  return track && { ...track, path };
}

export async function readTracks(paths) {
  const tracks = [];
  for (const path of paths) tracks.push(await readTrack(path));
  return tracks.filter(Boolean);
}

export async function existingAudio(path) {
  if ((await sizeOf(path)) === null) throw new UserError(strings.common.errors.fileMissing);
  return path;
}

export const saveTracks = (tracks, path) => writeInPieces(path, (write) => writeTracks(tracks, write));
