import { PIECE, RECOGNIZER } from '../../config/recording';
import { nextPiece, secondsOf, storedExtensionOf } from '../../lib/audio/tracks';
import { Cancelled, UserError, throwIfCancelled } from '../../lib/errors';
import { pause } from '../../lib/pause';
import { appendPhrase } from '../../lib/transcript';
import { strings } from '../../locales';
import { uriOf } from '../../services/files';
import { whileAwake } from '../../services/keepAwake';
import { openRecognizer } from '../../services/speech';
import { recordings, useTranscripts } from '../../stores/recordings';
import { settings } from '../../stores/settings';
import { withScratchFolder } from '../scratch';
import { readTrack, saveTracks } from './audioFiles';
import { forgetDraft, readTranscript, saveDraft, writeTranscript } from './transcriptText';

let current = null;

/** Hears one piece, trying again after a passing fault. `onText` gets the text whenever it has grown. */
async function hearPiece({ recognize, signal }, { uri, seconds }, textBefore, onText) {
  let longest = textBefore;
  for (let attempt = 1; ; attempt += 1) {
    let text = textBefore;
    throwIfCancelled(signal);
    const problem = await recognize(uri, {
      seconds,
      signal,
      onPhrase(phrase) {
        text = appendPhrase(text, phrase, { startsPiece: text === textBefore });
        if (text.length > longest.length) onText((longest = text));
      },
    });
    throwIfCancelled(signal);
    if (problem !== 'failed' || attempt === RECOGNIZER.attempts) return { text, problem };
    await pause(RECOGNIZER.retryMs);
  }
}

/** Resolves to a problem or null. A transcript is replaced only once there are words to replace it with. */
async function hearRecording(
  { id, audioUri, durationSec, transcriptEdited },
  { from, language, maxSeconds, signal },
) {
  const { recognize, problem: refusal } = await openRecognizer(language);
  if (refusal) return refusal;
  const track = await readTrack(audioUri);
  if (!track) throw new UserError(strings.common.errors.fileMissing);

  const isCut = durationSec > maxSeconds;
  const total = isCut ? maxSeconds : secondsOf(track);
  let seconds = from?.seconds ?? 0;
  let text = from ? (await readTranscript(id)).slice(0, from.textLength) : '';
  let saving = Promise.resolve();
  const save = (saved, resumeAt) =>
    writeTranscript(id, saved, { language, resumeAt, transcriptEdited: Boolean(from) && transcriptEdited });

  let longestSeconds = PIECE.seconds;
  for (let next; (next = await nextPiece(track, seconds, total, longestSeconds));) {
    const length = secondsOf(next.piece);
    useTranscripts.setState({ running: { id, done: seconds, total } });
    const pieceStart = { seconds, textLength: text.length };
    const heard = await withScratchFolder(async (folder) => {
      const path = `${folder}/piece.${storedExtensionOf(track)}`;
      await saveTracks([next.piece], path);
      return hearPiece({ recognize, signal }, { uri: await uriOf(path), seconds: length }, text, (soFar) => {
        saving = save(soFar, pieceStart);
        // The failure is raised below, once the recogniser has let go of the piece.
        saving.catch(() => {});
      });
    }).finally(() => saving);
    if (heard.problem && heard.problem !== 'endedEarly') return heard.problem;
    // Where the recogniser gave up is not known, so it hears a shorter piece from the same start.
    if (heard.problem && length > PIECE.shortestSeconds) {
      longestSeconds = length / 2;
      continue;
    }
    longestSeconds = Math.min(PIECE.seconds, 2 * longestSeconds);
    seconds = next.toSeconds;
    text = heard.text;
    const isWhole = !isCut && seconds >= total;
    if (text) await save(text, isWhole ? null : { seconds, textLength: text.length });
  }
  return text ? null : 'noSpeech';
}

async function run(id, { resume, maxSeconds, signal }) {
  await saveDraft(id);
  const recording = await recordings.update(id, { transcriptState: 'running', transcriptProblem: null });
  forgetDraft(id);
  const from = resume ? recording.resumeAt : null;
  const language = from ? recording.language : settings.get().language;
  let problem = 'stopped';
  try {
    problem = await hearRecording(recording, { from, language, maxSeconds, signal });
  } catch (error) {
    if (!(error instanceof Cancelled)) throw error;
  } finally {
    await recordings.update(id, { transcriptState: problem ? 'failed' : 'done', transcriptProblem: problem });
  }
  return { wasCut: [null, 'noSpeech'].includes(problem) && recording.durationSec > maxSeconds };
}

/**
 * Transcribes up to `maxSeconds` of a Recording, from its start or, with `resume`, from where it
 * stopped. It carries on when its screen closes. Resolves to `{ wasCut }`.
 */
export async function transcribe(id, options) {
  if (current?.id === id) return { wasCut: false };
  if (current) throw new UserError(strings.recording.transcript.oneAtATime);
  const controller = new AbortController();
  useTranscripts.setState({ running: { id, done: 0, total: 0 } });
  const finished = whileAwake(() => run(id, { ...options, signal: controller.signal })).finally(() => {
    current = null;
    useTranscripts.setState({ running: null });
  });
  current = { id, controller, finished };
  return finished;
}

/** Stops the Recording's transcription, if it has one, and waits for its last write. */
export async function stopTranscribing(id) {
  if (current?.id !== id) return;
  current.controller.abort();
  await Promise.allSettled([current.finished]);
}
