// A long run of zeros is what a lost block leaves, but also what a flat colour is compressed to. Only
// decoding tells them apart, and decoders that are made for showing pictures forgive both.
import { Inflate } from 'pako';
import { core } from './core';

const PNG_SIGNATURE_LENGTH = 8;
const CHUNK_FRAME_LENGTH = 12;

export const textOf = (bytes) => new TextDecoder('latin1').decode(bytes);

/** Whether `pieces` make one zlib stream that agrees with its checksum. */
function inflates(pieces) {
  const inflater = new Inflate();
  inflater.onData = () => {};
  for (const piece of pieces) inflater.push(piece);
  return inflater.ended && !inflater.err;
}

function isSoundPng(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const pieces = [];
  for (let at = PNG_SIGNATURE_LENGTH; at + CHUNK_FRAME_LENGTH <= bytes.length;) {
    const [length, name] = [view.getUint32(at), textOf(bytes.subarray(at + 4, at + 8))];
    if (!/^[a-z]{4}$/i.test(name)) break;
    if (name === 'IDAT') pieces.push(bytes.subarray(at + 8, at + 8 + length));
    at += length + CHUNK_FRAME_LENGTH;
  }
  return inflates(pieces);
}

/** A JPEG has no checksum, but the data of a sound one runs out exactly at its last block. */
function isSoundJpeg(bytes, runs) {
  const isPaddingBeforeMarker = ({ end }) =>
    end >= bytes.length || (bytes[end] === 0xff && bytes[end + 1] > 0);
  if (runs.every(isPaddingBeforeMarker)) return true;
  const { pdfjsHost } = globalThis;
  const { warn } = pdfjsHost;
  let isSound = true;
  pdfjsHost.warn = (warning) => (isSound &&= !/MCU data|while parsing scan data/.test(warning));
  try {
    new core.JpegImage().parse(bytes);
    return isSound;
  } catch (error) {
    // Of a kind of JPEG that pdf.js cannot decode, nothing is known.
    return !/unexpected marker|invalid (huffman|ACn)|Quantization/.test(error.message) && isSound;
  } finally {
    pdfjsHost.warn = warn;
  }
}

const hasNoRunOver = (limit) => (bytes, runs) =>
  runs.every(({ start, end }) => end - start <= limit || end >= bytes.length);

/** By a file's type or a PDF's filter: whether `(bytes, runs)` are sound in spite of those runs of zeros. */
export const SOUNDNESS_TESTS = {
  png: isSoundPng,
  jpeg: isSoundJpeg,
  DCTDecode: isSoundJpeg,
  FlateDecode: (bytes) => inflates([bytes]),
  ASCII85Decode: hasNoRunOver(0),
  ASCIIHexDecode: hasNoRunOver(0),
  LZWDecode: hasNoRunOver(0),
  CCITTFaxDecode: hasNoRunOver(256),
  JBIG2Decode: hasNoRunOver(256),
  // Each empty packet is a zero.
  JPXDecode: hasNoRunOver(4000),
};
