import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useJob } from '../../hooks/useJob';
import { downloadLanguage } from '../../jobs/recording/downloadLanguage';
import { partialLabelOf } from '../../lib/transcript';
import { strings } from '../../locales';
import { openSystemSettings } from '../../services/systemSettings';
import { settings } from '../../stores/settings';

const text = strings.recording.transcript;

const REMEDIES = {
  permission: { label: strings.common.openSettings, apply: openSystemSettings },
  needsDownload: { label: text.download, apply: () => downloadLanguage(settings.get().language) },
};

/** Why a transcript is missing or partial, and what can be done about it. */
export function TranscriptNotice({ recording, onTranscribeRest }) {
  const { transcriptProblem, resumeAt } = recording;
  const job = useJob();
  if (!transcriptProblem && !resumeAt) return null;
  const remedy = REMEDIES[transcriptProblem];
  const message = transcriptProblem ? text.problems[transcriptProblem] : partialLabelOf(recording);
  return (
    <Notice tone={transcriptProblem ? 'error' : 'warning'} message={message}>
      {remedy && <Button label={remedy.label} busy={job.busy} onPress={() => job.run(remedy.apply)} />}
      {resumeAt && <Button label={text.transcribeRest} onPress={onTranscribeRest} />}
    </Notice>
  );
}
