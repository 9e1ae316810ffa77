// Tasks on batches of a PDF's streams; lib/shrink/inBatches sends them.
import { contentUses } from '../../lib/shrink/bytes/contentUses';
import { cutter, joinBytes } from '../../lib/shrink/bytes/pieces';
import { trimTrueType } from '../../lib/shrink/bytes/trimTrueType';
import { unpack } from '../../lib/shrink/bytes/unpack';
import { deflate } from '../deflate';

const LINE_BREAK = [10];

const forEachItem =
  (work) =>
  async ({ items }, { read }) => {
    const next = cutter(await read('joined'));
    const made = [];
    const results = items.map(({ streams, ...settings }) => {
      const packed = streams.map(({ length }) => next(length));
      try {
        const plain = packed.map((piece, at) => unpack(piece, streams[at].packing));
        const { bytes = [], ...values } = work(plain, settings);
        made.push(bytes);
        return { ...values, length: bytes.length };
      } catch {
        return null;
      }
    });
    return { results, joined: joinBytes(made) };
  };

export const readContents = forEachItem((parts) =>
  contentUses(joinBytes(parts.flatMap((part) => [part, LINE_BREAK]))),
);

export const deflateStreams = forEachItem(([plain], { isFont }) => {
  const kept = isFont ? trimTrueType(plain) : plain;
  return { bytes: deflate(kept), plainLength: kept.length };
});
