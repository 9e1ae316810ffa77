import { router } from 'expo-router';
import pLimit from 'p-limit';
import { useEffect } from 'react';
import { useJob } from '../../hooks/useJob';
import { importFiles } from '../../jobs/importing/importFiles';
import { strings } from '../../locales';
import { watchIncomingFiles } from '../../services/incomingFiles';
import { ImportProgress } from '../scan/ImportProgress';
import { useImportNotice } from '../scan/useImportNotice';

async function importArrival(pick, report, options) {
  const outcome = await importFiles(await pick(options), options);
  const [document, another] = outcome.documents;
  const open = { label: strings.scan.importing.open, onPress: () => router.push(`/document/${document.id}`) };
  report(outcome, another ? undefined : open);
}

/** Imports what other apps send, over whichever screen is open and without leaving it. */
export function IncomingImports() {
  const { run, progress, cancel } = useJob();
  const { report } = useImportNotice();
  useEffect(() => {
    const inTurn = pLimit(1);
    return watchIncomingFiles((pick) => inTurn(() => run((options) => importArrival(pick, report, options))));
  }, [run, report]);
  return progress && <ImportProgress progress={progress} onCancel={cancel} />;
}
