import { router } from 'expo-router';
import pLimit from 'p-limit';
import { useEffect } from 'react';
import { ProgressSheet } from '../../components/ProgressSheet';
import { useJob } from '../../hooks/useJob';
import { importFiles } from '../../jobs/importing/importFiles';
import { strings } from '../../locales';
import { watchIncomingFiles } from '../../services/incomingFiles';
import { useImportNotice } from '../scan/useImportNotice';

const { importing } = strings.scan;

async function importArrival(pick, report, options) {
  const outcome = await importFiles(await pick(options), options);
  const [document, another] = outcome.documents;
  const open = { label: importing.open, onPress: () => router.push(`/document/${document.id}`) };
  report(outcome, another ? undefined : open);
}

/** Imports what other apps send, over whichever screen is open and without leaving it. */
export function IncomingImports() {
  const { run, ...job } = useJob();
  const { report } = useImportNotice();
  useEffect(() => {
    const inTurn = pLimit(1);
    return watchIncomingFiles((pick) => inTurn(() => run((options) => importArrival(pick, report, options))));
  }, [run, report]);
  return job.progress && <ProgressSheet title={importing.title} describe={importing.progress} job={job} />;
}
