import { pdfRun } from '../../lib/pages/pageList';
import { withScratchFolder } from '../scratch';
import { publish } from './publish';

/** Makes a Document of the PDF that `write({ fileUri })` writes. That gives `pageCount` and any other fields. */
export const createDocument = (fields, write) =>
  withScratchFolder(async (folder) => {
    const baseUri = `${folder}/base.pdf`;
    const written = await write({ fileUri: baseUri });
    const base = { baseUri, pages: [pdfRun(baseUri, written.pageCount)], isSpare: true };
    return publish(base, [], { fields: { ...fields, ...written } });
  });
