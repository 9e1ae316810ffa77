export const premium = { async load() {} };
