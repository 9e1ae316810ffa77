import { strings } from '../../locales';
import { UserError } from '../errors';
import { singleLine, withPlainDigits } from '../text';

const text = strings.compression.fit.typed;

const UNITS = [
  [/^(b|bytes?)$/, 1],
  [/^(k|kb|ko|кб|kilobytes?)$/, 1e3],
  [/^(m|mb|mo|мб|megabytes?)?$/, 1e6],
  [/^(g|gb|go|гб|gigabytes?)$/, 1e9],
];
// A bare "500" is as likely to be kilobytes.
const MOST_WITHOUT_UNIT = 99;

const DECIMAL = /^\d*[.,]?\d*$/;
const DECIMAL_OR_GROUPED = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED = /^[1-9]\d{0,2}([ '’٬.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

const decimalOf = (written) => (DECIMAL.test(written) ? Number(written.replace(',', '.')) : NaN);

function numberOf(written) {
  if (DECIMAL_OR_GROUPED.test(written)) {
    throw new UserError(text.ambiguous(written, decimalOf(written), written.replace(/\D/, '')));
  }
  const [, separator] = GROUPED.exec(written) ?? [];
  return decimalOf(separator ? written.split(separator).join('') : written);
}

/** The bytes of a size as people type it. Units are decimal, and MB where there is none. */
export function typedSize(typed) {
  const plain = withPlainDigits(singleLine(typed))
    .toLowerCase()
    .replace(/[٫。]/g, '.')
    .replace(/\s*([.,])\s*/g, '$1')
    .replace(/\s+/g, ' ');
  const [, written = '', unit = ''] = /^(\P{L}+?) ?(\p{L}*)\.?$/u.exec(plain) ?? [];
  const number = numberOf(written);
  const bytes = Math.round(number * UNITS.find(([names]) => names.test(unit))?.[1]);
  if (!Number.isSafeInteger(bytes) || bytes < 1) throw new UserError(text.notASize);
  if (!unit && number > MOST_WITHOUT_UNIT) throw new UserError(text.needsUnit(number));
  return bytes;
}
