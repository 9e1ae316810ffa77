import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../constants/theme';

// Room for the last card to scroll clear of a floating button.
const END_ROOM = 88;

/** A list of records as cards, of any length. It returns to its top whenever `topKey` changes, as for a search. */
export function CardList({ items, renderCard, header, empty, topKey, ...props }) {
  const { bottom } = useSafeAreaInsets();
  const list = useRef(null);
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [topKey]);
  return (
    <FlatList
      ref={list}
      data={items}
      renderItem={({ item }) => renderCard(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      initialNumToRender={8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottom + END_ROOM }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, paddingTop: space.sm },
});
