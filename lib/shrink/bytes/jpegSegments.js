import { joinBytes } from './pieces';

const [START, END, SCAN, QUANTIZATION, HUFFMAN] = [0xd8, 0xd9, 0xda, 0xdb, 0xc4];
const FRAMES = [0xc0, 0xc1, 0xc2];
// Orientation and a colour profile, which a browser would apply and a PDF reader does not.
const NOT_FOR_PDF = [0xe1, 0xe2];

const endsScan = (marker) => marker !== 0 && (marker < 0xd0 || marker > 0xd7);

/** A JPEG's segments, each `{ marker, bytes }`; a scan's include its coded data. Throws if it breaks off. */
function segmentsOf(jpeg) {
  const segments = [];
  for (let at = 2; jpeg[at + 1] !== END;) {
    if (jpeg[at] !== 0xff) throw new Error('The JPEG is damaged');
    const marker = jpeg[at + 1];
    let end = marker === 0xff ? at + 1 : at + 2 + ((jpeg[at + 2] << 8) | jpeg[at + 3]);
    if (marker === SCAN) while (end < jpeg.length && !(jpeg[end] === 0xff && endsScan(jpeg[end + 1]))) end++;
    segments.push({ marker, bytes: jpeg.subarray(at, end) });
    at = end;
  }
  return segments;
}

const frameOf = (segments) => segments.find(({ marker }) => FRAMES.includes(marker)).bytes;
const jpegOf = (segments) => joinBytes([[0xff, START], ...segments.map(({ bytes }) => bytes), [0xff, END]]);

/** A JPEG's `width`, `height` and `components`, and `bytes` that a browser decodes as a PDF reader would. */
export function bareJpeg(jpeg) {
  const segments = segmentsOf(jpeg);
  const frame = frameOf(segments);
  return {
    height: (frame[5] << 8) | frame[6],
    width: (frame[7] << 8) | frame[8],
    components: frame[9],
    bytes: jpegOf(segments.filter(({ marker }) => !NOT_FOR_PDF.includes(marker))),
  };
}

/**
 * Grey JPEGs of one size as the components of a single JPEG, in which each keeps its scans and its
 * quantization table. That gives CMYK, which the encoder cannot write. It overwrites them.
 */
export function joinComponents(jpegs) {
  const all = jpegs.map(segmentsOf);
  all.forEach((segments, index) => {
    for (const { marker, bytes } of segments) {
      if (marker === QUANTIZATION) bytes[4] |= index;
      if (marker === SCAN) bytes[5] = index + 1;
    }
  });
  const frame = [
    ...frameOf(all[0]).subarray(0, 9),
    all.length,
    ...all.flatMap((_, index) => [index + 1, 0x11, index]),
  ];
  frame[3] = frame.length - 2;
  const ofKinds = (...markers) => all.flat().filter(({ marker }) => markers.includes(marker));
  return jpegOf([...ofKinds(QUANTIZATION), { bytes: frame }, ...ofKinds(HUFFMAN, SCAN)]);
}
