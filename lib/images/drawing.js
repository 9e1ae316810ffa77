// Helpers over Skia. `skia` is the module that services/skia loads.

/** Runs `work(keep)` and then frees every Skia object passed to `keep`: the collector is too slow for that. */
export function withDisposal(work) {
  const kept = [];
  try {
    return work((object) => {
      kept.push(object);
      return object;
    });
  } finally {
    for (const object of kept.reverse()) object.dispose();
  }
}

export const sizeOfImage = (image) => ({ width: image.width(), height: image.height() });

/** A new image, drawn in memory by `draw(canvas, paint)`. The caller disposes of it. */
export function drawImage({ Skia }, { width, height }, draw) {
  return withDisposal((keep) => {
    const surface = Skia.Surface.Make(width, height);
    if (!surface) throw new Error(`No memory for an image of ${width} by ${height} pixels`);
    draw(keep(surface).getCanvas(), keep(Skia.Paint()));
    return surface.makeImageSnapshot();
  });
}

/** A copy of `image` at another size, each pixel the average of those that it covers. */
export function shrinkImage(skia, image, size) {
  const { Skia, FilterMode, MipmapMode } = skia;
  const from = Skia.XYWHRect(0, 0, image.width(), image.height());
  const to = Skia.XYWHRect(0, 0, size.width, size.height);
  return drawImage(skia, size, (canvas, paint) =>
    canvas.drawImageRectOptions(image, from, to, FilterMode.Linear, MipmapMode.Nearest, paint),
  );
}

export function readPixelsAs(image, format) {
  const pixels = image.readPixels(0, 0, format);
  if (!pixels) throw new Error('The pixels of an image could not be read');
  return pixels;
}

/** The image's pixels, four bytes each: red, green, blue, alpha. */
export const pixelsOf = ({ AlphaType, ColorType }, image) =>
  readPixelsAs(image, {
    ...sizeOfImage(image),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });

export function jpegOf({ ImageFormat }, image, quality) {
  const bytes = image.encodeToBytes(ImageFormat.JPEG, Math.round(quality * 100));
  if (!bytes) throw new Error('An image could not be encoded');
  return { bytes, ...sizeOfImage(image) };
}
