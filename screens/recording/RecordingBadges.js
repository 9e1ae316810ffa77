import { Badge, BadgeRow } from '../../components/Badge';
import { formatDuration } from '../../lib/format';
import { strings } from '../../locales';

const TONES = { none: 'secondary', running: 'primary', done: 'success', partial: 'warning', failed: 'error' };

export function RecordingBadges({ recording: { durationSec, transcriptState, resumeAt }, children }) {
  const state = resumeAt && transcriptState !== 'running' ? 'partial' : transcriptState;
  return (
    <BadgeRow>
      <Badge tone="primary" label={formatDuration(durationSec)} />
      <Badge tone={TONES[state]} label={strings.recording.transcript.states[state]} />
      {children}
    </BadgeRow>
  );
}
