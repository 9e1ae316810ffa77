export const MAX_TITLE_LENGTH = 80;
export const MAX_FOLDER_NAME_LENGTH = 40;

/** The long side of a page's picture, in pixels. */
export const PREVIEW_SIDE = { thumbnail: 256, tile: 400, page: 1400, zoom: 2400 };

/** How Share as pictures draws a page. The dpi is for pages of imported PDFs. */
export const SHARED_PICTURE = { dpi: 200, quality: 0.85 };
