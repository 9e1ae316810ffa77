import { commit } from '../../stores/commit';
import { documents } from '../../stores/library';

/** For `commit`: changes fields, which brings the Document to the top of the list. */
export const documentChange = (id, fields) =>
  documents.changeFields(id, { ...fields, updatedAt: new Date().toISOString() });

export const changeDocument = (id, fields) => commit(documentChange(id, fields));
