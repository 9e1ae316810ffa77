// A picture is a page's image as a PDF holds it: `{ uri, kind, width, height, size }`. The PDF itself
// turns the page, so rotation needs no new picture.
import { pageSize } from '../pdf/pageSize';

/** Names the edits that change an image's pixels. */
export const lookOf = ({ filter = 'original', crop }) => [filter, ...(crop?.flat() ?? [])].join('_');

export const isUntouched = (page) => lookOf(page) === lookOf({});

/** The picture that Save would put in the PDF, if the page has it already. A photo has no `width` yet. */
export function savedPictureOf(page) {
  const { imageUri, width, height, encoded } = page;
  if (!isUntouched(page)) return encoded?.look === lookOf(page) ? encoded : null;
  return width ? { uri: imageUri, kind: 'jpeg', width, height, size: page.size ?? pageSize(page) } : null;
}
