import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radius, space, textScale, tint } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `kind` is filled, tinted or plain. */
const lookOf = (colors, kind, tone) => ({
  ground: { filled: { backgroundColor: colors[tone] }, tinted: tint(colors, tone) }[kind],
  ink: kind === 'filled' ? 'onAccent' : tone,
});

export function Button({ label, icon, kind = 'filled', tone = 'primary', busy, disabled, style, ...props }) {
  const colors = useColors();
  const { ground, ink } = lookOf(colors, kind, tone);
  return (
    <Touchable
      label={label}
      disabled={disabled || busy}
      style={[styles.centered, styles.framed, styles.button, ground, style]}
      {...props}
    >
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
export function ActionButton({ label, icon, kind = 'tinted', tone = 'primary', ...props }) {
  const { ground, ink } = lookOf(useColors(), kind, tone);
  return (
    <Touchable label={label} style={[styles.centered, styles.framed, styles.action, ground]} {...props}>
      <Icon name={icon} tone={ink} />
      <Text variant="label" tone={ink} centered maxFontSizeMultiplier={textScale.inRow}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One of two buttons in an ActionRow, which stack when their labels need the room. */
export const HalfButton = (props) => <Button style={styles.half} {...props} />;

export const ActionRow = ({ children }) => <View style={styles.actions}>{children}</View>;

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  framed: { borderRadius: radius.control, borderWidth: 1, borderColor: 'transparent' },
  button: {
    minHeight: 50,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  label: { flexShrink: 1 },
  action: { flex: 1, justifyContent: 'flex-start', gap: 2, paddingHorizontal: 2, paddingVertical: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, minWidth: '45%' },
});
