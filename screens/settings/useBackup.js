import { useState } from 'react';
import { ProgressSheet } from '../../components/ProgressSheet';
import { useJob } from '../../hooks/useJob';
import { backUp } from '../../jobs/backup/backUp';
import { restore } from '../../jobs/backup/restore';
import { Cancelled, describeError } from '../../lib/errors';
import { strings } from '../../locales';
import { pickFiles } from '../../services/filePicker';
import { inform, showToast } from '../../stores/overlays';

const text = strings.backup;

// Mail and cloud apps on Android give a ZIP any of these.
const ZIP_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

async function backUpAndReport(options) {
  const missing = await backUp(options);
  if (missing.length > 0) inform({ title: text.leftOut.title, message: text.leftOut.message(missing) });
  else showToast({ title: text.saved, detail: text.savedDetail });
}

async function pickAndRestore(options) {
  const [picked] = await pickFiles({ types: ZIP_TYPES, multiple: false, ...options });
  if (!picked) return;
  options.onProgress(0, 1);
  const added = await restore(picked, options);
  showToast({
    title: text.restored,
    detail: Object.values(added).some(Boolean) ? text.added(added) : text.nothingNew,
  });
}

function reportRefusal(error) {
  if (!(error instanceof Cancelled)) inform({ title: text.notRestored, message: describeError(error) });
}

/** Settings' two backup actions. `overlay` shows their progress. */
export function useBackup() {
  const job = useJob();
  const [title, setTitle] = useState(null);
  const start = (shown, work, onError) => () => {
    setTitle(shown);
    job.run(work, onError);
  };
  const overlay = job.progress && (
    <ProgressSheet title={title} describe={() => text.percent(job.progress)} job={job} />
  );
  return {
    onBackUp: start(text.backingUp, backUpAndReport),
    onRestore: start(text.restoring, pickAndRestore, reportRefusal),
    overlay,
  };
}
