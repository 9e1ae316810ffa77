import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Progress } from '../../components/Progress';
import { Screen, goBack } from '../../components/Screen';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useJob } from '../../hooks/useJob';
import { useTranscript } from '../../hooks/useTranscript';
import { exportTranscript } from '../../jobs/recording/exportTranscript';
import { deleteRecording } from '../../jobs/recording/organizeRecording';
import { stopTranscribing } from '../../jobs/recording/transcribe';
import { formatDuration, formatSize } from '../../lib/format';
import { strings } from '../../locales';
import { confirm } from '../../stores/overlays';
import { recordings, useTranscripts } from '../../stores/recordings';
import { askForRecordingTitle } from './askForRecordingTitle';
import { PlayerCard } from './PlayerCard';
import { RecordingBadges } from './RecordingBadges';
import { TranscriptCard } from './TranscriptCard';
import { TranscriptNotice } from './TranscriptNotice';
import { useTranscribing } from './useTranscribing';

const { common } = strings;
const { detail: text, transcript: transcriptText } = strings.recording;

function Heading({ recording }) {
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="header" style={styles.title}>
          {recording.title}
        </Text>
        <IconButton
          icon="pencil-outline"
          size={20}
          tone="secondary"
          label={common.rename}
          onPress={() => askForRecordingTitle(recording)}
        />
      </View>
      <RecordingBadges recording={recording}>
        <Badge label={formatSize(recording.sizeBytes)} />
      </RecordingBadges>
    </View>
  );
}

function RecordingDetail({ recording }) {
  const { id, title, durationSec } = recording;
  const running = useTranscripts((state) => (state.running?.id === id ? state.running : null));
  const transcript = useTranscript(recording);
  const { transcribeAll, transcribeRest } = useTranscribing(id);
  const exporting = useJob();
  const deleting = useJob();
  const hasText = !!transcript.text?.trim();

  const exportPdf = () =>
    exporting.run(async (options) => {
      const document = await exportTranscript(id, options);
      router.navigate(`/document/${document.id}`);
    });
  const remove = () =>
    deleting.run(async () => {
      const question = { title: text.deleteTitle(title), message: text.deleteMessage };
      if (!(await confirm({ ...question, confirmLabel: common.delete, destructive: true }))) return;
      await deleteRecording(recording);
      goBack();
    });

  return (
    <Screen
      endsInField
      title={text.title}
      action={<IconButton icon="trash-outline" tone="error" label={common.delete} onPress={remove} />}
    >
      <Heading recording={recording} />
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
          <View style={styles.actions}>
            <Button
              kind={hasText ? 'tinted' : 'filled'}
              label={transcriptText.transcribe}
              onPress={() => transcribeAll(transcript.isEdited && hasText)}
              style={styles.action}
            />
            <Button
              kind={hasText ? 'filled' : 'tinted'}
              label={text.exportPdf}
              disabled={!hasText}
              onPress={exportPdf}
              style={styles.action}
            />
          </View>
          <TranscriptNotice recording={recording} onTranscribeRest={transcribeRest} />
        </>
      )}
      <TranscriptCard transcript={transcript} isRunning={!!running} />
    </Screen>
  );
}

export function RecordingScreen() {
  const recording = recordings.useOne(useLocalSearchParams().id);
  if (recording) return <RecordingDetail key={recording.id} recording={recording} />;
  return (
    <Screen title={text.title}>
      <EmptyState icon="trash-outline" title={text.gone} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
