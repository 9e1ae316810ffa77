// ADTS is a bare run of AAC frames, each with its own header, so any part of a file is playable.
import { BLOCK_BYTES } from './source';

export const FRAME_SAMPLES = 1024;

const HEADER_BYTES = 7;
const MAX_FRAME_BYTES = 8191;
// Encoders take short windows where a sound begins, and give them this much less gain for the same loudness.
const SHORT_WINDOW_GAIN = 10;
const SAMPLE_RATES = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000];

export const headerBytesAt = (bytes, at) => (bytes[at + 1] & 1 ? HEADER_BYTES : HEADER_BYTES + 2);

export function encodingAt(bytes, at) {
  const rateIndex = (bytes[at + 2] >> 2) & 15;
  return {
    objectType: (bytes[at + 2] >> 6) + 1,
    rateIndex,
    sampleRate: SAMPLE_RATES[rateIndex],
    channels: ((bytes[at + 2] & 1) << 2) | (bytes[at + 3] >> 6),
  };
}

// A frame counts when the next one starts where it says, or the data ends. That drops a torn frame.
function frameLengthAt(bytes, at) {
  if (bytes[at] !== 0xff || (bytes[at + 1] & 0xf6) !== 0xf0) return 0;
  const length = ((bytes[at + 3] & 3) << 11) | (bytes[at + 4] << 3) | (bytes[at + 5] >> 5);
  const next = at + length;
  if (length <= HEADER_BYTES || next > bytes.length) return 0;
  const isFollowed =
    bytes[next] === 0xff && bytes[next + 1] === bytes[at + 1] && bytes[next + 2] === bytes[at + 2];
  return isFollowed || next + 3 > bytes.length ? length : 0;
}

/**
 * Calls `onBlock(frames, bytes, blockStart)` for each block of the range. `frames` holds the
 * `{ at, length }` within `bytes` of every whole frame; damaged stretches are stepped over.
 */
export async function scanFrames({ source, start, end }, onBlock) {
  for (let blockStart = start; blockStart < end;) {
    const bytes = await source.read(blockStart, Math.min(BLOCK_BYTES, end - blockStart));
    const isLast = blockStart + BLOCK_BYTES >= end;
    const limit = isLast ? bytes.length : bytes.length - MAX_FRAME_BYTES - HEADER_BYTES;
    const frames = [];
    let at = 0;
    while (at < limit) {
      const length = frameLengthAt(bytes, at);
      if (length > 0) frames.push({ at, length });
      const next = length > 0 ? at + length : bytes.indexOf(0xff, at + 1);
      at = next < 0 ? bytes.length : next;
    }
    await onBlock(frames, bytes, blockStart);
    blockStart = isLast ? end : blockStart + at;
  }
}

/** A rough loudness without decoding: at a fixed bit rate, the encoder's gain rises with the sound. */
export function levelAt(bytes, at) {
  const data = at + headerBytesAt(bytes, at);
  const isChannel = bytes[data] >> 5 === 0;
  if (!isChannel) return 255;
  const gain = ((bytes[data] & 1) << 7) | (bytes[data + 1] >> 1);
  const isShortWindow = bytes[data + 2] >> 6 === 2;
  const bands = isShortWindow
    ? (bytes[data + 2] >> 1) & 15
    : ((bytes[data + 2] & 31) << 1) | (bytes[data + 3] >> 7);
  return bands === 0 ? 0 : gain + (isShortWindow ? SHORT_WINDOW_GAIN : 0);
}
