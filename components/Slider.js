import NativeSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

export function Slider({ label, min = 0, max, value, style, ...props }) {
  const colors = useColors();
  return (
    <NativeSlider
      accessibilityLabel={label}
      aria-valuemin={min}
      aria-valuemax={Math.round(max)}
      aria-valuenow={Math.round(value)}
      minimumValue={min}
      maximumValue={max}
      value={value}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.primary}
      style={[styles.slider, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET, minHeight: TOUCH_TARGET } });
