// A picture is `{ data, width, height, channels }`: unpadded rows of one byte a pixel (grey) or four (opaque RGBA).

export const blankPicture = ({ width, height }, channels) => ({
  data: new Uint8Array(width * height * channels),
  width,
  height,
  channels,
});

/** The picture's own pixels, one an element. */
export const pixelsOf = ({ data, channels }) =>
  channels === 1 ? data : new Int32Array(data.buffer, data.byteOffset, data.length / 4);
