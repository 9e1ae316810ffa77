import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../constants/theme';
import { useToastsAbove } from '../../hooks/useToastFloor';

export const FLOATING_HEIGHT = 58;

/** Controls that float over the list, above the tab bar. */
export function FloatingRow({ children }) {
  const bottom = useSafeAreaInsets().bottom + space.lg;
  useToastsAbove(bottom + FLOATING_HEIGHT);
  return <View style={[styles.row, { bottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    minHeight: FLOATING_HEIGHT,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
