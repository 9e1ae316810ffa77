import { remembered } from './remembered';
import {
  clustersOf,
  drawable,
  hasRightToLeft,
  inDirection,
  startsRightToLeft,
  unbreakablePiecesOf,
} from './scripts';

const AFTER_OTHER_SPACE = /(?<=[\s\u200B])/;

/** Breaks text into lines at most `maxWidth` ems wide. Line breaks and blank lines are kept. */
export async function wrapText(typeface, text, maxWidth) {
  const ownOrPlatform = remembered(typeface.widthOf);
  // Beside right-to-left text, a Latin word is drawn in either font, depending on the line it lands in.
  const widerOfBoth = remembered((piece) => Math.max(ownOrPlatform(piece), typeface.platformWidthOf(piece)));

  const lines = [];
  for (const paragraph of text.split(/\r\n|[\n\r\u2028\u2029]/).map(drawable)) {
    await typeface.prepare(paragraph);
    wrapParagraph(paragraph, hasRightToLeft(paragraph) ? widerOfBoth : ownOrPlatform, maxWidth, lines);
  }
  return lines;
}

function wrapParagraph(paragraph, widthOf, maxWidth, lines) {
  const isRightToLeft = startsRightToLeft(paragraph);
  let line = '';
  let lineWidth = 0;
  let gap = '';

  function place(piece) {
    const width = widthOf(piece);
    const gapWidth = gap.length * widthOf(' ');
    if (lineWidth + gapWidth + width <= maxWidth) {
      line += gap + piece;
      lineWidth += gapWidth + width;
    } else {
      if (line) lines.push(inDirection(line, isRightToLeft));
      line = piece;
      lineWidth = width;
    }
    gap = '';
  }

  const placeOrBreak = (part) => (widthOf(part) <= maxWidth ? place(part) : clustersOf(part).forEach(place));

  paragraph.split(' ').forEach((word, index) => {
    if (index > 0) gap += ' ';
    if (!word) return;
    for (const piece of unbreakablePiecesOf(word)) {
      if (widthOf(piece) <= maxWidth) place(piece);
      else piece.split(AFTER_OTHER_SPACE).forEach(placeOrBreak);
    }
  });
  lines.push(inDirection(line, isRightToLeft));
}
