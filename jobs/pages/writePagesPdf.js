import { PAGES_AT_ONCE } from '../../config/scan';
import { throwIfCancelled } from '../../lib/errors';
import { writeInPieces } from '../../services/files';

/**
 * Writes a PDF with a page for each item, in order. `encode(item, index)` gives what `encodePage` does, or
 * null to leave the item out. It runs for a few items at once, so that native work overlaps, and no more
 * pages than that are ever in memory.
 */
export async function writePagesPdf(
  path,
  items,
  encode,
  { signal, onProgress, atOnce = PAGES_AT_ONCE } = {},
) {
  const { startPdf } = await import('../../lib/pdf/pdfWriter');
  const underWay = [];
  let started = 0;

  function startMore() {
    for (; underWay.length < atOnce && started < items.length; started++) {
      const encoding = encode(items[started], started);
      // Its failure is thrown when its turn comes.
      encoding.catch(() => {});
      underWay.push(encoding);
    }
  }

  try {
    await writeInPieces(path, async (write) => {
      const pdf = await startPdf(write);
      for (let done = 0; done < items.length; done++) {
        throwIfCancelled(signal);
        onProgress?.(done, items.length);
        startMore();
        const encoded = await underWay.shift();
        if (encoded) await pdf.addPage(encoded);
      }
      throwIfCancelled(signal);
      await pdf.finish();
    });
    onProgress?.(items.length, items.length);
  } finally {
    // The caller tidies up next, and nothing may write after that.
    await Promise.allSettled(underWay);
  }
}
