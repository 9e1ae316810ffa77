import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Field } from '../../components/Field';
import { Segments } from '../../components/Segments';
import { Slider } from '../../components/Slider';
import { Text } from '../../components/Text';
import { MARK_OPACITY, MARK_PRESETS } from '../../config/watermark';
import { space } from '../../constants/theme';
import { useIsSmallPhone } from '../../hooks/useIsSmallPhone';
import { strings } from '../../locales';
import { SheetInput } from '../../services/SheetInput';
import { AngleChoice } from './AngleChoice';
import { ColorChoice } from './ColorChoice';

const text = strings.watermark;
const PRESETS = Object.fromEntries(MARK_PRESETS.map((preset) => [preset, preset]));
const PREVIEW_SHARE = { roomy: 0.3, tight: 0.19 };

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

/** `children` are notices. They go under the text, which comes first so that the keyboard never covers it. */
export function MarkForm({ mark, setterOf: set, problem, preview, children }) {
  const isTight = useIsSmallPhone() || Children.toArray(children).length > 0;
  const minHeight = useWindowDimensions().height * PREVIEW_SHARE[isTight ? 'tight' : 'roomy'];
  return (
    <>
      <Segments label={text.presets} options={PRESETS} value={mark.text} onChange={set('text')} />
      <Field
        Input={SheetInput}
        label={text.text}
        value={mark.text}
        onChangeText={set('text')}
        error={problem}
        selectTextOnFocus={MARK_PRESETS.includes(mark.text)}
        enterKeyHint="done"
      />
      {children}
      <View style={[styles.page, { minHeight }]}>
        {preview}
        <AngleChoice value={mark.angle} onChange={set('angle')} />
      </View>
      <OpacitySlider value={mark.opacity} onChange={set('opacity')} />
      <ColorChoice value={mark.color} onChange={set('color')} />
    </>
  );
}

const styles = StyleSheet.create({
  page: { flexDirection: 'row', gap: space.sm },
  opacity: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  slider: { flex: 1 },
  percent: { minWidth: 40, textAlign: 'right' },
});
