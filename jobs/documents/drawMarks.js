import { appendFile } from '../../services/files';
import { openScannedPdf, openStoredPdf, storePdf } from '../pdfs/storedPdf';
import { loadTypeface } from '../pdfText';

async function draw({ context }, pages, marksByPage) {
  const { markPages } = await import('../../lib/watermark/markPages');
  await markPages(context, pages, marksByPage, await loadTypeface('bold'));
}

/** Adds to the end of a PDF of image pages, whose start stays the unmarked version. */
export async function appendMarks(path, marksByPage) {
  const pdf = await openScannedPdf(path);
  await draw(pdf, pdf.pages, marksByPage);
  await pdf.update((bytes) => appendFile(path, bytes));
}

/** Marks any PDF, which has to fit in memory. */
export async function writeMarkedCopy(from, toPath, marksByPage) {
  const pdf = await openStoredPdf(from);
  const pages = pdf.getPages().map((page) => page.node);
  await draw(pdf, pages, marksByPage);
  await storePdf(pdf, toPath);
}
