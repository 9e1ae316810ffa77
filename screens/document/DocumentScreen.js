import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Badge } from '../../components/Badge';
import { ActionButton, ActionRow, IconButton } from '../../components/Button';
import { DocumentBadges } from '../../components/DocumentBadges';
import { DeleteItemButton, ItemGone, ItemHeading } from '../../components/ItemParts';
import { Screen } from '../../components/Screen';
import { useFreeLimit } from '../../hooks/useFreeLimit';
import { useJob } from '../../hooks/useJob';
import { useSortedFolders } from '../../hooks/useSortedFolders';
import { deleteDocument } from '../../jobs/documents/organizeDocument';
import { packDocument } from '../../jobs/documents/packDocuments';
import { unlockDocument, unlockDraft } from '../../jobs/pdfs/unlock';
import { startEditing } from '../../jobs/scan/draftFromDocument';
import { shareOutgoing } from '../../jobs/shareFile';
import { editRulesOf } from '../../lib/protection';
import { strings } from '../../locales';
import { documents } from '../../stores/library';
import { inform } from '../../stores/overlays';
import { CompressSheet } from '../compress/CompressSheet';
import { folderNameOf } from '../folders/askForPlace';
import { openDraft } from '../scan/useAddDocuments';
import { useMatch } from '../text/Excerpt';
import { TextBadge, TextOffers } from '../text/TextState';
import { useCopyText } from '../text/useCopyText';
import { RemoveMarks } from '../watermark/RemoveMarks';
import { WatermarkSheet } from '../watermark/WatermarkSheet';
import { AllPages } from './AllPages';
import { askForTitle, askWhereToMove } from './documentDialogs';
import { PagePager } from './PagePager';
import { ShareButtons } from './ShareButtons';
import { useSharePictures } from './useSharePictures';

const text = strings.library.document;

const SHEETS = { compress: CompressSheet, watermark: WatermarkSheet, allPages: AllPages };

function DocumentDetail({ document }) {
  const [openSheet, setOpenSheet] = useState(null);
  const match = useMatch(document, useLocalSearchParams().find);
  const [wantedPage = match?.index ?? 0, showPage] = useState();
  const pageIndex = Math.max(0, Math.min(wantedPage, document.pageCount - 1));
  const folders = useSortedFolders();
  const withinFreeLimit = useFreeLimit();
  const job = useJob();
  const pictures = useSharePictures(document);
  const copyOptions = useCopyText(document, pageIndex);
  const OpenSheet = SHEETS[openSheet];

  const unlocked = (work) => job.run(() => unlockDocument(document).then(work));
  const edit = (action) => {
    const { refusal } = editRulesOf(document, action);
    if (refusal) inform({ title: text[action], message: refusal });
    else withinFreeLimit(() => unlocked(() => setOpenSheet(action)));
  };
  const share = () => job.run(() => packDocument(document).then(shareOutgoing));
  const move = () => job.run(() => askWhereToMove(document, folders));
  const editPages = () => unlocked(() => startEditing(document).then(unlockDraft).then(openDraft));

  const question = { title: text.deleteTitle(document.title), message: text.deleteMessage };
  const footer = (
    <>
      <ActionRow>
        <ActionButton icon="albums-outline" label={text.edit} onPress={editPages} />
        <ActionButton icon="contract-outline" label={text.compress} onPress={() => edit('compress')} />
        <ActionButton icon="water-outline" label={text.watermark} onPress={() => edit('watermark')} />
      </ActionRow>
      <ShareButtons onShare={share} more={[...copyOptions, pictures.option]} />
    </>
  );
  return (
    <Screen
      title={document.title}
      action={<DeleteItemButton question={question} onDelete={() => deleteDocument(document)} />}
      footer={footer}
      overlay={
        pictures.overlay ||
        (OpenSheet && (
          <OpenSheet
            document={document}
            pageIndex={pageIndex}
            onShowPage={showPage}
            onClose={() => setOpenSheet(null)}
          />
        ))
      }
    >
      <ItemHeading
        actions={<IconButton icon="folder-outline" tone="primary" label={text.move} onPress={move} />}
        onRename={() => askForTitle(document)}
      >
        <DocumentBadges document={document}>
          <Badge icon="folder-outline" label={folderNameOf(document.folderId, folders)} />
          <TextBadge document={document} />
        </DocumentBadges>
        <TextOffers document={document} />
        <RemoveMarks document={document} />
      </ItemHeading>
      <PagePager
        document={document}
        pageIndex={pageIndex}
        onShowPage={showPage}
        onShowAll={() => setOpenSheet('allPages')}
      />
    </Screen>
  );
}

export function DocumentScreen() {
  const document = documents.useOne(useLocalSearchParams().id);
  if (!document) return <ItemGone title={text.title} message={text.gone} />;
  return <DocumentDetail key={document.id} document={document} />;
}
