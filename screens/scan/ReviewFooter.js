import { StyleSheet, View } from 'react-native';
import { ActionRow, Button, HalfButton } from '../../components/Button';
import { Progress } from '../../components/Progress';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { reportError } from '../../jobs/reportError';
import { keepPhotosWhole } from '../../jobs/scan/cropPages';
import { undoDelete } from '../../jobs/scan/editDraft';
import { editRulesOf } from '../../lib/protection';
import { strings } from '../../locales';
import { documents } from '../../stores/library';

const { review, crop } = strings.scan;

/** What has happened to the pages, and the button that takes it back. */
function UndoLine({ message, undo, ...button }) {
  useAnnouncement(message);
  return (
    <View style={styles.undo}>
      <Text variant="detail" tone="secondary" aria-live="polite" style={styles.message}>
        {message}
      </Text>
      <Button kind="plain" {...button} onPress={() => undo().catch(reportError)} />
    </View>
  );
}

function searchMessage({ pages }) {
  const cropped = pages.filter((page) => page.isAutoCropped).length;
  if (pages.some((page) => page.awaitsSearch)) return cropped > 0 ? crop.cropping : crop.searching;
  return cropped > 0 && crop.count(cropped);
}

/** `onSave(asNew)` starts `job`, which is of useJob. */
export function ReviewFooter({ draft, job, canSave, onSave }) {
  const document = documents.useOne(draft.documentId);
  const { progress, busy, cancel } = job;
  if (progress) {
    return (
      <Progress label={review.saving(progress.done, progress.total)} progress={progress} onCancel={cancel} />
    );
  }
  const searched = searchMessage(draft);
  const disabled = busy || !canSave;
  const copyOnly = document && editRulesOf(document, 'edit').copyOnly;
  return (
    <>
      {searched && (
        <UndoLine
          message={searched}
          label={crop.keepWhole}
          disabled={busy}
          undo={() => keepPhotosWhole(draft.id)}
        />
      )}
      {draft.deleted?.length > 0 && (
        <UndoLine
          repeats
          message={review.deleted(draft.deleted.length)}
          icon="arrow-undo"
          label={review.undo}
          disabled={busy}
          undo={() => undoDelete(draft.id)}
        />
      )}
      <ActionRow>
        {document && (
          <HalfButton
            kind={copyOnly ? 'filled' : 'tinted'}
            label={review.saveAsNew}
            disabled={disabled}
            onPress={() => onSave(true)}
          />
        )}
        {!copyOnly && (
          <HalfButton label={strings.common.save} disabled={disabled} onPress={() => onSave(false)} />
        )}
      </ActionRow>
    </>
  );
}

const styles = StyleSheet.create({
  undo: { flexDirection: 'row', alignItems: 'center', marginVertical: -space.xs, marginRight: -space.md },
  message: { flex: 1 },
});
