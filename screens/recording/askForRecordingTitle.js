import { renameRecording } from '../../jobs/recording/organizeRecording';
import { strings } from '../../locales';
import { askText } from '../../stores/overlays';

export const askForRecordingTitle = ({ id, title }) =>
  askText({
    title: strings.recording.detail.renameTitle,
    label: strings.common.title,
    initialValue: title,
    onSubmit: (typed) => renameRecording(id, typed),
  });
