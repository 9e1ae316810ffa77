import fs from 'node:fs';
import path from 'node:path';

// Test speech: each word is a tone of its own pitch, so what a file says can be read from its samples.
// A script lists words, and numbers for seconds of silence. Both come in cells of 0.64 seconds.
export const WORDS = ['lease', 'starts', 'monday', 'rent', 'is', 'paid', 'every', 'month'];

const RATE = 16000;
const CELL_FRAMES = 10;
const CELL_SAMPLES = CELL_FRAMES * 1024;
export const CELL_SECONDS = CELL_SAMPLES / RATE;

// Cell 0 is silence, and cell n is word n - 1.
const pitchOf = (cell) => 300 + 100 * cell;
const cellsOf = (script) =>
  script.flatMap((item) =>
    typeof item === 'number' ? new Array(Math.round(item / CELL_SECONDS)).fill(0) : WORDS.indexOf(item) + 1,
  );

/** Words without a pause, in an order that does not soon repeat. */
export const talkFor = (seconds) =>
  Array.from({ length: Math.round(seconds / CELL_SECONDS) }, (_, n) => WORDS[(n + (n >> 3) + (n >> 6)) % 8]);

const PCM_CELLS = Array.from({ length: WORDS.length + 1 }, (_, cell) => {
  const samples = Int16Array.from({ length: CELL_SAMPLES }, (_, n) =>
    cell > 0 && n >= 2560 && n < 7680 ? 10000 * Math.sin((2 * Math.PI * pitchOf(cell) * n) / RATE) : n % 23,
  );
  return Buffer.from(samples.buffer);
});

// Node has no AAC encoder, so the same nine cells were encoded once:
// ffmpeg -f lavfi -i "aevalsrc='0.003*(random(0)-0.5)+gte(n,10240)*between(mod(n,10240),1536,6656)*0.3*
//   (sin(2*PI*(300+100*floor(n/10240))*t)+0.1*(random(0)-0.5))':s=16000:d=5.76"
//   -c:a aac -b:a 32k -flags +bitexact -f adts words.aac
function readAacCells() {
  const file = fs.readFileSync(path.join(__dirname, '../fixtures/words.aac'));
  const frames = [];
  for (let at = 0; at < file.length; at += frames.at(-1).length) {
    frames.push(file.subarray(at, at + ((file.readUInt32BE(at + 3) >> 13) & 0x1fff)));
  }
  return PCM_CELLS.map((_, cell) => frames.slice(cell * CELL_FRAMES, (cell + 1) * CELL_FRAMES));
}
const AAC_CELLS = readAacCells();

export const pcmOf = (script) => Buffer.concat(cellsOf(script).map((cell) => PCM_CELLS[cell]));

export const adtsFramesOf = (script) => cellsOf(script).flatMap((cell) => AAC_CELLS[cell]);

export const adtsOf = (script) => Buffer.concat(adtsFramesOf(script));

export const APPLE_HEADER_BYTES = 4096;

/** The padded header that an iPhone's recorder writes. Until it closes the file, `dataBytes` is 0. */
export function appleWavHeader(dataBytes) {
  const header = Buffer.alloc(APPLE_HEADER_BYTES);
  const chunk = (at, name, size) => header.writeUInt32LE(size, at + header.write(name, at));
  chunk(0, 'RIFF', APPLE_HEADER_BYTES - 8 + dataBytes);
  header.write('WAVE', 8);
  chunk(12, 'JUNK', 28);
  chunk(48, 'fmt ', 16);
  [0x10001, RATE, 2 * RATE, 0x100002].forEach((value, index) => header.writeUInt32LE(value, 56 + 4 * index));
  chunk(72, 'FLLR', APPLE_HEADER_BYTES - 88);
  chunk(APPLE_HEADER_BYTES - 8, 'data', dataBytes);
  return header;
}

export function wavOf(script) {
  const pcm = pcmOf(script);
  return Buffer.concat([appleWavHeader(pcm.length), pcm]);
}

const STEP = 160;

// The word whose pitch is strongest, by Goertzel's recurrence.
function wordOf(samples) {
  const strengths = WORDS.map((_, index) => {
    const factor = 2 * Math.cos((2 * Math.PI * pitchOf(index + 1)) / RATE);
    let [last, before] = [0, 0];
    for (let n = 0; n < samples.length; n += 1) {
      const next = samples[n] + factor * last - before;
      before = last;
      last = next;
    }
    return last * last + before * before - factor * last * before;
  });
  return WORDS[strengths.indexOf(Math.max(...strengths))];
}

/** The `{ word, seconds }` heard in 16 kHz samples. A word that is cut in two is heard twice. */
export function wordsIn(samples) {
  const heard = [];
  let start = null;
  for (let at = 0; at < samples.length + STEP; at += STEP) {
    if (samples.subarray(at, at + STEP).some((sample) => sample > 0.15)) {
      start ??= at;
    } else if (start !== null) {
      heard.push({
        word: wordOf(samples.subarray(start, Math.min(at, start + 5 * STEP))),
        seconds: start / RATE,
      });
      start = null;
    }
  }
  return heard;
}
