import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TabScreen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { space } from '../../constants/theme';
import { strings } from '../../locales';
import { codes } from '../../stores/codes';
import { SavedCodeSheet, ScannedCodeSheet } from './CodeSheet';
import { CreatePane } from './CreatePane';
import { HistoryPane } from './HistoryPane';
import { ScanPane } from './ScanPane';
import { useScannedCode } from './useScannedCode';

const words = strings.codes;

export function CodesScreen() {
  const isFocused = useIsFocused();
  const [pane, setPane] = useState('scan');
  // Kept here, so that it outlasts a look at another pane.
  const [text, setText] = useState('');
  const [openId, setOpenId] = useState(null);
  const openItem = codes.useOne(openId);
  const scanned = useScannedCode();

  const scannedSheet = scanned.code && <ScannedCodeSheet code={scanned.code} onClose={scanned.dismiss} />;
  const savedSheet = openItem && <SavedCodeSheet item={openItem} onClose={() => setOpenId(null)} />;
  return (
    <TabScreen title={words.title} scroll={false} overlay={scannedSheet || savedSheet}>
      <Segments
        label={words.title}
        options={words.panes}
        value={pane}
        onChange={setPane}
        style={styles.panes}
      />
      {pane === 'scan' && isFocused && <ScanPane onCode={scanned.onCode} />}
      {pane === 'create' && <CreatePane text={text} onChangeText={setText} />}
      {pane === 'history' && <HistoryPane onOpen={setOpenId} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  panes: { marginHorizontal: space.lg, marginVertical: space.sm },
});
