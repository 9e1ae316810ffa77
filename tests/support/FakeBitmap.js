import sharp from 'sharp';

/** What expo-image and the manipulator hand each other: RGBA pixels that must be released. */
export class FakeBitmap {
  static unreleased = new Set();

  static async from(pipeline, Kind = FakeBitmap) {
    const { data, info } = await pipeline
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return new Kind(data, info);
  }

  constructor(pixels, { width, height }) {
    Object.assign(this, { pixels, width, height });
    FakeBitmap.unreleased.add(this);
  }

  toSharp() {
    if (!FakeBitmap.unreleased.has(this))
      throw new Error('Cannot use shared object that was already released');
    return sharp(this.pixels, { raw: { width: this.width, height: this.height, channels: 4 } });
  }

  release() {
    FakeBitmap.unreleased.delete(this);
  }
}
