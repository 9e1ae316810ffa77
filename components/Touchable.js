import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../constants/theme';

/** What every control is built on: thumb-sized, with a role, and dimmed when pressed or off. */
export function Touchable({ label, role = 'button', disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
