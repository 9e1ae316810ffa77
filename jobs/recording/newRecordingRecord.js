import { secondsOf } from '../../lib/audio/tracks';
import { formatStamp } from '../../lib/format';
import { totalOf } from '../../lib/numbers';
import { strings } from '../../locales';
import { settings } from '../../stores/settings';

export const defaultRecordingTitle = (createdAt) =>
  strings.recording.defaultTitle(formatStamp(new Date(createdAt)));

export const newRecordingRecord = ({ startedAt, tracks, ...fields }) => ({
  title: defaultRecordingTitle(startedAt),
  durationSec: Math.max(1, Math.round(totalOf(tracks, secondsOf))),
  language: settings.get().language,
  transcriptState: 'none',
  transcriptUri: null,
  transcriptProblem: null,
  transcriptEdited: false,
  resumeAt: null,
  createdAt: new Date(startedAt).toISOString(),
  ...fields,
});
