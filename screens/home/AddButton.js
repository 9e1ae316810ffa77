import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/Button';
import { radius, shadows, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { useToastsAbove } from '../../hooks/useToastFloor';
import { strings } from '../../locales';
import { choose } from '../../stores/overlays';

const { add } = strings.library.home;
const SIZE = 58;

export function AddButton({ actions }) {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + space.lg;
  useToastsAbove(bottom + SIZE);
  const open = async () => (await choose({ title: add, options: actions }))?.onPress();
  return (
    <IconButton
      icon="add"
      size={30}
      tone="onAccent"
      label={add}
      onPress={open}
      style={[styles.button, { bottom }]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    ...shadows.raised,
    position: 'absolute',
    right: space.lg,
    width: SIZE,
    height: SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));
