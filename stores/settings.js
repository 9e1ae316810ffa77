export const settings = { async load() {} };
