import { create } from 'zustand';
import { createCollection } from './createCollection';
import { isDate, isText } from './recordFormat';

export const recordings = createCollection({
  name: 'recording',
  folder: 'recordings',
  isValid: ({
    title,
    audioUri,
    durationSec,
    sizeBytes,
    transcriptState,
    transcriptUri,
    language,
    createdAt,
  }) =>
    [title, audioUri, language, transcriptUri ?? ''].every(isText) &&
    [durationSec, sizeBytes].every(Number.isInteger) &&
    ['none', 'running', 'done', 'failed'].includes(transcriptState) &&
    isDate(createdAt),
});

/** `phase` is starting, denied, recording, paused, saving, unsaved or ended. */
export const FRESH_RECORDER = {
  phase: 'starting',
  seconds: 0,
  level: 0,
  notice: null,
  hearsNothing: false,
  worksWhileLocked: true,
  savedId: null,
};

export const useRecorder = create(() => FRESH_RECORDER);

/** `running` is null or the one transcription under way, `{ id, done, total }`. `drafts` is typed text by id. */
export const useTranscripts = create(() => ({ running: null, drafts: {} }));
