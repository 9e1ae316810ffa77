import { createContext, use, useCallback, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { IconButton } from '../../components/Button';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { REVIEW_PREVIEW } from '../../config/scan';
import { radius, shadows, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { reportError } from '../../jobs/reportError';
import { movePage, rotatePage } from '../../jobs/scan/editDraft';
import { movesFrom } from '../../lib/pages/pageOrder';
import { strings } from '../../locales';
import { haptics } from '../../services/haptics';
import { DraftPicture } from './DraftPicture';

const { review } = strings.scan;
const MIN_COLUMNS = 2;
const MIN_TILE_WIDTH = 170;
// How many rows above and below the top of the screen get their pictures.
const ROWS_IN_VIEW = { above: 2, below: 6 };

const IsInView = createContext(null);

const TilePicture = ({ page, index }) => (
  <DraftPicture
    page={page}
    longSide={REVIEW_PREVIEW.tile}
    isInView={use(IsInView)(index)}
    label={review.preview(index + 1)}
  />
);

function PageTile({ page, index, count, actions }) {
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
        <TilePicture page={page} index={index} />
      </Touchable>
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
          onPress={() => actions.current.remove(page.id, number)}
        />
      </View>
    </View>
  );
}

/** `topIndex` is about the page at the top of the screen. */
export function PageGrid({ draftId, pages, scroller, topIndex, onOpen, onDelete }) {
  const [columns, setColumns] = useState(MIN_COLUMNS);
  const [failedMoves, setFailedMoves] = useState(0);
  const isDragging = useRef(false);

  const move = (pageId, index) =>
    movePage(draftId, pageId, index).catch((error) => {
      // The grid keeps an order of its own, which only a new grid forgets.
      setFailedMoves((count) => count + 1);
      reportError(error);
    });

  // Through a ref, so that typing the title or a step of progress does not render every tile again.
  const actions = useRef(null);
  useLayoutEffect(() => {
    actions.current = {
      move,
      // In a browser, letting go of a dragged page also clicks it.
      open: (pageId) => isDragging.current || onOpen(pageId),
      rotate: (pageId) => rotatePage(draftId, pageId).catch(reportError),
      remove: (pageId, number) => onDelete(pageId, number).catch(reportError),
    };
  });

  const count = pages.length;
  const renderItem = useCallback(
    ({ item, index }) => <PageTile page={item} index={index} count={count} actions={actions} />,
    [count],
  );

  const isInView = useCallback(
    (index) =>
      index >= topIndex - ROWS_IN_VIEW.above * columns && index < topIndex + ROWS_IN_VIEW.below * columns,
    [topIndex, columns],
  );

  const fitColumns = ({ nativeEvent: { layout } }) =>
    setColumns(Math.max(MIN_COLUMNS, Math.floor(layout.width / MIN_TILE_WIDTH)));

  return (
    <IsInView value={isInView}>
      <View onLayout={fitColumns}>
        <Sortable.Grid
          key={failedMoves}
          data={pages}
          columns={columns}
          rowGap={space.md}
          columnGap={space.md}
          activeItemScale={1.05}
          dragActivationDelay={300}
          scrollableRef={scroller}
          renderItem={renderItem}
          onDragStart={() => {
            isDragging.current = true;
            haptics.selection();
          }}
          onDragEnd={({ key, fromIndex, toIndex }) => {
            if (fromIndex !== toIndex) move(key, toIndex);
          }}
          onActiveItemDropped={() => {
            isDragging.current = false;
          }}
        />
      </View>
    </IsInView>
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
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  number: { flex: 1 },
}));
