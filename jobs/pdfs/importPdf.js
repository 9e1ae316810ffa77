import { MAX_IMPORT_MB } from '../../config/pdfs';
import { UserError, throwIfCancelled } from '../../lib/errors';
import { strings } from '../../locales';
import { copyFile, sizeOf } from '../../services/files';
import { createDocument } from '../documents/createDocument';
import { inspectPdf } from './inspectPdf';

/** Stores a picked PDF byte for byte as a Document. An error gives the cause; the caller names the file. */
export async function importPdf({ uri, name }, { folderId = null, signal } = {}) {
  if ((await sizeOf(uri)) > MAX_IMPORT_MB * 1e6) throw new UserError(strings.pdfs.tooLarge(MAX_IMPORT_MB));
  throwIfCancelled(signal);
  const title = name.replace(/\.pdf$/i, '');
  return createDocument({ title, source: 'import', folderId }, async ({ fileUri }) => {
    await copyFile(uri, fileUri);
    return inspectPdf(fileUri, { signal });
  });
}
