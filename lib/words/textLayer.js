import { createOverlay, nameIn } from '../pdf/overlay';
import { pageGeometry } from '../pdf/pageGeometry';
import { operands } from '../pdfText/linePainter';
import { remembered } from '../pdfText/remembered';
import { createSubsetFont } from '../pdfText/subsetFont';
import { UNITS } from './pageWords';

// Few and short numbers keep the layer small: lengths are whole steps, this many to the page's shorter side,
// and what is within these shares of the type's size, or of a word's width, is not set again.
const STEPS = 1200;
const TOLERANCE = { place: 0.2, size: 0.12 };
const STRETCH_STEP = 4;
// In ems: the baseline's distance below a word's middle, and the widest gap that a stretched space can fill.
const BASELINE = 0.3;
const WIDEST_SPACE = 0.7;
// How far a word may move towards its line's level, in ems, so that readers keep the line together.
const LEVELLING = 0.15;

/** A font with the typeface's widths but a single glyph. It is never drawn, yet some readers select by its box. */
function oneGlyphFont(context, { font, glyphOf }) {
  const standIn = glyphOf('H');
  const widened = remembered((character) => {
    const { glyph, advance } = glyphOf(character) ?? standIn;
    return { glyph: { id: standIn.glyph.id, advanceWidth: glyph.advanceWidth }, advance };
  });
  return createSubsetFont(context, { font, glyphOf: widened });
}

/** Each line's `size` and `words`, in steps. Words stand level even on a slanting line, or readers break them up. */
function inSteps(lines, page, step) {
  const [across, up] = [page.width / step / UNITS, page.height / step / UNITS];
  return lines.map((line) => {
    const median = (at) => line.map((word) => word[at]).sort((a, b) => a - b)[line.length >> 1];
    const [level, height] = [median(2), median(4)];
    const words = line.map(([text, x, y, width]) => {
      const middle = Math.min(Math.max(level, y - LEVELLING * height), y + LEVELLING * height);
      return {
        text,
        x: (x - width / 2) * across,
        y: (UNITS - middle - BASELINE * height) * up,
        width: width * across,
      };
    });
    return { size: height * up, words };
  });
}

function showLines(lines, font, fontName) {
  const start = { x: 0, y: 0 };
  let [content, size, stretch, pen] = ['', 0, 100, -Infinity];
  for (const { size: wantedSize, words } of lines) {
    if (Math.abs(wantedSize - size) > TOLERANCE.size * size) {
      size = Math.max(1, Math.round(wantedSize));
      content += `${fontName} ${size} Tf`;
    }
    const slack = TOLERANCE.place * size;
    words.forEach(({ text, x, y, width }, index) => {
      if (index === 0 || Math.abs(x - pen) > slack || Math.abs(y - start.y) > slack / 2) {
        content += ` ${Math.round(x) - start.x} ${Math.round(y) - start.y} Td`;
        [pen, start.x, start.y] = [Math.round(x), Math.round(x), Math.round(y)];
      }
      const next = words[index + 1];
      const shown = next ? `${text} ` : text;
      const reachesNext = next?.x - x - width < WIDEST_SPACE * size;
      const room = (reachesNext ? next.x : x + width) - pen;
      const natural = (font.widthOf(reachesNext ? shown : text) * size) / 100;
      if (Math.abs(natural * stretch - room) > slack) {
        stretch = STRETCH_STEP * Math.max(1, Math.round(room / natural / STRETCH_STEP));
        content += ` ${stretch} Tz`;
      }
      content += `${font.encode(shown)}Tj`;
      pen = reachesNext ? pen + natural * stretch : -Infinity;
    });
  }
  return content;
}

/**
 * Lays invisible text over `pages`, dictionaries of the pdf-lib `context`. `wordsByPage` has the words for
 * those that get any, with their `turn` counted from the page as it is shown.
 */
export async function layText(context, pages, wordsByPage, { typeface, pause }) {
  const font = oneGlyphFont(context, typeface);
  const drawOver = createOverlay(context, (content) => context.flateStream(content));
  for (const [index, words] of wordsByPage.entries()) {
    if (!words) continue;
    await pause();
    const node = pages[index];
    const page = pageGeometry({ node }, words.turn);
    const step = Math.min(page.width, page.height) / STEPS;
    const text = showLines(inSteps(words.lines, page, step), font, nameIn(node, 'Font', 'Words', font.ref));
    drawOver(node, page, `${operands(step, 0, 0, step, 0, 0)} cm BT 3 Tr ${text} ET`);
  }
  await font.embed();
}
