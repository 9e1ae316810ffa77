import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { goBack, Screen } from '../../components/Screen';
import { MAX_PAGES } from '../../config/scan';
import { useJob } from '../../hooks/useJob';
import { unlockDraft } from '../../jobs/pdfs/unlock';
import { reportError } from '../../jobs/reportError';
import { confirmDiscard, deletePage, discardDraft, setDraftTitle } from '../../jobs/scan/editDraft';
import { savePages } from '../../jobs/scan/savePages';
import { pagesOf } from '../../lib/pages/pageList';
import { typedTitle } from '../../lib/titles';
import { strings } from '../../locales';
import { haptics } from '../../services/haptics';
import { drafts } from '../../stores/drafts';
import { inform, showToast } from '../../stores/overlays';
import { CropEditor } from './crop/CropEditor';
import { DraftFields } from './DraftFields';
import { PageGrid } from './PageGrid';
import { PageSheet } from './PageSheet';
import { ReviewFooter } from './ReviewFooter';
import { useAddPages } from './useAddPages';
import { useLeaveQuestion } from './useLeaveQuestion';
import { usePageSearch } from './usePageSearch';
import { usePreparedPages } from './usePreparedPages';

const { review, split } = strings.scan;

function titleError(title) {
  try {
    typedTitle(title);
    return null;
  } catch (error) {
    return error.message;
  }
}

function Review({ draft }) {
  const { id, documentId } = draft;
  const pages = pagesOf(draft);
  const [title, setTitle] = useState(draft.title);
  const [openPageId, setOpenPageId] = useState(null);
  const [isCropping, setCropping] = useState(false);
  const job = useJob({ outlivesScreen: true });
  const { run, busy } = job;
  const isSearching = usePageSearch(draft, busy);
  usePreparedPages(pages, { paused: busy, isSearching });
  const leaveBy = useLeaveQuestion(draft, { onLeave: job.cancel });
  const adding = useAddPages(draft, run);
  const error = titleError(title);
  const openIndex = pages.findIndex((page) => page.id === openPageId);

  function changeTitle(text) {
    setTitle(text);
    setDraftTitle(id, text).catch(reportError);
  }

  async function deleteOrDiscard(pageId) {
    if (pagesOf(drafts.get(id)).length > 1) await deletePage(id, pageId);
    else if (documentId) await inform(review.lastPage);
    else if (await confirmDiscard(draft)) {
      await discardDraft(id);
      leaveBy(goBack);
    }
  }
  const remove = (pageId) => deleteOrDiscard(pageId).catch(reportError);

  const save = (asNew) =>
    run(async (options) => {
      Keyboard.dismiss();
      await unlockDraft(draft);
      options.onProgress(0, pages.length);
      const saved = await savePages(id, title, { ...options, asNew, shown: draft });
      haptics.success();
      if (saved.length > 1) showToast({ tone: 'primary', title: split(MAX_PAGES, saved.length) });
      else if (asNew) showToast({ title: review.savedAsNew });
      // Goes back to the Document screen that opened this one, or else takes this one's place.
      leaveBy(() => router.dismissTo(`/document/${saved[0].id}`));
    });

  const sheet = openIndex >= 0 && (
    <PageSheet
      draftId={id}
      pages={pages}
      index={openIndex}
      onOpen={setOpenPageId}
      onCrop={() => setCropping(true)}
      onRetake={adding.retake}
      onDelete={remove}
      onClose={() => setOpenPageId(null)}
    />
  );

  const cropEditor = isCropping && sheet && (
    <CropEditor
      draftId={id}
      page={pages[openIndex]}
      number={openIndex + 1}
      onClose={() => setCropping(false)}
    />
  );

  return (
    <Screen
      title={documentId ? review.editTitle : review.title}
      scroll={false}
      action={
        <IconButton icon="add" tone="primary" label={review.addPages} disabled={busy} onPress={adding.add} />
      }
      footer={<ReviewFooter draft={draft} job={job} canSave={!error} onSave={save} />}
      overlay={adding.overlay || cropEditor || sheet}
    >
      <View
        collapsable={false}
        inert={busy}
        aria-hidden={busy}
        style={[styles.pages, busy && styles.waiting]}
      >
        <PageGrid
          draftId={id}
          pages={pages}
          header={<DraftFields draft={draft} title={title} titleError={error} onChangeTitle={changeTitle} />}
          onOpen={setOpenPageId}
          onDelete={remove}
        />
      </View>
    </Screen>
  );
}

export function PageReviewScreen() {
  const draft = drafts.useOne(useLocalSearchParams().id);
  // A saved or discarded draft stays on screen while the screen slides away.
  const [shown, setShown] = useState(draft);
  if (draft && draft !== shown) setShown(draft);
  return shown ? <Review draft={shown} /> : <Redirect href="/" />;
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
  waiting: { opacity: 0.5, pointerEvents: 'none' },
});
