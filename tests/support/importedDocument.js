import { importPdf } from '../../jobs/pdfs/importPdf';
import { putFile } from './libraryFiles';

let picked = 0;

/** Imports PDF bytes as the picker would deliver them, with or without screens, and gives the Document. */
export const addImportedDocument = (bytes, { title = 'Contract', folderId } = {}) =>
  importPdf(
    { uri: putFile('cache', `DocumentPicker/${++picked}.pdf`, bytes), name: `${title}.pdf` },
    { folderId },
  );
