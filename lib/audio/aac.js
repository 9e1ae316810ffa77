// AAC, as Android records it (ADTS) and as it is stored (M4A). A unit is one frame.
import { FRAME_SAMPLES, encodingAt, levelAt, scanFrames } from './adts';
import { framesRangeOfM4a, writeM4a } from './m4a';

// One offset is remembered for this many frames (about a minute), so a cut scans only its own stretch.
const LANDMARK_FRAMES = 1024;

async function open(source) {
  const range = (await framesRangeOfM4a(source)) ?? { source, start: 0, end: source.size };
  const landmarks = [];
  let encoding = null;
  let units = 0;
  let end = 0;
  await scanFrames(range, (frames, bytes, blockStart) => {
    for (const { at, length } of frames) {
      encoding ??= encodingAt(bytes, at);
      if (units % LANDMARK_FRAMES === 0) landmarks.push(blockStart + at);
      units += 1;
      end = blockStart + at + length;
    }
  });
  if (!encoding?.sampleRate) return null;
  const unitsPerSecond = encoding.sampleRate / FRAME_SAMPLES;
  return { source, start: landmarks[0], end, units, unitsPerSecond, encoding, landmarks };
}

async function offsetOf({ source, end, units, landmarks }, unit) {
  if (unit >= units) return end;
  const landmark = Math.floor(unit / LANDMARK_FRAMES);
  const offsets = [];
  await scanFrames(
    { source, start: landmarks[landmark], end: landmarks[landmark + 1] ?? end },
    (frames, _, base) => frames.forEach(({ at }) => offsets.push(base + at)),
  );
  return offsets[unit % LANDMARK_FRAMES];
}

async function levels(track) {
  const found = [];
  await scanFrames(track, (frames, bytes) => frames.forEach(({ at }) => found.push(levelAt(bytes, at))));
  // Frames overlap, so the sound of each leaves the decoder with the next.
  return [found[0], ...found.slice(0, -1)];
}

export const aac = {
  extension: 'm4a',
  samplesPerUnit: FRAME_SAMPLES,
  open,
  offsetOf,
  levels,
  write: writeM4a,
  repairs: () => [],
};
