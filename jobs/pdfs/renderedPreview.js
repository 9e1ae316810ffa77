import { UserError } from '../../lib/errors';
import { strings } from '../../locales';
import { renderPdfPage } from '../../services/pdfRenderer';
import { derivedFile } from '../derivedFile';

const QUALITY = 0.9;

/** The path of a picture of one page as a reader shows it, annotations and form values included, turned by `turn`. */
export const renderedPreview = (path, index, longSide, turn = 0) =>
  derivedFile(path, `page-${index}-${longSide}-${turn}.jpg`, async (toPath) => {
    const page = await renderPdfPage(path, index, { longSide, turn, quality: QUALITY }, toPath);
    if (!page) throw new UserError(strings.pdfs.noPreview);
  });
