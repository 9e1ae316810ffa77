import { toBitRows } from '../lib/images/bitRows';
import { drawImage, withDisposal } from '../lib/images/drawing';
import { startsRightToLeft } from '../lib/pdfText/scripts';
import { loadSkia } from './skia';

const MEASURING_SIZE = 100;
// Wider than any line, so that none wraps.
const ROOM = 1e5;

/**
 * The system's fonts, with its shaping and fallback. `widthOf` is in ems. `draw` gives one-bit rows for each
 * of its thresholds, which run from 0 for black to 1 for white.
 */
export async function loadPlatformFont(weight) {
  const skia = await loadSkia();
  const { Skia, FontWeight, TextAlign, TextDirection } = skia;

  function layOut(text, fontSize, keep) {
    const builder = Skia.ParagraphBuilder.Make({
      disableHinting: true,
      textAlign: TextAlign.Left,
      textDirection: startsRightToLeft(text) ? TextDirection.RTL : TextDirection.LTR,
    });
    builder.pushStyle({
      color: Skia.Color('black'),
      fontSize,
      fontStyle: { weight: weight === 'bold' ? FontWeight.Bold : FontWeight.Normal },
    });
    // Skia leaves ordinary spaces at a line's end out of its width.
    builder.addText(text.replace(/ /g, '\u00A0'));
    const paragraph = keep(builder.build());
    paragraph.layout(ROOM);
    return paragraph;
  }

  return {
    widthOf: (text) =>
      withDisposal((keep) => layOut(text, MEASURING_SIZE, keep).getMaxIntrinsicWidth() / MEASURING_SIZE),

    draw: (text, { size, x, baseline, width, height }, thresholds) =>
      withDisposal((keep) => {
        const paragraph = layOut(text, size, keep);
        const [line] = paragraph.getLineMetrics();
        const image = drawImage(skia, { width, height }, (canvas) => {
          canvas.clear(Skia.Color('white'));
          paragraph.paint(canvas, x - line.left, baseline - line.baseline);
        });
        keep(image);
        return thresholds.map((threshold) => toBitRows(skia, image, threshold));
      }),
  };
}
