import { CODE_IMAGE_SIDE } from '../../config/codes';
import { drawImage, withDisposal } from '../images/drawing';

/** A symbol as a black-on-white PNG. Modules are whole pixels, so that even the densest stays sharp. */
export function codePng(skia, { side, bars }) {
  const { Skia, ImageFormat } = skia;
  const scale = Math.ceil(CODE_IMAGE_SIDE / side);
  const image = drawImage(skia, { width: side * scale, height: side * scale }, (canvas, paint) => {
    canvas.clear(Skia.Color('white'));
    canvas.scale(scale, scale);
    for (const { x, y, width } of bars) canvas.drawRect(Skia.XYWHRect(x, y, width, 1), paint);
  });
  return withDisposal((keep) => keep(image).encodeToBytes(ImageFormat.PNG));
}
