export const sumOf = (items, valueOf) => items.reduce((sum, item, at) => sum + valueOf(item, at), 0);

/** Where `valueOf` is a test, this is the share of the items that pass it. */
export const meanOf = (items, valueOf) => sumOf(items, valueOf) / items.length;
