import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { REVIEW_PREVIEW } from '../../config/scan';
import { radius, shadows, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { movesFrom } from '../../lib/pages/pageOrder';
import { strings } from '../../locales';
import { CropToggle } from './CropToggle';
import { DraftPicture } from './DraftPicture';

const { review } = strings.scan;

/** `actions` is a ref, so that typing the title or a step of progress does not render every tile again. */
export function PageTile({ page, index, count, actions, isInView }) {
  const styles = useStyles();
  const number = index + 1;
  const moves = new Map(movesFrom(index, count));
  return (
    <View style={styles.tile}>
      <Touchable
        label={review.pageOf(number, count)}
        accessibilityActions={Array.from(moves.keys(), (name) => ({ name, label: review.moves[name] }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.current.move(page.id, moves.get(nativeEvent.actionName))
        }
        onPress={() => actions.current.open(page.id)}
        style={styles.picture}
      >
        <DraftPicture
          page={page}
          longSide={REVIEW_PREVIEW.tile}
          isInView={isInView}
          label={review.preview(number)}
        />
      </Touchable>
      <CropToggle page={page} number={number} onPress={() => actions.current.toggleCrop(page.id)} />
      <View style={styles.bar}>
        <Text variant="cardTitle" aria-hidden style={styles.number}>
          {number}
        </Text>
        <IconButton
          repeats
          icon="refresh"
          size={20}
          tone="primary"
          label={review.rotatePage(number)}
          onPress={() => actions.current.rotate(page.id)}
        />
        <IconButton
          icon="trash-outline"
          size={20}
          tone="error"
          label={review.deletePage(number)}
          onPress={() => actions.current.remove(page.id)}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { ...shadows.card, borderRadius: radius.card, backgroundColor: colors.card },
  picture: {
    aspectRatio: 0.85,
    padding: space.sm,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.well,
  },
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.sm },
  number: { flex: 1 },
}));
