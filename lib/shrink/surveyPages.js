import { PDFDict, PDFStream } from 'pdf-lib';
import {
  allObjects,
  dictAt,
  isImage,
  listOf,
  numberOf,
  reachable,
  refsIn,
  valueAt,
  valuesOf,
} from '../pdf/objects';
import { inheritedValue, pageGeometry } from '../pdf/pageGeometry';
import { inBatches } from './inBatches';
import { streamForEngine } from './streamForEngine';
import { UNCHANGED, largest, stretchUnder } from './stretch';

// Readers give up at about this depth too. It also ends a form that draws itself ever larger.
const MAX_NESTING = 40;

const numbersAt = (object, key) => listOf(valueAt(object, key)).map(numberOf);
const matrixOf = (drawing) => (valueAt(drawing, 'Matrix') ? numbersAt(drawing, 'Matrix') : UNCHANGED);

function sidesAt(object, key) {
  const [left, bottom, right, top] = numbersAt(object, key);
  return [Math.abs(right - left), Math.abs(top - bottom)];
}

/** An appearance is scaled so that its box, once turned by its matrix, fills the annotation's. */
function stretchToFill(annotation, appearance, userUnit) {
  const [a, b, c, d] = matrixOf(appearance).map(Math.abs);
  const [width, height] = sidesAt(appearance, 'BBox');
  const turned = [a * width + c * height, b * width + d * height];
  return sidesAt(annotation, 'Rect').map((side, axis) => (userUnit * side) / turned[axis]);
}

const appearancesOf = (annotation) =>
  valuesOf(dictAt(annotation, 'AP')).flatMap((entry) => (entry instanceof PDFDict ? valuesOf(entry) : entry));

function glyphsIn(object) {
  if (!(object instanceof PDFDict)) return [];
  return [...valuesOf(dictAt(object, 'CharProcs')), ...object.values().flatMap(glyphsIn)];
}

/** A Map from each page, form, pattern and Type 3 glyph to its `contentUses`, or to null. */
async function readContents(pdf, options) {
  const drawings = allObjects(pdf.context)
    .flatMap((object) => (valueAt(object, 'BBox') ? object : glyphsIn(object)))
    .filter((object) => object instanceof PDFStream);
  const contents = new Map();
  const items = new Map();
  for (const owner of [...pdf.getPages().map(({ node }) => node), ...drawings]) {
    const streams = (owner instanceof PDFStream ? [owner] : listOf(valueAt(owner, 'Contents'))).map(
      streamForEngine,
    );
    if (streams.every((stream) => stream && !stream.codec)) items.set(owner, { streams });
    else contents.set(owner, null);
    await options.pause();
  }
  const results = await inBatches('readContents', items.values(), options);
  [...items.keys()].forEach((owner, at) => contents.set(owner, results[at]));
  return contents;
}

function surveyPage(page, contents) {
  const { node } = page;
  const { width, height, userUnit } = pageGeometry(page);
  const drawn = new Map();
  const lastScopes = new Map();
  const masking = new Set();
  const found = { hasText: false, hasLayers: false };

  function giveUp(scopes) {
    found.hasText = found.hasLayers = true;
    const refs = reachable(
      scopes.flatMap((scope) => refsIn(scope)),
      (ref) => refsIn(node.context.lookup(ref)),
    );
    for (const ref of refs) drawn.set(node.context.lookup(ref), [Infinity, Infinity]);
  }

  /** `scopes` are resource dictionaries: readers look for a name in those of whatever draws a form too. */
  function follow(owner, scopes, stretch) {
    const content = contents.get(owner);
    if (!content || scopes.length > MAX_NESTING || !stretch.every(Number.isFinite)) return giveUp(scopes);
    found.hasText ||= content.hasText;
    found.hasLayers ||= content.hasLayers;
    for (const { kind, name, matrix } of content.uses) {
      const resource = scopes.map((scope) => valueAt(scope, kind, name)).find(Boolean);
      const stream = kind === 'ExtGState' ? valueAt(resource, 'SMask', 'G') : resource;
      if (kind === 'ExtGState' || masking.has(owner)) masking.add(stream);
      draw(stream, scopes, stretchUnder(matrix, stretch));
    }
  }

  function draw(stream, scopes, stretch) {
    if (!(stream instanceof PDFStream)) return;
    const scope = dictAt(stream, 'Resources') ?? scopes[0];
    const before = drawn.get(stream);
    const isKnown =
      before?.every((length, axis) => length >= stretch[axis]) && lastScopes.get(stream) === scope;
    if (isKnown) return;
    lastScopes.set(stream, scope);
    drawn.set(stream, largest(stretch, before));
    found.hasLayers ||= Boolean(valueAt(stream, 'OC'));
    if (!isImage(stream))
      follow(stream, [scope, ...scopes], stretchUnder(matrixOf(stream), drawn.get(stream)));
  }

  const scopes = [inheritedValue(node, 'Resources')];
  follow(node, scopes, [userUnit, userUnit]);
  const ownContent = { ...found };
  for (const annotation of listOf(valueAt(node, 'Annots'))) {
    for (const appearance of appearancesOf(annotation)) {
      // An empty box, as of an invisible signature, shows nothing.
      const stretch = stretchToFill(annotation, appearance, userUnit).map((length) =>
        Number.isFinite(length) ? length : 0,
      );
      draw(appearance, scopes, stretch);
    }
  }
  return {
    ...ownContent,
    size: { width: width * userUnit, height: height * userUnit },
    resources: scopes[0],
    drawn,
    masking,
  };
}

/**
 * Finds what each page draws, through forms, patterns, soft masks and annotations. Gives `contents`, as
 * `readContents` has them, and `pages`, each `{ size, resources, hasText, hasLayers, drawn, masking }`.
 * `drawn` maps a stream to its largest stretch, which for an image is its size in points, and is infinite
 * where it cannot be told. `masking` holds the streams that make up soft masks.
 */
export async function surveyPages(pdf, options) {
  const contents = await readContents(pdf, options);
  const pages = [];
  for (const page of pdf.getPages()) {
    pages.push(surveyPage(page, contents));
    await options.pause();
  }
  return { pages, contents };
}
