import { router } from 'expo-router';
import { Progress } from '../../components/Progress';
import { Sheet } from '../../components/Sheet';
import { MAX_PAGES } from '../../config/scan';
import { useJob } from '../../hooks/useJob';
import { importFiles } from '../../jobs/importing/importFiles';
import { reportRefusals } from '../../jobs/importing/reportRefusals';
import { startDraft } from '../../jobs/scan/addToDraft';
import { capturePages } from '../../jobs/scan/capturePages';
import { strings } from '../../locales';
import { pickFiles } from '../../services/filePicker';
import { pickPhotos } from '../../services/photoPicker';
import { choose, showToast } from '../../stores/overlays';

const { importing, split } = strings.scan;

const SOURCES = [
  { label: importing.files, detail: importing.filesDetail, icon: 'folder-open-outline', pick: pickFiles },
  { label: importing.photos, detail: importing.photosDetail, icon: 'images-outline', pick: pickPhotos },
];

export const openDraft = ({ id }) => router.navigate(`/scan/${id}`);

function reportImport({ documents, refusals, damaged, imageParts }) {
  const detail = imageParts > 1 ? split(MAX_PAGES, imageParts) : undefined;
  if (documents.length > 0) showToast({ title: importing.done(documents.length), detail });
  reportRefusals(refusals, damaged);
}

/** Home's Scan and Import, which add to the folder given. `overlay` shows an import's progress. */
export function useAddDocuments(folderId) {
  const { run, progress, cancel } = useJob();

  const scan = () =>
    run(async () => {
      const draft = await startDraft(await capturePages(), folderId);
      if (draft) openDraft(draft);
    });

  const pickAndImport = () =>
    run(async (options) => {
      const source = await choose({ title: importing.from, options: SOURCES });
      const files = await source?.pick(options);
      if (files?.length) reportImport(await importFiles(files, { folderId, ...options }));
    });

  const overlay = progress && (
    <Sheet title={importing.title} dismissible={false} onClose={cancel}>
      <Progress
        label={importing.progress(progress.done, progress.total)}
        progress={progress}
        onCancel={cancel}
      />
    </Sheet>
  );

  return { scan, importFiles: pickAndImport, overlay };
}
