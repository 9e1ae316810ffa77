import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PermissionNeeded } from '../../components/PermissionNeeded';
import { Screen, goBack } from '../../components/Screen';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { closeRecorder, pauseRecording, record, stopRecording } from '../../jobs/recording/recorder';
import { formatDuration } from '../../lib/format';
import { strings } from '../../locales';
import { confirm } from '../../stores/overlays';
import { useRecorder } from '../../stores/recordings';
import { LevelMeter } from './LevelMeter';
import { RoundControl } from './RoundControl';

const text = strings.recording.recorder;

function Timer() {
  const time = useRecorder((state) => formatDuration(state.seconds));
  return (
    <Text
      role="timer"
      aria-label={text.time(time)}
      variant="tabTitle"
      maxFontSizeMultiplier={1.2}
      style={styles.timer}
    >
      {time}
    </Text>
  );
}

function Notices() {
  const notice = useRecorder((state) => state.notice);
  const hearsNothing = useRecorder((state) => state.hearsNothing);
  const worksWhileLocked = useRecorder((state) => state.worksWhileLocked);
  if (notice) return <Notice {...notice} />;
  if (hearsNothing) return <Notice tone="warning" message={text.hearsNothing} />;
  if (!worksWhileLocked) return <Notice tone="warning" message={text.hintUnlocked} />;
  return (
    <Text variant="detail" tone="secondary" centered>
      {text.hint}
    </Text>
  );
}

function Controls({ phase }) {
  if (phase === 'unsaved') return <Button label={strings.common.tryAgain} onPress={stopRecording} />;
  const disabled = phase !== 'recording' && phase !== 'paused';
  const toggle =
    phase === 'paused'
      ? { icon: 'mic', label: text.resume, onPress: record }
      : { icon: 'pause', label: text.pause, onPress: pauseRecording };
  return (
    <View style={styles.controls}>
      <RoundControl {...toggle} disabled={disabled} />
      <RoundControl icon="stop" tone="error" label={text.stop} disabled={disabled} onPress={stopRecording} />
    </View>
  );
}

export function RecorderScreen() {
  const phase = useRecorder((state) => state.phase);
  const isUnderWay = useRecorder(
    (state) => state.phase === 'recording' || (state.phase === 'paused' && state.seconds > 0),
  );

  usePreventRemove(isUnderWay || phase === 'saving', async () => {
    const question = { title: text.leaveTitle, message: text.leaveMessage, confirmLabel: text.leave };
    if (isUnderWay && (await confirm(question))) stopRecording();
  });

  useEffect(() => {
    record();
    return () => void closeRecorder();
  }, []);

  useEffect(() => {
    if (phase !== 'ended') return;
    const { savedId } = useRecorder.getState();
    if (savedId) router.replace(`/recording/${savedId}`);
    else goBack();
  }, [phase]);

  if (phase === 'denied') {
    return (
      <Screen title={text.title}>
        <PermissionNeeded
          icon="mic-off-outline"
          title={text.denied}
          message={text.deniedHint}
          onRetry={record}
        />
      </Screen>
    );
  }
  return (
    <Screen title={text.title} footer={<Controls phase={phase} />}>
      <View style={styles.stage}>
        <View aria-live="polite">
          <Badge
            tone={phase === 'recording' ? 'error' : 'secondary'}
            icon="ellipse"
            label={text.phases[phase]}
          />
        </View>
        <Timer />
        <LevelMeter isLive={phase === 'recording'} />
      </View>
      <Notices />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  timer: { fontSize: 56, lineHeight: 68, fontVariant: ['tabular-nums'] },
  controls: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
