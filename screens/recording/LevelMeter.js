import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { METER } from '../../config/recording';
import { radius } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { strings } from '../../locales';
import { useRecorder } from '../../stores/recordings';

const HEIGHT = 96;
const BAR_WIDTH = 4;
const SILENCE = new Array(32).fill(0);

const Bar = memo(function Bar({ levels, index, color }) {
  const height = useAnimatedStyle(() => ({
    height: withTiming(Math.max(BAR_WIDTH, HEIGHT * levels.get()[index] ** 2), {
      duration: METER.intervalMs,
    }),
  }));
  return <Animated.View style={[styles.bar, { backgroundColor: color }, height]} />;
});

/** The last three seconds of sound, newest on the right. */
export function LevelMeter({ isLive }) {
  const colors = useColors();
  const levels = useSharedValue(SILENCE);
  const percent = useRecorder((state) => 10 * Math.round(10 * state.level));

  useEffect(() => {
    let recent = SILENCE;
    return useRecorder.subscribe(({ level }) => {
      recent = [...recent.slice(1), level];
      levels.set(recent);
    });
  }, [levels]);

  return (
    <View
      accessible
      role="meter"
      aria-label={strings.recording.recorder.level}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.meter}
    >
      {SILENCE.map((_, index) => (
        <Bar key={index} levels={levels} index={index} color={isLive ? colors.error : colors.tertiary} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { height: HEIGHT, flexDirection: 'row', alignItems: 'center', gap: BAR_WIDTH },
  bar: { width: BAR_WIDTH, borderRadius: radius.round },
});
