import { StyleSheet, Text as NativeText } from 'react-native';
import { textScale, typography } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

/** `variant` names a text style of the theme, and `tone` one of its colours. */
export function Text({ variant = 'body', tone = 'text', centered, style, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={textScale.most}
      style={[typography[variant], styles.text, { color: colors[tone] }, centered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Otherwise a browser keeps a long word whole, and it runs out of its row.
  text: { minWidth: 0 },
  centered: { textAlign: 'center' },
});
