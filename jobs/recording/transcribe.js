import { RECOGNIZER } from '../../config/recording';
import { extensionOf, nextPiece, secondsOf } from '../../lib/audio/tracks';
import { Cancelled, UserError, throwIfCancelled } from '../../lib/errors';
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

const delay = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

/** Hears one piece, trying again after a passing fault. `onText` gets the text whenever it has grown. */
async function hearPiece({ recognize, signal }, uri, textBefore, onText) {
  let longest = textBefore;
  for (let attempt = 1; ; attempt += 1) {
    let text = textBefore;
    throwIfCancelled(signal);
    const problem = await recognize(uri, {
      signal,
      onPhrase(phrase) {
        text = appendPhrase(text, phrase, { startsPiece: text === textBefore });
        if (text.length > longest.length) onText((longest = text));
      },
    });
    throwIfCancelled(signal);
    if (problem !== 'failed' || attempt === RECOGNIZER.attempts) return { text, problem };
    await delay(RECOGNIZER.retryMs);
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

  for (let next; (next = await nextPiece(track, seconds, total)); seconds = next.toSeconds) {
    useTranscripts.setState({ running: { id, done: seconds, total } });
    const pieceStart = { seconds, textLength: text.length };
    const heard = await withScratchFolder(async (folder) => {
      const path = `${folder}/piece.${extensionOf(track)}`;
      await saveTracks([next.piece], path);
      return hearPiece({ recognize, signal }, await uriOf(path), text, (soFar) => {
        saving = save(soFar, pieceStart);
        // The failure is raised below, once the recogniser has let go of the piece.
        saving.catch(() => {});
      });
    }).finally(() => saving);
    if (heard.problem) return heard.problem;
    text = heard.text;
    const isWhole = !isCut && next.toSeconds >= total;
    if (text) await save(text, isWhole ? null : { seconds: next.toSeconds, textLength: text.length });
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
