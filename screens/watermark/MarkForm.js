import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/Field';
import { Segments } from '../../components/Segments';
import { Slider } from '../../components/Slider';
import { Text } from '../../components/Text';
import { MARK_OPACITY, MARK_PRESETS } from '../../config/watermark';
import { space } from '../../constants/theme';
import { markTextProblem } from '../../lib/watermark/markText';
import { strings } from '../../locales';
import { SheetInput } from '../../services/SheetInput';
import { ColorChoice } from './ColorChoice';

const text = strings.watermark;
const PRESETS = Object.fromEntries(MARK_PRESETS.map((preset) => [preset, preset]));

function OpacitySlider({ value, onChange }) {
  return (
    <View style={styles.opacity}>
      <Text variant="label" tone="secondary" aria-hidden>
        {text.opacity}
      </Text>
      <Slider
        label={text.opacity}
        min={MARK_OPACITY.min}
        max={MARK_OPACITY.max}
        step={1}
        value={value}
        onValueChange={(opacity) => onChange(Math.round(opacity))}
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
      <Segments label={text.presets} options={PRESETS} value={mark.text} onChange={set('text')} />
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
  opacity: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  slider: { flex: 1 },
  percent: { minWidth: 40, textAlign: 'right' },
});
