import { View } from 'react-native';
import { radius, space } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With `selected` set either way it is one of several choices; without, a button. */
export function Chip({ label, icon, count, selected, ...props }) {
  const styles = useStyles();
  const tone = selected ? 'onAccent' : 'text';
  return (
    <Touchable
      label={count ? `${label}, ${count}` : label}
      checked={selected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="chip" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {count > 0 && (
          <View style={[styles.count, selected && styles.selectedCount]}>
            <Text variant="badge" tone={selected ? 'primary' : 'onAccent'} centered>
              {count}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: 7,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  label: { maxWidth: 160 },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  count: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 10,
    backgroundColor: colors.primary,
  },
  selectedCount: { backgroundColor: colors.onAccent },
}));
