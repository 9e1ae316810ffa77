import { sizeOf } from '../../services/files';
import { documents } from '../../stores/library';

/** Has `write` make a new PDF in the Document's folder, then has `commit` store the fields that describe it. */
export const writePdfVersion = (id, write, commit) =>
  documents.withFiles(id, async (newPath) => {
    const fileUri = newPath('pdf');
    const fields = await write({ id, fileUri, newPath });
    return commit({ ...fields, fileUri, sizeBytes: await sizeOf(fileUri) });
  });
