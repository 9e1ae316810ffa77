import { SCAN_PAGES_AT_ONCE, SCAN_PAGES_EXACT } from '../../config/compression';
import { STORED_PAGE } from '../../config/scan';
import { scaleForDpi } from '../pdf/pageSize';
import { byLevel, encodingOf } from './levels';

// Fitted to photographed and scanned paper. They are only where an estimate starts: measuring corrects them.
const JPEG_SHARE = { low: 0.85, medium: 0.58, strong: 0.45 };
const JPEG_SCALE_POWER = 1.4;
const JPEG_CARRY_OVER = { low: 0.45, medium: 0.87 };
const BILEVEL_SHARE = 0.12;

export function canShrink(page, { dpi, bilevel }) {
  // A one-bit page is smaller than any JPEG of it, so only fewer dots can shrink it.
  if (page.filter === 'bw') return bilevel && dpi < STORED_PAGE.dpi;
  // A second pass at the same level would save a little, and only by blurring the page.
  return bilevel || dpi < (page.compressedDpi ?? Infinity);
}

function guessBytes(page, level, bilevel) {
  const { dpi } = encodingOf(level, bilevel);
  if (bilevel)
    return page.encodedBytes * (page.filter === 'bw' ? 1 : BILEVEL_SHARE) * (dpi / STORED_PAGE.dpi);
  const scale = Math.min(1, scaleForDpi(page, dpi, page.size));
  return page.encodedBytes * JPEG_SHARE[level] * scale ** JPEG_SCALE_POWER;
}

/** What `estimateSizes` needs to know about a Document's stored pages, each given as `page`. */
export function describeStoredPages({ pages, sizeBytes }, bilevel) {
  const candidates = pages.filter((page) => canShrink(page, encodingOf('strong', bilevel)));
  const savingOf = (page, bytes, level) =>
    canShrink(page, encodingOf(level, bilevel)) ? Math.max(0, page.encodedBytes - bytes) : 0;
  return {
    pages: candidates.map((page) => ({
      page,
      bytes: page.encodedBytes,
      guess: byLevel((level) => guessBytes(page, level, bilevel)),
    })),
    atOnce: SCAN_PAGES_AT_ONCE,
    maxExact: SCAN_PAGES_EXACT[bilevel ? 'bilevel' : 'colour'],
    carryOver: bilevel ? undefined : JPEG_CARRY_OVER,
    sizeWith: (sizes, level) =>
      candidates.reduce((total, page, index) => total - savingOf(page, sizes[index], level), sizeBytes),
  };
}
