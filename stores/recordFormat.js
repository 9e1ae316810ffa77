const FORMAT_VERSION = 1;

export const isText = (value) => typeof value === 'string';

export const isDate = (value) => isText(value) && !Number.isNaN(Date.parse(value));

export const encodeRecord = (record) => (record ? JSON.stringify({ version: FORMAT_VERSION, record }) : null);

/** Null for anything that is not a whole, valid record. */
export function decodeRecord(text, isValid) {
  try {
    const { version, record } = JSON.parse(text);
    return version === FORMAT_VERSION && isValid(record) ? record : null;
  } catch {
    return null;
  }
}
