import { core } from './core';
import { textOf } from './soundData';

// An annotation's other entries lead away from its page, to others or to the whole document.
const isDrawnFrom = (dict) => (key) => (dict.has('Rect') ? key === 'AP' : key !== 'PieceInfo');

/** Gives a test for whether a value is, holds or refers to one of the objects numbered in `damaged`. */
function createDamageTest(xref, damaged) {
  const verdicts = new Map();

  function isLost({ num }) {
    const entry = xref.getEntry(num);
    // The offset of an object inside an object stream is that stream's number.
    return damaged.has(num) || Boolean(entry && !entry.uncompressed && damaged.has(entry.offset));
  }

  async function isDamaged(value) {
    if (value instanceof core.Ref) {
      if (!verdicts.has(value.num)) {
        verdicts.set(value.num, false);
        verdicts.set(
          value.num,
          isLost(value) || (await isDamaged(await xref.fetchAsync(value).catch(() => null))),
        );
      }
      return verdicts.get(value.num);
    }
    if (value instanceof core.BaseStream) return isDamaged(value.dict);
    if (value instanceof core.Dict) return isDamaged(valuesOf(value, isDrawnFrom(value)));
    if (Array.isArray(value)) for (const part of value) if (await isDamaged(part)) return true;
    return false;
  }

  return { isLost, isDamaged };
}

const valuesOf = (dict, isWanted) => [...dict.getKeys()].filter(isWanted).map((key) => dict.getRaw(key));

async function isPageDamaged(manager, page, { isLost, isDamaged }) {
  if (page.ref && isLost(page.ref)) return true;
  if (await isDamaged(valuesOf(page.pageDict, (key) => key === 'Contents' || key === 'Annots'))) return true;
  const listed = page.pageDict.getRaw('Resources');
  if (listed instanceof core.Ref && isLost(listed)) return true;
  const resources = await manager.ensure(page, 'resources');
  if (!(await isDamaged(resources))) return false;

  // Many writers list every page's pictures and fonts on each page.
  const names = new Set(textOf((await page.getContentStream()).getBytes()).match(/(?<=\/)[^\s/[<(]+/g));
  for (const kind of resources.getRawValues()) {
    if (kind instanceof core.Ref && isLost(kind)) return true;
    const named = await page.xref.fetchIfRefAsync(kind);
    if (named instanceof core.Dict && (await isDamaged(valuesOf(named, (key) => names.has(key)))))
      return true;
  }
  return false;
}

/** The indices of the pages that need any of the objects with these numbers. */
export async function findPagesUsing(manager, objectNumbers) {
  const test = createDamageTest(manager.pdfDocument.xref, new Set(objectNumbers));
  const pageCount = await manager.ensureDoc('numPages');
  const indices = [];
  for (let index = 0; index < pageCount; index++) {
    const verdict = manager.getPage(index).then((page) => isPageDamaged(manager, page, test));
    if (await verdict.catch(() => true)) indices.push(index);
  }
  return indices;
}
