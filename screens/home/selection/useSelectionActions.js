import { useState } from 'react';
import { ProgressSheet } from '../../../components/ProgressSheet';
import { useJob } from '../../../hooks/useJob';
import { useSortedFolders } from '../../../hooks/useSortedFolders';
import { deleteDocuments, moveDocuments } from '../../../jobs/documents/organizeDocument';
import { packDocuments } from '../../../jobs/documents/packDocuments';
import { unlockDocument } from '../../../jobs/pdfs/unlock';
import { reportError } from '../../../jobs/reportError';
import { startMerging } from '../../../jobs/scan/draftFromDocument';
import { shareOutgoing } from '../../../jobs/shareFile';
import { commonFolderOf } from '../../../lib/commonFolder';
import { strings } from '../../../locales';
import { confirm, showToast } from '../../../stores/overlays';
import { askForPlace } from '../../folders/askForPlace';
import { openDraft } from '../../scan/useAddDocuments';
import { useCompressEach } from './useCompressEach';

const { common, selection: text } = strings;

const UNNOTICED_MS = 300;

/** For work that is usually over at once, where a progress sheet would only flash. */
function withLateProgress({ onProgress, signal }) {
  const from = Date.now() + UNNOTICED_MS;
  return { signal, onProgress: (done, total) => Date.now() > from && onProgress(done, total) };
}

/** What can be done with the Documents selected, as `actions` for the bar. `overlay` shows how it goes. */
export function useSelectionActions({ chosen, leave }) {
  const [running, setRunning] = useState(null);
  const job = useJob();
  const folders = useSortedFolders();
  const compress = useCompressEach(leave);
  const count = chosen.length;

  const run = (words, work) =>
    job.run((options) => {
      setRunning(words);
      return work(options);
    });

  // The selection stays: the share sheet does not tell whether anything was sent.
  async function share() {
    const path = await run(text.share, (options) => packDocuments(chosen, options));
    if (path) await shareOutgoing(path).catch(reportError);
  }

  const merge = () =>
    run(text.merge, async (options) => {
      for (const document of chosen) await unlockDocument(document);
      const draft = await startMerging(chosen, withLateProgress(options));
      leave();
      openDraft(draft);
    });

  const move = () =>
    run(text.move, async (options) => {
      const place = await askForPlace(text.move.question(count), commonFolderOf(chosen), folders);
      if (!place) return;
      await moveDocuments(chosen, place.id, withLateProgress(options));
      leave();
      showToast({ title: text.move.done(count) });
    });

  const remove = () =>
    run(text.delete, async (options) => {
      const question = text.delete.question(chosen.map(({ title }) => title));
      if (!(await confirm({ ...question, confirmLabel: common.delete, destructive: true }))) return;
      await deleteDocuments(chosen, withLateProgress(options));
      leave();
      showToast({ title: text.delete.done(count) });
    });

  const actions = [
    { label: common.share, icon: 'share-outline', onPress: share },
    { label: text.merge.label, icon: 'layers-outline', onPress: merge, needs: 2 },
    { label: text.move.label, icon: 'folder-outline', onPress: move },
    { label: strings.compression.title, icon: 'contract-outline', onPress: () => compress.open(chosen) },
    { label: common.delete, icon: 'trash-outline', tone: 'error', onPress: remove },
  ];
  return {
    actions: actions.map(({ needs = 1, ...action }) => ({ ...action, disabled: job.busy || count < needs })),
    overlay: job.progress ? (
      <ProgressSheet title={running.title} describe={text.progress} job={job} />
    ) : (
      compress.overlay
    ),
  };
}
