import { Badge, BadgeRow, Facts } from '../../components/Badge';
import { formatDuration } from '../../lib/format';
import { strings } from '../../locales';
import { useTranscripts } from '../../stores/recordings';

const TONES = { none: 'secondary', running: 'primary', done: 'success', partial: 'warning', failed: 'error' };

export function RecordingBadges({ recording: { id, durationSec, transcriptState, resumeAt }, children }) {
  const isRunning = useTranscripts(({ running }) => running?.id === id);
  const stored = resumeAt ? 'partial' : transcriptState;
  const state = isRunning ? 'running' : stored;
  return (
    <BadgeRow>
      <Facts facts={[formatDuration(durationSec)]} />
      <Badge tone={TONES[state]} label={strings.recording.transcript.states[state]} />
      {children}
    </BadgeRow>
  );
}
