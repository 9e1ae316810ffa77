/** How Save stores a page. */
export const STORED_PAGE = { dpi: 300, quality: 0.85 };

export const FILTERS = ['original', 'enhance', 'gray', 'bw'];

export const MAX_PAGES = 100;

/** Page review has no dragging beyond this, since that needs a tile for every page at once. */
export const MAX_DRAGGED_PAGES = 120;

export const MAX_IMAGE_PIXELS = 100_000_000;

/** Pages being encoded at one time outside the engine. Each holds up to three bitmaps of 35 MB. */
export const PAGES_AT_ONCE = 2;

/** The long side, in pixels, at which a picture is searched for a page. */
export const PAGE_SEARCH_SIDE = 960;

export const PREVIEW_QUALITY = 0.8;

/** The long side, in pixels, of the pictures in Page review. */
export const REVIEW_PREVIEW = { tile: 560, sheet: 1600 };

/** Import looks for a page in no more than this many pictures of a Document. */
export const IMPORTED_PICTURES_SEARCHED = 12;

/** How far a crop's handle moves, in fractions of the picture: by an arrow key, with Shift, by screen reader. */
export const CROP_STEP = { fine: 0.005, large: 0.05, spoken: 0.02 };
