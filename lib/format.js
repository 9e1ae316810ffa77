import { format } from 'date-fns/format';
import { totalOf } from './numbers';

const UNITS = ['kB', 'MB', 'GB', 'TB'];

/** Decimal units, rounded up, so that a file never looks as if it fits a limit that it exceeds. */
export function formatSize(bytes) {
  if (bytes < 1000) return `${Math.ceil(bytes)} B`;
  for (const [index, unit] of UNITS.entries()) {
    const decimals = index === 0 ? 0 : 1;
    const amount = Math.ceil(bytes / (1000 ** (index + 1) / 10 ** decimals)) / 10 ** decimals;
    if (amount < 1000 || index === UNITS.length - 1) return `${amount.toFixed(decimals)} ${unit}`;
  }
}

/** A size that the user chose, to the byte and no longer than that takes: 2 MB, 1.25 MB, 800 kB. */
export function formatLimit(bytes) {
  const power = Math.min(Math.floor((String(bytes).length - 1) / 3), UNITS.length);
  return `${bytes / 1000 ** power} ${UNITS[power - 1] ?? 'B'}`;
}

export const formatTotalSize = (records) => formatSize(totalOf(records, ({ sizeBytes }) => sizeBytes));

const MOST_RANGES = 12;

/** Rising numbers as "2, 5–7". A long list ends in an ellipsis. */
export function formatRanges(numbers) {
  const starts = numbers.filter((number, index) => numbers[index - 1] !== number - 1);
  const ends = numbers.filter((number, index) => numbers[index + 1] !== number + 1);
  const ranges = starts.map((start, index) => (start === ends[index] ? start : `${start}–${ends[index]}`));
  return ranges.slice(0, MOST_RANGES).join(', ') + (ranges.length > MOST_RANGES ? '…' : '');
}

export const formatDate = (date) => format(date, 'd MMM yyyy, HH:mm');

export const formatDay = (date) => format(date, 'yyyy-MM-dd');

/** The time as it stands in default titles. */
export const formatStamp = (date) => format(date, 'yyyy-MM-dd HH:mm');

/** 0:07, 12:34 or 1:02:03. */
export function formatDuration(seconds) {
  const whole = Math.floor(seconds);
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const padded = (value) => String(value).padStart(2, '0');
  return `${hours ? `${hours}:${padded(minutes)}` : minutes}:${padded(whole % 60)}`;
}
