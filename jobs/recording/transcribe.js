import { Cancelled, UserError } from '../../lib/errors';
import { hasHeardText, reachesBeyond } from '../../lib/transcript';
import { strings } from '../../locales';
import { whileAwake } from '../../services/keepAwake';
import { holdReading } from '../../stores/reading';
import { recordings, useTranscripts } from '../../stores/recordings';
import { settings } from '../../stores/settings';
import { hearRecording } from './hearRecording';
import { forgetTypedText, readTranscript, saveTypedText, writeTranscript } from './transcriptText';

let current = null;

/** Starts a transcript or carries one on, saving its text as it arrives. */
async function addToText(recording, options) {
  const { id } = recording;
  const { from, language } = options;
  await recordings.update(id, { transcriptState: 'running', transcriptProblem: null });
  const fields = {
    language,
    transcriptHeard: true,
    transcriptEdited: Boolean(from) && recording.transcriptEdited,
  };
  return hearRecording(recording, {
    ...options,
    text: await readTranscript(id),
    onText: ({ text, resumeAt }) => writeTranscript(id, text, { ...fields, resumeAt }),
  });
}

/** Writes nothing until the new text is complete, so whatever ends the run leaves the old one. */
async function replaceText(recording, options) {
  let latest;
  const problem = await hearRecording(recording, {
    ...options,
    text: '',
    onText: async (heard) => (latest = heard),
  });
  if (problem) return problem;
  await writeTranscript(recording.id, latest.text, {
    language: options.language,
    resumeAt: latest.resumeAt,
    transcriptState: 'done',
    transcriptProblem: null,
    transcriptHeard: true,
    transcriptEdited: false,
  });
  return null;
}

/** `wasHeard` tells a transcript from typed notes, which the state no longer does once it has been failed. */
const recordOutcome = (id, problem, wasHeard) =>
  recordings.update(id, (recording) => {
    const transcriptHeard = hasHeardText({ transcriptHeard: wasHeard, ...recording });
    const withoutProblem = transcriptHeard ? 'done' : 'none';
    return {
      transcriptHeard,
      transcriptProblem: problem,
      transcriptState: problem ? 'failed' : withoutProblem,
    };
  });

async function run(id, { resume, maxSeconds, signal }) {
  await saveTypedText(id);
  forgetTypedText(id);
  const recording = recordings.get(id);
  if (!recording) throw new UserError(strings.common.errors.deleted);
  const from = resume ? recording.resumeAt : null;
  if (reachesBeyond(recording, maxSeconds)) return { wasCut: true };

  const hear = recording.transcriptUri && !from ? replaceText : addToText;
  const language = from ? recording.language : settings.get().language;
  const onProgress = (done, total) => useTranscripts.setState({ running: { id, done, total } });
  let problem = 'stopped';
  try {
    problem = await hear(recording, { from, language, maxSeconds, signal, onProgress });
    return { wasCut: [null, 'noSpeech'].includes(problem) && recording.durationSec > maxSeconds };
  } catch (error) {
    if (!(error instanceof Cancelled)) throw error;
    problem = null;
    return { wasCut: false };
  } finally {
    await recordOutcome(id, problem, hasHeardText(recording));
  }
}

/**
 * Transcribes up to `maxSeconds` of a Recording, from its start or, with `resume`, from where it
 * stopped. It carries on when its screen closes. A transcript that reaches beyond `maxSeconds` is left
 * as it is. Resolves to `{ wasCut }`.
 */
export async function transcribe(id, options) {
  if (current?.id === id) return { wasCut: false };
  if (current) throw new UserError(strings.recording.transcript.oneAtATime);
  const controller = new AbortController();
  useTranscripts.setState({ running: { id, done: 0, total: 0 } });
  const release = holdReading();
  const finished = whileAwake(() => run(id, { ...options, signal: controller.signal })).finally(() => {
    release();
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
