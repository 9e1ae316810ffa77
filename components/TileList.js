import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';

/** A grid of any length, of which only the rows on or next to the screen exist. */
export const TileList = ({ items, columns, renderTile, header, ...props }) => (
  <FlatList
    data={items}
    numColumns={columns}
    initialNumToRender={3}
    maxToRenderPerBatch={3}
    windowSize={2}
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="on-drag"
    ListHeaderComponent={header && <View style={styles.cell}>{header}</View>}
    contentContainerStyle={styles.content}
    renderItem={({ item, index }) => (
      <View style={[styles.cell, { width: `${100 / columns}%` }]}>{renderTile(item, index)}</View>
    )}
    {...props}
  />
);

const HALF_GAP = space.md / 2;

const styles = StyleSheet.create({
  content: { padding: space.lg - HALF_GAP },
  cell: { padding: HALF_GAP },
});
