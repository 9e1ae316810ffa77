import { router, useLocalSearchParams } from 'expo-router';
import { Badge } from '../../components/Badge';
import { ActionRow, HalfButton, IconButton } from '../../components/Button';
import { DeleteItemButton, ItemGone, ItemHeading } from '../../components/ItemParts';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { useJob } from '../../hooks/useJob';
import { useTranscript } from '../../hooks/useTranscript';
import { exportTranscript } from '../../jobs/recording/exportTranscript';
import { deleteRecording } from '../../jobs/recording/organizeRecording';
import { stopTranscribing } from '../../jobs/recording/transcribe';
import { shareFile } from '../../jobs/shareFile';
import { formatDuration, formatSize } from '../../lib/format';
import { strings } from '../../locales';
import { recordings, useTranscripts } from '../../stores/recordings';
import { Excerpt } from '../text/Excerpt';
import { askForRecordingTitle } from './askForRecordingTitle';
import { PlayerCard } from './PlayerCard';
import { RecordingBadges } from './RecordingBadges';
import { TranscriptCard } from './TranscriptCard';
import { TranscriptNotice } from './TranscriptNotice';
import { useTranscribing } from './useTranscribing';

const { detail: text, transcript: transcriptText } = strings.recording;

function RecordingDetail({ recording }) {
  const { id, title, durationSec } = recording;
  const { find } = useLocalSearchParams();
  const running = useTranscripts((state) => (state.running?.id === id ? state.running : null));
  const transcript = useTranscript(recording);
  const { transcribeAll, transcribeRest } = useTranscribing(id);
  const exporting = useJob();
  const sharing = useJob();
  const hasText = !!transcript.text?.trim();

  const exportPdf = () =>
    exporting.run(async (options) => {
      const document = await exportTranscript(id, options);
      router.navigate(`/document/${document.id}`);
    });
  const share = () => sharing.run(() => shareFile(recording.audioUri, { title, ownerId: id }));
  const question = { title: text.deleteTitle(title), message: text.deleteMessage };

  return (
    <Screen
      endsInField
      title={text.title}
      action={<DeleteItemButton question={question} onDelete={() => deleteRecording(recording)} />}
    >
      <ItemHeading
        title={title}
        actions={
          <IconButton icon="share-outline" tone="primary" label={strings.sharing.sound} onPress={share} />
        }
        onRename={() => askForRecordingTitle(recording)}
      >
        <RecordingBadges recording={recording}>
          <Badge label={formatSize(recording.sizeBytes)} />
        </RecordingBadges>
      </ItemHeading>
      <Excerpt record={recording} query={find} />
      <PlayerCard recording={recording} />
      {running && (
        <Progress
          label={transcriptText.progress(
            formatDuration(running.done),
            formatDuration(running.total || durationSec),
          )}
          progress={running}
          onCancel={() => stopTranscribing(id)}
        />
      )}
      {exporting.busy && (
        <Progress label={text.exporting} progress={exporting.progress} onCancel={exporting.cancel} />
      )}
      {!running && !exporting.busy && (
        <>
          <ActionRow>
            <HalfButton
              kind={hasText ? 'tinted' : 'filled'}
              label={transcriptText.transcribe}
              onPress={transcribeAll}
            />
            <HalfButton
              kind={hasText ? 'filled' : 'tinted'}
              label={text.exportPdf}
              disabled={!hasText}
              onPress={exportPdf}
            />
          </ActionRow>
          <TranscriptNotice recording={recording} onTranscribeRest={transcribeRest} />
        </>
      )}
      <TranscriptCard transcript={transcript} isRunning={!!running} />
    </Screen>
  );
}

export function RecordingScreen() {
  const recording = recordings.useOne(useLocalSearchParams().id);
  if (!recording) return <ItemGone title={text.title} message={text.gone} />;
  return <RecordingDetail key={recording.id} recording={recording} />;
}
