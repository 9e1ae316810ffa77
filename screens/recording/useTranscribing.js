import { useNavigation } from 'expo-router';
import { FREE_LIMITS } from '../../config/premium';
import { usePaywall } from '../../hooks/usePaywall';
import { hasPremium } from '../../jobs/premium/subscription';
import { transcribe } from '../../jobs/recording/transcribe';
import { reportError } from '../../jobs/reportError';
import { strings } from '../../locales';
import { confirm } from '../../stores/overlays';
import { recordings } from '../../stores/recordings';

const text = strings.recording.transcript;

const confirmOverwriting = () =>
  confirm({
    title: text.overwriteTitle,
    message: text.overwriteMessage,
    confirmLabel: text.overwrite,
    destructive: true,
  });

/** The two ways to transcribe a Recording, with the free limit. Subscribing carries on where it stopped. */
export function useTranscribing(id) {
  const navigation = useNavigation();
  const openPaywall = usePaywall();

  async function run(resume) {
    const maxSeconds = hasPremium() ? Infinity : FREE_LIMITS.transcriptionSeconds;
    const { wasCut } = await transcribe(id, { resume, maxSeconds });
    if (wasCut && navigation.isFocused()) openPaywall('transcription', transcribeRest);
  }

  const transcribeRest = () => run(true).catch(reportError);

  async function transcribeAll(hasTypedText) {
    const { transcriptEdited, transcriptUri } = recordings.get(id);
    const hasEdits = hasTypedText || (transcriptEdited && transcriptUri);
    if (!hasEdits || (await confirmOverwriting())) await run(false).catch(reportError);
  }

  return { transcribeAll, transcribeRest };
}
