// Black and white by a local threshold. Skia visits the pixels; JavaScript only sees packed bytes.
import { pixelsOf, sizeOfImage, withDisposal } from '../images/drawing';
import { shadeImage } from '../images/shading';
import { BRIGHTNESS, thresholdMap, uniformMap } from './thresholdMap';

// Red, green and blue carry eight pixels each. Alpha cannot: surfaces differ in how they premultiply.
const PIXELS_PER_COLOUR = 24;

const INPUTS = `
  uniform shader page;
  uniform shader thresholds;
  uniform float2 cellsPerPixel;
  ${BRIGHTNESS}
  float thresholdAt(float2 pixel) { return thresholds.eval(pixel * cellsPerPixel).r; }
  float shadeAt(float2 pixel) { return brightness(page.eval(pixel)); }`;

const PACK = `${INPUTS}
  float nibbleAt(float2 first) {
    float4 shades = float4(
      shadeAt(first), shadeAt(first + float2(1, 0)), shadeAt(first + float2(2, 0)), shadeAt(first + float2(3, 0)));
    return dot(step(shades, float4(thresholdAt(first + float2(1.5, 0)))), float4(8, 4, 2, 1));
  }
  float byteAt(float2 first) { return (nibbleAt(first) * 16 + nibbleAt(first + float2(4, 0))) / 255; }
  half4 main(float2 at) {
    float2 first = float2(floor(at.x) * ${PIXELS_PER_COLOUR} + 0.5, at.y);
    return half4(byteAt(first), byteAt(first + float2(8, 0)), byteAt(first + float2(16, 0)), 1);
  }`;

const PREVIEW = `${INPUTS}
  half4 main(float2 at) {
    float2 centre = at * 2;
    float4 shades = float4(
      shadeAt(centre - 0.5), shadeAt(centre + float2(0.5, -0.5)), shadeAt(centre + float2(-0.5, 0.5)), shadeAt(centre + 0.5));
    return half4(half3(1 - dot(step(shades, float4(thresholdAt(centre))), float4(0.25))), 1);
  }`;

function shadeWithThresholds(skia, image, size, source, fixedThreshold) {
  return withDisposal((keep) => {
    const map = keep(fixedThreshold ? uniformMap(skia, fixedThreshold) : thresholdMap(skia, image));
    const cellsPerPixel = [map.width() / image.width(), map.height() / image.height()];
    return shadeImage(skia, size, source, [{ image }, { image: map, smooth: true }], cellsPerPixel);
  });
}

function withoutAlpha(pixels) {
  const bits = new Uint8Array((pixels.length / 4) * 3);
  for (let from = 0, to = 0, end = pixels.length; from < end; from += 4, to += 3) {
    bits[to] = pixels[from];
    bits[to + 1] = pixels[from + 1];
    bits[to + 2] = pixels[from + 2];
  }
  return bits;
}

/**
 * An opaque Skia image as one-bit rows, in the form that `encodeGroup4` takes. The local threshold suits a
 * whole page; anything else gives a `fixedThreshold` between 0 and 1.
 */
export function toBitRows(skia, image, fixedThreshold) {
  const { width, height } = sizeOfImage(image);
  const packedSize = { width: Math.ceil(width / PIXELS_PER_COLOUR), height };
  const pixels = withDisposal((keep) =>
    pixelsOf(skia, keep(shadeWithThresholds(skia, image, packedSize, PACK, fixedThreshold))),
  );
  return { bits: withoutAlpha(pixels), width, height, stride: packedSize.width * 3 };
}

/** The same black and white at half the size, smoothed as a PDF reader would show it. */
export function toBilevelPreview(skia, image) {
  const half = { width: Math.ceil(image.width() / 2), height: Math.ceil(image.height() / 2) };
  return shadeWithThresholds(skia, image, half, PREVIEW);
}
