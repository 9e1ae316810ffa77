import { pauses } from '../pause';
import { allObjects, isImage } from '../pdf/objects';
import { dropExtras, dropUndrawn } from './dropUnused';
import { listPictures } from './listPictures';
import { mergeDuplicates } from './mergeDuplicates';
import { packDictionaries } from './packDictionaries';
import { deflateInEngine, repackStreams } from './repackStreams';
import { surveyPages } from './surveyPages';

/**
 * Readies a loaded PDF to be made smaller with its text kept. It changes `pdf` only in ways that lose
 * nothing. `indexes` are the pages whose pictures may change, and `run` is `runInEngine`. Gives:
 *
 * - `pictures`, each `{ bytes, pages, pixels, isBilevel, pixelsAt(encoding), encode(encoding, options) }`.
 *   `encode` takes `runInEngine`'s options and gives a smaller replacement, `{ bytes, isLossless }`, or null.
 * - `saveOptions(replacements, { signal })`, with which `writePdf`, `savePdf` and `savedSize` give the file with those
 *   replacements. It can be called again with others.
 */
export async function startShrinking(pdf, indexes, { run, signal }) {
  const options = { run, signal, pause: pauses(signal) };
  dropExtras(pdf);
  packDictionaries(pdf);
  await mergeDuplicates(
    pdf,
    indexes.map((index) => pdf.getPage(index)),
    options,
  );
  const hasPictures = allObjects(pdf.context).some(isImage);
  const survey = hasPictures ? await surveyPages(pdf, options) : { pages: [], contents: new Map() };
  dropUndrawn(survey);
  const pictures = await listPictures(pdf, survey.pages, new Set(indexes), options);
  const spared = new Set(pictures.flatMap(({ streams }) => streams));

  async function saveOptions(replacements = [], { signal: saving } = {}) {
    const engine = { run, signal: saving, pause: pauses(saving) };
    await repackStreams(pdf, spared, engine);
    const deflate = (bytes) => deflateInEngine(bytes, engine);
    return { substitutes: new Map(replacements.flatMap(({ objects }) => [...objects])), deflate };
  }

  return { pictures, saveOptions };
}
