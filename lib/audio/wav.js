// 16-bit mono WAV, as an iPhone records it. A unit is one sample.
import { totalOf } from '../numbers';
import { asciiBytes, copyRanges, tagAt, viewOf } from './source';

const SAMPLE_BYTES = 2;
const HEADER_BYTES = 44;

export function wavHeader(sampleRate, dataBytes) {
  const header = new Uint8Array(HEADER_BYTES);
  const view = viewOf(header);
  header.set(asciiBytes('RIFF....WAVEfmt '));
  view.setUint32(4, HEADER_BYTES - 8 + dataBytes, true);
  view.setUint32(16, 16, true);
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // channels
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * SAMPLE_BYTES, true);
  view.setUint16(32, SAMPLE_BYTES, true);
  view.setUint16(34, 8 * SAMPLE_BYTES, true);
  header.set(asciiBytes('data'), 36);
  view.setUint32(40, dataBytes, true);
  return header;
}

async function open(source) {
  // A recorder writes the true sizes when it closes the file. Until then the samples run to its end.
  const wasClosed = viewOf(await source.read(0, 8)).getUint32(4, true) + 8 === source.size;
  let sampleRate = null;
  for (let offset = 12; offset + 8 <= source.size;) {
    const chunk = await source.read(offset, Math.min(16, source.size - offset));
    const declared = viewOf(chunk).getUint32(4, true);
    const start = offset + 8;
    if (tagAt(chunk, 0) === 'fmt ' && chunk.length === 16) sampleRate = viewOf(chunk).getUint32(12, true);
    if (tagAt(chunk, 0) === 'data' && sampleRate) {
      const dataBytes = Math.min(source.size - start, wasClosed && declared > 0 ? declared : Infinity);
      const units = Math.floor(dataBytes / SAMPLE_BYTES);
      const needsRepair = !wasClosed || declared !== dataBytes;
      return {
        source,
        start,
        end: start + units * SAMPLE_BYTES,
        units,
        unitsPerSecond: sampleRate,
        needsRepair,
      };
    }
    offset = start + declared + (declared % 2);
  }
  return null;
}

const offsetOf = (track, unit) => track.start + unit * SAMPLE_BYTES;

async function levels({ source, start, end }, stepUnits) {
  const samples = viewOf(await source.read(start, end - start));
  const stepBytes = stepUnits * SAMPLE_BYTES;
  return Array.from({ length: Math.floor((end - start) / stepBytes) }, (_, step) => {
    let sum = 0;
    // Every seventh sample is enough to tell a pause from speech.
    for (let at = step * stepBytes; at < (step + 1) * stepBytes; at += 7 * SAMPLE_BYTES) {
      sum += Math.abs(samples.getInt16(at, true));
    }
    return sum;
  });
}

async function write(tracks, writeBytes) {
  const units = totalOf(tracks, (track) => track.units);
  await writeBytes(wavHeader(tracks[0].unitsPerSecond, units * SAMPLE_BYTES));
  await copyRanges(tracks, writeBytes);
}

function repairs({ start, end, needsRepair }) {
  const size = (offset, value) => {
    const bytes = new Uint8Array(4);
    viewOf(bytes).setUint32(0, value, true);
    return { offset, bytes };
  };
  // The outer size goes last: it is what marks the file as closed.
  return needsRepair ? [size(start - 4, end - start), size(4, end - 8)] : [];
}

export const wav = { extension: 'wav', samplesPerUnit: 1, open, offsetOf, levels, write, repairs };
