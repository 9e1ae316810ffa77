import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../constants/theme';
import { haptics } from '../services/haptics';
import { isSecondTap } from '../services/secondTap';

// One for the whole app, since the first tap often puts another control under the finger.
let lastTap = null;

/** Makes a press handler that drops the second tap of a double tap, unless the first was on one that `repeats`. */
export const onSingleTap = (onPress, repeats) => (event) => {
  // In a browser, Enter on a checkbox, radio or tab comes as the bare key event.
  const tap = event.nativeEvent ?? event;
  if (lastTap && isSecondTap(tap, lastTap)) return;
  lastTap = repeats ? null : tap;
  onPress();
};

/**
 * What every control is built on: thumb-sized, with a role, and dimmed when pressed or off. With
 * `checked` set either way it is a choice. A double tap counts once, unless the control `repeats`.
 */
export function Touchable({ label, checked, repeats, disabled, onPress, style, ...props }) {
  const isChoice = checked !== undefined;
  const press = () => {
    if (isChoice) haptics.selection();
    onPress();
  };
  return (
    <Pressable
      role={isChoice ? 'radio' : 'button'}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={onSingleTap(press, repeats)}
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
