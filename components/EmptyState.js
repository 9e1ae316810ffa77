import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { useIsSmallPhone } from '../hooks/useIsSmallPhone';
import { Icon } from './Icon';
import { Text } from './Text';

/** Says why there is nothing here; its children are what to do next. */
export function EmptyState({ icon, title, message, children }) {
  const isSmallPhone = useIsSmallPhone();
  return (
    <View style={styles.state}>
      {!isSmallPhone && <Icon name={icon} size={64} tone="tertiary" />}
      <Text variant="header" centered>
        {title}
      </Text>
      {message && (
        <Text variant="detail" tone="secondary" centered style={styles.message}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  message: { maxWidth: 320 },
  actions: { width: '100%', maxWidth: 320, gap: space.sm, marginTop: space.md },
});
