import { randomUUID } from 'node:crypto';
import { createPagesDocument } from '../../jobs/pages/createPagesDocument';
import { removeFile } from '../../services/files';
import { putFile } from './libraryFiles';

/** Saves images (their bytes) as a scanned Document, as Save does, and gives its record. */
export async function addScannedDocument(images, { filter = 'original', rotation = 0, ...fields } = {}) {
  const pages = images.map((bytes) => {
    const id = randomUUID();
    return { id, imageUri: putFile('cache', `${id}.jpg`, bytes), rotation, filter };
  });
  const document = await createPagesDocument({ title: 'Scan', source: 'scan', ...fields }, pages);
  for (const { imageUri } of pages) await removeFile(imageUri);
  return document;
}
