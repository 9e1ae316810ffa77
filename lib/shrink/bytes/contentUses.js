import { toLatin1 } from '../../base64';
import { UNCHANGED, multiply } from '../stretch';

const WORD = String.raw`[^\0\t\n\f\r /%()<>[\]{}]`;
// Readers end a number where a letter begins, as in "0 0cm".
const TOKEN = new RegExp(String.raw`%[^\r\n]*|\(|<[\s\da-fA-F]*>|[-+.\d]+|/${WORD}*|${WORD}+`, 'g');
const ANY_DRAWN_NAME = new RegExp(String.raw`/${WORD}*(?=\s+Do)`, 'g');
const IN_STRING = /\\[^]|[()]/g;
// The data of an inline image may hold "EI" too, but hardly followed by text.
const END_OF_INLINE_IMAGE = /EI(?=\s[\s -~]{8}|[\s -~]{0,8}$)/g;
const NUMBER = /^[-+.\d]/;

const RESOURCE_KINDS = new Map([
  ['Do', 'XObject'],
  ['gs', 'ExtGState'],
  ['scn', 'Pattern'],
  ['SCN', 'Pattern'],
]);
const SHOWS_TEXT = new Set(['Tj', 'TJ', "'", '"']);

function nextMatch(pattern, text, from) {
  pattern.lastIndex = from;
  const match = pattern.exec(text);
  if (!match) throw new Error('The content breaks off');
  return match[0];
}

function endOfString(text, from) {
  for (let depth = 1; depth > 0; from = IN_STRING.lastIndex) {
    depth += { '(': 1, ')': -1 }[nextMatch(IN_STRING, text, from)] ?? 0;
  }
  return from;
}

function eachOperator(text, visit) {
  let operands = [];
  TOKEN.lastIndex = 0;
  for (let match; (match = TOKEN.exec(text));) {
    const [token] = match;
    if (token === '(') TOKEN.lastIndex = endOfString(text, TOKEN.lastIndex);
    else if (token === 'ID') {
      nextMatch(END_OF_INLINE_IMAGE, text, TOKEN.lastIndex);
      TOKEN.lastIndex = END_OF_INLINE_IMAGE.lastIndex;
      operands = [];
    } else if (token[0] === '/' || NUMBER.test(token)) operands.push(token);
    else if (!'%<'.includes(token[0])) {
      visit(token, operands);
      operands = [];
    }
  }
}

/**
 * Reads a content stream. Gives `hasText`, `hasLayers` and `uses`: for each resource that can draw a picture,
 * its `kind`, its `name` and the largest `matrix` under which it is used. Throws where it cannot be sure.
 */
export function contentUses(bytes) {
  const text = toLatin1(bytes);
  const uses = new Map();
  const saved = [];
  let current = UNCHANGED;
  let [hasText, hasLayers] = [false, false];

  function use(kind, name) {
    const before = uses.get(kind + name)?.matrix;
    // A pattern lies in the space in which its content stream began.
    const matrix = (kind === 'Pattern' ? UNCHANGED : current).map((value, at) =>
      Math.max(Math.abs(value), before?.[at] ?? 0),
    );
    if (!matrix.every(Number.isFinite)) throw new Error('Not a matrix');
    uses.set(kind + name, { kind, name: name.slice(1), matrix });
  }

  eachOperator(text, (operator, operands) => {
    if (operator === 'q') saved.push(current);
    else if (operator === 'Q') current = saved.pop() ?? current;
    else if (operator === 'cm') current = multiply(operands.slice(-6, -2).map(Number), current);
    else if (operator === 'BDC') hasLayers ||= operands[0] === '/OC';
    else if (SHOWS_TEXT.has(operator)) hasText = true;
    else if (RESOURCE_KINDS.has(operator) && operands.at(-1)?.[0] === '/') {
      use(RESOURCE_KINDS.get(operator), operands.at(-1));
    }
  });
  for (const [name] of text.matchAll(ANY_DRAWN_NAME)) {
    if (!uses.has(`XObject${name}`)) throw new Error('A more lenient reader may draw more');
  }
  return { uses: [...uses.values()], hasText, hasLayers };
}
