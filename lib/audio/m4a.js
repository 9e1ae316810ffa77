// Wraps ADTS frames in an MP4 file, whose index lets Android's player seek. The frames are copied
// with their headers and the index points past each one, so the file can be cut as ADTS again.
// The index is written from fresh scans of the frames, which keeps memory flat.
import { totalOf } from '../numbers';
import { FRAME_SAMPLES, headerBytesAt, scanFrames } from './adts';
import { asciiBytes, copyRanges, tagAt, viewOf } from './source';

const u16 = (...values) => values.flatMap((value) => [(value >>> 8) & 255, value & 255]);
const u32 = (...values) => values.flatMap((value) => u16(value >>> 16, value));
const text = (value) => [...asciiBytes(value)];
const zeros = (count) => new Array(count).fill(0);

// The start of a box whose last `laterBytes` are written separately.
const openBox = (type, laterBytes, ...parts) => {
  const content = parts.flat();
  return [...u32(8 + content.length + laterBytes), ...text(type), ...content];
};
const box = (type, ...parts) => openBox(type, 0, ...parts);
const descriptor = (tag, ...parts) => [tag, parts.flat().length, ...parts.flat()];

const FILE_TYPE = box('ftyp', text('M4A '), u32(0), text('M4A mp42isom'));
const FRAMES_START = FILE_TYPE.length + 8;
const IDENTITY_MATRIX = u32(0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000);

function sampleDescription({ objectType, rateIndex, sampleRate, channels }) {
  const audioConfig = descriptor(5, u16((objectType << 11) | (rateIndex << 7) | (channels << 3)));
  const decoder = descriptor(4, [0x40, 0x15], zeros(11), audioConfig);
  const stream = box('esds', u32(0), descriptor(3, zeros(3), decoder, descriptor(6, [2])));
  const entry = box('mp4a', zeros(6), u16(1), zeros(8), u16(channels, 16, 0, 0, sampleRate, 0), stream);
  return box('stsd', u32(0, 1), entry);
}

function movieStart(encoding, frameCount, tablesBytes) {
  const timing = u32(encoding.sampleRate, frameCount * FRAME_SAMPLES);
  const samples = openBox(
    'stbl',
    tablesBytes,
    sampleDescription(encoding),
    box('stts', u32(0, 1, frameCount, FRAME_SAMPLES)),
    box('stsc', u32(0, 1, 1, 1, 1)),
  );
  const inThisFile = box('dinf', box('dref', u32(0, 1), box('url ', u32(1))));
  const media = openBox(
    'mdia',
    tablesBytes,
    box('mdhd', zeros(12), timing, u16(0x55c4, 0)),
    box('hdlr', zeros(8), text('soun'), zeros(13)),
    openBox('minf', tablesBytes, box('smhd', zeros(8)), inThisFile, samples),
  );
  const trackFields = u32(3, 0, 0, 1, 0, frameCount * FRAME_SAMPLES, 0, 0, 0, 0x1000000);
  return openBox(
    'moov',
    tablesBytes,
    box('mvhd', zeros(12), timing, u32(0x10000, 0x1000000, 0, 0), IDENTITY_MATRIX, zeros(24), u32(2)),
    openBox('trak', tablesBytes, box('tkhd', trackFields, IDENTITY_MATRIX, zeros(8)), media),
  );
}

async function writeTable(tracks, write, entryOf) {
  let trackStart = FRAMES_START;
  for (const track of tracks) {
    await scanFrames(track, (frames, bytes, blockStart) => {
      const table = new Uint8Array(4 * frames.length);
      const view = viewOf(table);
      frames.forEach(({ at, length }, index) => {
        const header = headerBytesAt(bytes, at);
        view.setUint32(
          4 * index,
          entryOf(trackStart + blockStart - track.start + at + header, length - header),
        );
      });
      return write(table);
    });
    trackStart += track.end - track.start;
  }
}

export async function writeM4a(tracks, write) {
  const frameCount = totalOf(tracks, (track) => track.units);
  const frameBytes = totalOf(tracks, (track) => track.end - track.start);
  const sizesStart = openBox('stsz', 4 * frameCount, u32(0, 0, frameCount));
  const offsetsStart = openBox('stco', 4 * frameCount, u32(0, frameCount));
  const tablesBytes = sizesStart.length + offsetsStart.length + 8 * frameCount;

  await write(Uint8Array.from([...FILE_TYPE, ...openBox('mdat', frameBytes)]));
  await copyRanges(tracks, write);
  await write(Uint8Array.from([...movieStart(tracks[0].encoding, frameCount, tablesBytes), ...sizesStart]));
  await writeTable(tracks, write, (offset, size) => size);
  await write(Uint8Array.from(offsetsStart));
  await writeTable(tracks, write, (offset) => offset);
}

/** Where the frames lie in a file that `writeM4a` made, or null for any other file. */
export async function framesRangeOfM4a(source) {
  if (source.size < FRAMES_START) return null;
  const head = await source.read(0, FRAMES_START);
  if (tagAt(head, 4) !== 'ftyp') return null;
  const end = FILE_TYPE.length + viewOf(head).getUint32(FILE_TYPE.length);
  return { source, start: FRAMES_START, end: Math.min(end, source.size) };
}
