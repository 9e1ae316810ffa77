import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';
import { useToastsAbove } from '../hooks/useToastFloor';

/** What is pinned at the bottom of a screen or a sheet. */
export function Footer({ onHeight, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastsAbove(height);
  const measure = ({ nativeEvent: { layout } }) => {
    setHeight(layout.height);
    onHeight?.(layout.height);
  };
  return (
    <View onLayout={measure} style={[styles.footer, { paddingBottom: bottom + space.md }]}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    backgroundColor: colors.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
