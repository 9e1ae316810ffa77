import { useEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBackButton } from '../hooks/useBackButton';
import { useHoldsReading } from '../hooks/useHoldsReading';
import { useColors } from '../hooks/useTheme';
import { onSingleTap } from './Touchable';

/**
 * Covers its parent with a dimmed layer, which Back and VoiceOver's escape gesture close. It puts the
 * keyboard away, unless it `opensKeyboard` itself.
 */
export function Modal({ label, onClose, onTapOutside, opensKeyboard, children }) {
  useBackButton(onClose);
  useAnnouncement(label);
  useHoldsReading();
  useEffect(() => {
    if (!opensKeyboard) Keyboard.dismiss();
  }, [opensKeyboard]);
  return (
    <View
      role="dialog"
      aria-modal
      // A plain View ignores aria-modal on a phone, and would be flattened along with its escape handler.
      accessibilityViewIsModal
      collapsable={false}
      aria-label={label}
      onAccessibilityEscape={() => onClose()}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        accessible={false}
        aria-hidden
        tabIndex={-1}
        onPress={onTapOutside && onSingleTap(onTapOutside)}
        style={[StyleSheet.absoluteFill, { backgroundColor: useColors().scrim }]}
      />
      {children}
    </View>
  );
}
