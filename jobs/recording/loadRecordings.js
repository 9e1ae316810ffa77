import { UserError, describeError } from '../../lib/errors';
import { nameOf } from '../../lib/locations';
import { strings } from '../../locales';
import { showToast } from '../../stores/overlays';
import { recordings, useTranscripts } from '../../stores/recordings';
import { readTracks } from './audioFiles';
import { newRecordingRecord } from './newRecordingRecord';
import { saveEarlierTakes } from './recorder';

const isTranscript = (path) => path.endsWith('.txt');

async function rebuildRecord(id, paths) {
  const [track] = await readTracks(paths.filter((path) => !isTranscript(path)));
  if (!track) return null;
  const transcriptUri = paths.find(isTranscript) ?? null;
  return newRecordingRecord({
    id,
    // A stored file's name starts with the time that it was written.
    startedAt: parseInt(nameOf(track.path), 10) || Date.now(),
    tracks: [track],
    audioUri: track.path,
    sizeBytes: track.source.size,
    transcriptUri,
    transcriptState: transcriptUri ? 'done' : 'none',
    transcriptEdited: transcriptUri !== null,
  });
}

export const loadRecordings = () => recordings.load();

export async function markStoppedTranscriptions() {
  for (const { id, transcriptState } of recordings.all()) {
    if (transcriptState === 'running' && useTranscripts.getState().running?.id !== id) {
      await recordings.update(id, { transcriptState: 'failed', transcriptProblem: 'stopped' });
    }
  }
}

/** Mends what a kill, a full disk or a damaged record left. */
export async function recoverRecordings() {
  const { saved, errors } = await saveEarlierTakes();
  if (saved.length > 0) showToast({ tone: 'primary', title: strings.recording.recovered });
  await recordings.recover(rebuildRecord);
  await markStoppedTranscriptions();
  if (errors.length > 0) throw new UserError(strings.recording.recorder.unsaved(describeError(errors[0])));
}
