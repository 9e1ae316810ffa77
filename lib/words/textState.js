// A record's `text` is `{ uri, pagesRead, hasWords, hasUnlaid, wantsLayer }`, as far as it has got.

export const needsReading = ({ text, pageCount, protection }) =>
  protection !== 'password' && (text?.pagesRead ?? 0) < pageCount;

export const isUnfinished = (document) =>
  needsReading(document) || Boolean(document.text?.hasUnlaid && document.text.wantsLayer);
