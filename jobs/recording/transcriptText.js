import pLimit from 'p-limit';
import { resumePointAfterEdit } from '../../lib/transcript';
import { readText, writeFile } from '../../services/files';
import { recordings, useTranscripts } from '../../stores/recordings';

// One queue, so that an older text never lands after a newer one.
const inTurn = pLimit(1);

const draftOf = (id) => useTranscripts.getState().drafts[id];

const readStored = async (id) => {
  const { transcriptUri } = recordings.get(id) ?? {};
  return transcriptUri ? readText(transcriptUri) : '';
};

const store = (id, text, fields) =>
  recordings.withFiles(id, async (newPath) => {
    const transcriptUri = text.trim() ? newPath('txt') : null;
    if (transcriptUri) await writeFile(transcriptUri, text);
    return recordings.update(id, { ...fields, transcriptUri });
  });

/** The transcript as the user last saw it, typed text included. */
export const readTranscript = (id) => inTurn(() => draftOf(id)?.text ?? readStored(id));

export const writeTranscript = (id, text, fields) => inTurn(store, id, text, fields);

const setDraft = (id, draft) =>
  useTranscripts.setState(({ drafts }) => ({ drafts: { ...drafts, [id]: draft } }));

/** Typed text outlives its screen, so a failed save loses nothing while the app runs. */
export const typeTranscript = (id, text) => setDraft(id, { text, isSaved: false });

export const forgetTypedText = (id) => setDraft(id, undefined);

export const saveTypedText = (id) =>
  inTurn(async () => {
    const draft = draftOf(id);
    if (!draft || draft.isSaved || !recordings.get(id)) return;
    const { resumeAt } = recordings.get(id);
    await store(id, draft.text, {
      transcriptEdited: true,
      resumeAt: resumeAt && resumePointAfterEdit(resumeAt, await readStored(id), draft.text),
    });
    if (draftOf(id) === draft) setDraft(id, { ...draft, isSaved: true });
  });
