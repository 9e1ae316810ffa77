import { blankPicture, pixelsOf } from '../../pixels/picture';

/** Half the size, with each colour the mean of those that show, weighted by how much they do. */
function halve(picture, alpha) {
  const { width, height, channels, data } = picture;
  const size = { width: (width + 1) >> 1, height: (height + 1) >> 1 };
  const [half, halfAlpha] = [blankPicture(size, channels), new Uint8Array(size.width * size.height)];
  for (let y = 0, to = 0; y < height; y += 2) {
    for (let x = 0; x < width; x += 2, to++) {
      const a = y * width + x;
      const b = x + 1 < width ? a + 1 : a;
      const c = y + 1 < height ? a + width : a;
      const d = c + b - a;
      const total = alpha[a] + alpha[b] + alpha[c] + alpha[d];
      halfAlpha[to] = (total + 3) >> 2;
      for (let channel = 0; total > 0 && channel < channels; channel++) {
        const above = alpha[a] * data[a * channels + channel] + alpha[b] * data[b * channels + channel];
        const below = alpha[c] * data[c * channels + channel] + alpha[d] * data[d * channels + channel];
        half.data[to * channels + channel] = (above + below) / total + 0.5;
      }
    }
  }
  return [half, halfAlpha];
}

/**
 * Paints a picture's wholly transparent pixels in the colours that show nearby. They are usually black,
 * which scaling and JPEG would smear into a dark fringe.
 */
export function spreadColours(picture, alpha) {
  if (alpha.length === 1 || !alpha.includes(0)) return;
  const [half, halfAlpha] = halve(picture, alpha);
  spreadColours(half, halfAlpha);
  const [pixels, means] = [picture, half].map(pixelsOf);
  for (let y = 0, at = 0; y < picture.height; y++) {
    for (let x = 0; x < picture.width; x++, at++)
      if (alpha[at] === 0) pixels[at] = means[(y >> 1) * half.width + (x >> 1)];
  }
}
