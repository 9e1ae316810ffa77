import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Touchable } from '../../components/Touchable';
import { shadows, space } from '../../constants/theme';
import { strings } from '../../locales';

const text = strings.scan.crop;

const CROPPED = { label: text.cropped, icon: 'arrow-undo', tone: 'primary' };
const UNDONE = { label: text.undone, icon: 'arrow-redo' };

/** In a tile's corner: says that its page is cropped, and takes the crop off or puts it back. */
export function CropToggle({ page, number, onPress }) {
  if (!page.crop && !page.undoneCrop) return null;
  return (
    <Touchable label={text[page.crop ? 'undo' : 'redo'](number)} style={styles.target} onPress={onPress}>
      <View style={styles.badge}>
        <Badge {...(page.crop ? CROPPED : UNDONE)} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, left: 0, maxWidth: '100%', padding: space.xs },
  badge: { ...shadows.card, borderRadius: 6 },
});
