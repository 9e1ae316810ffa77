import { pdfRun } from '../../lib/pages/pageList';
import { withScratchFolder } from '../scratch';
import { publish } from './publish';

/** Makes a Document of the PDF that `write({ fileUri })` writes. That gives `pageCount` and any `protection`. */
export const createDocument = (fields, write) =>
  withScratchFolder(async (folder) => {
    const baseUri = `${folder}/base.pdf`;
    const { pageCount, protection } = await write({ fileUri: baseUri });
    const base = { baseUri, pages: [pdfRun(baseUri, pageCount)], protection, isSpare: true };
    return publish(base, [], { fields });
  });
