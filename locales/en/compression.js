export const compression = {};
