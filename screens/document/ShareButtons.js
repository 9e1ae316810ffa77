import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { radius, space, tint } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { strings } from '../../locales';
import { choose } from '../../stores/overlays';

const { library, sharing } = strings;

/** Share / Export, and a menu of `more` ways out: options for `choose`, each with its `onPress`. */
export function ShareButtons({ onShare, more }) {
  const styles = useStyles();
  const openMenu = async () => (await choose({ title: sharing.more, options: more }))?.onPress();
  return (
    <View style={styles.row}>
      <Button icon="share-outline" label={library.document.share} onPress={onShare} style={styles.share} />
      <IconButton
        icon="ellipsis-horizontal"
        tone="primary"
        label={sharing.more}
        onPress={openMenu}
        style={styles.more}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.sm },
  share: { flex: 1 },
  more: { ...tint(colors, 'primary'), width: 56, borderRadius: radius.control, borderWidth: 1 },
}));
