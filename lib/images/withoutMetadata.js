const START_OF_IMAGE = [0xff, 0xd8];
// APP1 to APP13. APP0 and APP14 stay, since they tell a decoder how the colours are stored.
const isMetadata = (marker) => marker >= 0xe1 && marker <= 0xed;
const isApplicationSegment = (marker) => marker >> 4 === 0xe;

/** A JPEG without the colour profile and notes that encoders add, which a PDF reader never looks at. */
export function withoutMetadata(jpeg) {
  const head = [...START_OF_IMAGE];
  let at = head.length;
  while (jpeg[at] === 0xff && isApplicationSegment(jpeg[at + 1])) {
    const end = at + 2 + jpeg[at + 2] * 0x100 + jpeg[at + 3];
    if (!isMetadata(jpeg[at + 1])) head.push(...jpeg.subarray(at, end));
    at = end;
  }
  const bytes = new Uint8Array(head.length + jpeg.length - at);
  bytes.set(head);
  bytes.set(jpeg.subarray(at), head.length);
  return bytes;
}
