import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Badge } from '../../components/Badge';
import { ActionButton, ActionRow, Button } from '../../components/Button';
import { DocumentBadges } from '../../components/DocumentBadges';
import { DeleteItemButton, ItemGone, ItemHeading } from '../../components/ItemParts';
import { Screen } from '../../components/Screen';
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
import { RemoveMarks } from '../watermark/RemoveMarks';
import { WatermarkSheet } from '../watermark/WatermarkSheet';
import { askForTitle, askWhereToMove } from './documentDialogs';
import { PagePager } from './PagePager';

const { library } = strings;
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
  const move = () => job.run(() => askWhereToMove(document, folders));

  const question = { title: text.deleteTitle(document.title), message: text.deleteMessage };
  const footer = (
    <>
      <ActionRow>
        <ActionButton icon="contract-outline" label={text.compress} onPress={() => edit('compress')} />
        <ActionButton icon="water-outline" label={text.watermark} onPress={() => edit('watermark')} />
        <ActionButton icon="folder-outline" label={text.move} onPress={move} />
      </ActionRow>
      <Button icon="share-outline" label={text.share} onPress={share} />
    </>
  );
  return (
    <Screen
      title={text.title}
      action={<DeleteItemButton question={question} onDelete={() => deleteDocument(document)} />}
      footer={footer}
      overlay={OpenSheet && <OpenSheet document={document} onClose={() => setOpenSheet(null)} />}
    >
      <ItemHeading title={document.title} onRename={() => askForTitle(document)}>
        <DocumentBadges document={document}>
          <Badge icon="folder-outline" label={folderName} />
        </DocumentBadges>
        <RemoveMarks document={document} />
      </ItemHeading>
      <PagePager document={document} />
    </Screen>
  );
}

export function DocumentScreen() {
  const document = documents.useOne(useLocalSearchParams().id);
  if (!document) return <ItemGone title={text.title} message={text.gone} />;
  return <DocumentDetail key={document.id} document={document} />;
}
