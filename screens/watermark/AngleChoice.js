import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radius, space, textScale, tint } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { strings } from '../../locales';

const text = strings.watermark;

/** A column, to stand beside the preview of a page. */
export function AngleChoice({ value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={text.angle} style={styles.column}>
      {Object.entries(text.angles).map(([angle, name]) => (
        <Touchable
          key={angle}
          label={name}
          checked={angle === value}
          onPress={() => onChange(angle)}
          style={[styles.tile, angle === value && styles.selected]}
        >
          <View style={[styles.stroke, styles[angle], angle === value && styles.selectedStroke]} />
          <Text
            variant="label"
            tone={angle === value ? 'primary' : 'secondary'}
            maxFontSizeMultiplier={textScale.inRow}
          >
            {name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { gap: space.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { ...tint(colors, 'primary'), borderColor: colors.primary },
  stroke: {
    width: 28,
    height: 4,
    marginVertical: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.secondary,
  },
  selectedStroke: { backgroundColor: colors.primary },
  diagonal: { transform: [{ rotate: '-50deg' }] },
}));
