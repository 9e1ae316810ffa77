// A track is the whole samples or frames of a sound file, whether or not its recorder closed it.
import { PIECE } from '../../config/recording';
import { totalOf } from '../numbers';
import { aac } from './aac';
import { FRAME_SAMPLES } from './adts';
import { tagAt } from './source';
import { wav } from './wav';

const SMALLEST_FILE_BYTES = 12;
// About a quarter of a second: longer than the gaps inside a word.
const PAUSE_STEPS = 4;

/** Resolves to null when the source holds no sound. */
export async function openTrack(source) {
  if (source.size < SMALLEST_FILE_BYTES) return null;
  const format = tagAt(await source.read(0, 4), 0) === 'RIFF' ? wav : aac;
  const track = await format.open(source);
  return track?.units > 0 ? { ...track, format } : null;
}

export const secondsOf = (track) => track.units / track.unitsPerSecond;

export const storedExtensionOf = (track) => track.format.extension;

/** Writes tracks of one format, in order, as one well-formed file that can be scrubbed. */
export const writeTracks = (tracks, write) => tracks[0].format.write(tracks, write);

/** The `{ offset, bytes }` overwrites that make the track's own file playable without copying it. */
export const repairsOf = (track) => track.format.repairs(track);

// The nudge keeps a time that came from a unit from rounding down to the unit before.
const unitAt = (track, seconds) => Math.min(track.units, Math.floor(seconds * track.unitsPerSecond + 1e-6));

async function slice(track, from, to) {
  const { offsetOf } = track.format;
  return { ...track, start: await offsetOf(track, from), end: await offsetOf(track, to), units: to - from };
}

async function quietestUnit(track, from, to) {
  const stepUnits = FRAME_SAMPLES / track.format.samplesPerUnit;
  const levels = await track.format.levels(await slice(track, from, to), stepUnits);
  const loudness = levels
    .slice(PAUSE_STEPS - 1)
    .map((_, step) => totalOf(levels.slice(step, step + PAUSE_STEPS)));
  return from + (loudness.lastIndexOf(Math.min(...loudness)) + PAUSE_STEPS / 2) * stepUnits;
}

/**
 * The piece of a track that starts at `fromSeconds`: `{ piece, toSeconds }`, or null once
 * `untilSeconds` is reached. Successive pieces neither overlap nor leave a gap.
 */
export async function nextPiece(track, fromSeconds, untilSeconds, longestSeconds = PIECE.seconds) {
  const from = unitAt(track, fromSeconds);
  const until = unitAt(track, untilSeconds);
  if (from >= until) return null;
  const latest = unitAt(track, fromSeconds + longestSeconds);
  const searchSeconds = Math.min(PIECE.searchSeconds, longestSeconds / 2);
  const earliest = unitAt(track, fromSeconds + longestSeconds - searchSeconds);
  const to = latest >= until ? until : await quietestUnit(track, earliest, latest);
  return { piece: await slice(track, from, to), toSeconds: to / track.unitsPerSecond };
}
