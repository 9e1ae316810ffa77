import { totalOf } from './numbers';

// Han, kana, Hangul and emoji take the room of about two Latin letters.
const FIRST_WIDE = 0x2e80;
const CAPITAL = 1.25;
// What two lines hold once breaking between words has taken its share.
const WRAPPED = 1.7;

function widthOf(character) {
  if (character.codePointAt(0) >= FIRST_WIDE) return 2;
  return character === character.toLowerCase() ? 1 : CAPITAL;
}

const roomFor = (text) => totalOf(Array.from(text), widthOf);

/** As many of the last `pieces` as fit. */
function endOf(pieces, room) {
  let end = '';
  while (roomFor(pieces.at(-1) + end) <= room) end = pieces.pop() + end;
  return end;
}

/**
 * A text too long for two lines of about `letters` each, as `[start, end]`, where the end fits one line.
 * Otherwise null. Words, and whatever stands in brackets, stay whole if they can.
 */
export function twoLinesOf(text, letters) {
  if (roomFor(text) <= letters * WRAPPED) return null;
  const end = endOf(text.match(/\([^()]*\) *|[^ ]+ *| +/g), letters) || endOf(Array.from(text), letters);
  return [text.slice(0, text.length - end.length), end];
}
