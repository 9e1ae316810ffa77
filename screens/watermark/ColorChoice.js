import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider } from 'reanimated-color-picker';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { DEFAULT_MARK, FIRST_OTHER_COLOR, MARK_COLORS } from '../../config/watermark';
import { radius, space, TOUCH_TARGET } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { strings } from '../../locales';

const text = strings.watermark;

function Swatch({ label, color, icon, selected, onSelect }) {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      checked={selected}
      onPress={() => onSelect(color)}
      style={[styles.ring, selected && { borderColor: colors.primary }]}
    >
      <View style={[styles.disc, { backgroundColor: color, borderColor: colors.border }]}>
        {(icon || selected) && <Icon name={icon ?? 'checkmark'} size={18} tone="paper" />}
      </View>
    </Touchable>
  );
}

function HueChoice({ value, onChange, onLeave }) {
  // Handed each new colour, the picker would move its thumb against the finger.
  const [start] = useState(value);
  return (
    <View style={styles.hueRow}>
      <ColorPicker
        value={start}
        sliderThickness={TOUCH_TARGET}
        thumbSize={TOUCH_TARGET - space.sm}
        boundedThumb
        onChangeJS={({ hex }) => onChange(hex)}
        style={styles.picker}
      >
        <HueSlider accessibilityLabel={text.hue} style={styles.hue} />
      </ColorPicker>
      <IconButton icon="close-circle" size={32} tone="secondary" label={text.usualColors} onPress={onLeave} />
    </View>
  );
}

/** The hue slider takes the swatches' place, so that it appears under the finger and nothing moves. */
export function ColorChoice({ value, onChange }) {
  const isOther = !Object.values(MARK_COLORS).includes(value);
  const [setAside, putAside] = useState(isOther ? DEFAULT_MARK.color : FIRST_OTHER_COLOR);
  const swap = () => {
    putAside(value);
    onChange(setAside);
  };
  if (isOther) return <HueChoice value={value} onChange={onChange} onLeave={swap} />;
  return (
    <View role="radiogroup" aria-label={text.color} style={styles.swatches}>
      {Object.entries(MARK_COLORS).map(([name, color]) => (
        <Swatch
          key={name}
          label={text.colors[name]}
          color={color}
          selected={color === value}
          onSelect={onChange}
        />
      ))}
      <Swatch
        label={text.otherColor}
        icon="color-palette"
        color={setAside}
        selected={false}
        onSelect={swap}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', justifyContent: 'space-between' },
  ring: { padding: 3, borderRadius: radius.round, borderWidth: 2, borderColor: 'transparent' },
  disc: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
  },
  hueRow: { flexDirection: 'row', gap: space.sm },
  picker: { flex: 1 },
  hue: { borderRadius: TOUCH_TARGET / 2 },
});
