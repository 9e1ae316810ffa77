import { useNavigation } from 'expo-router';
import { FREE_LIMITS } from '../../config/premium';
import { usePaywall } from '../../hooks/usePaywall';
import { hasPremium } from '../../jobs/premium/subscription';
import { transcribe } from '../../jobs/recording/transcribe';
import { saveTypedText } from '../../jobs/recording/transcriptText';
import { reportError } from '../../jobs/reportError';
import { formatDuration } from '../../lib/format';
import { reachesBeyond } from '../../lib/transcript';
import { strings } from '../../locales';
import { confirm } from '../../stores/overlays';
import { recordings } from '../../stores/recordings';

const text = strings.recording.transcript;

const allowedSeconds = () => (hasPremium() ? Infinity : FREE_LIMITS.transcriptionSeconds);

function confirmReplacing({ transcriptEdited, durationSec }) {
  const limit = allowedSeconds();
  return confirm({
    title: transcriptEdited ? text.replaceEditsTitle : text.replaceTitle,
    message: durationSec > limit ? text.replaceWithPart(formatDuration(limit)) : text.replaceMessage,
    confirmLabel: text.replace,
    destructive: true,
  });
}

/** The two ways to transcribe a Recording, with the free limit. Subscribing carries on where it stopped. */
export function useTranscribing(id) {
  const navigation = useNavigation();
  const openPaywall = usePaywall();

  async function run(resume) {
    const { wasCut } = await transcribe(id, { resume, maxSeconds: allowedSeconds() });
    if (wasCut && navigation.isFocused()) openPaywall('transcription', transcribeRest);
  }

  const transcribeRest = () => run(true).catch(reportError);

  async function askAndRun() {
    await saveTypedText(id);
    const recording = recordings.get(id);
    if (reachesBeyond(recording, allowedSeconds())) openPaywall('transcription', transcribeAll);
    else if (!recording.transcriptUri || (await confirmReplacing(recording))) await run(false);
  }

  const transcribeAll = () => askAndRun().catch(reportError);

  return { transcribeAll, transcribeRest };
}
