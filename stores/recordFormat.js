const FORMAT_VERSION = 2;

/** Stands for a record that a later release wrote. */
export const NEWER = Symbol('newer');

export const isText = (value) => typeof value === 'string';

export const isDate = (value) => isText(value) && !Number.isNaN(Date.parse(value));

export const hasSource = (page) => isText(page.imageUri ?? page.pdfUri);

export const encodeRecord = (record) => (record ? JSON.stringify({ version: FORMAT_VERSION, record }) : null);

/**
 * The record in today's format, NEWER, or null for anything that is not a whole, valid record.
 * `upgrades[n]` turns a record of version n into the next, where the two differ.
 */
export function decodeRecord(text, isValid, upgrades = {}) {
  try {
    let { version, record } = JSON.parse(text);
    if (!Number.isInteger(version) || version < 1) return null;
    if (version > FORMAT_VERSION) return NEWER;
    for (; version < FORMAT_VERSION; version++) record = upgrades[version]?.(record) ?? record;
    return isValid(record) ? record : null;
  } catch {
    return null;
  }
}
