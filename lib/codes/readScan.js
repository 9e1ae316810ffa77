import { CODE_FORMATS } from '../../config/codes';

// iOS reads these two with a separate decoder, which reports Apple's names for them.
const APPLE_FORMATS = { 'org.iso.PDF417': 'pdf417', 'org.iso.Code39': 'code39' };

/** Turns a camera event of any platform into `{ value, format }`, or null if it holds nothing usable. */
export function readScan({ type, data, raw }) {
  const format = APPLE_FORMATS[type] ?? type;
  const value = wholeText(data, raw);
  if (!value || !CODE_FORMATS.includes(format)) return null;
  return format === 'ean13' || format === 'upc_a' ? productCode(value) : { value, format };
}

// Android alone sends `raw`. Its `data` is abridged for display, and either is "null" when missing.
function wholeText(data, raw) {
  if (raw === undefined) return data;
  return [raw, data].find((text) => text !== 'null');
}

// A UPC-A is an EAN-13 that begins with 0. Platforms disagree on its name and on keeping the 0.
function productCode(digits) {
  const value = digits.length === 13 ? digits.replace(/^0/, '') : digits;
  return { value, format: value.length === 12 ? 'upc_a' : 'ean13' };
}
