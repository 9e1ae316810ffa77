/** ISO dates sort as text, which is far cheaper than parsing them. */
export const newestFirst = (records, field) =>
  [...records].sort((a, b) => (a[field] < b[field] ? 1 : a[field] > b[field] ? -1 : 0));
