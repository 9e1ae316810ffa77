import { PDFArray, PDFBool, PDFDict, PDFInvalidObject, PDFName, PDFNumber, PDFRef, PDFStream } from 'pdf-lib';
import { toLatin1 } from '../base64';

// pdf-lib's typed look-ups throw on a value of another type, which real files are full of.

const dictOf = (object) => (object instanceof PDFStream ? object.dict : object);

/** The value at a path of keys, following references; undefined where the path breaks off. */
export function valueAt(object, ...keys) {
  return keys.reduce((value, key) => {
    const dict = dictOf(value);
    return dict instanceof PDFDict ? dict.context.lookup(dict.get(PDFName.of(key))) : undefined;
  }, object);
}

export function dictAt(object, ...keys) {
  const value = valueAt(object, ...keys);
  return value instanceof PDFDict ? value : undefined;
}

export const numberOf = (value) => (value instanceof PDFNumber ? value.asNumber() : undefined);

export const isNamed = (value, name) => value === PDFName.of(name);

/** The items of an array, or the value alone: PDF allows either in many places. */
export function listOf(value) {
  if (value instanceof PDFArray) return value.asArray().map((item) => value.context.lookup(item));
  return value ? [value] : [];
}

export const valuesOf = (dict) => dict?.values().map((value) => dict.context.lookup(value)) ?? [];

/** A dictionary's numbers and booleans as a plain object. */
export function plainValues(dict) {
  const keys = dict instanceof PDFDict ? dict.keys() : [];
  const plain = (value) => (value instanceof PDFBool ? value.asBoolean() : numberOf(value));
  return Object.fromEntries(keys.map((key) => [key.decodeText(), plain(dict.lookup(key))]));
}

export const isImage = (object) =>
  object instanceof PDFStream && isNamed(valueAt(object, 'Subtype'), 'Image');

export const masksOf = (image) =>
  [valueAt(image, 'SMask'), valueAt(image, 'Mask')].filter((mask) => mask instanceof PDFStream);

/** A copy of a dictionary with other entries, given as pdf-lib's literals. Undefined removes one. */
export function withEntries(dict, entries) {
  const copy = dict.clone();
  for (const [key, value] of Object.entries(entries)) {
    if (value === undefined) copy.delete(PDFName.of(key));
    else copy.set(PDFName.of(key), dict.context.obj(value));
  }
  return copy;
}

export const allObjects = (context) => [...context.indirectObjects.values()];

/** The text of an object that pdf-lib could not parse, and writes back as it came. */
export const unparsedText = (object) => (object instanceof PDFInvalidObject ? toLatin1(object.data) : '');

/** The references in an object and in its direct children. */
export function refsIn(object, found = []) {
  if (object instanceof PDFRef) found.push(object);
  else if (object instanceof PDFDict) object.dict.forEach((value) => refsIn(value, found));
  else if (object instanceof PDFArray) object.array.forEach((item) => refsIn(item, found));
  else if (object instanceof PDFStream) refsIn(object.dict, found);
  else if (object instanceof PDFInvalidObject) {
    for (const [, number, generation] of unparsedText(object).matchAll(/(\d+)\s+(\d+)\s+R\b/g)) {
      found.push(PDFRef.of(Number(number), Number(generation)));
    }
  }
  return found;
}

/** Every reference that can be reached from `starts`, by way of `nextOf(ref)`. */
export function reachable(starts, nextOf) {
  const found = new Set(starts);
  // A Set's iteration takes in what is added on the way.
  found.forEach((ref) => nextOf(ref).forEach((next) => found.add(next)));
  return found;
}

/** An object as it is written in a file. */
export function bytesOf(object) {
  const bytes = new Uint8Array(object.sizeInBytes());
  object.copyBytesInto(bytes, 0);
  return bytes;
}
