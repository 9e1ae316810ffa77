import { appendFile, copyFile, readBytes, readRange, sizeOf, writeFile } from '../../services/files';
import { loadTypeface } from '../pdfText';

async function mark(context, pages, marks) {
  const { markPages } = await import('../../lib/watermark/markPages');
  await markPages(context, pages, marks, await loadTypeface('bold'));
}

/** Marks a PDF that `writePagesPdf` wrote, or an earlier result of this. It may be of any size. */
export async function drawMarks(fromPath, toPath, marks) {
  const { openAppendable } = await import('../../lib/watermark/appendable');
  const read = (start, length) => readRange(fromPath, start, length);
  const { context, pages, update } = await openAppendable(read, await sizeOf(fromPath));
  await mark(context, pages, marks);
  await copyFile(fromPath, toPath);
  await appendFile(toPath, update());
}

/** Marks any unencrypted PDF, which has to fit in memory. */
export async function drawMarksOnAnyPdf(fromPath, toPath, marks) {
  const [{ loadPdf }, { savePdf }] = await Promise.all([
    import('../../lib/pdf/loadPdf'),
    import('../../lib/pdf/savePdf'),
  ]);
  const pdf = await loadPdf(await readBytes(fromPath));
  await mark(
    pdf.context,
    pdf.getPages().map((page) => page.node),
    marks,
  );
  await writeFile(toPath, await savePdf(pdf));
}
