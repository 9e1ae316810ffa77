import { startsRightToLeft } from '../lib/pdfText/scripts';

const MEASURING_SIZE = 100;

function toBitRows({ data, width, height }, threshold) {
  const stride = Math.ceil(width / 8);
  const bits = new Uint8Array(stride * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const green = data[(y * width + x) * 4 + 1];
      if (green < threshold * 255) bits[y * stride + (x >> 3)] |= 0x80 >> (x & 7);
    }
  }
  return { bits, width, height, stride };
}

// Skia's browser build has no fonts, so this goes through a canvas.
export async function loadPlatformFont(weight) {
  const fontAt = (size) => `${weight === 'bold' ? 700 : 400} ${size}px sans-serif`;
  const ruler = new OffscreenCanvas(1, 1).getContext('2d');
  ruler.font = fontAt(MEASURING_SIZE);

  return {
    widthOf: (text) => ruler.measureText(text).width / MEASURING_SIZE,

    draw(text, { size, x, baseline, width, height }, thresholds) {
      const canvas = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
      canvas.fillStyle = 'white';
      canvas.fillRect(0, 0, width, height);
      canvas.fillStyle = 'black';
      canvas.font = fontAt(size);
      canvas.direction = startsRightToLeft(text) ? 'rtl' : 'ltr';
      canvas.textAlign = 'left';
      canvas.fillText(text, x, baseline);
      const pixels = canvas.getImageData(0, 0, width, height);
      return thresholds.map((threshold) => toBitRows(pixels, threshold));
    },
  };
}
