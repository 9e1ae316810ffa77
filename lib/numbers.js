export const totalOf = (items, measure = (item) => item) =>
  items.reduce((total, item, at) => total + measure(item, at), 0);

/** Where `measure` is a test, this is the share of the items that pass it. */
export const meanOf = (items, measure) => totalOf(items, measure) / items.length;

export const clamp = (value, least, most) => Math.min(Math.max(value, least), most);
