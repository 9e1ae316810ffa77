// Photographs of no particular thing, made on the spot.
import { createHash } from 'node:crypto';
import sharp from 'sharp';

const SIZE = { width: 320, height: 240 };

/** The bytes of a JPEG of soft shapes that `seed` decides. `brightness` scales every pixel. */
export function photoJpeg(seed, { brightness = 1, quality = 92 } = {}) {
  const noise = createHash('shake128', { outputLength: 8 * 8 * 3 })
    .update(String(seed))
    .digest();
  const blobs = noise.map((byte) => 20 + 0.8 * byte);
  return sharp(blobs, { raw: { width: 8, height: 8, channels: 3 } })
    .resize({ ...SIZE, fit: 'fill' })
    .linear(brightness)
    .jpeg({ quality })
    .toBuffer();
}
