import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../components/Field';
import { TabScreen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { space } from '../../constants/theme';
import { strings } from '../../locales';
import { folders } from '../../stores/library';
import { RecordingList } from '../recording/RecordingList';
import { useAddDocuments } from '../scan/useAddDocuments';
import { AddButtons } from './AddButtons';
import { DocumentList } from './DocumentList';
import { FolderChips } from './FolderChips';
import { ActionBar } from './selection/ActionBar';
import { SelectButton } from './selection/SelectButton';
import { SelectionSummary } from './selection/SelectionSummary';
import { useSelection } from './selection/useSelection';
import { useSelectionActions } from './selection/useSelectionActions';
import { useListedDocuments } from './useListedDocuments';

const { home } = strings.library;

export function HomeScreen() {
  const [list, setList] = useState('documents');
  const [typed, setTyped] = useState('');
  const [chosenFolderId, setFolderId] = useState(null);
  const [additions, setAdditions] = useState(0);
  const query = useDeferredValue(typed);
  const folderId = folders.useOne(chosenFolderId)?.id ?? null;
  const found = useListedDocuments(query, folderId);
  const selection = useSelection(found.listed);
  const many = useSelectionActions(selection);
  const canSelect = selection.isOn || (list === 'documents' && found.listed.length > 0);
  const { scan, scanPhotos, importFiles, overlay } = useAddDocuments(folderId);

  // Recordings cannot be selected, and the bar's actions would reach Documents that are out of view.
  function showRecordings() {
    selection.leave();
    setList('recordings');
  }
  // Whatever is added has to be in view afterwards.
  const inList = (name, add) => () => {
    setList(name);
    setTyped('');
    setAdditions(additions + 1);
    add();
  };
  const actions = [
    { label: home.actions.scan, icon: 'scan-outline', onPress: inList('documents', scan) },
    {
      label: home.actions.record,
      icon: 'mic-outline',
      onPress: inList('recordings', () => router.navigate('/recorder')),
    },
    { label: home.actions.import, icon: 'download-outline', onPress: inList('documents', importFiles) },
    { label: home.actions.scanPhotos, icon: 'images-outline', onPress: inList('documents', scanPhotos) },
    { label: home.actions.qr, icon: 'qr-code-outline', onPress: () => router.navigate('/qr') },
    { label: home.actions.cleanup, icon: 'sparkles-outline', onPress: () => router.navigate('/cleanup') },
  ];
  const [scanAction, recordAction, importAction] = actions;
  const showsFirstActions = list === 'documents' && found.listed.length === 0 && !query.trim() && !folderId;

  return (
    <TabScreen
      title={home.title}
      scroll={false}
      action={canSelect && <SelectButton selection={selection} />}
      overlay={overlay || many.overlay}
    >
      <View style={styles.controls}>
        <SearchField label={home.search} value={typed} onChangeText={setTyped} />
        {selection.isOn ? (
          <SelectionSummary selection={selection} />
        ) : (
          <Segments label={home.show} options={home.lists} value={list} onChange={setList} />
        )}
      </View>
      {list === 'documents' ? (
        <>
          <FolderChips folderId={folderId} onChange={setFolderId} />
          <DocumentList
            {...found}
            selection={selection}
            query={query}
            folderId={folderId}
            additions={additions}
            firstActions={[scanAction, importAction, recordAction]}
            onLeaveFolder={() => setFolderId(null)}
            onShowRecordings={showRecordings}
          />
        </>
      ) : (
        <RecordingList query={query} />
      )}
      {selection.isOn ? (
        <ActionBar actions={many.actions} />
      ) : (
        <AddButtons actions={actions} shortcut={!showsFirstActions && scanAction} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
