import { IMAGE_TYPES, pickFiles } from './filePicker';

// The image picker's browser build rejects the whole pick if one file is not an image.
export const pickPhotos = () => pickFiles({ types: IMAGE_TYPES });
