import { PIECE, RECOGNIZER } from '../../config/recording';
import { nextPiece, secondsOf, storedExtensionOf } from '../../lib/audio/tracks';
import { UserError, throwIfCancelled } from '../../lib/errors';
import { pause } from '../../lib/pause';
import { compareHearings } from '../../lib/repeatedWords';
import { appendPhrase } from '../../lib/transcript';
import { strings } from '../../locales';
import { uriOf } from '../../services/files';
import { openRecognizer } from '../../services/speech';
import { withScratchFolder } from '../scratch';
import { readTrack, saveTracks } from './audioFiles';

/** Hears one piece, trying again after a passing fault. `onWords` gets the piece's words so far. */
const hearPiece = (piece, { recognize, signal, onWords }) =>
  withScratchFolder(async (folder) => {
    const path = `${folder}/piece.${storedExtensionOf(piece)}`;
    await saveTracks([piece], path);
    const uri = await uriOf(path);
    for (let attempt = 1; ; attempt += 1) {
      let words = '';
      throwIfCancelled(signal);
      const problem = await recognize(uri, {
        seconds: secondsOf(piece),
        signal,
        onPhrase: (phrase) => onWords((words = appendPhrase(words, phrase, { startsPiece: false }))),
      });
      throwIfCancelled(signal);
      if (problem !== 'failed' || attempt === RECOGNIZER.attempts) return { words, problem };
      await pause(RECOGNIZER.retryMs);
    }
  });

/** Adds a piece's words to a text, but for those that it has had already. */
function extended({ text, alreadyHeard }, words) {
  const { added, ahead } = compareHearings(alreadyHeard, words);
  return { text: added ? appendPhrase(text, added, { startsPiece: true }) : text, alreadyHeard: ahead };
}

const resumePoint = (seconds, { text, alreadyHeard }) => ({ seconds, textLength: text.length, alreadyHeard });

/**
 * Hears a Recording up to `maxSeconds`, carrying `text` on from the resume point `from` if there is one.
 * `onText({ text, resumeAt })` gets each longer text. Resolves to a problem or null.
 *
 * A resume point is a time in `seconds` and the `textLength` reached by then. Inside a piece it also has
 * the piece's end, `untilSeconds`. `alreadyHeard` is words after that time which the text has had.
 */
export async function hearRecording(
  { audioUri, durationSec },
  { text, from, language, maxSeconds, signal, onProgress, onText },
) {
  const { recognize, problem: refusal } = await openRecognizer(language);
  if (refusal) return refusal;
  const track = await readTrack(audioUri);
  if (!track) throw new UserError(strings.common.errors.fileMissing);

  const isCut = durationSec > maxSeconds;
  const total = isCut ? maxSeconds : secondsOf(track);
  let seconds = from?.seconds ?? 0;
  let settled = { text: text.slice(0, from?.textLength), alreadyHeard: from?.alreadyHeard };
  let longestText = text;
  let longestSeconds = PIECE.seconds;
  let saving = Promise.resolve();

  function showWords(words, untilSeconds) {
    const soFar = extended(settled, words).text;
    if (soFar.length <= longestText.length) return;
    longestText = soFar;
    saving = onText({ text: soFar, resumeAt: { ...resumePoint(seconds, settled), untilSeconds } });
    // The failure is raised below, once the recogniser has let go of the piece.
    saving.catch(() => {});
  }

  for (let next; (next = await nextPiece(track, seconds, total, longestSeconds));) {
    const { piece, toSeconds } = next;
    onProgress(seconds, total);
    const onWords = (soFar) => showWords(soFar, toSeconds);
    const { words, problem } = await hearPiece(piece, { recognize, signal, onWords }).finally(() => saving);
    if (problem && problem !== 'endedEarly') return problem;
    // Where the recogniser gave up is not known, so it hears a shorter piece from the same start.
    if (problem && secondsOf(piece) > PIECE.shortestSeconds) {
      longestSeconds = secondsOf(piece) / 2;
      continue;
    }
    longestSeconds = Math.min(PIECE.seconds, 2 * longestSeconds);
    seconds = toSeconds;
    settled = extended(settled, words);
    longestText = settled.text;
    const resumeAt = !isCut && seconds >= total ? null : resumePoint(seconds, settled);
    if (settled.text) await onText({ text: settled.text, resumeAt });
  }
  return settled.text ? null : 'noSpeech';
}
