export const watermark = {};
