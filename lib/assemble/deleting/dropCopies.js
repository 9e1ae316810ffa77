import { valueAt } from '../../pdf/objects';
import { streamText } from '../../pdf/streamText';
import { removeEntries, setEntries } from '../entries';
import { inSteps } from '../inSteps';

// An editor's own copy of the document, a search index, thumbnails, and a print job's record of each page.
const PRIVATE_KEYS = ['PieceInfo', 'Thumb', 'DPart'];
const XMP_COPIES = /<(\w+:(?:Thumbnails|PageInfo|TextLayers))\b[^]*?<\/\1\s*>/g;

/** Drops the places where programs keep second copies of pages, which cannot be told apart by page. */
export async function dropCopies({ context, catalog, dicts }, pause) {
  await inSteps(dicts, pause, (dict) => removeEntries(dict, PRIVATE_KEYS));
  const metadata = streamText(valueAt(catalog, 'Metadata'));
  const cleaned = metadata?.replace(XMP_COPIES, '');
  if (cleaned === metadata) return;
  setEntries(catalog, {
    Metadata: cleaned && context.register(context.stream(cleaned, { Type: 'Metadata', Subtype: 'XML' })),
  });
}
