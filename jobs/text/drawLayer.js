// Both take a list with the words to lay on each page, if any, turned as the PDF shows the page.
import { appendFile } from '../../services/files';
import { openScannedPdf } from '../pdfs/storedPdf';
import { loadTypeface } from '../pdfText';

async function draw({ context }, pages, wordsByPage, pause) {
  const { layText } = await import('../../lib/words/textLayer');
  await layText(context, pages, wordsByPage, { typeface: await loadTypeface('regular'), pause });
}

/** Adds to the end of a PDF of image pages, so that its pictures stay where they are. */
export async function appendLayer(path, wordsByPage, pause) {
  if (!wordsByPage.some(Boolean)) return;
  const pdf = await openScannedPdf(path);
  await draw(pdf, pdf.pages, wordsByPage, pause);
  await pdf.update((bytes) => appendFile(path, bytes));
}

/** Adds to a loaded PDF, and gives it. */
export async function withLayer(pdf, wordsByPage, pause) {
  const pages = pdf.getPages().map((page) => page.node);
  if (wordsByPage.some(Boolean)) await draw(pdf, pages, wordsByPage, pause);
  return pdf;
}
