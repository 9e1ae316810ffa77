import { router } from 'expo-router';
import { useJob } from '../../hooks/useJob';
import { importFiles } from '../../jobs/importing/importFiles';
import { reportImport } from '../../jobs/importing/reportImport';
import { startDraft } from '../../jobs/scan/addToDraft';
import { capturePages } from '../../jobs/scan/capturePages';
import { strings } from '../../locales';
import { pickFiles } from '../../services/filePicker';
import { pickPhotos } from '../../services/photoPicker';
import { choose } from '../../stores/overlays';
import { ImportProgress } from './ImportProgress';

const { importing } = strings.scan;

const SOURCES = [
  { label: importing.files, detail: importing.filesDetail, icon: 'folder-open-outline', pick: pickFiles },
  { label: importing.photos, detail: importing.photosDetail, icon: 'images-outline', pick: pickPhotos },
];

export const openDraft = ({ id }) => router.navigate(`/scan/${id}`);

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

  const overlay = progress && <ImportProgress progress={progress} onCancel={cancel} />;

  return { scan, importFiles: pickAndImport, overlay };
}
