import { useState } from 'react';
import { UserError, describeError } from '../../lib/errors';
import { reportRefusals } from '../../jobs/importing/reportRefusals';
import { unlockDocument } from '../../jobs/pdfs/unlock';
import { addToDraft } from '../../jobs/scan/addToDraft';
import { addDocument } from '../../jobs/scan/draftFromDocument';
import { strings } from '../../locales';
import { pickFiles } from '../../services/filePicker';
import { pickPhotos } from '../../services/photoPicker';
import { choose } from '../../stores/overlays';
import { scanPaper } from './camera/scanPaper';
import { DocumentPicker } from './DocumentPicker';

const { addFrom, review } = strings.scan;

const sourcesFor = (draftId) => [
  { ...addFrom.scanner, icon: 'scan-outline', pick: () => scanPaper({ draftId }) },
  { ...addFrom.photos, icon: 'images-outline', pick: pickPhotos },
  { ...addFrom.files, icon: 'folder-open-outline', pick: pickFiles },
  { ...addFrom.documents, icon: 'documents-outline' },
];

/** The ways in which pages join a draft, each run by `run` of useJob. `overlay` picks Documents. */
export function useAddPages({ id, documentId }, run) {
  const [isPicking, setPicking] = useState(false);

  const add = () =>
    run(async ({ signal }) => {
      const source = await choose({ title: review.addPages, options: sourcesFor(id) });
      if (source?.pick) await addToDraft(id, await source.pick({ signal }), { signal });
      else setPicking(Boolean(source));
    });

  const retake = (replacing) =>
    run(async () => addToDraft(id, await scanPaper({ draftId: id, replacing }), { replacing }));

  const merge = (picked) =>
    run(async () => {
      setPicking(false);
      const refusals = [];
      for (const document of picked) {
        await unlockDocument(document);
        await addDocument(id, document).catch((error) => {
          if (!(error instanceof UserError)) throw error;
          refusals.push({ name: document.title, cause: describeError(error) });
        });
      }
      reportRefusals(refusals);
    });

  const overlay = isPicking && (
    <DocumentPicker exceptId={documentId} onPick={merge} onClose={() => setPicking(false)} />
  );
  return { add, retake, overlay };
}
