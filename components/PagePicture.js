import { PREVIEW_SIDE } from '../config/library';
import { documentPreview } from '../jobs/documents/documentPreview';
import { StoredImage } from './StoredImage';

/** One page of a Document; `size` is page or thumbnail. */
export function PagePicture({ document, index = 0, size = 'page', ...props }) {
  return (
    <StoredImage
      imageKey={`${document.fileUri} ${index}`}
      // Its text layer gives a Document another file, which looks the same.
      look={`${document.id} ${document.updatedAt} ${index}`}
      locate={() => documentPreview(document, index, PREVIEW_SIDE[size])}
      errorIcon={document.protection === 'password' ? 'lock-closed-outline' : undefined}
      {...props}
    />
  );
}
