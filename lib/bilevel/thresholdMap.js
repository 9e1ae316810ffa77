// Decides, for each small cell of a page, how dark a pixel must be to count as ink.
import { drawImage, shrinkImage, sizeOfImage, withDisposal } from '../images/drawing';
import { LUMA } from '../images/grayscale';
import { shadeImage } from '../images/shading';

// A cell is under a millimetre of an A4 page. Radii are in cells.
const CELLS = 100_000;
const WIDEST_STROKE_RADIUS = 3;
const INK_RADIUS = 1;
const SURROUNDINGS_SHRINK = 16;
const SURROUNDINGS_RADIUS = 4;

export const BRIGHTNESS = `float brightness(half4 colour) { return dot(colour.rgb, half3(${LUMA})); }`;

const THRESHOLD = `
  uniform shader paperImage;
  uniform shader inkImage;
  uniform shader surroundingsImage;
  ${BRIGHTNESS}

  // Faint pencil is this much darker than its paper; grain and show-through are not.
  const float FAINTEST_INK = 0.13;
  const float SENSOR_NOISE = 0.035;
  // Beside strong ink the cut moves towards the ink, which keeps small letters open.
  const float TOWARDS_INK = 0.55;
  // A wide area this dark beside the paper around it is print. Shadows are lighter.
  const float SOLID_INK = 0.22;

  half4 main(float2 cell) {
    float paper = brightness(paperImage.eval(cell));
    float ink = brightness(inkImage.eval(cell));
    float surroundings = brightness(surroundingsImage.eval(cell / ${SURROUNDINGS_SHRINK}));
    float margin = max(max(FAINTEST_INK * paper, SENSOR_NOISE), TOWARDS_INK * (paper - ink));
    return half4(half3(max(paper - margin, SOLID_INK * surroundings)), 1);
  }`;

const scaled = ({ width, height }, scale) => ({
  width: Math.ceil(width * scale),
  height: Math.ceil(height * scale),
});

/**
 * Spreads the lightest ('Lighten') or darkest ('Darken') value over a radius, by blending the image with
 * shifted copies of itself. Skia's own dilate and erode take ten times as long without a GPU.
 */
function spread(skia, image, blendMode, radius) {
  return drawImage(skia, sizeOfImage(image), (canvas, paint, keep, snapshot) => {
    canvas.drawImage(image, 0, 0, paint);
    paint.setBlendMode(skia.BlendMode[blendMode]);
    const blendShifted = (x, y) => {
      const soFar = keep(snapshot());
      canvas.drawImage(soFar, x, y, paint);
      canvas.drawImage(soFar, -x, -y, paint);
    };
    for (let reach = 0; reach < radius;) {
      const step = Math.min(2 * reach + 1, radius - reach);
      blendShifted(step, 0);
      blendShifted(0, step);
      reach += step;
    }
  });
}

/** A small grey image of the brightness below which each part of `image` is ink. */
export function thresholdMap(skia, image) {
  return withDisposal((keep) => {
    const pixels = sizeOfImage(image);
    const size = scaled(pixels, Math.min(1, Math.sqrt(CELLS / (pixels.width * pixels.height))));
    const cells = keep(shrinkImage(skia, image, size));
    // Lightening wipes out the strokes; darkening again puts the edge of a hard shadow back in its place.
    const wiped = keep(spread(skia, cells, 'Lighten', WIDEST_STROKE_RADIUS));
    const paper = keep(spread(skia, wiped, 'Darken', WIDEST_STROKE_RADIUS));
    const ink = keep(spread(skia, cells, 'Darken', INK_RADIUS));
    const coarse = keep(shrinkImage(skia, paper, scaled(size, 1 / SURROUNDINGS_SHRINK)));
    const surroundings = keep(spread(skia, coarse, 'Lighten', SURROUNDINGS_RADIUS));
    return shadeImage(skia, size, THRESHOLD, [
      { image: paper },
      { image: ink },
      { image: surroundings, smooth: true },
    ]);
  });
}

export const uniformMap = (skia, threshold) =>
  drawImage(skia, { width: 1, height: 1 }, (canvas) =>
    canvas.clear(Float32Array.of(threshold, threshold, threshold, 1)),
  );
