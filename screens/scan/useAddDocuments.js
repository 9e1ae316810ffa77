import { router } from 'expo-router';
import { ProgressSheet } from '../../components/ProgressSheet';
import { useJob } from '../../hooks/useJob';
import { importFiles } from '../../jobs/importing/importFiles';
import { startDraft } from '../../jobs/scan/addToDraft';
import { strings } from '../../locales';
import { pickFiles } from '../../services/filePicker';
import { pickPhotos } from '../../services/photoPicker';
import { choose } from '../../stores/overlays';
import { scanPaper } from './camera/scanPaper';
import { useImportNotice } from './useImportNotice';

const { importing } = strings.scan;

const SOURCES = [
  { label: importing.files, detail: importing.filesDetail, icon: 'folder-open-outline', pick: pickFiles },
  { label: importing.photos, detail: importing.photosDetail, icon: 'images-outline', pick: pickPhotos },
];

export const openDraft = ({ id }) => router.navigate(`/scan/${id}`);

/** Home's Scan and Import, which add to the folder given. `overlay` shows an import's progress. */
export function useAddDocuments(folderId) {
  const { run, ...job } = useJob();
  const notice = useImportNotice();

  async function review(files, options) {
    const draft = await startDraft(files, folderId, options);
    if (draft) openDraft(draft);
  }
  const scan = () => run(async () => review(await scanPaper(folderId ? { folderId } : {})));
  const scanPhotos = () => run(async (options) => review(await pickPhotos(options), options));

  const pickAndImport = () =>
    run(async (options) => {
      notice.stopLooking();
      const source = await choose({ title: importing.from, options: SOURCES });
      const files = await source?.pick(options);
      if (files?.length) notice.report(await importFiles(files, { folderId, ...options }));
    });

  const overlay = job.progress && (
    <ProgressSheet title={importing.title} describe={importing.progress} job={job} />
  );

  return { scan, scanPhotos, importFiles: pickAndImport, overlay };
}
