import { documents } from '../../stores/library';
import { writePdfVersion } from './writePdfVersion';

/** Changes fields, which brings the Document to the top of the list. */
export const changeDocument = (id, fields) =>
  documents.update(id, { ...fields, updatedAt: new Date().toISOString() });

/** Gives a Document a new file; `write` is as for createDocument. Files no longer named are deleted. */
export const reviseDocument = (id, write) =>
  writePdfVersion(id, write, (written) => changeDocument(id, written));
