import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { MARK_OPACITY, MARK_PRESETS } from '../../config/watermark';
import { space, TOUCH_TARGET } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { markTextProblem } from '../../lib/watermark/markText';
import { strings } from '../../locales';
import { SheetInput } from '../../services/SheetInput';
import { ColorChoice } from './ColorChoice';

const text = strings.watermark;

function OpacitySlider({ value, onChange }) {
  const colors = useColors();
  return (
    <View style={styles.opacity}>
      <Text variant="label" tone="secondary" aria-hidden>
        {text.opacity}
      </Text>
      <Slider
        accessibilityLabel={text.opacity}
        aria-valuemin={MARK_OPACITY.min}
        aria-valuemax={MARK_OPACITY.max}
        aria-valuenow={value}
        minimumValue={MARK_OPACITY.min}
        maximumValue={MARK_OPACITY.max}
        step={1}
        value={value}
        onValueChange={(opacity) => onChange(Math.round(opacity))}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <Text variant="label" aria-hidden style={styles.percent}>
        {text.percent(value)}
      </Text>
    </View>
  );
}

/** `children` go under the text, which comes first so that the keyboard never covers it. */
export function MarkForm({ mark, onChange, children }) {
  const set = (field) => (value) => onChange((current) => ({ ...current, [field]: value }));
  return (
    <>
      <View role="radiogroup" aria-label={text.presets} style={styles.presets}>
        {MARK_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={preset}
            selected={preset === mark.text}
            onPress={() => set('text')(preset)}
          />
        ))}
      </View>
      <Field
        Input={SheetInput}
        label={text.text}
        value={mark.text}
        onChangeText={set('text')}
        error={markTextProblem(mark.text)}
        selectTextOnFocus={MARK_PRESETS.includes(mark.text)}
        enterKeyHint="done"
      />
      {children}
      <OpacitySlider value={mark.opacity} onChange={set('opacity')} />
      <Segments label={text.angle} options={text.angles} value={mark.angle} onChange={set('angle')} />
      <ColorChoice value={mark.color} onChange={set('color')} />
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  opacity: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  slider: { flex: 1, height: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  percent: { minWidth: 40, textAlign: 'right' },
});
