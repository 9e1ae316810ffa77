import { View } from 'react-native';
import { radius, shadows, space, textScale, typography } from '../constants/theme';
import { useIsSmallPhone } from '../hooks/useIsSmallPhone';
import { themedStyles } from '../hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A switch between a few `options`, given as `{ value: label }`. */
export function Segments({ label, options, value, onChange, style }) {
  const styles = useStyles();
  const isSmallPhone = useIsSmallPhone();
  const isCrowded = Object.keys(options).length > 3;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {Object.entries(options).map(([option, name]) => (
        <Touchable
          key={option}
          label={name}
          checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.target, isCrowded && !name.includes(' ') && styles.unbroken]}
        >
          <View style={[styles.segment, option === value && styles.selected]}>
            <Text
              variant="chip"
              tone={option === value ? 'text' : 'secondary'}
              centered
              maxFontSizeMultiplier={textScale.inRow}
              style={isCrowded && isSmallPhone && styles.small}
            >
              {name}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.well },
  target: { flexGrow: 1, flexShrink: 1, padding: 3 },
  unbroken: { flexShrink: 0 },
  small: { fontSize: typography.caption.fontSize, lineHeight: typography.badge.lineHeight },
  segment: { flexGrow: 1, justifyContent: 'center', padding: space.xs, borderRadius: radius.control - 3 },
  selected: { ...shadows.card, backgroundColor: colors.raised },
}));
