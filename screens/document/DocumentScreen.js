import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { ActionButton, ActionRow, Button, IconButton } from '../../components/Button';
import { DocumentBadges } from '../../components/DocumentBadges';
import { EmptyState } from '../../components/EmptyState';
import { goBack, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useFreeLimit } from '../../hooks/useFreeLimit';
import { useJob } from '../../hooks/useJob';
import { useSortedFolders } from '../../hooks/useSortedFolders';
import { deleteDocument } from '../../jobs/documents/organizeDocument';
import { shareFile } from '../../jobs/shareFile';
import { editRulesOf } from '../../lib/protection';
import { strings } from '../../locales';
import { documents } from '../../stores/library';
import { inform } from '../../stores/overlays';
import { CompressSheet } from '../compress/CompressSheet';
import { WatermarkSheet } from '../watermark/WatermarkSheet';
import { askForTitle, askWhereToMove, confirmDeleting } from './documentDialogs';
import { PagePager } from './PagePager';

const { common, library } = strings;
const text = library.document;

const SHEETS = { compress: CompressSheet, watermark: WatermarkSheet };

function DocumentDetail({ document }) {
  const [openSheet, setOpenSheet] = useState(null);
  const folders = useSortedFolders();
  const withinFreeLimit = useFreeLimit();
  const job = useJob();
  const OpenSheet = SHEETS[openSheet];
  const folderName = folders.find(({ id }) => id === document.folderId)?.name ?? library.folders.none;

  const edit = (action) => {
    const { refusal } = editRulesOf(document, action);
    if (refusal) inform({ title: text[action], message: refusal });
    else withinFreeLimit(() => setOpenSheet(action));
  };
  const share = () =>
    job.run(() => shareFile(document.fileUri, { title: document.title, ownerId: document.id }));
  const remove = () =>
    job.run(async () => {
      if (!(await confirmDeleting(document))) return;
      await deleteDocument(document);
      goBack();
    });

  return (
    <Screen
      title={text.title}
      action={<IconButton icon="trash-outline" tone="error" label={common.delete} onPress={remove} />}
      footer={<Button icon="share-outline" label={text.share} onPress={share} />}
      overlay={OpenSheet && <OpenSheet document={document} onClose={() => setOpenSheet(null)} />}
    >
      <View style={styles.group}>
        <Text role="heading" variant="header">
          {document.title}
        </Text>
        <DocumentBadges document={document}>
          <Badge icon="folder-outline" label={folderName} />
        </DocumentBadges>
      </View>
      <PagePager document={document} />
      <View style={styles.group}>
        <ActionRow>
          <ActionButton icon="contract-outline" label={text.compress} onPress={() => edit('compress')} />
          <ActionButton icon="water-outline" label={text.watermark} onPress={() => edit('watermark')} />
        </ActionRow>
        <ActionRow>
          <ActionButton
            icon="pencil-outline"
            tone="secondary"
            label={common.rename}
            onPress={() => askForTitle(document)}
          />
          <ActionButton
            icon="folder-outline"
            tone="secondary"
            label={text.move}
            onPress={() => job.run(() => askWhereToMove(document, folders))}
          />
        </ActionRow>
      </View>
    </Screen>
  );
}

export function DocumentScreen() {
  const document = documents.useOne(useLocalSearchParams().id);
  if (document) return <DocumentDetail key={document.id} document={document} />;
  return (
    <Screen title={text.title}>
      <EmptyState icon="trash-outline" title={text.gone} />
    </Screen>
  );
}

const styles = StyleSheet.create({ group: { gap: space.sm } });
