import { typedTitle } from '../../lib/titles';
import { recordings } from '../../stores/recordings';
import { defaultRecordingTitle } from './newRecordingRecord';
import { removeTake } from './takes';
import { stopTranscribing } from './transcribe';
import { forgetTypedText } from './transcriptText';

export const renameRecording = (id, text) =>
  recordings.update(id, ({ createdAt }) => ({ title: typedTitle(text, defaultRecordingTitle(createdAt)) }));

export async function deleteRecording({ id, createdAt }) {
  await stopTranscribing(id);
  // A take that could not be removed after its save would bring the Recording back at launch.
  await removeTake({ id, startedAt: Date.parse(createdAt) });
  await recordings.remove(id);
  forgetTypedText(id);
}
