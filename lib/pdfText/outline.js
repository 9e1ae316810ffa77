// The ink of a set line, in ems with y upwards.

/** Calls `visit(left, bottom, right, top)` for each unbroken stretch of ink in a mask's rows. */
function forEachStroke({ bitmap: { bits, width, height, stride }, pixelsPerEm, left, top }, visit) {
  for (let y = 0; y < height; y++) {
    let start = null;
    for (let x = 0; x <= width; x++) {
      const byte = bits[y * stride + (x >> 3)];
      if (x % 8 === 0 && x + 8 <= width && byte === (start === null ? 0 : 0xff)) {
        x += 7;
        continue;
      }
      const isInk = x < width && (byte & (0x80 >> (x & 7))) !== 0;
      if (isInk) start ??= x;
      else if (start !== null) {
        visit(
          left + start / pixelsPerEm,
          top - (y + 1) / pixelsPerEm,
          left + x / pixelsPerEm,
          top - y / pixelsPerEm,
        );
        start = null;
      }
    }
  }
}

function forEachGlyph(typeface, run, visit) {
  const scale = 1 / typeface.font.unitsPerEm;
  let { x } = run;
  for (const character of run.text) {
    const { glyph, advance } = typeface.glyphOf(character);
    if (glyph.path.commands.length > 0) visit(glyph.path.transform(scale, 0, 0, scale, x, 0));
    x += advance;
  }
}

function forEachShape(typeface, line, visitGlyph, visitStroke) {
  for (const run of line.runs) {
    if (run.isOwn) forEachGlyph(typeface, run, visitGlyph);
    else if (run.mask) forEachStroke(run.mask, visitStroke);
  }
}

/** `{ left, bottom, right, top }`, or null for a line that shows nothing. */
export function inkBoxOf(typeface, line) {
  const box = { left: Infinity, bottom: Infinity, right: -Infinity, top: -Infinity };
  function include(left, bottom, right, top) {
    box.left = Math.min(box.left, left);
    box.bottom = Math.min(box.bottom, bottom);
    box.right = Math.max(box.right, right);
    box.top = Math.max(box.top, top);
  }
  forEachShape(typeface, line, ({ cbox }) => include(cbox.minX, cbox.minY, cbox.maxX, cbox.maxY), include);
  return box.right > box.left ? box : null;
}

/** SVG path data, `unitsPerEm` to the em. */
export function svgPathOf(typeface, line, unitsPerEm) {
  const parts = [];
  function addStroke(...edges) {
    const [left, bottom, right, top] = edges.map((edge) => Math.round(edge * unitsPerEm));
    parts.push(`M${left} ${bottom}H${right}V${top}H${left}Z`);
  }
  forEachShape(typeface, line, (path) => parts.push(path.scale(unitsPerEm).toSVG()), addStroke);
  return parts.join('');
}
