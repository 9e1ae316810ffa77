import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, tint } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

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

/** A badge that can be tapped. It takes little more room than one that cannot. */
export const BadgeButton = ({ label, busyLabel, icon, tone = 'primary', onPress }) => (
  <Touchable label={label} onPress={onPress} style={styles.target}>
    <Badge tone={tone} icon={icon} label={busyLabel || label} />
  </Touchable>
);

/** What every item has, such as its size, is plain text. That leaves badges for what sets one apart. */
export const Facts = ({ facts }) =>
  facts.filter(Boolean).map((fact, index) => (
    <Fragment key={index}>
      {index > 0 && (
        <Text variant="caption" tone="secondary" aria-hidden>
          ·
        </Text>
      )}
      <Text variant="caption" tone="secondary">
        {fact}
      </Text>
    </Fragment>
  ));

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
  target: { maxWidth: '100%', alignSelf: 'flex-start', justifyContent: 'center', marginVertical: -space.xs },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: space.xs },
});
