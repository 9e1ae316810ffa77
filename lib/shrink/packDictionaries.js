import { PDFName, PDFStream } from 'pdf-lib';
import { allObjects } from '../pdf/objects';

const MOVABLE = ['Resources', 'Group', 'ColorSpace', 'Function'].map((name) => PDFName.of(name));
// About what a reference and an object of its own cost.
const MIN_BYTES = 40;

/** A stream's dictionary is never deflated, so its long entries become objects, which are. */
export function packDictionaries({ context }) {
  for (const { dict } of allObjects(context).filter((object) => object instanceof PDFStream)) {
    for (const key of MOVABLE) {
      if (dict.get(key)?.sizeInBytes() > MIN_BYTES) dict.set(key, context.register(dict.get(key)));
    }
  }
}
