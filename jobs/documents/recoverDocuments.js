import { UNMARKED_EXTENSION } from '../../config/watermark';
import { formatStamp } from '../../lib/format';
import { strings } from '../../locales';
import { sizeOf } from '../../services/files';
import { documents } from '../../stores/library';
import { showToast } from '../../stores/overlays';
import { inspectPdf, isCutShort } from '../pdfs/inspectPdf';
import { newDocumentRecord } from './newDocumentRecord';

const { recovered, recoveredDetail, recoveredTitle } = strings.library;

async function recordForNewestPdf(id, paths) {
  for (const fileUri of paths.filter((path) => path.endsWith('.pdf') && !path.endsWith(UNMARKED_EXTENSION))) {
    // Only a write that a kill interrupted is passed over. Any other failure waits for the next launch.
    if (await isCutShort(fileUri)) continue;
    const facts = await inspectPdf(fileUri);
    const title = recoveredTitle(formatStamp(new Date()));
    return newDocumentRecord({
      ...facts,
      id,
      title,
      fileUri,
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
