import { PDFDict } from 'pdf-lib';
import { reachable, valueAt } from '../../pdf/objects';
import { itemsOf, setEntries } from '../entries';

/** Closes each article's ring of beads over the deleted pages. Its title may quote them, so that goes. */
export function dropArticles({ context, catalog }, { gone }) {
  for (const threadRef of itemsOf(catalog, 'Threads')) {
    const thread = context.lookup(threadRef);
    const beads = [...reachable(itemsOf(thread, 'F'), (ref) => itemsOf(context.lookup(ref), 'N'))]
      .map((ref) => ({ ref, bead: context.lookup(ref) }))
      .filter(({ bead }) => bead instanceof PDFDict);
    for (const { bead } of beads) if (gone.has(valueAt(bead, 'P'))) gone.add(bead);
    const kept = beads.filter(({ bead }) => !gone.has(bead));
    if (kept.length === beads.length) continue;
    if (kept.length === 0) gone.add(thread);
    setEntries(thread, { F: kept[0]?.ref, I: undefined, Metadata: undefined });
    kept.forEach(({ bead }, place) =>
      setEntries(bead, { T: threadRef, V: kept.at(place - 1).ref, N: kept[(place + 1) % kept.length].ref }),
    );
  }
}
