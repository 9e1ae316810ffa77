import sharp from 'sharp';
import { drawPage } from './pageImages';

// How the pixels lie in a file of each EXIF orientation, as [mirrored, then turned clockwise by].
const STORED_AS = [
  [false, 0],
  [true, 0],
  [false, 180],
  [true, 180],
  [true, 270],
  [false, 270],
  [true, 90],
  [false, 90],
];

export const GPS_MARK = 'Secret-datum';

async function oriented([mirrored, turn], index) {
  const flat = await (await drawPage()).flop(mirrored).png().toBuffer();
  const located = sharp(flat)
    .rotate(turn)
    .withExif({ IFD3: { GPSMapDatum: GPS_MARK } });
  return {
    name: `exif-${index + 1}.JPG`,
    bytes: await located
      .withMetadata({ orientation: index + 1 })
      .jpeg()
      .toBuffer(),
  };
}

const TRANSPARENT = '<svg width="420" height="594"><rect width="84" height="84" fill="#dc1e1e"/></svg>';

/** The same upright page, with red at its top left, in the forms that people really have. */
export async function awkwardImages() {
  const file = async (name, encode) => ({ name, bytes: await encode(await drawPage()).toBuffer() });
  return Promise.all([
    ...STORED_AS.map(oriented),
    file('cmyk.jpeg', (page) => page.toColourspace('cmyk').jpeg()),
    file('progressive.jpg', (page) => page.jpeg({ progressive: true })),
    file('16-bit.png', (page) => page.toColourspace('rgb16').png()),
    file('really-a-png.jpg', (page) => page.png({ palette: true })),
    file('transparent.png', () => sharp(Buffer.from(TRANSPARENT)).png()),
    file('transparent.webp', () => sharp(Buffer.from(TRANSPARENT)).webp()),
    file('transparent.avif', () => sharp(Buffer.from(TRANSPARENT)).avif({ effort: 0 })),
  ]);
}
