// Hebrew, Arabic and their neighbours, with their presentation forms.
const RTL = '\\u0590-\\u08FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFC';
const RTL_CHARACTER = new RegExp(`[${RTL}]`);
const [LTR_MARK, RTL_MARK] = ['\u200E', '\u200F'];
const RTL_BEFORE_ANY_LETTER = new RegExp(`^[^\\p{L}${LTR_MARK}]*[${RTL}${RTL_MARK}]`, 'u');

// A character with whatever modifies it: accents, vowel signs, skin tones, joined emoji, a flag's second half.
const CLUSTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u200C\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^]?)*/gu;

// Chinese and Japanese may break between any two characters, except next to a bracket or before a stop.
const IDEOGRAPH = '\\u2E80-\\u9FFF\\uF900-\\uFAFF\\uFF00-\\uFFEF\\u{20000}-\\u{3FFFF}';
const OPENING = '「『（《〈【“';
const CLOSING = '、。，．！？：；」』）》〉】”ー…';
const HAS_IDEOGRAPH = new RegExp(`[${IDEOGRAPH}]`, 'u');
const UNBREAKABLE = new RegExp(`[${OPENING}]*(?:[${IDEOGRAPH}]\\p{M}*|[^${IDEOGRAPH}]+)[${CLOSING}]*`, 'gu');

// With flags and keycaps.
const EMOJI = /[\p{Extended_Pictographic}\u{1F1E6}-\u{1F1FF}\u{1F3FB}-\u{1F3FF}\u20E3]/u;

export const hasEmoji = (text) => EMOJI.test(text);
export const hasRightToLeft = (text) => RTL_CHARACTER.test(text);
export const startsRightToLeft = (text) => RTL_BEFORE_ANY_LETTER.test(text);
export const clustersOf = (text) => text.match(CLUSTER) ?? [];
export const unbreakablePiecesOf = (word) => (HAS_IDEOGRAPH.test(word) ? word.match(UNBREAKABLE) : [word]);

// Accents join their letters, and control characters, which no font draws, become spaces.
export const drawable = (text) => text.normalize('NFC').replace(/[\p{Cc}\p{Cs}\u2028\u2029]/gu, ' ');

/** A wrapped line reads in its paragraph's direction, whichever word it happens to start with. */
export function inDirection(line, isRightToLeft) {
  if (startsRightToLeft(line) === isRightToLeft) return line;
  return (isRightToLeft ? RTL_MARK : LTR_MARK) + line;
}
