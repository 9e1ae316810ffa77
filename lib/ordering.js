/** ISO dates sort as text, which is far cheaper than parsing them. */
export const newestFirst = (records, field) =>
  [...records].sort((a, b) => (a[field] < b[field] ? 1 : a[field] > b[field] ? -1 : 0));

export const oldestFirst = (records, field) => newestFirst(records, field).reverse();

/** What has been picked, in order, after a tap on `item`. */
export const toggled = (picked, item) =>
  picked.includes(item) ? picked.filter((other) => other !== item) : [...picked, item];
