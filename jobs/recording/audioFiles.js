import { openTrack, writeTracks } from '../../lib/audio/tracks';
import { writeInPieces } from '../../services/files';
import { rangesOf } from '../rangesOf';

/** The track of a sound file, with its `path`; null when the file is missing or holds no sound. */
export async function readTrack(path) {
  const file = await rangesOf(path);
  const track = file.size === null ? null : await openTrack(file);
  return track && { ...track, path };
}

export async function readTracks(paths) {
  const tracks = [];
  for (const path of paths) tracks.push(await readTrack(path));
  return tracks.filter(Boolean);
}

export const saveTracks = (tracks, path) => writeInPieces(path, (write) => writeTracks(tracks, write));
