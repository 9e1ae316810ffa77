export const SET_KINDS = ['duplicate', 'similar'];
export const GROUP_KINDS = [...SET_KINDS, 'largeVideo', 'screenshot'];

export const LARGE_VIDEO_BYTES = 100_000_000;

/** Similar photos differ in at most this many of their perceptual hash's 64 bits... */
export const SIMILAR_MAX_DISTANCE = 6;

/** ...and were taken at most this far apart. */
export const SIMILAR_WINDOW_MS = 60_000;

/** Long side of the copy whose pixels duplicates share. */
export const CONTENT_HASH_SIDE = 512;

/** Duplicates whose files differ are compared pixel for pixel, up to this many, before one counts as an extra. */
export const MAX_COMPARED_PIXELS = 12_600_000;

/** Long side at which the writing in similar photos is compared. */
export const COMPARING_SIDE = 1024;

/** Typical of phone cameras; used only where the system won't give a file's size. */
export const ESTIMATED_BYTES = { photoPixel: 0.25, videoPixelSecond: 0.5 };
