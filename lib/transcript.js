import { strings } from '../locales';
import { formatDate, formatDuration } from './format';

const ENDS_SENTENCE = /[.?!…。？！؟।]$/;
const ENDS_UNSPACED = /[\s\u3000-\u30FF\u3400-\u9FFF\uFF00-\uFFEF]$/;

/** Adds a recognised phrase. A piece that follows a whole sentence starts a paragraph. */
export function appendPhrase(text, phrase, { startsPiece }) {
  const ending = text.slice(-1);
  if (startsPiece && ENDS_SENTENCE.test(ending)) return `${text}\n\n${phrase}`;
  return text === '' || ENDS_UNSPACED.test(ending) ? text + phrase : `${text} ${phrase}`;
}

/** Carrying on must keep every edit, and leave out the words of an unfinished piece that the text has had. */
export const resumePointAfterEdit = (resumeAt, textBefore, edited) => ({
  ...resumeAt,
  textLength: edited.length,
  alreadyHeard: `${resumeAt.alreadyHeard ?? ''} ${textBefore.slice(resumeAt.textLength)}`.trim(),
});

/** Whether a Recording's text began as a transcript, rather than as typed notes. */
export const hasHeardText = ({ transcriptUri, transcriptHeard, transcriptState }) =>
  Boolean(transcriptUri) && (transcriptHeard ?? transcriptState !== 'none');

/** Whether a Recording's transcript covers more than its first `seconds`. */
export function reachesBeyond(recording, seconds) {
  const { resumeAt, durationSec } = recording;
  const reach = resumeAt?.untilSeconds ?? resumeAt?.seconds ?? Infinity;
  return hasHeardText(recording) && Math.min(reach, durationSec) > seconds;
}

/** "Partial transcript: the first 3:00 of 12:40.", or null when the whole Recording was heard. */
export function partialLabelOf({ resumeAt, transcriptState, durationSec }) {
  const { states, partial } = strings.recording.transcript;
  if (!resumeAt) return null;
  // One that broke off ends somewhere inside a piece.
  if (transcriptState !== 'done' || resumeAt.untilSeconds || !resumeAt.seconds) return states.partial;
  return partial(formatDuration(Math.round(resumeAt.seconds)), formatDuration(durationSec));
}

/** The text blocks of an exported transcript. */
export function transcriptBlocks(recording, text) {
  const details = `${formatDate(recording.createdAt)} · ${formatDuration(recording.durationSec)}`;
  const caption = [details, partialLabelOf(recording)].filter(Boolean).join('\n');
  return [
    { text: recording.title, size: 20, weight: 'bold' },
    { text: caption, size: 10, color: '#666666', gapAfter: 16 },
    { text: text.trim(), size: 11 },
  ];
}
