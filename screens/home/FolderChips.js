import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { space } from '../../constants/theme';
import { useSortedFolders } from '../../hooks/useSortedFolders';
import { strings } from '../../locales';
import { documents } from '../../stores/library';

const { all, title } = strings.library.folders;

export function FolderChips({ folderId, onChange }) {
  const choices = [{ id: null, name: all, count: documents.useAll().length }, ...useSortedFolders()];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {choices.map(({ id, name, count }) => (
        <Chip key={id} label={name} count={count} selected={id === folderId} onPress={() => onChange(id)} />
      ))}
      <Chip label={title} icon="create-outline" onPress={() => router.navigate('/folders')} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
