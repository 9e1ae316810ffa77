/** Photos to try scanning on without a camera, as `pickFiles` gives files. A phone has none. */
export const listSamplePhotos = async () => [];
