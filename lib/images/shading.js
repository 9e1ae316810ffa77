import { drawImage } from './drawing';

const effects = new Map();

function effectOf({ Skia }, source) {
  if (!effects.has(source)) effects.set(source, Skia.RuntimeEffect.Make(source));
  return effects.get(source);
}

/**
 * A new image whose every pixel is computed by an SkSL program. `inputs` are its `uniform shader`s in
 * order, each `{ image, smooth }` and read in its own pixels; `uniforms` are its numbers.
 */
export function shadeImage(skia, size, source, inputs, uniforms = []) {
  const { BlendMode, FilterMode, MipmapMode, TileMode } = skia;
  return drawImage(skia, size, (canvas, paint, keep) => {
    const children = inputs.map(({ image, smooth }) => {
      const filter = smooth ? FilterMode.Linear : FilterMode.Nearest;
      return keep(image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, filter, MipmapMode.None));
    });
    paint.setShader(keep(effectOf(skia, source).makeShaderWithChildren(uniforms, children)));
    paint.setBlendMode(BlendMode.Src);
    canvas.drawPaint(paint);
  });
}
