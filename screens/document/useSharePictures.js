import { ProgressSheet } from '../../components/ProgressSheet';
import { useJob } from '../../hooks/useJob';
import { packPictures } from '../../jobs/documents/packPictures';
import { unlockDocument } from '../../jobs/pdfs/unlock';
import { reportError } from '../../jobs/reportError';
import { shareOutgoing } from '../../jobs/shareFile';
import { strings } from '../../locales';
import { confirm } from '../../stores/overlays';

const text = strings.sharing.pictures;

const goOnWithout = (cause, count) =>
  confirm({
    title: text.someMissing,
    message: `${cause} ${text.sharePdf}`,
    confirmLabel: text.shareRest(count),
  });

/** Share as pictures, as an `option` of the More menu. `overlay` shows its progress. */
export function useSharePictures(document) {
  const job = useJob();

  async function pack(options) {
    if (document.protection === 'password' && !(await confirm(text.noPassword))) return null;
    await unlockDocument(document);
    return packPictures(document, { ...options, goOnWithout });
  }

  async function onPress() {
    const path = await job.run(pack);
    if (path) await shareOutgoing(path).catch(reportError);
  }

  return {
    option: { label: text.title, detail: text.detail(document.pageCount), icon: 'images-outline', onPress },
    overlay: job.progress && <ProgressSheet title={text.title} describe={text.progress} job={job} />,
  };
}
