// For a font that does not say, in ems.
const USUAL = { ascent: 0.8, descent: -0.2 };
// Pieces further apart than this many ems are not one word, even with no space between them.
const WIDEST_GAP_IN_WORD = 0.3;

const boxAround = (points) => {
  const [xs, ys] = [0, 1].map((axis) => points.map((point) => point[axis]));
  return { left: Math.min(...xs), top: Math.min(...ys), right: Math.max(...xs), bottom: Math.max(...ys) };
};

/** The corners of a pdf.js text item on the page as it is shown. */
function cornersOf({ transform: [a, b, c, d, x, y], width, height }, style, viewport) {
  const { ascent, descent } = style.ascent > 0.5 ? style : USUAL;
  const [along, up] = [Math.hypot(a, b) || 1, Math.hypot(c, d) || 1];
  const acrosses = style.vertical ? [-width / 2, width / 2] : [0, width];
  const ups = style.vertical ? [0, -height] : [-Math.abs(descent || 0) * height, ascent * height];
  return acrosses.flatMap((u) =>
    ups.map((v) =>
      viewport.convertToViewportPoint(x + (u * a) / along + (v * c) / up, y + (u * b) / along + (v * d) / up),
    ),
  );
}

function touches(word, corners, size) {
  const [a, b] = [boxAround(word.corners), boxAround(corners)];
  const gap = Math.max(a.left - b.right, b.left - a.right, a.top - b.bottom, b.top - a.bottom);
  return gap < WIDEST_GAP_IN_WORD * size;
}

// How far along its own baseline an item starts.
const placeOf = ({ transform: [a, b, , , x, y] }) => (a * x + b * y) / Math.hypot(a, b);

function linesOf({ items, styles }, viewport) {
  const lines = [[]];
  let word = null;
  for (const item of items) {
    const text = item.str.trim();
    if (/^\s/.test(item.str)) word = null;
    if (text) {
      const style = styles[item.fontName];
      const corners = cornersOf(item, style, viewport);
      if (!word || !touches(word, corners, style.vertical ? item.width : item.height)) {
        word = { text: '', corners: [], place: placeOf(item) };
        lines[lines.length - 1].push(word);
      }
      word.isRightToLeft ||= item.dir === 'rtl';
      word.text = word.isRightToLeft && placeOf(item) > word.place ? text + word.text : word.text + text;
      word.corners.push(...corners);
    }
    if (item.hasEOL) lines.push([]);
    if (item.hasEOL || /\s$/.test(item.str)) word = null;
  }
  return lines.filter((line) => line.length > 0).map(inReadingOrder);
}

/** A PDF holds right-to-left words as they are seen. Words of the other direction keep their own order. */
function inReadingOrder(line) {
  const rightToLeft = line.filter((word) => word.isRightToLeft).length;
  if (rightToLeft === 0) return line;
  const stretches = [];
  for (const word of [...line].sort((a, b) => a.place - b.place)) {
    const last = stretches[stretches.length - 1];
    if (last?.[0].isRightToLeft !== word.isRightToLeft) stretches.push([word]);
    else last[word.isRightToLeft ? 'unshift' : 'push'](word);
  }
  return (rightToLeft * 2 >= line.length ? stretches.reverse() : stretches).flat();
}

function placed({ text, corners }, viewport) {
  const { left, top, right, bottom } = boxAround(corners);
  const share = (length, side) => Number((length / viewport[side]).toFixed(4));
  const [x, y] = [share(left, 'width'), share(top, 'height')];
  return { text, x, y, width: share(right - left, 'width'), height: share(bottom - top, 'height') };
}

/** A pdf.js page's text as lines, each a list of words with their boxes. */
export async function readText(page) {
  const viewport = page.getViewport({ scale: 1 });
  const lines = linesOf(await page.getTextContent(), viewport);
  return lines.map((line) => line.map((word) => placed(word, viewport)));
}
