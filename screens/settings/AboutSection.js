import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { spaceUsedBy } from '../../jobs/backup/spaceUsed';
import { reportError } from '../../jobs/reportError';
import { formatSize } from '../../lib/format';
import { strings } from '../../locales';
import { version } from '../../package.json';
import { drafts } from '../../stores/drafts';
import { documents } from '../../stores/library';
import { recordings } from '../../stores/recordings';

const text = strings.backup;

function useSpaceUsed() {
  const [bytes, setBytes] = useState(null);
  const [saved, unsaved, recorded] = [documents.useAll(), drafts.useAll(), recordings.useAll()];
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    const controller = new AbortController();
    spaceUsedBy([...saved, ...unsaved, ...recorded], controller.signal).then(setBytes, reportError);
    return () => controller.abort();
  }, [isFocused, saved, unsaved, recorded]);
  return bytes;
}

export function AboutSection() {
  const bytes = useSpaceUsed();
  return (
    <Card title={text.about}>
      <Row label={text.spaceUsed} detail={bytes === null ? '…' : formatSize(bytes)} />
      <Row label={text.version} detail={version} />
    </Card>
  );
}
