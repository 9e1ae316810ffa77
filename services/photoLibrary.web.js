/** Cleanup looks at this first, and calls nothing else. */
export const hasPhotoLibrary = false;
