import { scaleForDpi } from '../../lib/pdf/pageSize';
import { renderPdfPage } from '../../services/pdfRenderer';
import { encodePage } from '../pages/encodePage';
import { withScratchFolder } from '../scratch';
import { withPassword } from './withPassword';

const POINTS_PER_INCH = 72;

/**
 * Draws a page of a PDF and encodes it as `encodePage` does, adding the `box` that it covers. Gives null
 * unless the page was drawn whole. `view` is as for `renderPdfPage`.
 */
export const encodeRenderedPage = (location, index, encoding, { signal, ...view }) =>
  withScratchFolder(async (folder) => {
    const imageUri = `${folder}/page.jpg`;
    const drawn = await withPassword(location, (password) =>
      renderPdfPage(location, index, view, imageUri, { signal, password }),
    );
    if (!drawn?.whole) return null;
    // Measured in whole pixels, so that rounding does not make the encoder scale it again.
    const [width, height] = [drawn.width, drawn.height].map((side) => (side * POINTS_PER_INCH) / drawn.dpi);
    // Asking for more than was drawn gives a gentler quality, which a poster has too many pixels to need.
    const dpi = Math.min(encoding.dpi, drawn.dpi * Math.max(1, scaleForDpi(drawn, encoding.dpi)));
    const encoded = await encodePage({ imageUri, size: { width, height } }, { ...encoding, dpi });
    return { ...encoded, size: drawn.size, box: drawn.box };
  });
