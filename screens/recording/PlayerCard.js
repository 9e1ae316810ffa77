import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Slider } from '../../components/Slider';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useFileUri } from '../../hooks/useFileUri';
import { reportError } from '../../jobs/reportError';
import { throwIfMissing } from '../../jobs/throwIfMissing';
import { describeError } from '../../lib/errors';
import { formatDuration } from '../../lib/format';
import { strings } from '../../locales';
import { usePlayer } from '../../services/player';
import { RoundControl } from './RoundControl';

const text = strings.recording.detail;

function Player({ uri, durationSec }) {
  const { playing, hasFailed, position, duration, play, pause, seekTo } = usePlayer(uri);
  const [heldAt, setHeldAt] = useState(null);
  const isHeld = useRef(false);
  const length = duration || durationSec;
  const [elapsed, total] = [Math.round(heldAt ?? position), durationSec].map(formatDuration);

  const isInFront = useIsFocused();
  useEffect(() => {
    if (playing && !isInFront) pause();
  });

  async function letGo(seconds) {
    isHeld.current = false;
    await seekTo(seconds).catch(reportError);
    setHeldAt(null);
  }
  // A screen reader moves the slider without holding it.
  const move = (seconds) => (isHeld.current ? setHeldAt(seconds) : letGo(seconds));

  if (hasFailed) return <Notice tone="error" message={text.cannotPlay} />;
  return (
    <View style={styles.player}>
      <RoundControl
        icon={playing ? 'pause' : 'play'}
        label={playing ? text.pause : text.play}
        size={56}
        showsLabel={false}
        disabled={!uri}
        onPress={() => (playing ? pause() : play().catch(reportError))}
      />
      <View style={styles.scrubber}>
        <Slider
          label={text.position}
          aria-valuetext={text.positionValue(elapsed, total)}
          max={length}
          value={heldAt ?? position}
          onSlidingStart={() => (isHeld.current = true)}
          onValueChange={move}
          onSlidingComplete={letGo}
        />
        <View style={styles.times}>
          {[elapsed, total].map((time, index) => (
            <Text key={index} variant="caption" tone="secondary" style={styles.time}>
              {time}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

export function PlayerCard({ recording: { audioUri, durationSec } }) {
  const { uri, error } = useFileUri(audioUri, () => throwIfMissing(audioUri).then(() => audioUri));
  if (error) return <Notice tone="error" message={describeError(error)} />;
  return (
    <Card>
      <Player uri={uri} durationSec={durationSec} />
    </Card>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  scrubber: { flex: 1 },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  time: { fontVariant: ['tabular-nums'] },
});
