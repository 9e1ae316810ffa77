import { COMPARING_SIDE } from '../../config/cleanup';
import { resize, withLongSide } from '../pixels/resize';
import { findGlyphs, isPage } from './findGlyphs';
import { matchTiles } from './matchTiles';
import { blurred, evenlyLit, INK_RELIEF, withRelief } from './relief';

// Gaps are differences of relief, in grey levels.

/** Scaling and recompressing leave gaps at every edge: the worst is within `times` the usual one. */
const COPY_GAP = { times: 6, least: 3, most: 20 };
/** Scaling also softens an edge, by up to this share of its relief. */
const SOFTENING = 0.15;
/** With a usual gap under this, neither was scaled or recompressed, so any gap at all is a change. */
const NO_NOISE = 0.1;
/** Under this usual gap the camera did not move, and under this gain the light did not change. */
const ONE_FRAME = { gap: 4, gain: 1.015 };
const SAMPLE_EVERY = 7;
/** A tile has changed when its gap is over `least`, and over this `share` of its strength. */
const CHANGE = { least: 10, share: 0.4 };
/** On a busy ground, writing is known only as a bold change to a small share of the tiles. */
const CAPTION = { gap: 45, share: 0.06 };

/**
 * Whether two look-alike grey pictures show the same words and figures, if they show any. It compares
 * shapes and reads nothing, so in doubt it says no.
 */
export function readsTheSame(first, second) {
  const pictures = [first, second];
  const sizes = pictures.map((each) =>
    withLongSide(each, Math.min(COMPARING_SIDE, Math.max(each.width, each.height))),
  );
  // On a page, one small figure can change by less than a second shot or a smaller copy differs.
  if (pictures.some((each, index) => isPage(withRelief(resize(each, sizes[index]))))) return false;

  const size = sizes[0].width < sizes[1].width ? sizes[0] : sizes[1];
  const [a, b] = evenlyLit(resize(first, size), resize(second, size));
  const { usual, worst, unexplained } = gapsInPlace(a, b);
  const noise = Math.min(COPY_GAP.most, Math.max(COPY_GAP.least, COPY_GAP.times * usual));
  if (usual < NO_NOISE ? worst === 0 : unexplained <= noise) return true;
  // One frame with a part changed: a screenshot, a filled form, an edit.
  if (usual < ONE_FRAME.gap && Math.max(a.gain, b.gain) < ONE_FRAME.gain) return false;
  return keepsWriting(a, b) && keepsWriting(b, a);
}

function gapsInPlace(a, b) {
  const gaps = blurred(
    a.relief.map((value, at) => value - b.relief[at]),
    a,
    1,
  );
  // Edges show the noise of a sharp picture, and a soft one has none.
  const [anywhere, atEdges] = [[], []];
  const strengths = blurred(a.relief.map(Math.abs), a, 2);
  let [worst, unexplained] = [0, 0];
  for (let at = 0; at < gaps.length; at++) {
    const gap = Math.abs(gaps[at]);
    worst = Math.max(worst, gap);
    unexplained = Math.max(unexplained, gap - SOFTENING * strengths[at]);
    if (at % SAMPLE_EVERY) continue;
    anywhere.push(gap);
    if (Math.abs(a.relief[at]) > INK_RELIEF) atEdges.push(gap);
  }
  return { worst, unexplained, usual: Math.max(ninthDecile(anywhere), ninthDecile(atEdges)) };
}

const ninthDecile = (values) => Float32Array.from(values).sort()[Math.floor(0.9 * values.length)] ?? 0;

/** Whether a second shot has all the writing of the first. */
function keepsWriting(shot, retake) {
  const { glyphs } = findGlyphs(shot);
  const tiles = matchTiles(shot, retake);
  const changed = tiles.filter(({ gap, strength }) => gap > Math.max(CHANGE.least, CHANGE.share * strength));
  if (changed.some((tile) => glyphs.some((glyph) => overlap(glyph, tile)))) return false;
  const bold = changed.filter(({ gap }) => gap > CAPTION.gap);
  return bold.length === 0 || bold.length > CAPTION.share * tiles.length;
}

const overlap = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
