import { throwIfCancelled } from '../lib/errors';
import { pause } from '../lib/pause';
import { writeFile } from '../services/files';
import { embedText } from './pdfText';

/** Writes `blocks`, which lib/pdfText/flowBlocks describes, as a PDF. Gives `{ pageCount }`. */
export async function writeTextPdf(path, blocks, { signal, onProgress } = {}) {
  const [{ PDFDocument }, { savePdf }, { flowBlocks }] = await Promise.all([
    import('pdf-lib'),
    import('../lib/pdf/savePdf'),
    import('../lib/pdfText/flowBlocks'),
  ]);
  const pdf = await PDFDocument.create({ updateMetadata: false });

  async function onPage(done, total) {
    onProgress?.(done, total);
    await pause();
    throwIfCancelled(signal);
  }

  await flowBlocks(pdf, blocks, (weight) => embedText(pdf, weight), onPage);
  await writeFile(path, await savePdf(pdf));
  return { pageCount: pdf.getPageCount() };
}
