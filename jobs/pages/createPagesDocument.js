import { UndecodableImage } from '../../lib/images/UndecodableImage';
import { createDocument } from '../documents/createDocument';
import { inspectFile } from './inspectFile';
import { savedPageImage } from './savedPageImage';
import { writePagesPdf } from './writePagesPdf';
import { writePlainImage } from './writePlainImage';

class NoPages extends Error {}

/**
 * Makes a Document of `sources`, each `{ id, imageUri, rotation, filter }`, and keeps a plain copy of each
 * image as its Page. `onUndecodable(source, index)` may throw; if it does not, that image is left out. With
 * every image left out there is no Document, and the result is null.
 */
export async function createPagesDocument(
  fields,
  sources,
  { onUndecodable, storeImage = writePlainImage, ...options } = {},
) {
  async function write({ id: documentId, fileUri, newPath }) {
    const records = [];

    async function storePage(source, index) {
      const { id, imageUri, rotation, filter } = source;
      const path = newPath('jpg');
      try {
        await storeImage(imageUri, path);
      } catch (error) {
        if (!(onUndecodable && error instanceof UndecodableImage)) throw error;
        onUndecodable(source, index);
        return null;
      }
      const { width, height } = await inspectFile(path);
      const page = { id, documentId, imageUri: path, rotation, filter, width, height };
      const shown = await savedPageImage(page);
      records[index] = { ...page, encodedBytes: shown.bytes.length };
      return shown;
    }

    await writePagesPdf(fileUri, sources, storePage, options);
    const pages = records.filter(Boolean).map((page, index) => ({ ...page, index }));
    if (pages.length === 0) throw new NoPages();
    return { pages, pageCount: pages.length };
  }

  return createDocument(fields, write).catch((error) => {
    if (error instanceof NoPages) return null;
    throw error;
  });
}
