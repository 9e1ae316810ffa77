import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { TRANSCRIPT_SAVE_DELAY_MS } from '../config/recording';
import { reportError } from '../jobs/reportError';
import { readTranscript, saveTypedText, typeTranscript } from '../jobs/recording/transcriptText';
import { useTranscripts } from '../stores/recordings';

/** A Recording's editable text, which saves itself. `text` is null until it has been read. */
export function useTranscript({ id, transcriptUri }) {
  const draft = useTranscripts((state) => state.drafts[id]);
  const [stored, setStored] = useState({ text: null });
  const [saveError, setSaveError] = useState(null);
  const save = useCallback(() => saveTypedText(id).then(() => setSaveError(null), setSaveError), [id]);

  useEffect(() => {
    readTranscript(id).then(
      (text) => setStored({ text }),
      (error) => setStored({ text: null, error }),
    );
  }, [id, transcriptUri]);

  // Not put off by each key, or steady typing would never be saved.
  const isUnsaved = Boolean(draft) && !draft.isSaved;
  useEffect(() => {
    if (!isUnsaved) return undefined;
    const timer = setInterval(save, TRANSCRIPT_SAVE_DELAY_MS);
    return () => clearInterval(timer);
  }, [isUnsaved, save]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', save);
    return () => {
      subscription.remove();
      saveTypedText(id).catch(reportError);
    };
  }, [id, save]);

  return {
    text: draft?.text ?? stored.text,
    readError: stored.error,
    saveError,
    type: (text) => typeTranscript(id, text),
    save,
  };
}
