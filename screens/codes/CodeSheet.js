import { useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { ActionButton, ActionRow, Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useJob } from '../../hooks/useJob';
import { copyCode, openCodeLink } from '../../jobs/codes/actOnCode';
import { addToHistory } from '../../jobs/codes/addToHistory';
import { deleteCode } from '../../jobs/codes/deleteCode';
import { kindOf, linkIn } from '../../lib/codes/content';
import { strings } from '../../locales';
import { CodeBadges } from './CodeBadges';
import { QrPicture } from './QrPicture';

const words = strings.codes;

export const ScannedCodeSheet = ({ code, onClose }) => (
  <Sheet title={words.scan.result} onClose={onClose}>
    <CodeResult code={code}>
      <TickingAction
        icon="bookmark-outline"
        label={words.scan.save}
        doneLabel={words.scan.saved}
        job={(isDone) => isDone || addToHistory(code, 'scanned')}
      />
    </CodeResult>
  </Sheet>
);

export function SavedCodeSheet({ item, onClose }) {
  const { run } = useJob();
  const remove = async () => {
    await deleteCode(item);
    onClose();
  };
  return (
    <Sheet title={words.history.result} onClose={onClose}>
      {item.origin === 'created' && <QrPicture text={item.value} />}
      <CodeResult code={item}>
        <ActionButton
          icon="trash-outline"
          tone="error"
          label={strings.common.delete}
          onPress={() => run(remove)}
        />
      </CodeResult>
    </Sheet>
  );
}

/** A code's value and what can be done with it; its children are further actions. */
function CodeResult({ code, children }) {
  const { run } = useJob();
  const link = linkIn(code.value);
  return (
    <>
      <CodeBadges kind={kindOf(code)} format={code.format} />
      <Text selectable style={styles.value}>
        {code.value}
      </Text>
      {link && (
        <Button icon="open-outline" label={words.result.open} onPress={() => run(() => openCodeLink(link))} />
      )}
      <ActionRow>
        <TickingAction
          icon="copy-outline"
          label={words.result.copy}
          doneLabel={words.result.copied}
          job={() => copyCode(code)}
        />
        {children}
      </ActionRow>
    </>
  );
}

/** Shows in place that `job(isDone)` has worked, where a toast would cover the sheet's other actions. */
function TickingAction({ icon, label, doneLabel, job }) {
  const [isDone, setDone] = useState(false);
  const { run } = useJob();
  async function act() {
    await job(isDone);
    setDone(true);
    AccessibilityInfo.announceForAccessibility(doneLabel);
  }
  const look = isDone ? { icon: 'checkmark-circle', tone: 'success', label: doneLabel } : { icon, label };
  return <ActionButton {...look} onPress={() => run(act)} />;
}

const styles = StyleSheet.create({
  value: { marginBottom: space.xs },
});
