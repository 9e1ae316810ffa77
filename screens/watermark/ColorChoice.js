import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider } from 'reanimated-color-picker';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { FIRST_OTHER_COLOR, MARK_COLORS } from '../../config/watermark';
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

export function ColorChoice({ value, onChange }) {
  const isOther = !Object.values(MARK_COLORS).includes(value);
  return (
    <>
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
          color={isOther ? value : FIRST_OTHER_COLOR}
          selected={isOther}
          onSelect={onChange}
        />
      </View>
      {isOther && (
        <ColorPicker
          value={FIRST_OTHER_COLOR}
          sliderThickness={TOUCH_TARGET}
          thumbSize={TOUCH_TARGET - space.sm}
          boundedThumb
          onChangeJS={({ hex }) => onChange(hex)}
        >
          <HueSlider accessibilityLabel={text.hue} style={styles.hue} />
        </ColorPicker>
      )}
    </>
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
  hue: { borderRadius: TOUCH_TARGET / 2 },
});
