import { StoredImage } from '../../components/StoredImage';
import { pagePreview } from '../../jobs/pages/pagePreview';

/** A draft's page as it will be saved, with its rotation and filter. */
export const DraftPicture = ({ page, longSide, ...props }) => (
  <StoredImage
    imageKey={`${page.id} ${page.rotation} ${page.filter}`}
    locate={() => pagePreview(page, longSide)}
    errorIcon="alert-circle-outline"
    {...props}
  />
);
