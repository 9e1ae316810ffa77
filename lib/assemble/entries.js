import { PDFArray, PDFDict, PDFHexString, PDFName, PDFNull, PDFString } from 'pdf-lib';
import { listOf, valueAt } from '../pdf/objects';

/** An entry as it is written: a reference stays a reference. */
export const entryOf = (dict, key) => dict?.get(PDFName.of(key));

/** The items of an entry as they are written, or the entry alone if it is no array. */
export function itemsOf(dict, key) {
  const value = valueAt(dict, key);
  if (!value) return [];
  return (value instanceof PDFArray ? value.asArray() : [entryOf(dict, key)]).filter(
    (item) => item !== PDFNull,
  );
}

export const dictsAt = (dict, ...keys) =>
  listOf(valueAt(dict, ...keys)).filter((item) => item instanceof PDFDict);

/** Sets entries from pdf-lib's literals. Undefined or an empty list removes the entry. */
export function setEntries(dict, entries) {
  for (const [key, value] of Object.entries(entries)) {
    if (value === undefined || value.length === 0) dict.delete(PDFName.of(key));
    else dict.set(PDFName.of(key), dict.context.obj(value));
  }
  return dict;
}

export function removeEntries(dict, keys) {
  for (const key of keys) dict.delete(PDFName.of(key));
}

/** The text of a string or a name. */
export const textOf = (value) => value?.decodeText?.();

export const stringOf = (text) =>
  /^[ -~]*$/.test(text) ? PDFString.of(text.replace(/[\\()]/g, '\\$&')) : PDFHexString.fromText(text);
