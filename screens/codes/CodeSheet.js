import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ActionButton, ActionRow, Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useJob } from '../../hooks/useJob';
import { copyCode, openCodeLink } from '../../jobs/codes/actOnCode';
import { addToHistory } from '../../jobs/codes/addToHistory';
import { deleteCode } from '../../jobs/codes/deleteCode';
import { kindOf, linkIn } from '../../lib/codes/content';
import { strings } from '../../locales';
import { CodeBadges } from './CodeBadges';
import { CodeContent } from './CodeContent';
import { ExportActions } from './ExportActions';
import { QrPicture } from './QrPicture';

const words = strings.codes;

export const ScannedCodeSheet = ({ code, onClose }) => (
  <CodeSheet title={words.scan.result} code={code} onClose={onClose}>
    <TickingAction
      icon="bookmark-outline"
      label={words.scan.save}
      doneLabel={words.scan.saved}
      job={(isDone) => isDone || addToHistory(code, 'scanned')}
    />
  </CodeSheet>
);

export function SavedCodeSheet({ item, onClose }) {
  const { run } = useJob();
  const remove = async () => {
    await deleteCode(item);
    onClose();
  };
  return (
    <CodeSheet title={words.history.result} code={item} onClose={onClose}>
      <ActionButton
        icon="trash-outline"
        tone="error"
        label={strings.common.delete}
        onPress={() => run(remove)}
      />
    </CodeSheet>
  );
}

/** A code's value and what can be done with it; its children are further actions. */
function CodeSheet({ title, code, onClose, children }) {
  const { run } = useJob();
  const link = linkIn(code.value);
  const isCreated = code.origin === 'created';
  const actions = (
    <>
      {link && (
        <Button icon="open-outline" label={words.result.open} onPress={() => run(() => openCodeLink(link))} />
      )}
      {isCreated && <ExportActions text={code.value} />}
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
  return (
    <Sheet title={title} onClose={onClose} footer={actions}>
      <CodeBadges kind={kindOf(code)} format={code.format} />
      {isCreated && <QrPicture text={code.value} />}
      <CodeContent code={code} />
    </Sheet>
  );
}

/** Shows in place that `job(isDone)` has worked. */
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
