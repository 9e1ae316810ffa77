import { newId } from '../../services/ids';
import { documents } from '../../stores/library';
import { newDocumentRecord } from './newDocumentRecord';
import { writePdfVersion } from './writePdfVersion';

/**
 * `write({ id, fileUri, newPath })` writes the PDF to `fileUri`, and any other file of the Document to
 * `newPath(extension)`. It returns `pageCount` and whatever other fields it knows.
 */
export const createDocument = ({ id = newId(), ...fields }, write) =>
  writePdfVersion(id, write, (written) => documents.add(newDocumentRecord({ ...fields, ...written, id })));
