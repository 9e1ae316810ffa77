import { Button, IconButton } from '../../components/Button';
import { radius, shadows, space, tint } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { strings } from '../../locales';
import { choose } from '../../stores/overlays';
import { FLOATING_HEIGHT, FloatingRow } from './FloatingRow';

const { add } = strings.library.home;

/** The floating button, which offers `actions`, and beside it the one of them that is a `shortcut`. */
export function AddButtons({ actions, shortcut }) {
  const styles = useStyles();
  const open = async () => (await choose({ title: add, options: actions }))?.onPress();
  return (
    <FloatingRow>
      {shortcut && <Button {...shortcut} style={[styles.floating, styles.shortcut]} />}
      <IconButton
        icon="add"
        size={30}
        tone="primary"
        label={add}
        onPress={open}
        style={[styles.floating, styles.round]}
      />
    </FloatingRow>
  );
}

const useStyles = themedStyles((colors) => ({
  floating: { ...shadows.raised, borderRadius: radius.round },
  shortcut: { paddingHorizontal: space.xl },
  round: {
    ...tint(colors, 'primary'),
    width: FLOATING_HEIGHT,
    borderWidth: 1.5,
    borderColor: colors.primary,
  },
}));
