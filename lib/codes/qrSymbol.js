import { create } from 'qrcode';
import { MAX_CODE_CHARACTERS, QR_CAPACITIES, QUIET_ZONE } from '../../config/codes';
import { countCharacters } from '../text';

// With the u flag this matches only half of a pair, which has no UTF-8 form.
const BROKEN_CHARACTER = /[\ud800-\udfff]/u;
const ASCII = /^[\u0000-\u007f]*$/;
const UTF8_MARKER = { mode: 'eci', data: 26 };

/**
 * The text as the encoder takes it. Without the marker, readers guess the character set. ASCII goes
 * without, since it needs no guess and some older scanners stumble on the marker.
 */
export const encodable = (text) => (ASCII.test(text) ? text : [UTF8_MARKER, { mode: 'byte', data: text }]);

const modulesOf = (text, options) =>
  create(encodable(text), { errorCorrectionLevel: correctionLevel(text), ...options }).modules;

/** The sturdiest error-correction level at which the text fits, if there is one. */
export function correctionLevel(text) {
  const { length } = new TextEncoder().encode(text);
  return QR_CAPACITIES.find(({ bytes }) => length <= bytes)?.level;
}

/** Why the text cannot become a QR code: 'empty', 'tooLong', 'broken' or 'overCapacity'. Null if it can. */
export function textProblem(text) {
  if (!text.trim()) return 'empty';
  if (countCharacters(text) > MAX_CODE_CHARACTERS) return 'tooLong';
  if (BROKEN_CHARACTER.test(text)) return 'broken';
  return correctionLevel(text) ? null : 'overCapacity';
}

/** Modules along one side, without the quiet zone. Naming a mask skips the search for the best of eight. */
export const moduleCount = (text) => modulesOf(text, { maskPattern: 0 }).size;

/** The code as horizontal dark `bars` on a white square of `side` modules that includes the quiet zone. */
export function qrSymbol(text) {
  const { size, data } = modulesOf(text);
  const bars = [];
  for (let row = 0; row < size; row++) {
    const modules = data.subarray(row * size, (row + 1) * size).join('');
    for (const run of modules.matchAll(/1+/g)) {
      bars.push({ x: run.index + QUIET_ZONE, y: row + QUIET_ZONE, width: run[0].length });
    }
  }
  return { side: size + 2 * QUIET_ZONE, bars };
}
