import { UNMARKED_EXTENSION } from '../../config/watermark';
import { formatStamp } from '../../lib/format';
import { pdfRun } from '../../lib/pages/pageList';
import { strings } from '../../locales';
import { sizeOf } from '../../services/files';
import { documents } from '../../stores/library';
import { showToast } from '../../stores/overlays';
import { inspectPdf, isCutShort } from '../pdfs/inspectPdf';
import { newDocumentRecord } from './newDocumentRecord';

const { recovered, recoveredDetail, recoveredTitle } = strings.library;

async function recordForNewestPdf(id, paths) {
  const pdfs = paths.filter((path) => path.endsWith('.pdf'));
  // An unmarked version is the Document only once its marks, and so its other PDFs, have gone.
  for (const fileUri of new Set([...pdfs.filter((path) => !path.endsWith(UNMARKED_EXTENSION)), ...pdfs])) {
    // Only a write that a kill interrupted is passed over. Any other failure waits for the next launch.
    if (await isCutShort(fileUri)) continue;
    const facts = await inspectPdf(fileUri);
    const title = recoveredTitle(formatStamp(new Date()));
    return newDocumentRecord({
      ...facts,
      id,
      title,
      fileUri,
      baseUri: fileUri,
      pages: [pdfRun(fileUri, facts.pageCount)],
      source: 'import',
      sizeBytes: await sizeOf(fileUri),
    });
  }
  return null;
}

/** Lists again the PDF of each Document whose record cannot be read. */
export async function recoverDocuments() {
  if (await documents.recover(recordForNewestPdf)) {
    showToast({ tone: 'primary', title: recovered, detail: recoveredDetail });
  }
}
