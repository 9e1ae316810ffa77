import fc from 'fast-check';
import { nextPiece, openTrack, repairsOf, secondsOf, writeTracks } from '../../lib/audio/tracks';
import { decodeAudio } from '../support/decodeAudio';
import {
  APPLE_HEADER_BYTES,
  adtsFramesOf,
  adtsOf,
  appleWavHeader,
  pcmOf,
  talkFor,
  wavOf,
  wordsIn,
} from '../support/sound';

const open = (file) =>
  openTrack({ size: file.length, read: async (start, length) => file.subarray(start, start + length) });

async function fileOf(...tracks) {
  const parts = [];
  await writeTracks(tracks, (bytes) => parts.push(bytes));
  return Buffer.concat(parts);
}

async function piecesOf(track, untilSeconds) {
  const pieces = [];
  for (let from = 0, next; (next = await nextPiece(track, from, untilSeconds)); from = next.toSeconds) {
    pieces.push(next.piece);
  }
  return pieces;
}

const textsOf = (files) => decodeAudio(files).map(({ samples }) => wordsIn(samples).map(({ word }) => word));
const bytesOf = (samples) => Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength);
const cutsOf = (file, seed) => fc.sample(fc.noBias(fc.nat(file.length)), { seed, numRuns: 60 });
const unclosedWavOf = (script) => Buffer.concat([appleWavHeader(0), pcmOf(script)]);

describe('a file cut off at any byte', () => {
  const script = talkFor(5);

  test('WAV keeps every whole sample, whether rewritten or mended in place', async () => {
    const [whole] = decodeAudio([wavOf(script)]);
    for (const file of [unclosedWavOf(script), wavOf(script)]) {
      for (const cut of [0, 11, 60, 4095, 4096, 4097, 4098, ...cutsOf(file, 1)]) {
        const mended = Buffer.from(file.subarray(0, cut));
        const track = await open(mended);
        const sampleCount = Math.floor((cut - APPLE_HEADER_BYTES) / 2);
        expect(track === null).toBe(sampleCount <= 0);
        if (!track) continue;
        const rewritten = await fileOf(track);
        repairsOf(track).forEach(({ offset, bytes }) => mended.set(bytes, offset));
        for (const { samples, sampleRate } of decodeAudio([rewritten, mended])) {
          expect(sampleRate).toBe(16000);
          expect(bytesOf(samples).equals(bytesOf(whole.samples.subarray(0, sampleCount)))).toBe(true);
        }
      }
    }
  });

  test('ADTS keeps every whole frame, as M4A', async () => {
    const file = adtsOf(script);
    let end = 0;
    const frameEnds = adtsFramesOf(script).map((frame) => (end += frame.length));
    const cases = [];
    for (const cut of [
      0,
      6,
      frameEnds[0] - 1,
      ...[0, 1, 2, 3].map((n) => frameEnds[9] + n),
      ...cutsOf(file, 2),
    ]) {
      const track = await open(file.subarray(0, cut));
      const frameCount = frameEnds.filter((frameEnd) => frameEnd <= cut).length;
      expect(track?.units ?? 0).toBe(frameCount);
      if (frameCount > 1) cases.push({ frameCount, file: await fileOf(track) });
    }
    const [whole, ...decoded] = decodeAudio([file, ...cases.map((each) => each.file)]);
    decoded.forEach(({ samples, sampleRate }, index) => {
      expect(sampleRate).toBe(16000);
      expect(samples.length).toBe((cases[index].frameCount - 1) * 1024);
      expect(wordsIn(samples)).toEqual(wordsIn(whole.samples.subarray(0, samples.length)));
    });
  });
});

test('a closed WAV is left as it is, and a chunk after its samples is not taken for sound', async () => {
  const file = Buffer.concat([wavOf(['rent']), Buffer.from('LIST\x04\0\0\0INFO')]);
  file.writeUInt32LE(file.length - 8, 4);
  const track = await open(file);
  expect(secondsOf(track)).toBe(0.64);
  expect(repairsOf(track)).toEqual([]);
});

test('sound after a damaged stretch of ADTS is kept', async () => {
  const torn = adtsOf(['is']).subarray(0, 100);
  const file = Buffer.concat([adtsOf(['rent']), torn, Buffer.alloc(5000), adtsOf(['paid'])]);
  expect(textsOf([await fileOf(await open(file))])).toEqual([['rent', 'paid']]);
});

test('random bytes hold no sound', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('', 'RIFF', '....ftyp'),
      fc.uint8Array({ maxLength: 300 }),
      async (start, rest) => {
        expect(await open(Buffer.concat([Buffer.from(start), rest]))).toBeNull();
      },
    ),
    { seed: 3 },
  );
});

describe.each([
  ['WAV', unclosedWavOf, 5_760_000 / 2],
  ['AAC', adtsOf, 2812],
])('%s', (_, recorded, unitsInThreeMinutes) => {
  test('parts are joined in order', async () => {
    const parts = [['lease', 'starts'], ['monday'], ['rent']];
    const joined = await fileOf(...(await Promise.all(parts.map((part) => open(recorded(part))))));
    expect(textsOf([joined])).toEqual([parts.flat()]);
  });

  test('pieces of a stored file end between words, last a minute at most, and stop at 3 minutes', async () => {
    const script = talkFor(200);
    const pieces = await piecesOf(await open(await fileOf(await open(recorded(script)))), 180);
    expect(pieces.map((piece) => secondsOf(piece) <= 60)).toEqual([true, true, true, true]);
    expect(pieces.reduce((sum, piece) => sum + piece.units, 0)).toBe(unitsInThreeMinutes);
    expect(textsOf(await Promise.all(pieces.map((piece) => fileOf(piece)))).flat()).toEqual(
      script.slice(0, 281),
    );
  });
});
