import { transcriptBlocks } from '../../lib/transcript';
import { recordings } from '../../stores/recordings';
import { createDocument } from '../documents/createDocument';
import { writeTextPdf } from '../writeTextPdf';
import { readTranscript } from './transcriptText';

/** Makes a Document of a Recording's transcript, as it stands on screen. */
export async function exportTranscript(id, options) {
  const recording = recordings.get(id);
  const blocks = transcriptBlocks(recording, await readTranscript(id));
  return createDocument({ title: recording.title, source: 'recording' }, ({ fileUri }) =>
    writeTextPdf(fileUri, blocks, options),
  );
}
