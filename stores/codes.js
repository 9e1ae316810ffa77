export const codes = { async load() {} };
