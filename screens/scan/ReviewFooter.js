import { StyleSheet, View } from 'react-native';
import { ActionRow, Button, HalfButton } from '../../components/Button';
import { Progress } from '../../components/Progress';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { reportError } from '../../jobs/reportError';
import { undoDelete } from '../../jobs/scan/editDraft';
import { editRulesOf } from '../../lib/protection';
import { strings } from '../../locales';
import { documents } from '../../stores/library';

const { review } = strings.scan;

function Undo({ draft, disabled }) {
  const message = review.deleted(draft.deleted.length);
  useAnnouncement(message);
  return (
    <View style={styles.undo}>
      <Text variant="detail" tone="secondary" aria-live="polite" style={styles.message}>
        {message}
      </Text>
      <Button
        repeats
        kind="plain"
        icon="arrow-undo"
        label={review.undo}
        disabled={disabled}
        onPress={() => undoDelete(draft.id).catch(reportError)}
      />
    </View>
  );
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
  const disabled = busy || !canSave;
  const copyOnly = document && editRulesOf(document, 'edit').copyOnly;
  return (
    <>
      {draft.deleted?.length > 0 && <Undo draft={draft} disabled={busy} />}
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
  undo: { flexDirection: 'row', alignItems: 'center', marginVertical: -space.sm, marginRight: -space.md },
  message: { flex: 1 },
});
