import { PDFName, PDFRawStream } from 'pdf-lib';
import { allObjects, isImage, reachable, refsIn, valueAt, withEntries } from '../pdf/objects';
import { inBatches } from './inBatches';
import { streamForEngine } from './streamForEngine';

// Deflating a deflated stream again seldom saves more than a few hundredths.
const WORTH_DEFLATING_AGAIN = { from: 300, to: 2e6 };

/** Font programs, but for those of form fields, in which a reader lays out what is typed. */
function trimmableFonts({ context, catalog }) {
  const forFields = reachable(refsIn(valueAt(catalog, 'AcroForm', 'DR')), (ref) =>
    refsIn(context.lookup(ref)),
  );
  const programs = allObjects(context)
    .filter((object) => valueAt(object, 'FontName'))
    .flatMap((descriptor) => [valueAt(descriptor, 'FontFile2'), valueAt(descriptor, 'FontFile3')]);
  const trimmable = new Set(programs);
  for (const ref of forFields) trimmable.delete(context.lookup(ref));
  return trimmable;
}

export async function deflateInEngine(bytes, options) {
  const [result] = await inBatches('deflateStreams', [{ streams: [{ bytes, packing: {} }] }], options);
  return result.bytes;
}

/** Deflates streams and trims fonts wherever that makes them smaller. It skips the set `spared`, and adds them to it. */
export async function repackStreams(pdf, spared, options) {
  const { context } = pdf;
  const fonts = trimmableFonts(pdf);
  const items = new Map();

  function keepIfSmaller(stream, bytes, entries) {
    const dict = withEntries(stream.dict, entries);
    if (bytes.length + dict.sizeInBytes() >= stream.contents.length + stream.dict.sizeInBytes()) return;
    stream.dict = dict;
    stream.updateContents(bytes);
  }

  for (const ref of reachable([context.trailerInfo.Root], (from) => refsIn(context.lookup(from)))) {
    const stream = context.lookup(ref);
    const packed = stream instanceof PDFRawStream && !spared.has(stream) && streamForEngine(stream);
    if (!packed || packed.codec) continue;
    const { length } = packed.bytes;
    const isFont = fonts.has(stream);
    const isTight = packed.packing.deflated && packed.bytes === stream.contents;
    const isHopeful =
      !isImage(stream) && length >= WORTH_DEFLATING_AGAIN.from && length <= WORTH_DEFLATING_AGAIN.to;
    if (isFont || !isTight || isHopeful) items.set(stream, { streams: [packed], isFont });
    await options.pause();
  }

  const results = await inBatches('deflateStreams', items.values(), options);
  [...items].forEach(([stream, { isFont }], at) => {
    // Another call may have got there first.
    if (spared.has(stream)) return;
    spared.add(stream);
    if (!results[at]) return;
    const { bytes, plainLength } = results[at];
    const fontEntries = isFont && valueAt(stream, 'Length1') && { Length1: plainLength };
    keepIfSmaller(stream, bytes, {
      Filter: PDFName.FlateDecode,
      DecodeParms: undefined,
      DP: undefined,
      ...fontEntries,
    });
  });
}
