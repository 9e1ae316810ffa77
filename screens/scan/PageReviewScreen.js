import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { Button, IconButton } from '../../components/Button';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { goBack, Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { MAX_PAGES } from '../../config/scan';
import { space } from '../../constants/theme';
import { useJob } from '../../hooks/useJob';
import { reportError } from '../../jobs/reportError';
import { addToDraft } from '../../jobs/scan/addToDraft';
import { capturePages } from '../../jobs/scan/capturePages';
import {
  confirmDiscard,
  deletePage,
  discardDraft,
  filterAllPages,
  setDraftTitle,
} from '../../jobs/scan/editDraft';
import { savePages } from '../../jobs/scan/savePages';
import { splitIntoParts } from '../../lib/pages/pageOrder';
import { defaultTitle, typedTitle } from '../../lib/titles';
import { strings } from '../../locales';
import { haptics } from '../../services/haptics';
import { drafts } from '../../stores/drafts';
import { confirm, showToast } from '../../stores/overlays';
import { PageGrid } from './PageGrid';
import { PageSheet } from './PageSheet';
import { useLeaveQuestion } from './useLeaveQuestion';
import { usePreparedPages } from './usePreparedPages';

const { review, filters, split } = strings.scan;

const sharedFilter = ([{ filter }, ...others]) =>
  others.every((page) => page.filter === filter) ? filter : null;

function titleError(title) {
  try {
    typedTitle(title);
    return null;
  } catch (error) {
    return error.message;
  }
}

function Review({ draft }) {
  const { id, pages } = draft;
  const [title, setTitle] = useState(draft.title);
  const [openPageId, setOpenPageId] = useState(null);
  const [topIndex, setTopIndex] = useState(0);
  const scroller = useAnimatedRef();
  const { run, busy, progress, cancel } = useJob();
  usePreparedPages(pages, busy);
  const leaveBy = useLeaveQuestion(id, { onLeave: cancel });
  const parts = splitIntoParts(pages).length;
  const error = titleError(title);
  const openIndex = pages.findIndex((page) => page.id === openPageId);

  function changeTitle(text) {
    setTitle(text);
    setDraftTitle(id, text).catch(reportError);
  }

  const noteScroll = ({ nativeEvent: { contentOffset, contentSize } }) =>
    setTopIndex(Math.floor((pages.length * contentOffset.y) / contentSize.height));

  const addPages = () => run(async () => addToDraft(id, await capturePages()));

  async function askToDelete(pageId, number) {
    if (drafts.get(id).pages.length > 1) {
      const question = { title: review.deleteQuestion(number), confirmLabel: strings.common.delete };
      if (await confirm({ ...question, destructive: true })) await deletePage(id, pageId);
    } else if (await confirmDiscard(drafts.get(id))) {
      await discardDraft(id);
      leaveBy(goBack);
    }
  }

  const save = () =>
    run(async (options) => {
      Keyboard.dismiss();
      options.onProgress(0, pages.length);
      const saved = await savePages(id, title, options);
      haptics.success();
      if (saved.length > 1) showToast({ tone: 'primary', title: split(MAX_PAGES, saved.length) });
      leaveBy(() => router.replace(`/document/${saved[0].id}`));
    });

  return (
    <Screen
      title={review.title}
      scroll={false}
      action={
        <IconButton icon="add" tone="primary" label={review.addPages} disabled={busy} onPress={addPages} />
      }
      footer={
        progress ? (
          <Progress
            label={review.saving(progress.done, progress.total)}
            progress={progress}
            onCancel={cancel}
          />
        ) : (
          <Button label={strings.common.save} disabled={busy || !!error} onPress={save} />
        )
      }
      overlay={
        openIndex >= 0 && (
          <PageSheet draftId={id} pages={pages} index={openIndex} onClose={() => setOpenPageId(null)} />
        )
      }
    >
      <Animated.ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        scrollEventThrottle={16}
        onScroll={noteScroll}
      >
        <View
          collapsable={false}
          inert={busy}
          aria-hidden={busy}
          style={[styles.content, busy && styles.waiting]}
        >
          <Field
            label={strings.common.title}
            placeholder={defaultTitle()}
            value={title}
            error={error}
            editable={!busy}
            enterKeyHint="done"
            onChangeText={changeTitle}
          />
          <Segments
            label={review.filterAll}
            options={filters}
            value={sharedFilter(pages)}
            onChange={(filter) => filterAllPages(id, filter).catch(reportError)}
          />
          {parts > 1 && <Notice message={split(MAX_PAGES, parts)} />}
          <Text variant="caption" tone="secondary">
            {strings.common.pages(pages.length)}
            {pages.length > 1 && `. ${review.dragHint}`}
          </Text>
          <PageGrid
            draftId={id}
            pages={pages}
            scroller={scroller}
            topIndex={topIndex}
            onOpen={setOpenPageId}
            onDelete={askToDelete}
          />
        </View>
      </Animated.ScrollView>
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
  content: { gap: space.md, padding: space.lg },
  waiting: { opacity: 0.5, pointerEvents: 'none' },
});
