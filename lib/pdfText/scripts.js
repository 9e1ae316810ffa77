// Hebrew, Arabic and their neighbours, with their presentation forms.
const RTL = '\\u0590-\\u08FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFC';
const RTL_CHARACTER = new RegExp(`[${RTL}]`);
const RTL_BEFORE_ANY_LETTER = new RegExp(`^\\P{L}*[${RTL}]`, 'u');
const LTR_STRETCH_OR_CHARACTER = new RegExp(`(?:\\p{N}|(?![${RTL}])\\p{L})+|[^]`, 'gu');

// A character with whatever modifies it: accents, vowel signs, skin tones, joined emoji, a flag's second half.
const CLUSTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u200C\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^]?)*/gu;

// Chinese and Japanese may break between any two characters, except next to a bracket or before a stop.
const IDEOGRAPH = '\\u2E80-\\u9FFF\\uF900-\\uFAFF\\uFF00-\\uFFEF\\u{20000}-\\u{3FFFF}';
const OPENING = '「『（《〈【“';
const CLOSING = '、。，．！？：；」』）》〉】”ー…';
const HAS_IDEOGRAPH = new RegExp(`[${IDEOGRAPH}]`, 'u');
const UNBREAKABLE = new RegExp(`[${OPENING}]*(?:[${IDEOGRAPH}]\\p{M}*|[^${IDEOGRAPH}]+)[${CLOSING}]*`, 'gu');

export const hasRightToLeft = (text) => RTL_CHARACTER.test(text);
export const startsRightToLeft = (text) => RTL_BEFORE_ANY_LETTER.test(text);
export const clustersOf = (text) => text.match(CLUSTER) ?? [];
export const unbreakablePiecesOf = (word) => (HAS_IDEOGRAPH.test(word) ? word.match(UNBREAKABLE) : [word]);

// Accents join their letters, and control characters, which no font draws, become spaces.
export const drawable = (text) => text.normalize('NFC').replace(/[\p{Cc}\p{Cs}\u2028\u2029]/gu, ' ');

// PDF readers expect characters in the order that they appear from the left.
export function inVisualOrder(text) {
  return startsRightToLeft(text) ? text.match(LTR_STRETCH_OR_CHARACTER).reverse().join('') : text;
}
