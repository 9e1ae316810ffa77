import { PDFName, PDFNull, PDFStream } from 'pdf-lib';
import { dictAt, isNamed, listOf, valueAt, valuesOf } from './objects';
import { streamText } from './streamText';

// Many writers list every image and font of a file in the resources of every page. Only the content tells
// which of them a page draws.

const KIND_BY_OPERATOR = {
  Do: 'XObject',
  scn: 'Pattern',
  SCN: 'Pattern',
  sh: 'Shading',
  gs: 'ExtGState',
  Tf: 'Font',
  BDC: 'Properties',
  DP: 'Properties',
};
export const RESOURCE_KINDS = [...new Set(Object.values(KIND_BY_OPERATOR))];

const NAME = /\/([^\0\t\n\f\r /%()<>[\]{}]*)(?![^\0\t\n\f\r %])/.source;
const COMMENT = /%[^\r\n]*(?![^\r\n])/.source;
const GAP = `(?:[\\0\\t\\n\\f\\r ]|${COMMENT})*`;
// A page's content may be split between a name and its operator, so the end stands for any operator.
const USE = `${NAME}${GAP}(?:[-+.,\\deE]+${GAP})?(?:(${Object.keys(KIND_BY_OPERATOR).join('|')})|$)`;
const [ONE_USE, EVERY_USE] = [new RegExp(USE), new RegExp(USE, 'g')];

export const isDrawing = (object) =>
  object instanceof PDFStream &&
  !isNamed(valueAt(object, 'Subtype'), 'Image') &&
  !valueAt(object, 'ShadingType');

/** The content streams of a page, a form, a pattern, a Type 3 font or a graphics state's soft mask. */
export function contentOf(object) {
  if (object instanceof PDFStream) return isDrawing(object) ? [object] : [];
  return [
    ...listOf(valueAt(object, 'Contents')),
    ...valuesOf(dictAt(object, 'CharProcs')),
    ...listOf(valueAt(object, 'SMask', 'G')),
  ].filter((stream) => stream !== PDFNull);
}

/** Each `[kind, name]` that a content stream asks of its resources, or null if it cannot be read. */
function readUses(stream) {
  const text = streamText(stream);
  if (text === null) return null;
  return [...new Set(text.match(EVERY_USE))].flatMap((use) => {
    const [, name, operator] = ONE_USE.exec(use);
    return (operator ? [KIND_BY_OPERATOR[operator]] : RESOURCE_KINDS).map((kind) => [kind, PDFName.of(name)]);
  });
}

/**
 * Gives `drawnBy(streams, scopes)`, where `scopes` are resource dictionaries, the nearest first. Its `drawn`
 * holds the streams and all that they draw, at any depth. `isComplete` is false if some content could not
 * be read or was longer than `maxBytes`. No stream is decoded twice.
 */
export function createContentReader({ maxBytes = Infinity } = {}) {
  const known = new Map();
  function usesIn(stream) {
    if (!known.has(stream)) known.set(stream, stream.contents?.length > maxBytes ? null : readUses(stream));
    return known.get(stream);
  }

  return function drawnBy(streams, scopes) {
    const drawn = new Set();
    const toRead = streams.map((stream) => [stream, scopes]);
    const readWithin = new Map();
    let isComplete = true;
    for (const [stream, outer] of toRead) {
      drawn.add(stream);
      // Forms, masks and glyphs may fall back on the resources of whatever draws them.
      const inner = [dictAt(stream, 'Resources'), ...outer].filter(Boolean);
      const before = readWithin.get(stream) ?? new Set();
      if (before.has(inner[0])) continue;
      readWithin.set(stream, before.add(inner[0]));
      const uses = usesIn(stream);
      if (!uses) isComplete = false;
      for (const [kind, name] of uses ?? []) {
        const object = inner.map((scope) => dictAt(scope, kind)?.lookup(name)).find(Boolean);
        if (!object) continue;
        drawn.add(object);
        if (kind === 'Properties') continue;
        for (const part of contentOf(object)) toRead.push([part, [dictAt(object, 'Resources'), ...inner]]);
      }
    }
    return { drawn, isComplete };
  };
}
