import { renderPdfPage } from '../../services/pdfRenderer';
import { encodePage } from '../pages/encodePage';
import { withScratchFolder } from '../scratch';
import { withPassword } from './withPassword';

const POINTS_PER_INCH = 72;

/**
 * Draws a page of a PDF and encodes it as `encodePage` does, adding the `box` that it covers. Gives null
 * unless the page was drawn whole. `view` is as for `renderPdfPage`.
 */
export const encodeRenderedPage = (location, index, { dpi, ...encoding }, { signal, ...view }) =>
  withScratchFolder(async (folder) => {
    const imageUri = `${folder}/page.jpg`;
    const drawn = await withPassword(location, (password) =>
      renderPdfPage(location, index, { dpi, ...view }, imageUri, { signal, password }),
    );
    if (!drawn?.whole) return null;
    // It has its final pixels already: at one pixel a point, the encoder leaves them as they are.
    const size = { width: drawn.width, height: drawn.height };
    const encoded = await encodePage({ imageUri, size }, { ...encoding, dpi: POINTS_PER_INCH });
    return { ...encoded, size: drawn.size, box: drawn.box };
  });
