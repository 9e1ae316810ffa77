import { Cancelled } from '../../lib/errors';
import { formatRanges } from '../../lib/format';
import { touchesJpegPicture } from '../../lib/images/headers/jpeg';
import { findZeroRuns } from '../../lib/zeroRuns';
import { strings } from '../../locales';
import { findDamagedObjects, findPagesUsing, isSoundImage } from '../../services/pdfRenderer';
import { rangesOf } from '../rangesOf';

const { partlyDamaged } = strings.pdfs;

// Longer than any padded key or palette, and encrypted data has no runs at all.
const LONGEST_RUN_WHEN_LOCKED = 1000;

// A check that cannot be made is no reason to turn a file away.
const orIfUnknown = (answer) => (error) => {
  if (error instanceof Cancelled) throw error;
  return answer;
};

/** Whether part of a JPEG's or PNG's picture has been overwritten with zeros. */
export async function isDamagedImage(location, type, options) {
  const file = await rangesOf(location);
  const runs = await findZeroRuns(file, options.signal);
  if (runs.length === 0 || (type === 'jpeg' && !(await touchesJpegPicture(file, runs)))) return false;
  return (await isSoundImage(location, type, runs, options).catch(orIfUnknown(true))) === false;
}

/** Null for a sound PDF, or the indices of those damaged pages that are known. */
async function damagedPagesOf({ fileUri: location, protection }, options) {
  const file = await rangesOf(location);
  const runs = (await findZeroRuns(file, options.signal)).filter(({ end }) => end < file.size);
  if (runs.length === 0) return null;
  if (protection === 'password') return runs[0].end - runs[0].start > LONGEST_RUN_WHEN_LOCKED ? [] : null;
  const objects = await findDamagedObjects(location, runs, options);
  if (!objects?.length) return null;
  return (await findPagesUsing(location, objects, options).catch(orIfUnknown([]))) ?? [];
}

/** What to tell the user of an imported PDF that has been partly overwritten with zeros, or null. */
export async function damageNoticeFor(document, options) {
  const pages = await damagedPagesOf(document, options).catch(orIfUnknown(null));
  if (!pages) return null;
  if (pages.length === 0) return partlyDamaged.somewhere;
  return partlyDamaged.onPages(pages.length, formatRanges(pages.map((index) => index + 1)));
}
