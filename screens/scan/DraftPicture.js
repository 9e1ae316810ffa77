import { useState } from 'react';
import { StoredImage } from '../../components/StoredImage';
import { pagePreview } from '../../jobs/pages/pagePreview';
import { lookOf } from '../../lib/pages/savedPicture';

/** A draft's page as it will be saved. A new picture is made only while `isInView`. */
export function DraftPicture({ page, longSide, isInView = true, ...props }) {
  const imageKey = `${page.id} ${page.rotation} ${lookOf(page)}`;
  const [seenKey, setSeenKey] = useState(null);
  if (isInView && seenKey !== imageKey) setSeenKey(imageKey);
  if (seenKey !== imageKey) return null;
  return (
    <StoredImage
      imageKey={imageKey}
      locate={() => pagePreview(page, longSide)}
      errorIcon="alert-circle-outline"
      // A browser would start dragging the image instead of its tile.
      draggable={false}
      {...props}
    />
  );
}
