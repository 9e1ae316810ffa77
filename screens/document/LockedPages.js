import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { factsIfUnlocked, unlockDocument } from '../../jobs/pdfs/unlock';
import { reportError } from '../../jobs/reportError';
import { strings } from '../../locales';
import { usePasswords } from '../../stores/passwords';

const text = strings.protection.password;

/** Shows its children once the Document's password is known, and until then offers to enter it. */
export function LockedPages({ document, children }) {
  const { typed } = usePasswords();
  const [isOpen, setOpen] = useState(false);
  const { fileUri } = document;

  useEffect(() => {
    if (typed.length > 0 && !isOpen)
      factsIfUnlocked(fileUri).then((facts) => facts && setOpen(true), reportError);
  }, [fileUri, typed, isOpen]);

  if (isOpen && document.pageCount > 0) return children;
  return (
    <EmptyState icon="lock-closed-outline" title={text.locked} message={text.lockedHint}>
      <Button kind="tinted" label={text.enter} onPress={() => unlockDocument(document).catch(reportError)} />
    </EmptyState>
  );
}
