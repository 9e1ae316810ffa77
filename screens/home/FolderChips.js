import { router } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { space } from '../../constants/theme';
import { useIsSmallPhone } from '../../hooks/useIsSmallPhone';
import { useSortedFolders } from '../../hooks/useSortedFolders';
import { strings } from '../../locales';
import { documents } from '../../stores/library';

const { all, title } = strings.library.folders;

function FoldersButton() {
  const props = { label: title, onPress: () => router.navigate('/folders') };
  if (useIsSmallPhone()) return <IconButton icon="folder-outline" tone="primary" {...props} />;
  return <Chip icon="create-outline" {...props} />;
}

export function FolderChips({ folderId, onChange }) {
  const choices = [{ id: null, name: all, count: documents.useAll().length }, ...useSortedFolders()];
  const place = choices.findIndex(({ id }) => id === folderId);
  const [stripWidth, setStripWidth] = useState(0);
  const strip = useRef(null);
  const chips = useRef(null);
  const selected = useRef(null);

  const centerSelected = useCallback(() => {
    selected.current?.measureLayout(chips.current, (left, _top, width) =>
      strip.current?.scrollTo({ x: Math.max(0, left - Math.max(0, stripWidth - width) / 2) }),
    );
  }, [stripWidth]);
  useEffect(centerSelected, [centerSelected, place]);

  return (
    <View style={styles.row}>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
        onContentSizeChange={centerSelected}
      >
        <View ref={chips} collapsable={false} style={styles.chips}>
          {choices.map(({ id, name, count }) => (
            <View key={id} ref={id === folderId ? selected : null} collapsable={false}>
              <Chip label={name} count={count} selected={id === folderId} onPress={() => onChange(id)} />
            </View>
          ))}
        </View>
      </ScrollView>
      <FoldersButton />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: space.lg },
  chips: { flexDirection: 'row', gap: space.sm, paddingLeft: space.lg },
});
