import { StyleSheet, View } from 'react-native';
import { space, tint } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, icon, tone = 'secondary' }) {
  return (
    <View style={[styles.badge, tint(useColors(), tone)]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="badge" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export const BadgeRow = ({ children }) => <View style={styles.row}>{children}</View>;

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 6,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
