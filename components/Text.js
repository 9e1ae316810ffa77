import { Text as NativeText } from 'react-native';
import { typography } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

/** `variant` names a text style of the theme, and `tone` one of its colours. */
export function Text({ variant = 'body', tone = 'text', centered, style, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: colors[tone] }, centered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
