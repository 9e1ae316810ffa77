import { randomUUID } from 'node:crypto';
import { publish } from '../../jobs/documents/publish';
import { compose } from '../../jobs/pages/compose';
import { withScratchFolder } from '../../jobs/scratch';
import { writeFile } from '../../services/files';

/**
 * Saves images as a scanned Document, as Save does, and gives its record. Each is its bytes, or
 * `{ image, filter, rotation }` with edits of its own.
 */
export const addScannedDocument = (images, { filter = 'original', rotation = 0, ...fields } = {}) =>
  withScratchFolder(async (folder) => {
    const pages = [];
    for (const { image, ...edits } of images.map((item) => (item.image ? item : { image: item }))) {
      const id = randomUUID();
      await writeFile(`${folder}/${id}`, image);
      pages.push({ id, imageUri: `${folder}/${id}`, rotation, filter, ...edits });
    }
    return publish(await compose(pages, folder), [], {
      fields: { title: 'Scan', source: 'scan', ...fields },
    });
  });
