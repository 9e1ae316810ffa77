import { StyleSheet, View } from 'react-native';
import { radius, space, tint } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useColors } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

export const TONE_ICONS = {
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

/** A tinted message within a screen; its children are its buttons. */
export function Notice({ message, tone = 'primary', children }) {
  useAnnouncement(tone === 'error' && message);
  return (
    <View style={[styles.notice, tint(useColors(), tone)]}>
      <View style={styles.line}>
        <Icon name={TONE_ICONS[tone]} size={20} tone={tone} />
        <Text variant="detail" role={tone === 'error' ? 'alert' : undefined} style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: space.md, borderRadius: radius.control, borderWidth: 1 },
  line: { flexDirection: 'row', gap: space.sm },
  message: { flex: 1 },
});
