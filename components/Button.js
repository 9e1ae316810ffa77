import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radius, space, tint } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `kind` is filled, tinted or plain. */
export function Button({ label, icon, kind = 'filled', tone = 'primary', busy, disabled, style, ...props }) {
  const colors = useColors();
  const ground = { filled: { backgroundColor: colors[tone] }, tinted: tint(colors, tone) }[kind];
  const ink = kind === 'filled' ? 'onAccent' : tone;
  return (
    <Touchable label={label} disabled={disabled || busy} style={[styles.button, ground, style]} {...props}>
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} tone={ink} />
      )}
      <Text variant="button" tone={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, size = 24, tone, color, style, ...props }) {
  return (
    <Touchable style={[styles.centered, style]} {...props}>
      <Icon name={icon} size={size} tone={tone} color={color} />
    </Touchable>
  );
}

/** One of the equal-width actions in an ActionRow. */
export function ActionButton({ label, icon, tone = 'primary', ...props }) {
  return (
    <Touchable label={label} style={[styles.centered, styles.action, tint(useColors(), tone)]} {...props}>
      <Icon name={icon} tone={tone} />
      <Text variant="label" tone={tone} centered>
        {label}
      </Text>
    </Touchable>
  );
}

export const ActionRow = ({ style, children }) => <View style={[styles.actions, style]}>{children}</View>;

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1 },
  action: { flex: 1, gap: space.xs, paddingVertical: space.md, borderRadius: radius.control, borderWidth: 1 },
  actions: { flexDirection: 'row', gap: space.sm },
});
