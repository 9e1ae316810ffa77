import { createContext, use, useCallback, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { TileList } from '../../components/TileList';
import { MAX_DRAGGED_PAGES } from '../../config/scan';
import { space } from '../../constants/theme';
import { reportError } from '../../jobs/reportError';
import { toggleCrop } from '../../jobs/scan/cropPages';
import { movePage, rotatePage } from '../../jobs/scan/editDraft';
import { haptics } from '../../services/haptics';
import { PageTile } from './PageTile';

const COLUMNS = 2;
// How many rows above and below the top of the screen get their pictures.
const ROWS_IN_VIEW = { above: 2, below: 5 };

const TopRow = createContext(0);

function DraggedTile(props) {
  const below = Math.floor(props.index / COLUMNS) - use(TopRow);
  return <PageTile {...props} isInView={below >= -ROWS_IN_VIEW.above && below < ROWS_IN_VIEW.below} />;
}

/** Dragging needs every tile to exist. */
function DraggableGrid({ pages, header, actions, gridKey, onDragging }) {
  const [topRow, setTopRow] = useState(0);
  const scroller = useAnimatedRef();
  const count = pages.length;
  const renderItem = useCallback(
    ({ item, index }) => <DraggedTile page={item} index={index} count={count} actions={actions} />,
    [count, actions],
  );
  const noteScroll = ({ nativeEvent: { contentOffset, contentSize } }) =>
    setTopRow(Math.floor(((count / COLUMNS) * contentOffset.y) / contentSize.height));

  return (
    <Animated.ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      scrollEventThrottle={16}
      onScroll={noteScroll}
    >
      <View style={styles.content}>
        {header}
        <TopRow value={topRow}>
          <Sortable.Grid
            key={gridKey}
            data={pages}
            columns={COLUMNS}
            rowGap={space.md}
            columnGap={space.md}
            activeItemScale={1.05}
            dragActivationDelay={300}
            scrollableRef={scroller}
            renderItem={renderItem}
            onDragStart={() => {
              onDragging(true);
              haptics.selection();
            }}
            onDragEnd={({ key, fromIndex, toIndex }) => {
              if (fromIndex !== toIndex) actions.current.move(key, toIndex);
            }}
            onActiveItemDropped={() => onDragging(false)}
          />
        </TopRow>
      </View>
    </Animated.ScrollView>
  );
}

/** A draft's pages, scrolling under a `header`. */
export function PageGrid({ draftId, pages, header, onOpen, onDelete }) {
  const [failedMoves, setFailedMoves] = useState(0);
  const isDragging = useRef(false);
  const actions = useRef(null);

  useLayoutEffect(() => {
    actions.current = {
      move: (pageId, index) =>
        movePage(draftId, pageId, index).catch((error) => {
          // The grid keeps an order of its own, which only a new grid forgets.
          setFailedMoves((count) => count + 1);
          reportError(error);
        }),
      // In a browser, letting go of a dragged page also clicks it.
      open: (pageId) => isDragging.current || onOpen(pageId),
      rotate: (pageId) => rotatePage(draftId, pageId).catch(reportError),
      toggleCrop: (pageId) => isDragging.current || toggleCrop(draftId, pageId).catch(reportError),
      remove: onDelete,
    };
  });

  if (pages.length > MAX_DRAGGED_PAGES) {
    const renderTile = (page, index) => (
      <PageTile page={page} index={index} count={pages.length} actions={actions} />
    );
    return <TileList items={pages} columns={COLUMNS} header={header} renderTile={renderTile} />;
  }
  const onDragging = (is) => {
    isDragging.current = is;
  };
  return (
    <DraggableGrid
      pages={pages}
      header={header}
      actions={actions}
      gridKey={failedMoves}
      onDragging={onDragging}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: space.md, padding: space.lg } });
