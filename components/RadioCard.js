import { View } from 'react-native';
import { radius, space } from '../constants/theme';
import { useIsSmallPhone } from '../hooks/useIsSmallPhone';
import { themedStyles } from '../hooks/useTheme';
import { Icon, IconDisc } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One of several large choices. `aside` goes beside the title, and children under the detail. */
export function RadioCard({ title, aside, detail, icon, selected, children, ...props }) {
  const styles = useStyles();
  const isSmallPhone = useIsSmallPhone();
  return (
    <Touchable
      checked={selected}
      style={[styles.card, isSmallPhone && styles.tight, selected && styles.selected]}
      {...props}
    >
      {icon && !isSmallPhone && <IconDisc name={icon} size={56} tone={selected ? 'primary' : 'secondary'} />}
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="row">{title}</Text>
          {aside}
        </View>
        {detail && (
          <Text variant="detail" tone="secondary">
            {detail}
          </Text>
        )}
        {children}
      </View>
      <Icon
        name={selected ? 'radio-button-on' : 'radio-button-off'}
        size={26}
        tone={selected ? 'primary' : 'tertiary'}
      />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.selected },
  tight: { paddingVertical: 6 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  texts: { flex: 1, gap: 2 },
}));
